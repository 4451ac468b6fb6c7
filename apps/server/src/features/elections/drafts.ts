import { checkElection, INVITE_CODE_LENGTH, toIso, type ElectionFields } from '@quorate/core';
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

function toContent({ id: _id, ...fields }: ElectionFields): DraftContent {
	return {
		...fields,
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
				closedAt: null,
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

export function editDraft(
	{ store }: Context,
	account: Account,
	id: string,
	body: unknown,
): Promise<ElectionView> {
	return asOrganizer(store, account, id, async (tx, draft) => {
		if (draft.status !== 'draft') throw new Refusal('not_a_draft');

		const changes = parse(v.looseObject({}), body);
		const stored = { ...draft, opensAt: toIso(draft.opensAt), closesAt: toIso(draft.closesAt) };
		const merged = toContent(accepted(checkElection({ ...stored, ...changes })));
		const content = 'options' in changes ? merged : { ...merged, options: draft.options };
		await tx.elections.update(id, content);
		return { ...draft, ...content };
	});
}
