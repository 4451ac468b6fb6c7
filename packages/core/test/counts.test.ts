import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
	countInstantRunoff,
	countPlurality,
	countTrust,
	foldRounds,
	scoreTrust,
	wholePercent,
	withPlaces,
} from '../src';
import { forAll } from './seeded';

function finish(counting) {
	for (;;) {
		const { done, value } = counting.next();
		if (done) return value;
	}
}
const sum = (numbers) => [...numbers].reduce((total, number) => total + number, 0);
const withShuffled = (lists) =>
	lists.chain((list) =>
		fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
	);

const CANDIDATES = [...'ABCDE'];
const piles = fc.array(
	fc.record({
		choices: fc.shuffledSubarray(CANDIDATES, { minLength: 1 }),
		count: fc.integer({ min: 1, max: 4 }),
	}),
);

describe('plurality', () => {
	test('ballot order never changes the result', () => {
		forAll(withShuffled(piles), ([cast, shuffled]) => {
			expect(countPlurality(CANDIDATES, shuffled)).toEqual(countPlurality(CANDIDATES, cast));
		});
	});

	test('equal counts share a place and a percentage', () => {
		expect(
			withPlaces([{ n: 1 }, { n: 2 }, { n: 2 }], ({ n }) => n).map(({ rank }) => rank),
		).toEqual([1, 1, 3]);
		expect([
			wholePercent(1, 3),
			wholePercent(199, 200),
			wholePercent(29, 200),
			wholePercent(0, 0),
		]).toEqual([33, 100, 15, 0]);
	});
});

describe('instant runoff', () => {
	const runoff = (candidates, ballots) =>
		finish(
			countInstantRunoff(
				[...candidates],
				Object.entries(ballots).map(([order, count]) => ({ choices: [...order], count })),
			),
		);

	test.each([
		{
			candidates: 'ABCDE',
			ballots: { A: 4, B: 3, CB: 2 },
			left: ['D', 'E', 'C', null],
			tieBreaks: ['position', null, null, null],
			last: [4, 5],
			exhausted: 0,
			winner: 'B',
		},
		{
			candidates: 'ABC',
			ballots: { A: 4, B: 3, C: 2 },
			left: ['C', null],
			tieBreaks: [null, null],
			last: [4, 3],
			exhausted: 2,
			winner: 'A',
		},
		{
			candidates: 'ABC',
			ballots: { A: 3, B: 2, CB: 1 },
			left: ['C', 'B'],
			tieBreaks: [null, 'first_round'],
			last: [3, 3],
			exhausted: 0,
			winner: 'A',
		},
		{
			candidates: 'AB',
			ballots: { A: 1, B: 1 },
			left: ['A'],
			tieBreaks: ['position'],
			last: [1, 1],
			exhausted: 0,
			winner: 'B',
		},
	])('$ballots elects $winner', ({ candidates, ballots, ...expected }) => {
		const { rounds, winnerIds } = runoff(candidates, ballots);
		expect({
			left: rounds.map((round) => round.eliminatedId),
			tieBreaks: rounds.map((round) => round.tieBreak),
			last: rounds.at(-1).counts.map(({ count }) => count),
			exhausted: rounds.at(-1).exhausted,
			winner: winnerIds.join(),
		}).toEqual(expected);
	});

	test('every round can be told again from the folded ones', () => {
		const candidates = [...'XABYCDE'];
		const runs = new Set();
		forAll(fc.integer({ min: 0, max: 2 }), piles, (dropped, cast) => {
			const listed = candidates.filter((id) => !'XY'.slice(0, dropped).includes(id));
			const counted = finish(countInstantRunoff(listed, cast)).rounds;
			const { unvotedIds, rounds } = foldRounds(counted);
			runs.add(unvotedIds.length);
			const unfolded = unvotedIds.map((eliminatedId, index) => {
				const unvoted = unvotedIds.slice(index).map((optionId) => ({ optionId, count: 0 }));
				const counts = [...unvoted, ...rounds[0].counts];
				return {
					number: index + 1,
					counts: listed.flatMap((id) => counts.filter(({ optionId }) => optionId === id)),
					exhausted: 0,
					eliminatedId,
					tieBreak: unvoted.length > 1 ? 'position' : null,
				};
			});
			expect([...unfolded, ...rounds]).toEqual(
				counted.map((round, index) => ({ ...round, number: index + 1 })),
			);
			const later = rounds.filter(({ number }) => number > 1).flatMap(({ counts }) => counts);
			expect(later.filter(({ count }) => count === 0)).toEqual([]);
		});
		expect([...runs].sort()).toEqual([0, 2, 3, 4, 5]);
	});

	test('no ballots give no rounds', () => {
		expect(runoff('AB', {})).toEqual({ rounds: [], winnerIds: [] });
	});

	test("ballot order never matters, and each round's counts and exhausted ballots make the total", () => {
		forAll(withShuffled(piles), ([cast, shuffled]) => {
			const outcome = finish(countInstantRunoff(CANDIDATES, cast));
			expect(finish(countInstantRunoff(CANDIDATES, shuffled))).toEqual(outcome);
			expect(outcome.winnerIds).toHaveLength(Math.min(cast.length, 1));
			for (const { counts, exhausted } of outcome.rounds) {
				expect(sum(counts.map(({ count }) => count)) + exhausted).toBe(
					sum(cast.map(({ count }) => count)),
				);
			}
		});
	});
});

describe('trust rank', () => {
	const PEOPLE = Array.from({ length: 14 }, (_, person) => person);
	const ballots = fc
		.uniqueArray(fc.shuffledSubarray(PEOPLE, { minLength: 2, maxLength: 6 }), {
			selector: ([voter]) => voter,
		})
		.map((links) => links.map(([voter, ...picks]) => ({ voter, picks })));

	test('scores sum to 1, and ballot order never matters', () => {
		forAll(withShuffled(ballots), ([cast, shuffled]) => {
			expect(sum(finish(scoreTrust(PEOPLE.length, cast)))).toBeCloseTo(1, 12);
			expect(finish(countTrust(PEOPLE.length, shuffled))).toEqual(
				finish(countTrust(PEOPLE.length, cast)),
			);
		});
	});

	test('the table keeps ten, and beyond them only tied winners', () => {
		const onePick = finish(countTrust(PEOPLE.length, [{ voter: 0, picks: [13] }]));
		expect(onePick.moreLevel).toBe(4);
		expect(onePick.places.map(({ rank }) => rank)).toEqual([1, ...Array(9).fill(2)]);
		const ring = PEOPLE.map((voter) => ({ voter, picks: [(voter + 1) % PEOPLE.length] }));
		expect(finish(countTrust(PEOPLE.length, ring)).places.map(({ rank }) => rank)).toEqual(
			Array(14).fill(1),
		);
	});
});
