import { FORMER_MEMBER, toIso, type Result, type TrustScore } from '@quorate/core';
import type { ParticipantScore, ResultRecord } from '../../store/ballots';
import { byId } from '../../store/by-id';
import type { ElectionRecord } from '../../store/elections';
import type { Tables } from '../../store/store';

// Names are added only when read, so that a deleted account's name is in no stored result.
async function withNames(
	tables: Tables,
	scores: readonly ParticipantScore[],
): Promise<TrustScore[]> {
	const people = byId(await tables.participants.findAll(scores.map((row) => row.participantId)));
	return scores.map(({ participantId, score, rank }) => {
		const person = people.get(participantId);
		if (!person) throw new Error(`Participant ${participantId} is missing.`);
		return { userId: person.userId, displayName: person.displayName ?? FORMER_MEMBER, score, rank };
	});
}

export async function presentResult(
	tables: Tables,
	{ type }: ElectionRecord,
	record: ResultRecord,
): Promise<Result> {
	const result = { ...record, type, computedAt: toIso(record.computedAt) };
	if (!('scores' in record.tallies)) return result as Result;
	const scores = await withNames(tables, record.tallies.scores);
	const winnerIds = scores.filter(({ rank }) => rank === 1).map(({ userId }) => userId);
	return { ...result, type: 'open', tallies: { scores }, winnerIds };
}
