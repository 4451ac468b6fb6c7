import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { times } from '../support/people';
import { chairing, deleteAndReturn, itemsAt, newElection, refusalOf } from '../support/rolls';
import { serverForFile, statusOf } from './suite';

const server = await serverForFile();
const { member } = server;

const requestFor = ({ id }, fields = {}) => ({
	name: 'Garden club',
	fromElectionId: id,
	...fields,
});
const groupFrom = async (election, fields?) =>
	chairing(election.chair, await election.chair.ok('POST /groups', requestFor(election, fields)));

test.each(['open', 'finished'])(
	"an election's living accounts, list and review setting make a group, while it is %s",
	async (stage) => {
		const first = await newElection(server, { requireReview: true });
		const names = [
			'Admitted',
			'Waiting',
			'Rejected',
			'Deleted',
			'Listed',
			'Listed and deleted',
			'Not interested',
		];
		const people = await Promise.all(names.map((name) => member(name)));
		const [admitted, waiting, rejected, deleted, listed, listedAndDeleted, uninterested] = people;
		await first.list([admitted, listed, listedAndDeleted, uninterested]);
		for (const person of people.slice(0, 4)) await person.join(first);
		for (const person of [admitted, deleted]) await first.admit(person);
		await first.reject(rejected);
		await uninterested.ok(`POST /invitations/${(await first.entryOf(uninterested)).id}/dismiss`);
		await admitted.vote(first, ['Yes']);
		if (stage === 'finished') await server.closeAndCount(first);
		for (const person of [deleted, listedAndDeleted]) await person.ok('DELETE /me');
		const turnout = await first.turnout();

		const group = await groupFrom(first);
		expect(group).toMatchObject({
			requireReview: true,
			listedOnly: true,
			admitted: 1,
			awaitingReview: 1,
			notJoined: 2,
		});
		expect(group.inviteCode).not.toBe(first.inviteCode);
		expect(await group.rows()).toMatchObject([
			{ displayName: 'Admitted', state: 'admitted', isListed: true },
			{ displayName: 'Waiting', state: 'awaiting_review', selfieUrl: expect.any(String) },
			{ displayName: 'Rejected', state: 'rejected' },
		]);
		expect(await group.entries()).toHaveLength(3);
		expect(await itemsAt(admitted, `${group.path}/elections`)).toMatchObject([
			{ id: first.id, turnout, me: { hasVoted: true } },
		]);

		const told = async (person) =>
			(await itemsAt(person, '/alerts'))
				.filter(({ electionId }) => !electionId)
				.map(({ kind }) => kind);
		expect(
			await Promise.all([admitted, waiting, listed, rejected, uninterested, first.chair].map(told)),
		).toEqual([['admitted'], ['invite'], ['invite'], [], [], []]);
		expect(await admitted.ok(`POST ${group.path}/leave`)).toMatchObject({ me: null, admitted: 0 });
	},
);

test('only its organizer makes a group of an election, and only one', async () => {
	const first = await newElection(server);
	const [voter, stranger] = await times(2, () => member());
	await voter.join(first);
	const ask = (person, fields?) => person.call('POST /groups', requestFor(first, fields));
	expect([await statusOf(ask(voter)), await statusOf(ask(stranger))]).toEqual([403, 404]);
	const named = { id: randomUUID() };
	expect([
		await statusOf(ask(first.chair, named)),
		await statusOf(ask(first.chair, named)),
	]).toEqual([201, 200]);
	expect(await refusalOf(ask(first.chair))).toBe('in_a_group');
	expect(await itemsAt(voter, '/groups')).toMatchObject([named]);
});

test.each([
	['its election ends', (first) => `${first.path}/close`, 'invite_expired'],
	["the group's is replaced", (_, group) => `${group.path}/new-code`, 'invite_unknown'],
])('the old code leads to the group until %s', async (_, routeOf, refusal) => {
	const first = await newElection(server);
	const group = await groupFrom(first, { listedOnly: false });
	const late = await member();
	expect(await late.join(first)).toMatchObject({ kind: 'group', id: group.id });
	expect(await statusOf(late.vote(first, ['Yes']))).toBe(201);
	await first.chair.ok(`POST ${routeOf(first, group)}`);
	expect(await refusalOf(late.call(`GET /join/${first.inviteCode}`))).toBe(refusal);
});

test('its open vote follows the decisions made in the group, and gives no second vote', async () => {
	const first = await newElection(server, { requireReview: true });
	const people = await times(4, () => member());
	const [waiting, rejected, unwanted, voted] = people;
	for (const person of people) await person.join(first);
	await first.reject(rejected);
	await first.admit(voted);
	await voted.vote(first, ['Yes']);
	const returned = await deleteAndReturn(server, voted);

	const group = await groupFrom(first);
	await returned.join(group);
	expect(await refusalOf(first.admit(waiting))).toBe('in_a_group');
	for (const person of [waiting, rejected, returned]) await group.admit(person);
	await group.reject(unwanted);
	const votes = [waiting, rejected, unwanted, returned].map((person) =>
		statusOf(person.vote(first, ['No'])),
	);
	expect(await Promise.all(votes)).toEqual([201, 201, 404, 409]);
	expect(await first.read()).toMatchObject({
		awaitingReview: 0,
		turnout: { admitted: 3, voted: 3 },
	});
});
