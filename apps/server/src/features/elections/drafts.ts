import {
	checkElection,
	INVITE_CODE_LENGTH,
	PreconditionSchema,
	toIso,
	type ElectionFields,
	type ElectionInput,
} from '@quorate/core';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import type { Context } from '../../context';
import { randomCode } from '../../crypto/random-code';
import { asOrganizer, organizes } from '../../domain/access';
import { asAccount, requireSelfie } from '../../domain/account';
import { QUOTAS, spend } from '../../domain/quotas';
import { accepted, Refusal } from '../../domain/refusal';
import { parse } from '../../http/input';
import type { Account } from '../../store/accounts';
import type { ElectionRecord, ElectionView } from '../../store/elections';

type DraftContent = Pick<ElectionRecord, Exclude<keyof ElectionFields, 'id'>>;

function toContent({ id: _id, revision = randomUUID(), ...fields }: ElectionFields): DraftContent {
	return {
		...fields,
		revision,
		opensAt: new Date(fields.opensAt),
		closesAt: new Date(fields.closesAt),
		options: fields.options.map((option, position) => ({ id: randomUUID(), position, ...option })),
	};
}

export function createDraft(
	context: Context,
	account: Account,
	body: unknown,
): Promise<{ election: ElectionView; isNew: boolean }> {
	requireSelfie(account);
	const fields = accepted(checkElection(body));
	const id = fields.id ?? randomUUID();

	return asAccount(context, account, async (tx) => {
		// Goes round again only if the random invite code was taken.
		for (;;) {
			const isNew = await tx.elections.insert({
				...toContent(fields),
				id,
				organizerId: account.id,
				status: 'draft',
				scheduleChanges: [],
				openedAt: null,
				closedAt: null,
				withdrawalReason: null,
				inviteCode: randomCode(INVITE_CODE_LENGTH),
				createdAt: context.clock.now(),
			});
			if (isNew) await spend(context, tx, QUOTAS.electionsCreated(account.phone));
			const election = await tx.elections.view(id, account.id);
			if (election && !organizes(account, election)) throw new Refusal('wrong_state');
			if (election) return { election, isNew };
		}
	});
}

/** Refuses a request that was made for an earlier save of the draft, unless it is that save repeated. */
export function requireRevision({ revision }: ElectionRecord, body: unknown): void {
	const { ifRevision = revision, revision: named } = parse(PreconditionSchema, body);
	if (ifRevision !== revision && named !== revision) throw new Refusal('draft_changed');
}

/** What stays of a draft under these changes, where they do not say. */
function keptUnder(changes: Record<string, unknown>, draft: ElectionRecord): ElectionInput {
	const alters = (field: 'type' | 'isMotion'): boolean =>
		field in changes && changes[field] !== draft[field];
	const { opens, closes } = draft.timing;
	return {
		...draft,
		revision: undefined,
		options: [...draft.options],
		opensAt: toIso(draft.opensAt),
		closesAt: toIso(draft.closesAt),
		timing: {
			opens: 'opensAt' in changes ? 'picked' : opens,
			closes: 'closesAt' in changes ? 'picked' : closes,
		},
		isMotion: draft.isMotion && !alters('type'),
		rules: alters('type') || alters('isMotion') ? { quorum: draft.rules.quorum } : draft.rules,
	};
}

export function editDraft(
	{ store }: Context,
	account: Account,
	id: string,
	body: unknown,
): Promise<ElectionView> {
	return asOrganizer(store, account, id, async (tx, draft) => {
		if (draft.status !== 'draft') throw new Refusal('not_a_draft');
		requireRevision(draft, body);

		const changes = parse(v.looseObject({}), body);
		const merged = toContent(accepted(checkElection({ ...keptUnder(changes, draft), ...changes })));
		const content = 'options' in changes ? merged : { ...merged, options: draft.options };
		await tx.elections.update(id, content);
		return { ...draft, ...content };
	});
}
