import {
	checkElection,
	IdSchema,
	PreconditionSchema,
	toIso,
	type ElectionFields,
	type ElectionInput,
} from '@quorate/core';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import type { Context } from '../../context';
import { asOrganizer, ownElection, requireOwn, visibleGroup } from '../../domain/access';
import { asAccount, requireSelfie } from '../../domain/account';
import { QUOTAS, spend } from '../../domain/quotas';
import { accepted, Refusal } from '../../domain/refusal';
import { freshInviteCode } from '../../domain/roll/codes';
import { emptyList } from '../../domain/roll/list';
import { lockRoll } from '../../domain/roll/lock';
import { requireUnfinished } from '../../domain/roll/roll';
import { parse } from '../../http/input';
import type { Account } from '../../store/accounts';
import type { ElectionRecord, ElectionView } from '../../store/elections';
import type { Transaction } from '../../store/store';

type DraftContent = Pick<ElectionRecord, Exclude<keyof ElectionFields, 'id'>>;

function toContent({ id: _id, revision = randomUUID(), ...fields }: ElectionFields): DraftContent {
	return {
		...fields,
		groupId: fields.groupId ?? null,
		listedOnly: fields.listedOnly ?? false,
		revision,
		opensAt: new Date(fields.opensAt),
		closesAt: new Date(fields.closesAt),
		options: fields.options.map((option, position) => ({ id: randomUUID(), position, ...option })),
	};
}

async function requireOwnGroup(
	context: Context,
	tx: Transaction,
	account: Account,
	groupId: string | null,
): Promise<void> {
	if (!groupId) return;
	await visibleGroup(tx, account, groupId);
	requireUnfinished(requireOwn(account, groupId, await lockRoll(context, tx, groupId)));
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
		const content = toContent(fields);
		const earlier = await tx.elections.view(id, account.id);
		if (earlier?.canManage) return { election: earlier, isNew: false };
		await requireOwnGroup(context, tx, account, content.groupId);
		const isNew = await tx.elections.insert({
			...content,
			id,
			organizerId: account.id,
			status: 'draft',
			wasPublished: false,
			scheduleChanges: [],
			openedAt: null,
			closedAt: null,
			withdrawalReason: null,
			electorate: null,
			notJoinedAtEnd: null,
			inviteCode: await freshInviteCode(tx),
			createdAt: context.clock.now(),
		});
		if (!isNew) throw new Refusal('wrong_state');
		await spend(context, tx, QUOTAS.electionsCreated(account.phone));
		return { election: await ownElection(tx, account, id), isNew };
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
	context: Context,
	account: Account,
	id: string,
	body: unknown,
): Promise<ElectionView> {
	const changes = parse(v.looseObject({ groupId: v.nullish(IdSchema) }), body);
	async function edit(tx: Transaction, draft: ElectionView): Promise<ElectionView> {
		if (draft.status !== 'draft') throw new Refusal('not_a_draft');
		requireRevision(draft, body);

		const merged = toContent(accepted(checkElection({ ...keptUnder(changes, draft), ...changes })));
		const content = 'options' in changes ? merged : { ...merged, options: draft.options };
		const moves = content.groupId !== draft.groupId;
		if (moves) {
			await requireOwnGroup(context, tx, account, content.groupId);
			await emptyList(tx, id);
		}
		await tx.elections.update(id, moves ? { ...content, organizerId: account.id } : content);
		return ownElection(tx, account, id);
	}
	return asOrganizer(context.store, account, id, edit, changes.groupId ?? undefined);
}
