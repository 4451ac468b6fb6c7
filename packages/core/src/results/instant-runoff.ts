import type { BallotPile, Counting, OptionCount, Round } from './types';

export interface RankedOutcome {
	readonly rounds: Round[];
	readonly winnerIds: string[];
}

function countTopChoices(
	remaining: readonly string[],
	piles: readonly BallotPile[],
): OptionCount[] {
	const votes = new Map(remaining.map((id) => [id, 0]));
	for (const { choices, count } of piles) {
		const top = choices.find((id) => votes.has(id));
		if (top !== undefined) votes.set(top, (votes.get(top) ?? 0) + count);
	}
	return [...votes].map(([optionId, count]) => ({ optionId, count }));
}

function weakest(counts: readonly OptionCount[]): string[] {
	const fewest = Math.min(...counts.map(({ count }) => count));
	return counts.filter(({ count }) => count === fewest).map(({ optionId }) => optionId);
}

function chooseLoser(
	counts: readonly OptionCount[],
	firstRound: readonly OptionCount[],
): Pick<Round, 'eliminatedId' | 'tieBreak'> {
	const last = weakest(counts);
	const lastAtFirst = weakest(firstRound.filter(({ optionId }) => last.includes(optionId)));
	const eliminatedId = lastAtFirst[0] ?? null;
	if (last.length === 1) return { eliminatedId, tieBreak: null };
	return { eliminatedId, tieBreak: lastAtFirst.length === 1 ? 'first_round' : 'position' };
}

/** Ranked choice. `candidateIds` is in list order, which is the last tie-break. */
export function* countInstantRunoff(
	candidateIds: readonly string[],
	piles: readonly BallotPile[],
): Counting<RankedOutcome> {
	const sum = (rows: readonly { count: number }[]): number =>
		rows.reduce((total, { count }) => total + count, 0);
	const ballotCount = sum(piles);
	const rounds: Round[] = [];
	let remaining = ballotCount > 0 ? [...candidateIds] : [];

	while (remaining.length > 1) {
		const counts = countTopChoices(remaining, piles);
		const continuing = sum(counts);
		const exhausted = ballotCount - continuing;
		const winner = counts.find(({ count }) => count * 2 > continuing);
		if (winner) {
			rounds.push({ counts, exhausted, eliminatedId: null, tieBreak: null });
			return { rounds, winnerIds: [winner.optionId] };
		}
		const loser = chooseLoser(counts, rounds[0]?.counts ?? counts);
		rounds.push({ counts, exhausted, ...loser });
		remaining = remaining.filter((id) => id !== loser.eliminatedId);
		yield;
	}
	return { rounds, winnerIds: remaining };
}
