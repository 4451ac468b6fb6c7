import {
	nameFinder,
	optionTotals,
	type Election,
	type PluralityResult,
	type RankedResult,
	type Result,
	type TrustResult,
	type Verdict,
} from '@quorate/core';
import { t } from 'i18next';
import { inSentence, nameList } from './name-text';

// A tie in open voting can hold the whole group, whom the table lists.
const MAX_TIED_NAMES = 5;

export interface VerdictWords {
	readonly headline: string;
	/** The numbers that the headline rests on. */
	readonly figures?: string;
	readonly note?: string;
}

function shortfallOf(votes: number, { base, needed }: Verdict): string {
	return t('verdict.shortfall', { votes, base, needed: needed ?? 0 });
}

function motionWords(
	[inFavour = 0, against = 0]: readonly number[],
	verdict: Verdict,
): VerdictWords {
	const { outcome, tiedIds } = verdict;
	const split = t('verdict.split', { inFavour, against });
	if (outcome === 'carried') return { headline: t('verdict.carried'), figures: split };
	return {
		headline: t('verdict.notCarried'),
		figures: shortfallOf(inFavour, verdict),
		note: tiedIds.length > 0 ? t('verdict.levelMotion', { split }) : undefined,
	};
}

function optionWords(election: Election, result: PluralityResult, verdict: Verdict): VerdictWords {
	const { contenders } = optionTotals(election, result);
	const counts = contenders.map(({ count }) => count);
	if (election.isMotion) return motionWords(counts, verdict);

	const { outcome, tiedIds } = verdict;
	const { seats, needed: share } = election.rules;
	const namesOf = (rows: typeof contenders): string => nameList(rows.map(({ label }) => label));
	const tied = contenders.filter(({ id }) => tiedIds.includes(id));
	const seated = contenders.filter(
		({ id }) => result.winnerIds.includes(id) && !tiedIds.includes(id),
	);
	const seatsLeft = seats - seated.length;
	const bestUnseated = counts[seated.length] ?? 0;
	const elected = t('verdict.elected', { names: namesOf(seated) });
	const afterElected = (rest: string): string => t('verdict.partly', { elected, rest });

	if (outcome === 'tie') {
		const values = { names: namesOf(tied), count: seatsLeft };
		return seated.length > 0
			? { headline: afterElected(t('verdict.tieForLast', values)) }
			: { headline: t('verdict.tie', values), figures: t('verdict.each', { count: bestUnseated }) };
	}
	if (outcome === 'no_majority' && share !== 'most') {
		const shortfall = shortfallOf(bestUnseated, verdict);
		const majority = t(`verdict.majority.${share}`);
		return seated.length > 0
			? {
					headline: afterElected(t('verdict.noMajorityForLast', { majority, count: seatsLeft })),
					note: t('verdict.nextBest', { shortfall }),
				}
			: { headline: t('verdict.noMajority', { majority }), figures: shortfall };
	}
	if (seats === 1) return { headline: t('verdict.wins', { name: namesOf(seated) }) };
	return {
		headline: elected,
		note: seatsLeft > 0 ? t('verdict.unfilled', { count: seatsLeft }) : undefined,
	};
}

function leaderWords(election: Election, result: RankedResult | TrustResult): VerdictWords {
	const names = result.winnerIds.map(nameFinder(election, result)).sort();
	if (result.type === 'open' && names.length > 1) {
		const { scores, moreLevel } = result.tallies;
		const total = names.length + (scores.at(-1)?.rank === 1 ? moreLevel : 0);
		const who = total > MAX_TIED_NAMES ? t('verdict.people', { total }) : nameList(names);
		return { headline: t('verdict.tie', { names: who, count: 1 }) };
	}
	const tieBreak = result.type === 'ranked' && result.tallies.rounds.at(-1)?.tieBreak;
	return {
		headline: t('verdict.wins', { name: nameList(names) }),
		note: tieBreak ? t(`results.tieBreak.${tieBreak}`) : undefined,
	};
}

export function reasonText({ reason }: NonNullable<Election['withdrawal']>): string {
	return t('verdict.reason', { reason: inSentence(reason) });
}

/** What a closed vote decided. A withdrawn one has no verdict, and may have no result. */
export function verdictWords(election: Election, result: Result | null): VerdictWords {
	if (!result?.verdict) {
		const { withdrawal } = election;
		return {
			headline: t('status.withdrawn'),
			note: withdrawal ? reasonText(withdrawal) : undefined,
		};
	}
	const { verdict, ballotCount, unreadable } = result;
	const voted = ballotCount + unreadable;
	if (verdict.outcome === 'no_quorum') {
		return {
			headline: t('verdict.noQuorum'),
			figures: t('verdict.attendance', { voted, needed: verdict.quorum ?? 0 }),
			note: t('verdict.undecided'),
		};
	}
	if (verdict.outcome === 'no_votes') {
		const cause = voted === 0 ? 'verdict.nobodyVoted' : 'verdict.allAbstained';
		return {
			headline: t('verdict.noVotes'),
			note: t(unreadable > 0 ? 'verdict.undecided' : cause),
		};
	}
	return result.type === 'ranked' || result.type === 'open'
		? leaderWords(election, result)
		: optionWords(election, result, verdict);
}

/** The words in one line, to be read out or written down. */
export function verdictSentence({ headline, figures, note }: VerdictWords): string {
	const sentence = figures ? `${headline}: ${figures}.` : `${headline}.`;
	return note ? `${sentence} ${note}` : sentence;
}
