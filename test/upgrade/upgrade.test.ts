import { DAY, HOUR } from '@quorate/core';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { Person } from '../../dev/samples/api-client';
import { statusOf } from '../api/suite';
import { startTestServer } from '../support/test-server';
import answers from './1.0.0/answers.json';
import scene from './1.0.0/scene.json';

const DUMP = readFileSync(new URL('1.0.0/dump.sql', import.meta.url), 'utf8');

const pathOf = (key) => `/elections/${scene.electionIds[key]}`;
const released = (who, path) => answers.find((row) => row.who === who && row.path === path).body;
const election = (key) => released('chair', pathOf(key));

/** Today's server on the released database, at the moment of the dump. `scene.ts` names its contents. */
async function upgrade() {
	const server = await startTestServer('postgres', {}, { dump: DUMP, takenAt: scene.takenAt });
	onTestFinished(() => server.stop());
	const people = Object.entries(scene.signIns).map(([who, signIn]) => [
		who,
		new Person(server.url, signIn),
	]);
	return { server, ...Object.fromEntries(people) };
}

/** What must stay of an answer. Scores may be rounded, candidates sorted anew, and a voter's alerts read. */
function lasting(path, body) {
	if (path.endsWith('/candidates')) return { items: expect.arrayContaining(body.items) };
	if (path === '/alerts') {
		return {
			items: body.items.map((alert) => ({ ...alert, read: alert.read || expect.any(Boolean) })),
		};
	}
	if (!body.tallies?.scores) return body;
	const scores = body.tallies.scores.map((row) => ({
		...row,
		score: expect.closeTo(row.score, 1),
	}));
	return { ...body, tallies: { scores } };
}

test('every answer that the release gave is given again, perhaps with more fields', async () => {
	const people = await upgrade();
	await people.server.scheduler.runDue();
	for (const { who, path, status, body } of answers) {
		const answer = await people[who].call(`GET ${path}`);
		const given = Buffer.isBuffer(answer.body) ? answer.body.toString('base64') : answer.body;
		expect.soft({ status: answer.status, body: given }, `${who} reads ${path}`).toMatchObject({
			status,
			body: body.error ? { error: { code: body.error.code } } : lasting(path, body),
		});
	}
});

test('sign-ins, a code under way and a used-up limit carry over', async () => {
	const { server, ana, ben, cleo, leaver } = await upgrade();
	const { visitor } = server;
	expect((await (await server.renewed(ana)).ok('GET /me')).id).toBe(ana.id);
	expect((await server.renewed(ben)).signIn.refreshToken).toBe(scene.lostRefreshToken);
	expect(await statusOf(visitor.call('POST /auth/refresh', leaver.signIn))).toBe(401);

	const { user } = await visitor.ok('POST /auth/verify', scene.pendingCode);
	expect(user.phone).toBe(scene.pendingCode.phone);
	expect(await statusOf(cleo.call('GET /join/AAAAAAAA'))).toBe(429);
});

test('nobody gets a second vote, not even after deleting their account', async () => {
	const { server, chair, ana, leaver } = await upgrade();
	const single = election('single');
	expect(await statusOf(ana.vote(single, ['No']))).toBe(409);
	expect(await ana.vote(single, ['Yes'], ana.id)).toMatchObject({
		status: 200,
		body: released('ana', pathOf('single')).me.receipt,
	});

	const returner = await server.member('Lee Again', leaver.phone);
	expect((await returner.join(single)).me.hasVoted).toBe(true);
	expect(await statusOf(returner.vote(single, ['No']))).toBe(409);
	expect((await chair.ok(`GET ${pathOf('single')}`)).turnout).toMatchObject(single.turnout);
});

test('stored names are still found, and still taken', async () => {
	const { server, ben } = await upgrade();
	await (await server.member('Ana', '+447400100000')).join(election('trust'));
	async function found(search) {
		const { items } = await ben.ok(
			`GET ${pathOf('trust')}/candidates?q=${encodeURIComponent(search)}`,
		);
		return items.map(({ displayName }) => displayName);
	}
	expect(await found('ana')).toEqual(['Ana', 'Ana (2)', 'Ana (3)']);
	for (const name of ["O'Neil", 'O’Neil', 'Łukasz', 'Søren', 'Zoë', 'John Smith']) {
		expect(await found(name)).toContain(name);
	}
});

test('a draft is published, and only the failed invitation is sent again', async () => {
	const { server, chair } = await upgrade();
	await chair.ok(`PATCH ${pathOf('draft')}`, { title: 'Renamed' });
	expect(await chair.ok(`POST ${pathOf('draft')}/open`)).toMatchObject({
		title: 'Renamed',
		status: 'open',
	});

	const { items } = released('chair', `${pathOf('single')}/invitations`);
	const failed = items.find(({ state }) => state === 'failed');
	expect((await chair.ok(`POST /invitations/${failed.id}/retry`)).state).toBe('sent');
	await server.scheduler.runDue();
	expect(server.sms.texts.map(({ to }) => to)).toEqual([failed.phone]);
});

