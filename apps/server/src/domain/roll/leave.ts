import type { Account } from '../../store/accounts';
import type { Transaction } from '../../store/store';
import { Refusal } from '../refusal';
import { emptyList, unlist } from './list';
import type { LockedRoll } from './lock';
import type { Roll } from './roll';
import { removeRow } from './rows';
import { exitVotes } from './votes';

/** Ends someone's role, if they have it. Their elections pass to the longest-serving organizer. */
export async function endRole(tx: Transaction, group: Roll, userId: string): Promise<void> {
	if (!group.organizerIds.includes(userId)) return;
	const heir = group.organizerIds.find((id) => id !== userId);
	if (!heir) throw new Refusal('last_organizer');
	await tx.organizers.remove(group.id, userId);
	await tx.elections.handOver(group.id, userId, heir);
}

/** Takes a member off a group and its list, which the caller has locked exclusively. A removal stays on record. */
export async function dropMember(
	tx: Transaction,
	group: LockedRoll,
	{ id, phone }: Account,
): Promise<void> {
	await unlist(tx, group, phone);
	const [row] = await tx.participants.findByUsers([group.id], [id]);
	if (!row || row.state === 'rejected') return;
	await exitVotes(tx, group, id);
	await removeRow(tx, row);
	await tx.alerts.remove({ userId: id, rollId: group.id });
}

/** For a group with no vote under way. Its results stay. */
export async function closeGroup(tx: Transaction, { id: groupId, now }: LockedRoll): Promise<void> {
	for (const { id, status } of await tx.elections.unfinished({ groupId })) {
		if (status === 'draft') await tx.elections.remove(id);
	}
	await emptyList(tx, groupId);
	await tx.participants.clearReturnHashes(groupId);
	await tx.groups.update(groupId, { closedAt: now });
}
