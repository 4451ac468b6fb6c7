import { HOUR, SECOND } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { times } from '../support/people';
import { itemsAt, newGroup, refusalOf, stateOnJoining } from '../support/rolls';
import { allPages, expectInvalid, serverForFile, statusesOf, statusOf } from './suite';

const server = await serverForFile();
const { member, scheduler, clock } = server;
const later = () => ({ opensAt: server.fromNow(HOUR) });

test('a group is made once, for its list only, and gives its organizer no vote', async () => {
	const [chair, other] = [await member('Chair'), await member()];
	const request = { id: randomUUID(), name: 'Garden club' };
	const answers = await times(3, () => chair.call('POST /groups', request));
	expect(statusesOf(answers)).toEqual([200, 200, 201]);
	const { inviteCode } = answers[0].body;
	expect(await itemsAt(chair, '/groups')).toEqual([
		{
			...request,
			listedOnly: true,
			requireReview: false,
			closedAt: null,
			inviteCode,
			inviteLink: `https://vote.example.org/i/${inviteCode}`,
			admitted: 0,
			notJoined: 0,
			awaitingReview: 0,
			organizers: [{ userId: chair.id, displayName: 'Chair' }],
			canManage: true,
			me: null,
		},
	]);
	expect(await statusOf(other.call('POST /groups', request))).toBe(409);
	expect(
		await statusOf(chair.call('POST /elections', server.electionInput({ id: request.id }))),
	).toBe(409);
	for (const name of ['ab', 'x'.repeat(81)]) {
		await expectInvalid(chair.call('POST /groups', { name }), 'name');
	}

	const vote = await chair.publish(server.electionInput({ groupId: request.id }));
	expect(await statusOf(chair.vote(vote, ['Yes']))).toBe(404);
	await chair.join(vote);
	expect(await statusOf(chair.vote(vote, ['Yes']))).toBe(201);
});

test('groups page by name', async () => {
	const chair = await member();
	const names = await times(52, (index) => `${index % 2 ? 'club' : 'Club'} ${index + 10}`);
	for (const name of names.toReversed()) await chair.ok('POST /groups', { name });
	expect((await allPages(chair, '/groups')).flat().map(({ name }) => name)).toEqual(names);
});

test("a group's elections show its name and code, and follow its rules", async () => {
	const group = await newGroup(server);
	const vote = await group.publish({ listedOnly: false, requireReview: true });
	expect(vote).toMatchObject({
		group: { id: group.id },
		inviteCode: group.inviteCode,
		listedOnly: true,
		requireReview: false,
	});
	expect(await (await member()).join(vote)).toMatchObject({
		kind: 'group',
		me: { state: 'awaiting_review' },
	});

	await group.chair.ok(`PATCH ${group.path}`, { name: 'Allotments', listedOnly: false });
	expect(await stateOnJoining(await member(), group)).toBe('admitted');
	expect(await vote.read()).toMatchObject({
		group: { name: 'Allotments' },
		listedOnly: false,
		awaitingReview: 1,
	});
	expect(await group.chair.ok(`GET ${vote.path}/participants`)).toMatchObject({
		items: [{ state: 'admitted' }],
		totals: { admitted: 1, awaiting_review: 0, rejected: 0 },
	});
});

test('a new code stops the old one, and reaches only organizers, members and the listed', async () => {
	const group = await newGroup(server, {}, 3);
	const [stays, leaves, removed] = group.members;
	const [listed, unlisted, waiting] = await times(3, () => member());
	await group.list([listed, unlisted]);
	await waiting.join(group);
	const vote = await group.publish();
	await scheduler.runDue();
	await leaves.ok(`POST ${group.path}/leave`);
	await group.reject(removed);
	await group.unlist(unlisted);
	const { inviteCode } = await group.chair.ok(`POST ${group.path}/new-code`);
	expect(await refusalOf(listed.call('POST /join', { code: group.inviteCode }))).toBe(
		'invite_unknown',
	);

	const paths = [
		group.path,
		`${group.path}/elections`,
		vote.path,
		'/groups',
		'/alerts',
		'/invitations',
		'/elections?tab=to_vote',
		'/elections?tab=finished',
	];
	const told = [];
	for (const [who, person] of Object.entries({
		stays,
		leaves,
		removed,
		listed,
		unlisted,
		waiting,
	})) {
		const answers = await Promise.all(paths.map((path) => person.call(`GET ${path}`)));
		if (JSON.stringify(answers).includes(inviteCode)) told.push(who);
	}
	expect(told).toEqual(['stays', 'listed']);
});

