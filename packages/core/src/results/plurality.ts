import type { BallotPile, OptionCount } from './types';

/** Single and multiple choice: each option's votes, in the order given. */
export function countPlurality(
	optionIds: readonly string[],
	piles: readonly BallotPile[],
): OptionCount[] {
	const votes = new Map<string, number>();
	for (const { choices, count } of piles) {
		for (const id of choices) votes.set(id, (votes.get(id) ?? 0) + count);
	}
	return optionIds.map((optionId) => ({ optionId, count: votes.get(optionId) ?? 0 }));
}
