import { HOUR, SECOND } from '@quorate/core';
import { expect, test } from 'vitest';
import { options } from '../support/people';
import { repeat, serverForFile, statusOf } from './suite';

const server = await serverForFile();

/** The final result, with option labels in place of their ids. */
async function resultOf(fields, ballots) {
	const meeting = await server.meeting(ballots.length, fields);
	await Promise.all(
		meeting.voters.map((voter, index) => voter.vote(meeting.election, ballots[index])),
	);
	const labels = new Map(meeting.election.options.map(({ id, label }) => [id, label]));
	return JSON.parse(
		JSON.stringify(await server.closeAndCount(meeting)),
		(_, value) => labels.get(value) ?? value,
	);
}
const counts = (byLabel) =>
	Object.entries(byLabel).map(([optionId, count]) => ({ optionId, count }));

test('an abstention is counted and never wins', async () => {
	expect(await resultOf({}, [...repeat(['Yes'], 2), ['No'], ...repeat(['Abstain'], 7)])).toEqual({
		electionId: expect.any(String),
		type: 'single',
		unreadable: 0,
		verdict: { outcome: 'won', base: 3, needed: null, eligible: 10, quorum: null, tiedIds: [] },
		final: true,
		ballotCount: 10,
		winnerIds: ['Yes'],
		computedAt: expect.any(String),
		tallies: { options: counts({ Yes: 2, No: 1, Abstain: 7 }) },
	});
});

test('2, 2, 1 has two winners', async () => {
	const result = await resultOf({ options: options('A', 'B', 'C') }, [
		['A'],
		['A'],
		['B'],
		['B'],
		['C'],
	]);
	expect(result.winnerIds).toEqual(['A', 'B']);
});

test('multiple choice counts each option', async () => {
	expect(await resultOf({ type: 'multiple' }, [['A', 'B'], ['B', 'A'], ['B']])).toMatchObject({
		ballotCount: 3,
		winnerIds: ['B'],
		tallies: { options: counts({ A: 2, B: 3, C: 0 }) },
	});
});

test('ranked: C leaves in round 1, and B wins 7 to 5', async () => {
	const result = await resultOf({ type: 'ranked' }, [
		...repeat(['A', 'B'], 5),
		...repeat(['B', 'A'], 4),
		...repeat(['C', 'B'], 3),
	]);
	expect(result.winnerIds).toEqual(['B']);
	expect(result.tallies.rounds).toEqual([
		{ counts: counts({ A: 5, B: 4, C: 3 }), exhausted: 0, eliminatedId: 'C', tieBreak: null },
		{ counts: counts({ A: 5, B: 7 }), exhausted: 0, eliminatedId: null, tieBreak: null },
	]);
});

test('open: with P→Q, R→Q and Q→P, Q wins', async () => {
	const meeting = await server.meeting(['P', 'Q', 'R'], { type: 'open' });
	const [p, q, r] = meeting.voters;
	for (const [voter, pick] of [
		[p, q],
		[r, q],
		[q, p],
	]) {
		await voter.vote(meeting.election, [pick]);
	}
	const result = await server.closeAndCount(meeting);
	expect(result.winnerIds).toEqual([q.id]);
	expect(result.tallies.scores).toEqual([
		{ userId: q.id, displayName: 'Q', score: 0.5, rank: 1 },
		{ userId: p.id, displayName: 'P', score: 0.45, rank: 2 },
		{ userId: r.id, displayName: 'R', score: 0.05, rank: 3 },
	]);
});

test.each(['single', 'multiple', 'ranked', 'open'])(
	'%s without ballots has no winner',
	async (type) => {
		expect(await server.closeAndCount(await server.meeting(2, { type }))).toMatchObject({
			type,
			ballotCount: 0,
			winnerIds: [],
		});
	},
);

test('results are hidden from the organizer too: before the close, before opening, and once cancelled', async () => {
	const hidden = await server.meeting();
	expect(await statusOf(hidden.chair.call(`GET ${hidden.path}/results`))).toBe(403);
	const { chair, path } = await server.meeting(0, {
		resultVisibility: 'live',
		opensAt: server.fromNow(HOUR),
	});
	expect(await statusOf(chair.call(`GET ${path}/results`))).toBe(403);
	await chair.ok(`POST ${path}/cancel`);
	expect(await statusOf(chair.call(`GET ${path}/results`))).toBe(403);
});

test.each(['single', 'multiple', 'ranked', 'open'])(
	'live %s results refresh every 10 s, and a snapshot never passes for the final count',
	async (type) => {
		const {
			chair,
			voters: [first, second],
			election,
			path,
		} = await server.meeting(2, { type, resultVisibility: 'live' });
		const pickBy = (voter) =>
			type === 'open' ? [voter === first ? second : first] : [election.options[0].label];
		const poll = () => first.ok(`GET ${path}/results`);
		server.clock.freezeAt(server.clock.now());

		expect(await poll()).toMatchObject({ final: false, ballotCount: 0 });
		await first.vote(election, pickBy(first));
		server.clock.advance(10 * SECOND - 1);
		expect((await poll()).ballotCount).toBe(0);
		server.clock.advance(1);
		expect((await poll()).ballotCount).toBe(1);

		await second.vote(election, pickBy(second));
		await chair.ok(`POST ${path}/close`);
		expect(await statusOf(first.call(`GET ${path}/results`))).toBe(202);
		await server.scheduler.runDue();
		expect(await poll()).toMatchObject({ final: true, ballotCount: 2 });
	},
);
