import { hasEnded, wholePercent, type ElectionStatus, type Turnout } from '@quorate/core';
import type { ElectionRecord, ElectionView } from '../../store/elections';
import type { ParticipantRecord } from '../../store/participants';
import type { Transaction } from '../../store/store';
import { knownView } from '../known-view';
import type { LockedRoll } from './lock';

export function turnoutOf({ headcount, electorate, notJoinedAtEnd }: ElectionView): Turnout {
	const { admitted, voted } = headcount;
	const notJoined = notJoinedAtEnd ?? headcount.notJoined;
	const followsList = electorate?.followsList ?? true;
	const eligible = Math.max(electorate?.eligible ?? 0, admitted + (followsList ? notJoined : 0));
	return { admitted, voted, percent: wholePercent(voted, admitted), notJoined, eligible };
}

/** Records who was eligible once voting has opened, and who had not joined once it has ended. */
export async function fixElectorate(
	tx: Transaction,
	election: ElectionRecord,
	status: ElectionStatus,
): Promise<ElectionRecord> {
	const { id, groupId } = election;
	const opens = !election.electorate && (status === 'open' || status === 'closed');
	const ends = election.notJoinedAtEnd === null && hasEnded(status);
	if (!opens && !ends) return election;

	const { admitted, notJoined } = (await knownView(tx, id)).headcount;
	const isListEmpty = async (): Promise<boolean> =>
		notJoined === 0 && (await tx.invitations.totals(groupId ?? id)).accepted === 0;
	const figures = {
		...(opens && {
			electorate: { eligible: admitted + notJoined, followsList: await isListEmpty() },
		}),
		...(ends && { notJoinedAtEnd: notJoined }),
	};
	await tx.elections.update(id, figures);
	return { ...election, ...figures };
}

/** Takes people off `notJoined`, which never lowers how many an open vote takes to be eligible. */
export async function lowerNotJoined(
	tx: Transaction,
	roll: Pick<LockedRoll, 'id' | 'votes'>,
	count: number,
): Promise<void> {
	if (count === 0) return;
	for (const { id, electorate } of roll.votes) {
		if (!electorate?.followsList) continue;
		const { eligible } = turnoutOf(await knownView(tx, id));
		await tx.elections.update(id, { electorate: { ...electorate, eligible } });
	}
	await tx.headcounts.add(roll.id, { notJoined: -count });
}

type Counted = Pick<ParticipantRecord, 'state' | 'keepsPlace'>;

export const countsAsAdmitted = ({ state, keepsPlace }: Counted): boolean =>
	state === 'admitted' || keepsPlace;

/** Moves a roll's headcount from some rows as they were to how they are now. */
export function recount(
	tx: Transaction,
	rollId: string,
	before: readonly Counted[],
	after: readonly Counted[],
): Promise<void> {
	const change = (counts: (row: Counted) => boolean): number =>
		after.filter(counts).length - before.filter(counts).length;
	return tx.headcounts.add(rollId, {
		admitted: change(countsAsAdmitted),
		waiting: change(({ state }) => state === 'awaiting_review'),
	});
}
