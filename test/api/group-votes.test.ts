import { MINUTE } from '@quorate/core';
import { describe, expect, test } from 'vitest';
import { times } from '../support/people';
import { deleteAndReturn, itemsAt, newGroup, stateOnJoining } from '../support/rolls';
import { serverForFile, statusOf } from './suite';

const server = await serverForFile();
const { member, clock, scheduler } = server;
const soon = () => ({ opensAt: server.fromNow(5 * MINUTE) });

test('publishing takes in the admitted, and someone admitted later joins each unfinished vote', async () => {
	const group = await newGroup(server, {}, 1);
	const [guest, listed] = await times(2, () => member());
	await guest.join(group);
	await group.list([listed]);
	const [ended, open, scheduled] = [
		await group.publish(),
		await group.publish(),
		await group.publish(soon()),
	];
	await group.members[0].vote(ended, ['Yes']);
	const result = await server.closeAndCount(ended);
	expect(await statusOf(guest.vote(open, ['Yes']))).toBe(404);
	expect(await statusOf(guest.call(`GET ${ended.path}/results`))).toBe(404);

	await group.admit(guest);
	await listed.join(group);
	clock.advance(5 * MINUTE);
	for (const person of [guest, listed]) {
		const votes = [ended, open, scheduled].map((vote) => statusOf(person.vote(vote, ['Yes'])));
		expect(await Promise.all(votes)).toEqual([404, 201, 201]);
		expect(await person.ok(`GET ${ended.path}/results`)).toEqual(result);
	}
	expect([await ended.turnout(), await open.turnout()]).toMatchObject([
		{ admitted: 1 },
		{ admitted: 3 },
	]);
});

describe.each([
	{
		who: 'leaves',
		go: (group, person) => person.ok(`POST ${group.path}/leave`).then(() => person),
		onReturn: 'awaiting_review',
	},
	{
		who: 'is removed',
		go: (group, person) => group.reject(person).then(() => person),
		onReturn: 'rejected',
	},
	{
		who: 'deletes their account',
		go: (_, person) => deleteAndReturn(server, person),
		onReturn: 'awaiting_review',
	},
	{
		who: 'leaves and deletes their account',
		go: (group, person) =>
			person.ok(`POST ${group.path}/leave`).then(() => deleteAndReturn(server, person)),
		onReturn: 'awaiting_review',
	},
	{
		who: 'is removed and deletes their account',
		go: (group, person) => group.reject(person).then(() => deleteAndReturn(server, person)),
		onReturn: 'rejected',
	},
])('a member who $who', ({ go, onReturn }) => {
	test('is out of scheduled and later votes, and changes no open one, voted or not', async () => {
		const group = await newGroup(server, {}, 3);
		const [voted, silent] = group.members;
		// Opened by the clock alone.
		const open = await group.publish(soon());
		clock.advance(5 * MINUTE);
		const scheduled = await group.publish(soon());
		await voted.vote(open, ['Yes']);
		const seen = async () => [
			await open.turnout(),
			(await open.rows()).map(({ id, state }) => [id, state]),
		];
		const before = await seen();

		for (const person of [voted, silent]) await go(group, person);
		expect(await seen()).toEqual(before);
		for (const vote of [scheduled, await group.publish()]) {
			expect(await vote.rows()).toMatchObject([{ displayName: 'Member 3' }]);
			expect(await vote.turnout()).toMatchObject({ admitted: 1, notJoined: 0, eligible: 1 });
		}
	});

	test('has one vote in each election after coming back', async () => {
		const group = await newGroup(server, {}, 2);
		const [open, scheduled] = [await group.publish(), await group.publish(soon())];
		const { body: receipt } = await group.members[0].vote(open, ['Yes']);
		const [voted, silent] = await Promise.all(group.members.map((person) => go(group, person)));
		for (const person of [voted, silent]) {
			expect(await stateOnJoining(person, group)).toBe(onReturn);
			await group.admit(person);
		}
		expect(await voted.vote(open, ['No'])).toMatchObject({ status: 409, body: { receipt } });
		expect(await statusOf(silent.vote(open, ['No']))).toBe(201);
		expect([await open.turnout(), await scheduled.turnout()]).toMatchObject([
			{ admitted: 2, voted: 2 },
			{ admitted: 2 },
		]);
		expect((await server.closeAndCount(open)).ballotCount).toBe(2);
	});
});

test('someone gone still votes in an open vote, and keeps only the results that they were in', async () => {
	const group = await newGroup(server, { listedOnly: false });
	const before = await group.publish();
	await server.closeAndCount(before);
	const [left, removed] = await times(2, () => member());
	for (const person of [left, removed]) await person.join(group);
	const during = await group.publish();
	await left.ok(`POST ${group.path}/leave`);
	await group.reject(removed);
	const after = await group.publish();

	for (const person of [left, removed]) {
		expect(await statusOf(person.vote(during, ['No']))).toBe(201);
	}
	for (const vote of [during, after]) await server.closeAndCount(vote);
	for (const person of [left, removed]) {
		const reads = [before, during, after].map(({ path }) =>
			statusOf(person.call(`GET ${path}/results`)),
		);
		expect(await Promise.all(reads)).toEqual([404, 200, 404]);
		expect(await itemsAt(person, '/groups')).toEqual([]);
	}
	expect(await statusOf(removed.call(`POST ${group.path}/leave`))).toBe(409);
	expect([await stateOnJoining(left, group), await stateOnJoining(removed, group)]).toEqual([
		'admitted',
		'rejected',
	]);
});

test('in open voting, members are picked under the names that they have in the group', async () => {
	const group = await newGroup(server, { listedOnly: false });
	const [first, second, third] = await times(3, () => member('Ana'));
	for (const person of [first, second]) await person.join(group);
	const vote = await group.publish({ type: 'open' });
	await third.join(group);
	expect(await itemsAt(first, `${vote.path}/candidates?q=ana`)).toEqual([
		{ userId: second.id, displayName: 'Ana (2)' },
		{ userId: third.id, displayName: 'Ana (3)' },
	]);
	await first.vote(vote, [third]);
	expect((await server.closeAndCount(vote)).winnerIds).toEqual([third.id]);
});

test('alerts name their group, and one about the group itself has no election', async () => {
	const group = await newGroup(server);
	const guest = await member();
	await guest.join(group);
	await group.admit(guest);
	const vote = await group.publish();
	await scheduler.runDue();
	const ofGroup = {
		groupId: group.id,
		groupName: group.name,
		electionId: null,
		electionTitle: null,
	};
	const opened = { kind: 'opened', groupId: group.id, electionId: vote.id };
	expect(await itemsAt(guest, '/alerts')).toMatchObject([opened, { kind: 'admitted', ...ofGroup }]);
	await group.reject(guest);
	expect(await itemsAt(guest, '/alerts')).toMatchObject([{ kind: 'rejected', ...ofGroup }, opened]);
});
