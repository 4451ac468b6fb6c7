import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decide, DEFAULT_RULES, SHARE_BASES, SHARES_NEEDED } from '../src';
import { forAll } from './seeded';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** `votes` maps each option's id to its count. The one called `abstain` is the abstention. */
function verdictOn(
	votes,
	{
		isMotion = false,
		ballotCount = sum(Object.values(votes)),
		eligible = ballotCount,
		unreadable = 0,
		...rules
	} = {},
) {
	const options = Object.keys(votes).map((id) => ({ id, isAbstain: id === 'abstain' }));
	const lead = { options: Object.entries(votes).map(([optionId, count]) => ({ optionId, count })) };
	const { verdict, winnerIds } = decide(
		{ isMotion, options, rules: { ...DEFAULT_RULES, ...rules } },
		{ ballotCount, eligible, unreadable, lead },
	);
	return { ...verdict, winnerIds };
}

const motion = (yes, no, abstain, rules) =>
	verdictOn({ yes, no, abstain }, { isMotion: true, needed: 'majority', ...rules });

test.each([
	[284, 142, 0, { needed: 'two_thirds' }, { outcome: 'carried', needed: 284, winnerIds: ['yes'] }],
	[277, 140, 0, { needed: 'two_thirds' }, { outcome: 'not_carried', needed: 278, winnerIds: [] }],
	[2, 1, 7, {}, { outcome: 'carried', base: 3 }],
	[2, 1, 7, { of: 'ballots' }, { outcome: 'not_carried', base: 10, needed: 6 }],
	[59, 0, 0, { needed: 'three_fifths', of: 'eligible', eligible: 100 }, { outcome: 'not_carried' }],
	[35, 35, 0, {}, { outcome: 'not_carried', tiedIds: ['yes', 'no'] }],
	[0, 1, 0, {}, { outcome: 'not_carried', tiedIds: [] }],
	[0, 0, 3, {}, { outcome: 'no_votes' }],
	[
		12,
		0,
		0,
		{ quorum: { percent: 25 }, eligible: 120 },
		{ outcome: 'no_quorum', quorum: 30, winnerIds: [] },
	],
	[1, 0, 30, { quorum: { percent: 25 }, eligible: 121 }, { outcome: 'carried', quorum: 31 }],
	[5, 0, 0, { quorum: { majority: true }, eligible: 10 }, { outcome: 'no_quorum', quorum: 6 }],
	[2, 0, 0, { quorum: { ballots: 3 }, unreadable: 1 }, { outcome: 'carried', base: 2 }],
])('a motion at %i to %i with %i abstentions, under %j', (yes, no, abstain, rules, expected) => {
	expect(motion(yes, no, abstain, rules)).toMatchObject(expected);
});

test.each([
	[{ a: 5, b: 4, c: 3, d: 3 }, { seats: 3 }, 'tie', 'abcd', 'cd'],
	[{ a: 3, b: 3, c: 1 }, { seats: 2 }, 'won', 'ab', ''],
	[{ a: 1, b: 0, c: 0 }, { seats: 2 }, 'won', 'a', ''],
	[{ a: 30, b: 30, c: 11 }, { needed: 'majority' }, 'no_majority', '', ''],
	[{ a: 4, b: 6, c: 5 }, { needed: 'majority', seats: 2, ballotCount: 10 }, 'no_majority', 'b', ''],
	[{ a: 0, b: 0, abstain: 3 }, {}, 'no_votes', '', ''],
])('%j under %j is %s', (votes, rules, outcome, winners, tied) => {
	expect(verdictOn(votes, rules)).toMatchObject({
		outcome,
		winnerIds: [...winners],
		tiedIds: [...tied],
	});
});

const REACHES = {
	majority: (votes, base) => 2 * votes > base,
	three_fifths: (votes, base) => 5 * votes >= 3 * base,
	two_thirds: (votes, base) => 3 * votes >= 2 * base,
	three_quarters: (votes, base) => 4 * votes >= 3 * base,
	most: () => true,
};
const few = fc.nat(12);

test('a motion is carried exactly when it has its quorum and its share', () => {
	const shares = fc.constantFrom(...SHARES_NEEDED.slice(1));
	forAll(
		fc.tuple(few, few, few, few),
		shares,
		fc.constantFrom(...SHARE_BASES),
		fc.integer({ min: 1, max: 100 }),
		([yes, no, abstain, absent], needed, of, percent) => {
			const ballots = yes + no + abstain;
			const eligible = ballots + absent;
			const base = { votes: yes + no, ballots, eligible }[of];
			const { outcome } = motion(yes, no, abstain, { needed, of, eligible, quorum: { percent } });
			const isQuorate = 100 * ballots >= percent * eligible;
			expect(outcome === 'no_quorum').toBe(!isQuorate);
			expect(outcome === 'carried').toBe(isQuorate && yes > 0 && REACHES[needed](yes, base));
		},
	);
});

test('whoever has the share and too few rivals ahead is seated, and only a tie overfills the seats', () => {
	forAll(
		fc.array(fc.nat(6), { minLength: 4, maxLength: 7 }),
		fc.integer({ min: 1, max: 4 }),
		fc.constantFrom(...SHARES_NEEDED),
		(counts, seats, needed) => {
			const { outcome, winnerIds, tiedIds } = verdictOn(
				{ ...counts },
				{ seats, needed, ballotCount: 6 },
			);
			for (const [id, count] of counts.entries()) {
				const ahead = counts.filter((other) => other > count).length;
				expect(winnerIds.includes(String(id))).toBe(
					count > 0 && REACHES[needed](count, 6) && ahead < seats,
				);
			}
			expect(outcome === 'tie').toBe(winnerIds.length > seats);
			expect(tiedIds.length > 0).toBe(outcome === 'tie');
			if (outcome === 'tie') expect(winnerIds.length - tiedIds.length).toBeLessThan(seats);
		},
	);
});
