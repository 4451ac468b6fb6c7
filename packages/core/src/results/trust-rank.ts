import { LIMITS } from '../limits';
import { withPlaces } from './places';
import type { Counting } from './types';

const DAMPING = 0.85;
const MAX_ITERATIONS = 50;
const SETTLED = 1e-6;
const SCORE_DECIMALS = 6;

/** People are numbered from 0, so that a large group is counted in flat arrays. */
export interface TrustBallot {
	readonly voter: number;
	readonly picks: readonly number[];
}

/** Open voting: each person's PageRank, in the order of their numbers. The scores sum to 1. */
export function* scoreTrust(
	peopleCount: number,
	ballots: readonly TrustBallot[],
): Counting<Float64Array> {
	let scores = new Float64Array(peopleCount).fill(1 / peopleCount);
	for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
		const previous = scores;
		const received = new Float64Array(peopleCount);
		// What people who did not vote hold is spread evenly.
		let unspent = 1;
		for (const { voter, picks } of ballots) {
			const trust = previous[voter] ?? 0;
			unspent -= trust;
			for (const pick of picks) received[pick] = (received[pick] ?? 0) + trust / picks.length;
		}
		const base = (1 - DAMPING + DAMPING * unspent) / peopleCount;
		scores = received.map((trust) => base + DAMPING * trust);
		const change = scores.reduce((sum, score, i) => sum + Math.abs(score - (previous[i] ?? 0)), 0);
		if (change < SETTLED) break;
		yield;
	}
	return scores;
}

export interface TrustPlace {
	readonly person: number;
	readonly score: number;
	/** Everyone at rank 1 wins. */
	readonly rank: number;
}

export interface TrustOutcome {
	readonly places: TrustPlace[];
	/** How many more people share the last place. */
	readonly moreLevel: number;
}

/** How many steps a published score has between 0 and 1. Finer ones could be solved for the ballots. */
function scoreSteps(peopleCount: number): number {
	if (peopleCount <= 20) return 20;
	return peopleCount <= 200 ? 100 : 1000;
}

/**
 * The top ten, and beyond them only tied winners: a full table would give away people's picks.
 * Without ballots nobody is placed.
 */
export function* countTrust(
	peopleCount: number,
	ballots: readonly TrustBallot[],
): Counting<TrustOutcome> {
	if (ballots.length === 0) return { places: [], moreLevel: 0 };
	// Floating-point sums depend on their order, and a result must not.
	const inVoterOrder = [...ballots].sort((a, b) => a.voter - b.voter);
	const exact = yield* scoreTrust(peopleCount, inVoterOrder);
	const scale = 10 ** SCORE_DECIMALS;
	const scores = exact.map((score) => Math.round(score * scale) / scale);
	const cutoff = scores.slice().sort()[peopleCount - LIMITS.trustTableSize] ?? 0;
	const leaders = [...scores.entries()]
		.filter(([, score]) => score >= cutoff)
		.map(([person, score]) => ({ person, score }));
	const ranked = withPlaces(leaders, ({ score }) => score);
	const steps = scoreSteps(peopleCount);
	const places = ranked
		.filter(({ rank }, index) => index < LIMITS.trustTableSize || rank === 1)
		.map((place) => ({ ...place, score: Math.round(place.score * steps) / steps }));
	return { places, moreLevel: ranked.length - places.length };
}
