import { HOUR } from '@quorate/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { statusOf } from '../api/suite';
import { times } from '../support/people';
import { chairing, newGroup } from '../support/rolls';
import { overlap, twoServers } from './deployment';

const pair = await twoServers(afterAll);
const { servers, via } = pair;

const namesIn = async (roll) =>
	(await roll.rows('?state=admitted')).map(({ displayName }) => displayName).sort();

test('votes published amid joining, admitting, leaving and removing hold exactly the members', async () => {
	const group = await newGroup(servers[0], {}, 12);
	const elsewhere = chairing(via(1, group.chair), group);
	const [listed, guests] = await times(2, (kind) =>
		times(8, (i) => servers[1].member(`Newcomer ${kind}.${i}`)),
	);
	await group.list(listed);
	await Promise.all(guests.map((guest) => guest.join(group)));
	const drafts = await times(8, (i) =>
		group.draft({ opensAt: servers[0].fromNow((i % 2) * HOUR) }),
	);
	const before = await namesIn(group);

	const spreadOut = (items, act) => items.map((item, i) => sleep(i * 15).then(() => act(item, i)));
	const answers = await Promise.all([
		...spreadOut(drafts, ({ path }, i) => via(i >> 1, group.chair).call(`POST ${path}/open`)),
		...spreadOut(listed, (person, i) =>
			via(i, person).call('POST /join', { code: group.inviteCode }),
		),
		...spreadOut(guests.slice(2), (guest) => elsewhere.admit(guest)),
		...spreadOut(group.members.slice(0, 5), (person) => group.reject(person)),
		...spreadOut(group.members.slice(5, 10), (person, i) =>
			via(i, person).call(`POST ${group.path}/leave`),
		),
	]);
	expect(answers.filter(({ status }) => status !== 200)).toEqual([]);

	const members = await namesIn(group);
	expect(members).toHaveLength(2 + 8 + 6);
	for (const vote of drafts) {
		const [{ status, turnout }, voters] = [await vote.read(), await namesIn(vote)];
		const wentAfterOpening = (name) =>
			status === 'open' && before.includes(name) && !members.includes(name);
		expect(voters.filter((name) => !wentAfterOpening(name))).toEqual(members);
		expect(turnout.admitted).toBe(voters.length);
	}
});

test('whichever is under way, a publish or a change of members, the other waits and then sees it', async () => {
	const group = await newGroup(servers[0], {}, 1);
	const elsewhere = chairing(via(1, group.chair), group);

	for (const publishesFirst of [true, false]) {
		const [listed, guest] = await times(2, () => servers[1].member());
		await group.list([listed]);
		await guest.join(group);
		for (const [person, change, ballot] of [
			[listed, () => listed.join(group), 201],
			[guest, () => elsewhere.admit(guest), 201],
			[guest, () => elsewhere.reject(guest), publishesFirst ? 201 : 404],
		]) {
			const vote = await group.draft();
			const publish = () => group.chair.ok(`POST ${vote.path}/open`);
			await overlap(
				pair,
				'headcounts',
				...(publishesFirst ? [publish, change] : [change, publish]),
			);
			expect(await statusOf(person.vote(vote, ['Yes']))).toBe(ballot);
		}
	}
});
