import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
	checkElection,
	decide,
	DEFAULT_RULES,
	findRunoff,
	runoffAfter,
	SHARES_NEEDED,
} from '../src';
import { forAll } from './seeded';

const FORM = { title: 'Runoff', opensAt: '2030-01-01T00:00:00Z', closesAt: '2030-01-02T00:00:00Z' };

/** `votes` maps each option's id to its count. The one called `_` is the abstention. */
function closed(votes: Record<string, number>, ballotCount, rules = {}) {
	const options = Object.keys(votes).map((id, position) => ({
		id,
		position,
		label: id,
		isAbstain: id === '_',
	}));
	const election = {
		options,
		isMotion: false,
		maxSelections: options.length,
		rules: { ...DEFAULT_RULES, ...rules },
	};
	const tallies = { options: options.map(({ id }) => ({ optionId: id, count: votes[id] })) };
	const count = { ballotCount, eligible: ballotCount, unreadable: 0 };
	const decision = decide(election, { ...count, lead: tallies });
	const runoff = runoffAfter(election, { type: 'multiple', ...count, ...decision, tallies });
	return { ...decision, runoff, ids: runoff?.options.map(({ id }) => id) };
}

test.each([
	[{ a: 5, b: 4, c: 3, d: 3, e: 1 }, 9, { seats: 3 }, 'cd', 1],
	[{ a: 3, b: 3, c: 3, d: 1 }, 9, { seats: 2 }, 'abc', 2],
	[{ a: 11, b: 30, c: 25, d: 5, _: 4 }, 75, { needed: 'majority' }, 'bc_', 1],
	[{ a: 4, b: 3, c: 3, d: 1 }, 11, { needed: 'majority' }, 'abc', 1],
	[{ a: 8, b: 5, c: 4, d: 3, e: 2 }, 10, { needed: 'majority', seats: 3 }, 'bcd', 2],
])('the runoff after %j of %i ballots, under %j', (votes, ballots, rules, expected, seats) => {
	const { runoff, ids } = closed(votes, ballots, rules);
	expect([ids.join(''), runoff.rules.seats]).toEqual([expected, seats]);
});

test('a runoff fills the seats left, from the tied or else the leading unseated', () => {
	const counts = fc.array(fc.nat(6), { minLength: 4, maxLength: 12 });
	const seatCounts = fc.integer({ min: 1, max: 3 });
	const seen = new Set();
	forAll(counts, seatCounts, fc.constantFrom(...SHARES_NEEDED), (list, seats, needed) => {
		const votes = Object.fromEntries(list.map((count, index) => [`o${index}`, count]));
		const { verdict, winnerIds, runoff, ids } = closed(votes, 8, { seats, needed });
		const { outcome, tiedIds } = verdict;
		seen.add(outcome);
		expect(runoff !== null).toBe(outcome === 'tie' || outcome === 'no_majority');
		if (!runoff) return;

		const seated = winnerIds.filter((id) => !tiedIds.includes(id));
		const left = runoff.rules.seats;
		expect(seated.length + left).toBe(seats);
		expect(checkElection({ ...FORM, ...runoff })).toMatchObject({ ok: true });
		expect(ids).toEqual(
			Object.keys(votes).filter((id) => ids.includes(id) && !seated.includes(id)),
		);
		if (outcome === 'tie') expect(ids.toSorted()).toEqual(tiedIds.toSorted());

		const fewest = Math.min(...ids.map((id) => votes[id]));
		const dropped = Object.keys(votes).filter((id) => ![...ids, ...seated].includes(id));
		expect(dropped.filter((id) => votes[id] >= fewest)).toEqual([]);
		expect(ids.length).toBeGreaterThan(left);
		expect(ids.filter((id) => votes[id] > fewest).length).toBeLessThanOrEqual(left);
	});
	expect([...seen]).toEqual(expect.arrayContaining(['tie', 'no_majority', 'won']));
});

test.each([
	[2, 'single', 2],
	[20, 'single', 20],
	[21, 'open', 0],
])('%i people who tie in open voting go to a %s ballot', (people, type, optionCount) => {
	const scores = Array.from({ length: people }, (_, index) => ({
		userId: `u${index}`,
		displayName: `Member ${index}`,
	}));
	const verdict = { outcome: 'tie', tiedIds: scores.map(({ userId }) => userId) };
	const runoff = runoffAfter(
		{ options: [], votesPerVoter: 3, rules: DEFAULT_RULES },
		{ type: 'open', verdict, tallies: { scores } },
	);
	expect(checkElection({ ...FORM, ...runoff }).value).toMatchObject({
		type,
		options: scores.slice(0, optionCount).map(({ displayName }) => ({ label: displayName })),
	});
});

test.each([
	['Runoff: Chair', {}, true],
	['Runoff: Chair', { status: 'draft', options: [{ label: 'Corrected' }] }, true],
	['Runoff: Chair', { status: 'cancelled' }, false],
	['Runoff: Chair', { withdrawal: { reason: 'A typo' } }, false],
	['Runoff: Chair', { createdAt: '2029-01-01T00:00:00Z' }, false],
	['Runoff: Chair', { title: 'Treasurer' }, false],
	['Chair', {}, true],
	['Chair', { options: [{ label: 'Cleo' }] }, false],
])('a runoff to be called "%s" is found in a vote with %j: %s', (title, change, isFound) => {
	const runoff = { title, options: [{ label: 'Ada' }, { label: 'Ben' }] };
	const vote = { ...runoff, status: 'closed', createdAt: FORM.closesAt, ...change };
	const election = { title: 'Chair', closedAt: FORM.opensAt };
	expect(findRunoff(election, runoff, [vote])).toBe(isFound ? vote : undefined);
});
