import type { Round } from './types';

export interface FoldedRounds {
	/** Who left with no votes, one in each of the opening rounds. No other count changed in those. */
	readonly unvotedIds: readonly string[];
	readonly rounds: readonly (Round & { readonly number: number })[];
}

function movesNoVote({ counts, eliminatedId }: Round): boolean {
	return counts.some(({ optionId, count }) => optionId === eliminatedId && count === 0);
}

/** A ranked count for reading. Options with no votes all leave first, so there is one run at most. */
export function foldRounds(rounds: readonly Round[]): FoldedRounds {
	const run = rounds.findIndex((round) => !movesNoVote(round));
	const folded = run > 1 ? run : 0;
	return {
		unvotedIds: rounds.slice(0, folded).flatMap(({ eliminatedId }) => eliminatedId ?? []),
		rounds: rounds.map((round, index) => ({ ...round, number: index + 1 })).slice(folded),
	};
}
