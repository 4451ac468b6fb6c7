import type { ParticipantState } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Account } from '../../store/accounts';
import type { ParticipantRecord } from '../../store/participants';
import type { Transaction } from '../../store/store';
import { countsAsAdmitted, recount } from './headcount';
import { withUniqueNames } from './names';
import type { Roll } from './roll';

export interface Entrant extends Pick<
	ParticipantRecord,
	'state' | 'isListed' | 'listedName' | 'selfieId'
> {
	readonly account: Account;
	readonly name: string;
	/** What a deleted account with the same phone left on this roll. */
	readonly former: ParticipantRecord | undefined;
}

export const returnHash = ({ keys }: Context, rollId: string, phone: string): string =>
	keys.hash('return', rollId, phone);

/** Each person's `former` row, in their order. */
export async function formerRows(
	context: Context,
	tx: Transaction,
	rollId: string,
	people: readonly Pick<Account, 'phone'>[],
): Promise<Entrant['former'][]> {
	const hashes = people.map(({ phone }) => returnHash(context, rollId, phone));
	const rows = await tx.participants.findByReturnHashes(rollId, hashes);
	return hashes.map((hash) => rows.find((row) => row.returnHash === hash));
}

/**
 * Adds people to a roll. One who returns takes over their former row's stub and place in the
 * turnout, but not its id, which earlier picks name.
 */
export async function addRows(
	tx: Transaction,
	{ id: rollId, oftenSearched }: Pick<Roll, 'id' | 'oftenSearched'>,
	entrants: readonly Entrant[],
	now: Date,
): Promise<void> {
	const replaced = entrants.flatMap(({ former }) => former ?? []);
	for (const { id } of replaced) await tx.participants.remove(id);
	const rows = (await withUniqueNames(tx, rollId, entrants)).map(
		([{ account, former, state, isListed, listedName, selfieId }, name]): ParticipantRecord => ({
			...name,
			id: randomUUID(),
			rollId,
			userId: account.id,
			state,
			joinedAt: now,
			oftenSearched,
			isListed,
			listedName,
			selfieId,
			returnHash: null,
			keepsPlace: former !== undefined && countsAsAdmitted(former),
			hasVoted: former?.hasVoted ?? false,
			clientBallotId: former?.clientBallotId ?? null,
			receiptCode: former?.receiptCode ?? null,
			castAt: former?.castAt ?? null,
		}),
	);
	await tx.participants.insert(rows);
	await recount(tx, rollId, replaced, rows);
}

export async function setState(
	tx: Transaction,
	row: ParticipantRecord,
	state: ParticipantState,
): Promise<void> {
	await tx.participants.update(row.id, { state });
	await recount(tx, row.rollId, [row], [{ ...row, state }]);
}

export async function removeRow(tx: Transaction, row: ParticipantRecord): Promise<void> {
	await tx.participants.remove(row.id);
	await recount(tx, row.rollId, [row], []);
}
