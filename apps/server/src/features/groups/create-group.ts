import type { NewGroup, ParticipantState } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { organizesGroup, ownElection, requireOwn } from '../../domain/access';
import { asAccount, requireSelfie } from '../../domain/account';
import { knownView } from '../../domain/known-view';
import { QUOTAS, spend } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import { freshInviteCode } from '../../domain/roll/codes';
import { lockRoll } from '../../domain/roll/lock';
import type { Account } from '../../store/accounts';
import type { ElectionRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';

/** Makes an election the group's first, and its living accounts and its list the group's. */
async function adopt(
	tx: Transaction,
	election: ElectionRecord,
	groupId: string,
	now: Date,
): Promise<void> {
	const { id } = election;
	const { notJoined } = (await knownView(tx, id)).headcount;
	const copy = (state: ParticipantState): Promise<number> =>
		tx.participants.copy(id, state, { rollId: groupId, oftenSearched: true });
	await copy('rejected');
	await tx.headcounts.add(groupId, {
		admitted: await copy('admitted'),
		waiting: await copy('awaiting_review'),
		notJoined,
	});
	await tx.invitations.moveAll(id, groupId);
	await tx.headcounts.add(id, { notJoined: -notJoined });
	await tx.elections.update(id, { groupId });

	const alert = { rollId: groupId, createdAt: now };
	await tx.alerts.remove({ rollId: id, kind: 'invite' });
	await tx.alerts.addForAll({ ...alert, kind: 'admitted' }, 'admitted');
	await tx.alerts.addForAll({ ...alert, kind: 'invite' }, 'awaiting_review');
	await tx.alerts.addForAll({ ...alert, kind: 'invite' }, 'listed');
	await tx.alerts.remove({ userId: election.organizerId, rollId: groupId });
}

export function createGroup(
	context: Context,
	account: Account,
	request: NewGroup,
): Promise<{ id: string; isNew: boolean }> {
	requireSelfie(account);
	const { id = randomUUID(), name, listedOnly = true, fromElectionId } = request;
	return asAccount(context, account, async (tx) => {
		const [earlier] = await tx.groups.views([id], account.id);
		if (earlier && organizesGroup(account, earlier)) return { id, isNew: false };

		const election = fromElectionId ? await ownElection(tx, account, fromElectionId) : null;
		if (election) requireOwn(account, election.id, await lockRoll(context, tx, election.id));
		const requireReview = request.requireReview ?? election?.requireReview ?? false;
		const inviteCode = await freshInviteCode(tx);
		if (
			!(await tx.groups.insert({ id, name, listedOnly, requireReview, inviteCode, closedAt: null }))
		) {
			throw new Refusal('wrong_state');
		}
		const now = context.clock.now();
		await spend(context, tx, QUOTAS.groupsCreated(account.phone));
		await tx.organizers.add({ groupId: id, userId: account.id, since: now });
		if (election) await adopt(tx, election, id, now);
		return { id, isNew: true };
	});
}
