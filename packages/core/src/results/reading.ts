import type { Election, Option } from '../elections/types';
import { withPlaces } from './places';
import type { PluralityResult, Result } from './types';
import { decide } from './verdict';

export interface OptionTotals {
	/** The options that can win, most votes first. A motion's stay as listed: for, then against. */
	readonly contenders: readonly (Option & { readonly count: number; readonly rank: number })[];
	/** Null where the ballot offers none. */
	readonly abstentions: number | null;
	/** What the rule takes its share of, and so what a percentage is of. */
	readonly base: number;
}

export function optionTotals(election: Election, result: PluralityResult): OptionTotals {
	const { options, turnout } = election;
	const counted = options.map((option) => ({
		...option,
		count: result.tallies.options.find(({ optionId }) => optionId === option.id)?.count ?? 0,
	}));
	const { base } =
		result.verdict ??
		decide(election, { ...result, eligible: turnout.eligible, lead: result.tallies }).verdict;
	const placed = withPlaces(
		counted.filter(({ isAbstain }) => !isAbstain),
		({ count }) => count,
	);
	return {
		contenders: election.isMotion ? placed.sort((a, b) => a.position - b.position) : placed,
		abstentions: counted.find(({ isAbstain }) => isAbstain)?.count ?? null,
		base,
	};
}

/** Gives the label of an option in a result, or the name of a person. */
export function nameFinder({ options }: Election, result: Result): (id: string) => string {
	const names = new Map(
		result.type === 'open'
			? result.tallies.scores.map(({ userId, displayName }) => [userId, displayName])
			: options.map(({ id, label }) => [id, label]),
	);
	return (id) => names.get(id) ?? '';
}

/** A trust score has at most three decimals. */
export function scorePercent(score: number): number {
	return Math.round(score * 1000) / 10;
}
