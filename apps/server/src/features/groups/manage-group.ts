import type { GroupChange } from '@quorate/core';
import type { Context } from '../../context';
import { visibleGroup } from '../../domain/access';
import { asAccount } from '../../domain/account';
import { Refusal } from '../../domain/refusal';
import { freshInviteCode } from '../../domain/roll/codes';
import { closeGroup, dropMember, endRole } from '../../domain/roll/leave';
import { lockRoll, type LockedRoll } from '../../domain/roll/lock';
import { requireUnfinished } from '../../domain/roll/roll';
import type { Account } from '../../store/accounts';
import type { Tables, Transaction } from '../../store/store';

export async function changeGroup(
	tx: Transaction,
	group: LockedRoll,
	change: GroupChange,
): Promise<void> {
	requireUnfinished(group);
	await tx.groups.update(group.id, { name: group.title, ...change });
}

export async function replaceCode(tx: Transaction, group: LockedRoll): Promise<void> {
	requireUnfinished(group);
	await tx.groups.update(group.id, { inviteCode: await freshInviteCode(tx) });
	// The code of the election that the group was made from also leads to it.
	for (const { id } of await tx.elections.unfinished({ groupId: group.id })) {
		await tx.lock('election', id);
		await tx.elections.update(id, { inviteCode: await freshInviteCode(tx) });
	}
}

export async function closeOnceVotesEnded(tx: Transaction, group: LockedRoll): Promise<void> {
	if (group.votes.length > 0) throw new Refusal('votes_underway');
	if (group.phase === 'underway') await closeGroup(tx, group);
}

export async function makeOrganizer(
	tx: Transaction,
	group: LockedRoll,
	participantId: string,
): Promise<void> {
	const [member] = await tx.participants.findAll([participantId]);
	if (member?.rollId !== group.id) throw new Refusal('not_found');
	if (member.state !== 'admitted') throw new Refusal('wrong_state');
	await tx.organizers.add({ groupId: group.id, userId: member.userId, since: group.now });
}

export async function leaveGroup(context: Context, account: Account, id: string): Promise<void> {
	const requireMayLeave = async (tables: Tables): Promise<void> => {
		// Leaving would let someone removed join again.
		if ((await visibleGroup(tables, account, id)).me?.state === 'rejected') {
			throw new Refusal('wrong_state');
		}
	};
	// Ballots wait on the lock, so nobody else gets to take it.
	await requireMayLeave(context.store);
	await asAccount(context, account, async (tx) => {
		const group = await lockRoll(context, tx, id, 'exclusive');
		await requireMayLeave(tx);
		await endRole(tx, group, account.id);
		await dropMember(tx, group, account);
	});
}
