import type { Option } from '../elections/types';
import type { BallotPile, OptionCount } from './types';

export interface PluralityOutcome {
	readonly options: OptionCount[];
	readonly winnerIds: string[];
}

/** Single and multiple choice. Equal highest counts all win; an abstention never does. */
export function countPlurality(
	options: readonly Pick<Option, 'id' | 'isAbstain'>[],
	piles: readonly BallotPile[],
): PluralityOutcome {
	const votes = new Map<string, number>();
	const votesFor = (id: string): number => votes.get(id) ?? 0;
	for (const { choices, count } of piles) {
		for (const id of choices) votes.set(id, votesFor(id) + count);
	}
	const contenders = options.filter((option) => !option.isAbstain).map((option) => option.id);
	const highest = Math.max(...contenders.map(votesFor));
	return {
		options: options.map(({ id }) => ({ optionId: id, count: votesFor(id) })),
		winnerIds: highest > 0 ? contenders.filter((id) => votesFor(id) === highest) : [],
	};
}