test('its elections are listed unfinished first, and its drafts only to organizers', async () => {
	const group = await newGroup(server, {}, 1);
	const {
		chair,
		members: [ada],
	} = group;
	const endedLast = await group.publish({ title: 'Ended last' });
	const dropped = await group.draft({ title: 'Dropped draft' });
	const cancelled = await group.publish({ title: 'Cancelled', ...later() });
	for (const route of [
		`${dropped.path}/cancel`,
		`${cancelled.path}/cancel`,
		`${endedLast.path}/close`,
	]) {
		clock.advance(SECOND);
		await chair.ok(`POST ${route}`);
	}
	const draft = await group.draft({ title: 'Draft' });
	await group.publish({ title: 'Scheduled', ...later() });
	await group.publish({ title: 'Open' });

	const titlesFor = async (person) =>
		(await itemsAt(person, `${group.path}/elections`)).map(({ title }) => title);
	expect(await titlesFor(chair)).toEqual([
		'Open',
		'Scheduled',
		'Draft',
		'Ended last',
		'Cancelled',
		'Dropped draft',
	]);
	expect(await titlesFor(ada)).toEqual(['Open', 'Scheduled', 'Ended last', 'Cancelled']);
	for (const { path } of [draft, dropped]) {
		expect(await statusOf(ada.call(`GET ${path}`))).toBe(404);
	}
});

test('only an admitted member of the group becomes an organizer, and the last one stays', async () => {
	const [group, other] = [await newGroup(server), await newGroup(server, {}, 1)];
	const { chair, path } = group;
	const guest = await member();
	for (const person of [chair, guest]) await person.join(group);
	expect(await statusOf(group.promote(guest))).toBe(409);
	const [{ id: participantId }] = await other.rows();
	expect(await statusOf(chair.call(`POST ${path}/organizers`, { participantId }))).toBe(404);

	expect(await refusalOf(chair.call(`POST ${path}/leave`))).toBe('last_organizer');
	expect(await refusalOf(chair.call(`DELETE ${path}/organizers/${chair.id}`))).toBe(
		'last_organizer',
	);
	expect(await refusalOf(group.reject(chair))).toBe('last_organizer');
	expect(await group.read()).toMatchObject({ canManage: true, me: { state: 'admitted' } });
});

test('of two organizers who dismiss each other at once, one stays', async () => {
	const group = await newGroup(server, {}, 1);
	const pair = [group.chair, ...group.members];
	await group.chair.join(group);
	await group.promote(pair[1]);
	const answers = await times(2, (i) =>
		pair[i].call(`DELETE ${group.path}/organizers/${pair[1 - i].id}`),
	);
	expect(statusesOf(answers)).toEqual([200, 403]);
	expect((await group.read()).organizers).toHaveLength(1);
});

test.each([
	['leaves', ({ chair, path }) => chair.ok(`POST ${path}/leave`)],
	['is dismissed', ({ chair, path }, other) => other.ok(`DELETE ${path}/organizers/${chair.id}`)],
	['is removed', (_, other, rowId) => other.ok(`POST /participants/${rowId}/reject`)],
	['deletes their account', ({ chair }) => chair.ok('DELETE /me')],
])(
	'the elections of an organizer who %s pass untouched to the longest-serving one',
	async (_, end) => {
		const group = await newGroup(server, {}, 2);
		const [junior, senior] = group.members;
		for (const person of [senior, junior]) await group.promote(person);
		const { me } = await group.chair.join(group);
		const elections = [await group.draft(), await group.publish(later()), await group.publish()];
		await end(group, junior, me.participantId);

		for (const { path, status, closesAt } of elections) {
			expect(await junior.ok(`GET ${path}`)).toMatchObject({
				status,
				closesAt,
				organizerId: senior.id,
				canManage: true,
			});
			expect([401, 403, 404]).toContain(
				await statusOf(group.chair.call(`GET ${path}/participants`)),
			);
		}
		expect((await junior.ok(`GET ${group.path}`)).organizers).toMatchObject([
			{ userId: senior.id },
			{ userId: junior.id },
		]);
		expect(await itemsAt(junior, '/elections?tab=organizing')).toHaveLength(3);
	},
);

