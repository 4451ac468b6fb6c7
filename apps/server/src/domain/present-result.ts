import { FORMER_MEMBER, LIMITS, toIso, type Candidate, type Result } from '@quorate/core';
import type { ResultRecord } from '../store/ballots';
import { byId } from '../store/by-id';
import type { ElectionRecord } from '../store/elections';
import type { Tables } from '../store/store';

/** Names are added only when read, so that a deleted account's name is in no stored result. */
export async function presentResult(
	tables: Tables,
	{ type }: ElectionRecord,
	record: ResultRecord,
	winnerLimit: number = LIMITS.tiedWinnersListed,
): Promise<Result> {
	const { tallies, verdict } = record;
	const result = { ...record, type, computedAt: toIso(record.computedAt) };
	if (!('scores' in tallies)) return result as Result;

	const named = [
		...tallies.scores.map(({ participantId }) => participantId),
		...record.winnerIds.slice(0, winnerLimit),
	];
	const people = byId(await tables.participants.findAll(named));
	function person(participantId: string): Candidate {
		const row = people.get(participantId);
		return { userId: row?.userId ?? participantId, displayName: row?.displayName ?? FORMER_MEMBER };
	}
	const userIdsOf = (ids: readonly string[]): string[] =>
		ids.slice(0, winnerLimit).map((id) => person(id).userId);
	const scores = tallies.scores.map(({ participantId, score, rank }) => ({
		...person(participantId),
		score,
		rank,
	}));
	return {
		...result,
		type: 'open',
		tallies: { ...tallies, scores },
		winnerIds: userIdsOf(record.winnerIds),
		verdict: verdict && { ...verdict, tiedIds: userIdsOf(verdict.tiedIds) },
	};
}
