import { expect, test } from 'vitest';
import { times } from '../support/people';
import {
	deleteAndReturn,
	newElection,
	newGroup,
	refusalOf,
	stateOnJoining,
} from '../support/rolls';
import { serverForFile, statusOf } from './suite';

const server = await serverForFile();
const { member } = server;

const identityOf = async (person) => (await person.ok('GET /me')).identityStatus;
const seesSelfie = async (viewer, person) =>
	(await statusOf(viewer.call(`GET ${(await person.ok('GET /me')).selfieUrl}`))) === 200;

test("each of a group's organizers sees a selfie only while its person waits", async () => {
	const group = await newGroup(server, { requireReview: true }, 3);
	const [deputy, admitted, rejected] = group.members;
	await group.admit(deputy);
	expect(await seesSelfie(deputy, admitted)).toBe(false);
	await group.promote(deputy);
	const vote = await group.publish({ requireReview: true });
	const seen = () => Promise.all([seesSelfie(group.chair, admitted), seesSelfie(deputy, rejected)]);
	expect(await seen()).toEqual([true, true]);

	await group.admit(admitted);
	await group.reject(rejected);
	expect(await seen()).toEqual([false, false]);
	expect(
		[...(await group.rows()), ...(await vote.rows())].filter(({ selfieUrl }) => selfieUrl),
	).toEqual([]);
	await group.admit(rejected);
	expect([await identityOf(admitted), await identityOf(rejected)]).toEqual([
		'verified',
		'pending_selfie_ok',
	]);
});

test('turning review on shows no face or digits of those who joined without it', async () => {
	const group = await newGroup(server, {}, 1);
	const [earlier, later] = await times(2, () => member());
	await earlier.join(group);
	const before = await group.rows();
	await group.chair.ok(`PATCH ${group.path}`, { requireReview: true });
	await later.join(group);
	expect(await group.rows()).toMatchObject([
		...before,
		{ maskedPhone: expect.stringContaining(later.phone.slice(-3)) },
	]);
	expect([await seesSelfie(group.chair, earlier), await seesSelfie(group.chair, later)]).toEqual([
		false,
		true,
	]);
	await group.admit(earlier);
	expect(await identityOf(earlier)).toBe('pending_selfie_ok');
});

test('Admit verifies only a selfie that the organizer saw', async () => {
	const election = await newElection(server, { requireReview: true });
	const [ada, ben] = await times(2, () => member());
	for (const person of [ada, ben]) await person.join(election);
	const [{ selfieUrl }] = await election.rows();
	for (const person of [ada, ben]) await person.completeProfile('Another face');

	expect(await refusalOf(election.admit(ada, { selfieUrl }))).toBe('selfie_changed');
	const [current] = await election.rows('?state=awaiting_review');
	await election.admit(ada, { selfieUrl: current.selfieUrl });
	expect((await election.admit(ben)).body.state).toBe('admitted');
	expect([await identityOf(ada), await identityOf(ben)]).toEqual(['verified', 'pending_selfie_ok']);
});

test.each([
	{ hasVoted: true, decision: 'admit', ballot: 409 },
	{ hasVoted: false, decision: 'admit', ballot: 201 },
	{ hasVoted: true, decision: 'reject', ballot: 409 },
	{ hasVoted: false, decision: 'reject', ballot: 403 },
])(
	'someone who returns waits again, moves no turnout and inherits no picks (voted: $hasVoted, then $decision)',
	async ({ hasVoted, decision, ballot }) => {
		const election = await newElection(server, { type: 'open', requireReview: true });
		const people = await Promise.all(['P', 'Q', 'R'].map((name) => member(name)));
		const [p, q, r] = people;
		for (const person of people) await person.join(election).then(() => election.admit(person));
		for (const voter of [p, r]) await voter.vote(election, [q]);
		if (hasVoted) await q.vote(election, [p, r]);
		const turnout = await election.turnout();

		const returned = await deleteAndReturn(server, q);
		expect(await stateOnJoining(returned, election)).toBe('awaiting_review');
		expect(await statusOf(returned.vote(election, [p]))).toBe(hasVoted ? 409 : 403);
		expect(await election.turnout()).toEqual(turnout);
		const { items, totals } = await election.chair.ok(
			`GET ${election.path}/participants?state=admitted`,
		);
		expect([items.length, totals]).toMatchObject([2, { admitted: 2, awaiting_review: 1 }]);
		await election[decision](returned);
		expect(await election.turnout()).toEqual(turnout);

		expect(await statusOf(returned.vote(election, [p, r]))).toBe(ballot);
		const { tallies, winnerIds } = await server.closeAndCount(election);
		expect(tallies.scores[0]).toMatchObject({ displayName: 'Former member', rank: 1 });
		expect(winnerIds).not.toContain(returned.id);
	},
);
