import { DEFAULT_RULES } from '../elections/rules';
import type { Election, Option } from '../elections/types';
import { LIMITS } from '../limits';
import { toMillis } from '../time';
import { nameFinder, optionTotals } from './reading';
import type { PluralityResult, Result, TrustResult } from './types';

/** The ballot of a second vote, for the seats that the first left open. */
export type Runoff = Pick<
	Election,
	'type' | 'options' | 'rules' | 'maxSelections' | 'votesPerVoter'
>;

function amongOptions(
	election: Election,
	result: PluralityResult,
	tiedIds: readonly string[],
): Runoff {
	const seatedIds = result.winnerIds.filter((id) => !tiedIds.includes(id));
	const seats = election.rules.seats - seatedIds.length;
	const unseated = optionTotals(election, result).contenders.filter(
		({ id }) => !seatedIds.includes(id),
	);
	// One more than the seats, and any level with the last. After a tie, those are the tied.
	const fewest = unseated[seats]?.count ?? 0;
	const ids = unseated.filter(({ count }) => count >= fewest).map(({ id }) => id);
	return {
		type: seats > 1 ? 'multiple' : 'single',
		options: election.options.filter(({ id, isAbstain }) => isAbstain || ids.includes(id)),
		rules: { ...election.rules, seats },
		maxSelections: seats > 1 ? Math.min(seats, election.maxSelections ?? seats) : null,
		votesPerVoter: null,
	};
}

/** More people than a ballot holds pick one another again. */
function amongPeople(election: Election, result: TrustResult, tiedIds: readonly string[]): Runoff {
	const { rules, votesPerVoter } = election;
	if (tiedIds.length > LIMITS.options.max) {
		return { type: 'open', options: [], rules, maxSelections: null, votesPerVoter };
	}
	const nameOf = nameFinder(election, result);
	return {
		type: 'single',
		options: tiedIds.map((id, position): Option => ({
			id,
			position,
			label: nameOf(id),
			isAbstain: false,
		})),
		rules: { ...DEFAULT_RULES, quorum: rules.quorum },
		maxSelections: null,
		votesPerVoter: null,
	};
}

/** Null unless the vote ended in a tie, or without a majority. */
export function runoffAfter(election: Election, result: Result): Runoff | null {
	const { verdict } = result;
	if (verdict?.outcome !== 'tie' && verdict?.outcome !== 'no_majority') return null;
	if (result.type === 'ranked') return null;
	return result.type === 'open'
		? amongPeople(election, result, verdict.tiedIds)
		: amongOptions(election, result, verdict.tiedIds);
}

const labelsOf = ({ options }: Runoff): string => options.map(({ label }) => label).join('\n');

/**
 * The first of a group's votes that stands as this runoff. Nothing stored links the two, so it is
 * known by its title, and also by its options if that title is the election's own.
 */
export function findRunoff(
	election: Election,
	runoff: Runoff & Pick<Election, 'title'>,
	votes: readonly Election[],
): Election | undefined {
	return votes
		.filter(
			(vote) =>
				vote.status !== 'cancelled' &&
				!vote.withdrawal &&
				toMillis(vote.createdAt) > toMillis(election.closedAt ?? election.closesAt) &&
				vote.title === runoff.title &&
				(vote.title !== election.title || labelsOf(vote) === labelsOf(runoff)),
		)
		.sort((a, b) => toMillis(a.createdAt) - toMillis(b.createdAt))[0];
}
