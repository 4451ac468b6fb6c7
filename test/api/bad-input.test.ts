import { LIMITS, PROBLEMS } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newPhone } from '../support/people';
import { expectInvalid, serverForFile, statusOf } from './suite';

const server = await serverForFile();
const { chair, election, path } = await server.meeting(0, { type: 'ranked' });
const trust = await chair.join(await chair.publish(server.electionInput({ type: 'open' })));
const draft = await chair.ok('POST /elections', server.electionInput());
await chair.join(election);
const group = await chair.ok('POST /groups', { name: 'Choir' });

const awkward = fc.oneof(
	fc.jsonValue({ maxDepth: 2 }),
	fc.string({ unit: 'binary' }),
	fc.constantFrom(
		'abc\0',
		'abc\ud800',
		'0000-01-01T00:00Z',
		'+275760-09-13T00:00Z',
		'2027-13-45T00:00Z',
		1e308,
		-1,
		2 ** 31,
		[[]],
		[null],
		{ toString: 1 },
	),
);

/** A good body with one value, at any depth, swapped for an awkward one. */
function spoiled(good) {
	if (typeof good !== 'object') return awkward;
	const deeper = Object.keys(good).map((key) =>
		spoiled(good[key]).map((value) => Object.assign(structuredClone(good), { [key]: value })),
	);
	return fc.oneof(awkward, ...deeper);
}

test.each([
	['POST /auth/phone', { phone: newPhone() }],
	['POST /auth/verify', { phone: newPhone(), code: '123456' }],
	['POST /auth/refresh', { refreshToken: 'x' }],
	['PATCH /me', { displayName: 'Ana' }],
	['POST /me/selfie', { selfie: 'x' }],
	[
		'POST /elections',
		server.electionInput({ type: 'multiple', description: '', requireReview: true }),
	],
	[
		`PATCH /elections/${draft.id}`,
		server.electionInput({ votesPerVoter: 1, resultVisibility: 'live' }),
	],
	['POST /join', { code: election.inviteCode }],
	[
		`POST ${path}/ballots`,
		{ clientBallotId: randomUUID(), choices: [{ optionId: election.options[0].id, rank: 2 }] },
	],
	[
		`POST /elections/${trust.id}/ballots`,
		{ clientBallotId: randomUUID(), choices: [{ targetUserId: randomUUID() }] },
	],
	[`POST ${path}/invitations`, { channel: 'sms', phones: [newPhone()] }],
	[`PATCH /elections/${draft.id}`, { groupId: group.id }],
	[`PATCH /elections/${draft.id}`, { rules: { needed: 'majority', quorum: { ballots: 3 } } }],
	[`POST ${path}/schedule`, { closesAt: election.closesAt }],
	['POST /groups', { id: group.id, name: 'Choir', fromElectionId: randomUUID() }],
	[`PATCH /groups/${group.id}`, { name: 'Choir', listedOnly: true }],
	[`POST /groups/${group.id}/list`, { people: [{ phone: newPhone(), name: 'Ana' }], text: false }],
	['POST /alerts/read', { groupId: group.id }],
])('no body gets a 500 from %s', async (route, good) => {
	await fc.assert(
		fc.asyncProperty(spoiled(good), async (body) => {
			expect(await statusOf(chair.call(route, body))).toBeLessThan(500);
		}),
		{ seed: 2027, numRuns: 80 },
	);
});

test('no cursor or search gets a 500', async () => {
	const lists = [
		'/elections?tab=finished&',
		'/alerts?',
		`${path}/participants?`,
		`${path}/invitations?`,
		`/elections/${trust.id}/candidates?`,
	];
	const key = fc.oneof(awkward, fc.maxSafeInteger(), fc.constantFrom(-2e14, 2e15));
	await fc.assert(
		fc.asyncProperty(
			fc.constantFrom(...lists),
			key,
			fc.string({ unit: 'binary' }),
			async (list, first, q) => {
				const cursor = Buffer.from(JSON.stringify([first, election.id])).toString('base64url');
				expect(
					await statusOf(chair.call(`GET ${list}${new URLSearchParams({ cursor, q })}`)),
				).toBeLessThan(500);
			},
		),
		{ seed: 2027, numRuns: 150 },
	);
});

test('broken JSON, a missing body and a broken path are 4xx', async () => {
	const broken = await fetch(`${server.url}/auth/phone`, {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: '{"phone":',
	});
	expect([broken.status, Object.keys((await broken.json()).error.fields)]).toEqual([400, ['body']]);
	expect(await statusOf(chair.call('POST /elections'))).toBe(400);
	for (const route of ['GET /elections/7', 'GET /join/%E0%A4%A', 'GET /join/%00', 'GET /nowhere']) {
		expect(await statusOf(chair.call(route))).toBe(404);
	}
});

test('a huge text or list is refused by name, before any route works on it', async () => {
	const { textHuge, listHuge } = PROBLEMS;
	const marks = '\u0301\u0316'.repeat(16_000);
	for (const [route, body, field, message] of [
		['POST /auth/phone', { phone: marks }, 'phone', textHuge],
		[
			'POST /elections',
			{ options: [{ label: 'A' }, { label: marks }] },
			'options.1.label',
			textHuge,
		],
		['POST /elections', { options: Array(20_000).fill({}) }, 'options', listHuge],
		[`POST ${path}/ballots`, { choices: Array(30_000).fill(1) }, 'choices', listHuge],
		[`GET /elections/${trust.id}/candidates?q=${'a+'.repeat(5000)}`, undefined, 'q', textHuge],
	]) {
		expect(await expectInvalid(chair.call(route, body), field)).toEqual({ [field]: message });
	}
	expect(await statusOf(chair.call(`GET /i/${election.inviteCode}${'!'.repeat(10_000)}`))).toBe(
		404,
	);
});

test('a body nested thousands deep is a 400', async () => {
	const deep = fetch(`${server.url}/auth/phone`, {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: `{"phone":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
	});
	expect(await statusOf(deep)).toBe(400);
});

test('the longest description is taken, even with every letter sent in four parts', async () => {
	const description = 'ᾂ'.repeat(LIMITS.description.max);
	const input = server.electionInput({ description: description.normalize('NFD') });
	expect(await chair.ok('POST /elections', input)).toMatchObject({ description });
});
