import * as v from 'valibot';
import { problem, type Problem } from '../api/problems';
import { LIMITS, type Bounds } from '../limits';
import type { ElectionType } from './types';

export const SHARES_NEEDED = [
	'most',
	'majority',
	'three_fifths',
	'two_thirds',
	'three_quarters',
] as const;
export type ShareNeeded = (typeof SHARES_NEEDED)[number];

/** `votes` leaves out abstentions, and `ballots` counts them. */
export const SHARE_BASES = ['votes', 'ballots', 'eligible'] as const;

function wholeNumber({ min, max }: Bounds, message: Problem): v.GenericSchema<number> {
	return v.pipe(
		v.number(message),
		v.integer(message),
		v.minValue(min, message),
		v.maxValue(max, message),
	);
}

const QuorumSchema = v.union(
	[
		v.strictObject({ ballots: wholeNumber(LIMITS.quorumBallots, 'quorumBallotsRange') }),
		v.strictObject({ percent: wholeNumber({ min: 1, max: 100 }, 'quorumPercentRange') }),
		v.strictObject({ majority: v.literal(true) }),
	],
	problem('quorumInvalid'),
);

export const RulesSchema = v.object({
	needed: v.nullish(v.picklist(SHARES_NEEDED), 'most'),
	of: v.nullish(v.picklist(SHARE_BASES), 'votes'),
	seats: v.nullish(wholeNumber({ min: 1, max: LIMITS.options.max }, 'seatsRange'), 1),
	quorum: v.nullish(QuorumSchema, null),
});

export type Quorum = v.InferOutput<typeof QuorumSchema>;
/** What it takes to pass. */
export type Rules = Readonly<v.InferOutput<typeof RulesSchema>>;

export const DEFAULT_RULES: Rules = v.getDefaults(RulesSchema);

export const takesShare = (type: ElectionType): boolean => type === 'single' || type === 'multiple';

/** For a motion, having the most votes is having a majority. */
export function shareNeeded(chosen: ShareNeeded, isMotion: boolean): ShareNeeded {
	return isMotion && chosen === 'most' ? 'majority' : chosen;
}

const FRACTIONS = { three_fifths: [3, 5], two_thirds: [2, 3], three_quarters: [3, 4] } as const;

const moreThanHalf = (whole: number): number => Math.floor(whole / 2) + 1;

/** Null where the most votes win, however few. */
export function votesNeeded(share: ShareNeeded, base: number): number | null {
	if (share === 'most') return null;
	if (share === 'majority') return moreThanHalf(base);
	const [parts, whole] = FRACTIONS[share];
	return Math.ceil((base * parts) / whole);
}

/** Null without a quorum. */
export function ballotsNeeded(quorum: Quorum | null, eligible: number): number | null {
	if (!quorum) return null;
	if ('ballots' in quorum) return quorum.ballots;
	return 'percent' in quorum
		? Math.ceil((eligible * quorum.percent) / 100)
		: moreThanHalf(eligible);
}
