import { isUnderway, statusAt } from '@quorate/core';
import type { Context } from '../../context';
import type { ElectionRecord } from '../../store/elections';
import type { LockMode, Transaction } from '../../store/store';
import { Refusal } from '../refusal';
import { fixElectorate } from './headcount';
import { rollOfElection, rollOfGroup, type Roll } from './roll';

export interface LockedRoll extends Roll {
	/** Read once the locks were held. */
	readonly now: Date;
	/** Its scheduled and open elections. */
	readonly votes: readonly ElectionRecord[];
}

/**
 * Takes the lock of the roll that serves an election or group, and answers with the group's id if it
 * is one. The group that a draft moves to is locked with it, since two must be taken in one order.
 */
export async function holdRoll(
	tx: Transaction,
	id: string,
	movesTo?: string,
): Promise<string | null> {
	await tx.lock('roll', id);
	// Read after locking, because an election can become a group's.
	const election = await tx.elections.find({ id });
	if (!election) return id;
	const groupIds = [election.groupId ?? [], movesTo ?? []].flat();
	if (groupIds.length > 0) await tx.lock('roll', groupIds);
	return election.groupId;
}

/**
 * Every change to who is on a roll or its list starts here, so they happen in turn and never across
 * a close. Ballots go on meanwhile, unless the mode is exclusive.
 */
export async function lockRoll(
	{ clock }: Context,
	tx: Transaction,
	id: string,
	mode: LockMode = 'shared',
): Promise<LockedRoll> {
	const groupId = await holdRoll(tx, id);
	const unfinished = groupId ? await tx.elections.unfinished({ groupId }) : [];
	const ids = groupId ? unfinished.filter((row) => row.wasPublished).map((row) => row.id) : [id];
	await tx.lock('election', ids, mode);
	const stored = await tx.elections.findAll(ids);
	const now = clock.now();

	const elections: ElectionRecord[] = [];
	// The clock may have opened or closed one that the scheduler has yet to record.
	for (const row of stored) elections.push(await fixElectorate(tx, row, statusAt(row, now)));
	const [roll] = groupId
		? (await tx.groups.views([groupId], null)).map(rollOfGroup)
		: elections.map((election) => rollOfElection(election, now));
	if (!roll) throw new Refusal('not_found');
	return { ...roll, now, votes: elections.filter((row) => isUnderway(statusAt(row, now))) };
}
