import type { IsoTime } from '../time';
import type { Verdict } from './verdict';

/** Identical ballots, as option ids (in order of preference when ranked) and how many cast them. */
export interface BallotPile {
	readonly choices: readonly string[];
	readonly count: number;
}

export interface OptionCount {
	readonly optionId: string;
	readonly count: number;
}

export type TieBreak = 'first_round' | 'position';

export interface Round {
	readonly counts: readonly OptionCount[];
	/** The running total of ballots with no candidate left. */
	readonly exhausted: number;
	readonly eliminatedId: string | null;
	readonly tieBreak: TieBreak | null;
}

export interface TrustScore {
	readonly userId: string;
	readonly displayName: string;
	/** Rounded, so ties are read from `rank`. */
	readonly score: number;
	readonly rank: number;
}

interface ResultOf<Type, Tallies> {
	readonly electionId: string;
	readonly type: Type;
	readonly final: boolean;
	readonly ballotCount: number;
	/** Ballots that were cast, and were damaged in storage. */
	readonly unreadable: number;
	/** Null while live, and for a withdrawn vote. */
	readonly verdict: Verdict | null;
	readonly winnerIds: readonly string[];
	readonly computedAt: IsoTime;
	readonly tallies: Tallies;
}

export type PluralityResult = ResultOf<
	'single' | 'multiple',
	{ readonly options: readonly OptionCount[] }
>;
export type RankedResult = ResultOf<'ranked', { readonly rounds: readonly Round[] }>;
export type TrustResult = ResultOf<
	'open',
	{
		readonly scores: readonly TrustScore[];
		/** How many more people share the last row's rank. */
		readonly moreLevel: number;
	}
>;
export type Result = PluralityResult | RankedResult | TrustResult;

/** A count that pauses between rounds or iterations, so that a server can answer others meanwhile. */
export type Counting<Outcome> = Generator<void, Outcome, void>;
