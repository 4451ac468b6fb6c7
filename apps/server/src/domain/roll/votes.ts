import { statusAt, type AlertKind } from '@quorate/core';
import type { Context } from '../../context';
import type { Account } from '../../store/accounts';
import type { ElectionRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { lastHourAt } from '../lifecycle/schedule';
import { countsAsAdmitted } from './headcount';
import type { LockedRoll } from './lock';
import { isOftenSearched } from './roll';
import { addRows, formerRows, removeRow, setState, type Entrant } from './rows';

/** Takes a group's admitted members into a vote as it is published. */
export async function takeInMembers(
	tx: Transaction,
	election: ElectionRecord,
	groupId: string,
): Promise<void> {
	const to = { rollId: election.id, oftenSearched: isOftenSearched(election) };
	await tx.headcounts.add(election.id, {
		admitted: await tx.participants.copy(groupId, 'admitted', to),
	});
}

async function addToVote(
	context: Context,
	tx: Transaction,
	{ id: groupId, now }: LockedRoll,
	vote: ElectionRecord,
	accounts: readonly Account[],
): Promise<void> {
	const rows = await tx.participants.findByUsers(
		[groupId, vote.id],
		accounts.map(({ id }) => id),
	);
	const formers = await formerRows(context, tx, vote.id, accounts);
	const entrants: Entrant[] = [];
	for (const [index, account] of accounts.entries()) {
		const [member, voter] = [groupId, vote.id].map((id) =>
			rows.find(({ rollId, userId }) => rollId === id && userId === account.id),
		);
		if (voter) await setState(tx, voter, 'admitted');
		else if (member?.displayName) {
			entrants.push({ ...member, account, name: member.displayName, former: formers[index] });
		}
	}
	await addRows(tx, { id: vote.id, oftenSearched: isOftenSearched(vote) }, entrants, now);
}

/** Lets people who were just admitted into each vote under way, and gives them the alerts they missed. */
export async function enterVotes(
	context: Context,
	tx: Transaction,
	roll: LockedRoll,
	accounts: readonly Account[],
	{ hadWaited }: { hadWaited: boolean },
): Promise<void> {
	const { now } = roll;
	for (const vote of accounts.length > 0 ? roll.votes : []) {
		if (roll.kind === 'group') await addToVote(context, tx, roll, vote, accounts);
		if (statusAt(vote, now) !== 'open') continue;
		const kinds: AlertKind[] = hadWaited ? ['opened'] : [];
		if (lastHourAt(vote) <= now) kinds.push('closing_soon');
		await tx.alerts.add(
			accounts.flatMap(({ id }) =>
				kinds.map((kind) => ({ userId: id, rollId: vote.id, kind, createdAt: now })),
			),
		);
	}
}

/**
 * Takes someone who is no longer in a group out of its scheduled votes, under their exclusive locks.
 * An open vote keeps its voters, or an organizer could shut out opponents or learn who has voted.
 */
export async function exitVotes(
	tx: Transaction,
	{ votes, now }: LockedRoll,
	userId: string,
): Promise<void> {
	for (const vote of votes) {
		const [row] = await tx.participants.findByUsers([vote.id], [userId]);
		const isVoting = row?.hasVoted || statusAt(vote, now) === 'open';
		if (row && !(isVoting && countsAsAdmitted(row))) await removeRow(tx, row);
	}
}