test('elections under way end on time, counting the ballots from before and after', async () => {
	const { server, chair, ana, dan, john, lukasz, secondAna } = await upgrade();
	const waiting = released('john', pathOf('review')).me;
	await chair.ok(`POST /participants/${waiting.participantId}/admit`);
	expect(await statusOf(dan.vote(election('review'), ['Yes']))).toBe(403);
	const ballots = {
		single: ['Abstain'],
		multiple: ['B', 'C'],
		ranked: ['B'],
		trust: [lukasz],
		review: ['No'],
	};
	for (const [key, picks] of Object.entries(ballots)) {
		expect(await statusOf(john.vote(election(key), picks))).toBe(201);
	}

	server.clock.advance(HOUR);
	await (await server.renewed(ana)).vote(election('scheduled'), ['Yes']);
	server.clock.advance(DAY);
	await server.scheduler.runDue();

	const organizer = await server.renewed(chair);
	const resultOf = (key) => organizer.ok(`GET ${pathOf(key)}/results`);
	const counted = (counts) => counts.map((count) => ({ count }));
	for (const [key, counts] of Object.entries({
		single: [2, 1, 1],
		multiple: [1, 1, 3],
		review: [0, 2, 0],
		scheduled: [1, 0, 0],
		uncounted: [0, 2, 1],
		publishedLate: [0, 0, 0],
	})) {
		expect(await resultOf(key), key).toMatchObject({
			final: true,
			tallies: { options: counted(counts) },
		});
	}
	expect(await resultOf('ranked')).toMatchObject({
		final: true,
		winnerIds: [election('ranked').options[1].id],
		tallies: { rounds: [{ counts: counted([2, 2, 1]) }, { counts: counted([2, 3]) }] },
	});
	const trust = await resultOf('trust');
	expect(trust).toMatchObject({ final: true, ballotCount: 4, winnerIds: [secondAna.id] });
	expect(trust.tallies.scores.slice(0, 3)).toMatchObject([
		{ displayName: 'Ana (2)', rank: 1 },
		{ displayName: 'Łukasz', rank: 2 },
		{ displayName: 'Former member', rank: 3 },
	]);
});

test('a released result has the verdict of the default rules, on the same winners', async () => {
	const { chair } = await upgrade();
	for (const [key, [outcome, base, eligible]] of Object.entries({
		won: ['won', 3, 4],
		tied: ['tie', 2, 2],
		abstentionLed: ['won', 1, 3],
		noVotes: ['no_votes', 0, 1],
		multipleWon: ['won', 2, 2],
		rankedWon: ['won', 5, 5],
		trustWon: ['won', 4, 13],
		trustTied: ['tie', 2, 3],
		trustNoVotes: ['no_votes', 0, 2],
	})) {
		const path = `${pathOf(key)}/results`;
		const { winnerIds } = released('chair', path);
		const tiedIds = outcome === 'tie' ? winnerIds : [];
		expect(await chair.ok(`GET ${path}`), key).toMatchObject({
			winnerIds,
			verdict: { outcome, base, eligible, needed: null, quorum: null, tiedIds },
		});
	}
});

test('open voting keeps no exact score and no pile', async () => {
	const { sql } = (await upgrade()).server;
	const scores = (await sql('SELECT tallies FROM results')).flatMap(
		({ tallies }) => tallies.scores ?? [],
	);
	expect(scores.length).toBeGreaterThan(20);
	expect(scores.filter(({ score }) => score !== Math.round(score * 20) / 20)).toEqual([]);
	const piled = await sql(
		'SELECT DISTINCT type FROM ballot_piles JOIN elections ON elections.id = election_id',
	);
	expect(piled.map(({ type }) => type).sort()).toEqual(['multiple', 'ranked', 'single']);
});

test('an election published late opened when it was published', async () => {
	const { chair } = await upgrade();
	const openedAt = async (key) => (await chair.ok(`GET ${pathOf(key)}`)).openedAt;
	const lateMs =
		Date.parse(await openedAt('publishedLate')) - Date.parse(election('publishedLate').opensAt);
	expect(lateMs / HOUR).toBeCloseTo(3);
	expect(await openedAt('timed')).toBe(election('timed').opensAt);
	expect(await Promise.all(['draft', 'scheduled', 'cancelled'].map(openedAt))).toEqual([
		null,
		null,
		null,
	]);
});

test('released invitations are a list, and their election can become a group', async () => {
	const { chair, ana } = await upgrade();
	expect((await chair.ok(`GET ${pathOf('single')}`)).turnout).toMatchObject({
		admitted: 5,
		notJoined: 3,
		eligible: 8,
	});
	const group = await chair.ok('POST /groups', {
		name: 'Club',
		fromElectionId: scene.electionIds.single,
	});
	expect(group).toMatchObject({ admitted: 4, notJoined: 3 });
	expect(await statusOf(ana.vote(election('single'), ['No']))).toBe(409);
});
