import { ballotsNeeded, votesNeeded } from '../elections/rules';
import type { Election, Option } from '../elections/types';
import type { OptionCount } from './types';

export type VerdictOutcome =
	'no_quorum' | 'no_votes' | 'carried' | 'not_carried' | 'tie' | 'no_majority' | 'won';

/** What a vote decided, with the figures that it was decided on. */
export interface Verdict {
	readonly outcome: VerdictOutcome;
	/** The number that a needed share is taken of. */
	readonly base: number;
	/** In votes. Null where the most votes win. */
	readonly needed: number | null;
	readonly eligible: number;
	/** In ballots. Null without a quorum. */
	readonly quorum: number | null;
	readonly tiedIds: readonly string[];
}

export interface Decision {
	readonly verdict: Verdict;
	readonly winnerIds: readonly string[];
}

export type Question = Pick<Election, 'isMotion' | 'rules'> & {
	readonly options: readonly Pick<Option, 'id' | 'isAbstain'>[];
};

export interface FinalCount {
	readonly ballotCount: number;
	/** Ballots that were cast and cannot be read. They count towards the quorum alone. */
	readonly unreadable: number;
	readonly eligible: number;
	/** Each option's votes, or whoever came first by instant runoff or trust rank. */
	readonly lead:
		{ readonly options: readonly OptionCount[] } | { readonly leaderIds: readonly string[] };
}

type Finding = readonly [
	outcome: VerdictOutcome,
	winnerIds?: readonly string[],
	tiedIds?: readonly string[],
];

const idsOf = (rows: readonly OptionCount[]): string[] => rows.map(({ optionId }) => optionId);

function findOnLeaders(leaderIds: readonly string[]): Finding {
	if (leaderIds.length === 0) return ['no_votes'];
	return leaderIds.length === 1 ? ['won', leaderIds] : ['tie', leaderIds, leaderIds];
}

function findOnMotion(inFavour: OptionCount, against: OptionCount, needed: number): Finding {
	if (inFavour.count >= needed) return ['carried', [inFavour.optionId]];
	return ['not_carried', [], inFavour.count === against.count ? idsOf([inFavour, against]) : []];
}

function findOnSeats(
	contenders: readonly OptionCount[],
	seats: number,
	needed: number | null,
): Finding {
	const qualified = contenders
		.filter(({ count }) => count > 0 && count >= (needed ?? 0))
		.sort((a, b) => b.count - a.count);
	const lastSeat = qualified[seats - 1]?.count ?? 0;
	const seated = qualified.filter(({ count }) => count >= lastSeat);
	if (seated.length > seats) {
		return ['tie', idsOf(seated), idsOf(seated.filter(({ count }) => count === lastSeat))];
	}
	return [needed !== null && seated.length < seats ? 'no_majority' : 'won', idsOf(seated)];
}

/** The one judge of what a closed vote decided. */
export function decide({ isMotion, rules, options }: Question, count: FinalCount): Decision {
	const { ballotCount, unreadable, eligible, lead } = count;
	const abstainId = options.find(({ isAbstain }) => isAbstain)?.id;
	const counts = 'options' in lead ? lead.options : [];
	const abstentions = counts.find(({ optionId }) => optionId === abstainId)?.count ?? 0;
	const base = { votes: ballotCount - abstentions, ballots: ballotCount, eligible }[rules.of];
	const needed = votesNeeded(rules.needed, base);
	const quorum = ballotsNeeded(rules.quorum, eligible);

	function find(): Finding {
		if (ballotCount + unreadable < (quorum ?? 0)) return ['no_quorum'];
		if ('leaderIds' in lead) return findOnLeaders(lead.leaderIds);
		const contenders = counts.filter(({ optionId }) => optionId !== abstainId);
		if (contenders.every((option) => option.count === 0)) return ['no_votes'];
		const [inFavour, against] = contenders;
		return isMotion && inFavour && against && needed !== null
			? findOnMotion(inFavour, against, needed)
			: findOnSeats(contenders, rules.seats, needed);
	}

	const [outcome, winnerIds = [], tiedIds = []] = find();
	return { verdict: { outcome, base, needed, eligible, quorum, tiedIds }, winnerIds };
}