test('closing waits for its votes, then stops the code, and keeps only members and results', async () => {
	const group = await newGroup(server, {}, 1);
	const {
		chair,
		path,
		members: [ada],
	} = group;
	const listed = await member();
	await group.list([listed]);
	const [draft, scheduled, open] = [
		await group.draft(),
		await group.publish(later()),
		await group.publish(),
	];
	await ada.vote(open, ['Yes']);
	expect(await refusalOf(chair.call(`POST ${path}/close`))).toBe('votes_underway');
	const result = await server.closeAndCount(open);
	expect(await refusalOf(chair.call(`POST ${path}/close`))).toBe('votes_underway');
	await chair.ok(`POST ${scheduled.path}/cancel`);

	const closed = await chair.ok(`POST ${path}/close`);
	expect(closed).toMatchObject({
		closedAt: expect.any(String),
		inviteCode: null,
		admitted: 1,
		notJoined: 0,
	});
	expect(await chair.ok(`POST ${path}/close`)).toEqual(closed);
	expect(await statusOf(listed.call('POST /join', { code: group.inviteCode }))).toBe(410);
	expect(await statusOf(chair.call(`GET ${draft.path}`))).toBe(404);
	expect(await group.entries()).toMatchObject([{ phone: ada.phone }]);
	expect(await itemsAt(listed, '/alerts')).toEqual([]);
	expect(await ada.ok(`GET ${open.path}/results`)).toEqual(result);
	expect(await open.turnout()).toMatchObject({ notJoined: 1, eligible: 2 });
	for (const change of [
		group.draft,
		() => group.list([listed]),
		() => chair.ok(`POST ${path}/new-code`),
	]) {
		await expect(change()).rejects.toThrow('group_closed');
	}
});

test("deleting the last organizer's account ends the votes and closes the group", async () => {
	const group = await newGroup(server, {}, 1);
	const [ada] = group.members;
	await group.chair.join(group);
	const [draft, scheduled, open] = [
		await group.draft(),
		await group.publish(later()),
		await group.publish(),
	];
	for (const voter of [ada, group.chair]) await voter.vote(open, ['Yes']);
	await group.chair.ok('DELETE /me');
	await scheduler.runDue();

	expect(await ada.ok(`GET ${group.path}`)).toMatchObject({
		closedAt: expect.any(String),
		organizers: [],
		admitted: 1,
	});
	expect(await server.store.elections.find({ id: draft.id })).toBeNull();
	expect((await ada.ok(`GET ${scheduled.path}`)).status).toBe('cancelled');
	expect(await ada.ok(`GET ${open.path}/results`)).toMatchObject({ final: true, ballotCount: 2 });
});

test('drafts move between groups in both directions at once', async () => {
	const {
		chair,
		id,
		members: [ada],
		promote,
	} = await newGroup(server, {}, 1);
	await promote(ada);
	const ids = [id, (await chair.ok('POST /groups', { name: 'Choir' })).id];
	const drafts = await times(4, (i) =>
		chair.ok('POST /elections', server.electionInput({ groupId: ids[i % 2] })),
	);
	expect(await statusOf(ada.call(`PATCH /elections/${drafts[0].id}`, { groupId: ids[1] }))).toBe(
		404,
	);
	const moved = await times(4, (i) =>
		chair.ok(`PATCH /elections/${drafts[i].id}`, { groupId: ids[1 - (i % 2)] }),
	);
	expect(moved.map(({ group }) => ids.indexOf(group.id))).toEqual([1, 0, 1, 0]);
});
