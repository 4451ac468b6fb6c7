import { byId } from '../../store/by-id';
import type { InvitationRecord } from '../../store/invitations';
import type { Tables, Transaction } from '../../store/store';
import { lowerNotJoined } from './headcount';
import type { LockedRoll } from './lock';
import { findRolls, type Roll } from './roll';

/** For entries whose people have been admitted or rejected. */
export async function stopAwaiting(
	tx: Transaction,
	roll: LockedRoll,
	entries: readonly InvitationRecord[],
): Promise<void> {
	const ids = entries.filter(({ isAwaited }) => isAwaited).map(({ id }) => id);
	await tx.invitations.update(ids, { isAwaited: false });
	await lowerNotJoined(tx, roll, ids.length);
}

export async function eraseEntry(
	tx: Transaction,
	roll: LockedRoll,
	{ id, phone, isAwaited }: InvitationRecord,
): Promise<void> {
	await tx.invitations.remove(id);
	await lowerNotJoined(tx, roll, Number(isAwaited));
	for (const account of await tx.users.findByPhones(phone ? [phone] : [])) {
		await tx.alerts.remove({ userId: account.id, rollId: roll.id, kind: 'invite' });
	}
}

export async function unlist(tx: Transaction, roll: LockedRoll, phone: string): Promise<void> {
	const [entry] = await tx.invitations.findByPhones([phone], roll.id);
	if (entry) await eraseEntry(tx, roll, entry);
}

/** Erases the numbers of those who never joined, from a roll with no vote under way. */
export async function emptyList(tx: Transaction, rollId: string): Promise<void> {
	await lowerNotJoined(
		tx,
		{ id: rollId, votes: [] },
		await tx.invitations.removeUnaccepted(rollId),
	);
	await tx.alerts.remove({ rollId, kind: 'invite' });
}

/** A phone's entries that it can still accept, each with its roll. */
export async function openInvitations(
	tables: Tables,
	phone: string,
	now: Date,
): Promise<{ entry: InvitationRecord; roll: Roll }[]> {
	const entries = (await tables.invitations.findByPhones([phone])).filter(
		({ state }) => state !== 'accepted',
	);
	if (entries.length === 0) return [];
	const rolls = byId(
		await findRolls(
			tables,
			entries.map(({ rollId }) => rollId),
			now,
		),
	);
	return entries.flatMap((entry) => {
		const roll = rolls.get(entry.rollId);
		return roll?.phase === 'underway' ? { entry, roll } : [];
	});
}
