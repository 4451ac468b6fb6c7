import { MINUTE } from '@quorate/core';
import { describe, expect, test } from 'vitest';
import { newPhone, times } from '../support/people';
import { newElection, newGroup } from '../support/rolls';
import { serverForFile } from './suite';

const server = await serverForFile();
const { clock, member, scheduler } = server;

const soon = () => ({
	opensAt: server.fromNow(5 * MINUTE),
	closesAt: server.fromNow(11 * MINUTE),
	rules: { quorum: { percent: 50 } },
});

async function onItsOwn() {
	const vote = await newElection(server, { ...soon(), listedOnly: true });
	return { roll: vote, vote };
}

async function inAGroup() {
	const roll = await newGroup(server);
	return { roll, vote: await roll.publish(soon()) };
}

async function figures(vote) {
	const { admitted, notJoined, eligible } = await vote.turnout();
	return `${admitted} admitted, ${notJoined} not joined, ${eligible} eligible`;
}

describe.each([
	{ where: 'on its own', schedule: onItsOwn, isRecorded: true },
	{ where: 'on its own', schedule: onItsOwn, isRecorded: false },
	{ where: 'in a group', schedule: inAGroup, isRecorded: true },
	{ where: 'in a group', schedule: inAGroup, isRecorded: false },
])('a vote $where (scheduler on time: $isRecorded)', ({ schedule, isRecorded }) => {
	async function sixMinutesLater() {
		clock.advance(6 * MINUTE);
		if (isRecorded) await scheduler.runDue();
	}

	test('has a quorum that no edit of the list moves once it has opened', async () => {
		const { roll, vote } = await schedule();
		const [ada, ben] = await times(2, () => member());
		const absent = await times(4, newPhone);
		await roll.list([ada, ben, ...absent]);
		await ada.join(roll);
		await roll.unlist(absent.pop());
		expect(await figures(vote)).toBe('1 admitted, 4 not joined, 5 eligible');

		await sixMinutesLater();
		for (const phone of absent) await roll.unlist(phone);
		expect(await figures(vote)).toBe('1 admitted, 1 not joined, 5 eligible');
		const added = await times(6, newPhone);
		await roll.list(added);
		await ben.join(roll);
		for (const voter of [ada, ben]) await voter.vote(vote, ['Yes']);
		expect(await figures(vote)).toBe('2 admitted, 6 not joined, 5 eligible');

		await sixMinutesLater();
		await roll.unlist(added[0]);
		await (await member('Late', added[1])).call('POST /join', { code: roll.inviteCode });
		await (await member('Gone', added[2])).ok('DELETE /me');
		await scheduler.runDue();
		expect(await figures(vote)).toBe('2 admitted, 6 not joined, 5 eligible');
		expect((await ada.ok(`GET ${vote.path}/results`)).verdict).toMatchObject({
			outcome: 'no_quorum',
			eligible: 5,
			quorum: 3,
		});
	});

	test('counts the admitted as eligible once they are more', async () => {
		const { roll, vote } = await schedule();
		await roll.list([newPhone()]);
		await sixMinutesLater();
		for (const guest of await times(2, () => member())) {
			await guest.join(roll);
			await roll.admit(guest);
		}
		expect(await figures(vote)).toBe('2 admitted, 1 not joined, 2 eligible');
	});

	test('that opens without a list keeps the highest sum', async () => {
		const { roll, vote } = await schedule();
		await sixMinutesLater();
		const [ada, ...absent] = [await member(), newPhone(), newPhone()];
		await roll.list([ada, ...absent]);
		await ada.join(roll);
		expect(await figures(vote)).toBe('1 admitted, 2 not joined, 3 eligible');
		for (const phone of absent) await roll.unlist(phone);
		await roll.list([newPhone()]);
		expect(await figures(vote)).toBe('1 admitted, 1 not joined, 3 eligible');

		await sixMinutesLater();
		await roll.chair.call(`POST ${roll.path}/list`, {
			people: await times(3, () => ({ phone: newPhone() })),
		});
		expect(await figures(vote)).toBe('1 admitted, 1 not joined, 3 eligible');
	});
});

test('someone listed has not joined until they are admitted or rejected', async () => {
	const vote = await newElection(server, { ...soon(), requireReview: true });
	const [ada, ben] = await times(2, () => member());
	await vote.list([ada, ben]);
	for (const person of [ada, ben]) await person.join(vote);
	expect(await figures(vote)).toBe('0 admitted, 2 not joined, 2 eligible');
	await vote.admit(ada);
	await vote.reject(ben);
	expect(await figures(vote)).toBe('1 admitted, 0 not joined, 1 eligible');
	await vote.admit(ben);
	expect(await figures(vote)).toBe('2 admitted, 0 not joined, 2 eligible');
});

test("a group's draft has the figures that publishing will give it", async () => {
	const group = await newGroup(server, {}, 2);
	await group.list([newPhone()]);
	const draft = await group.draft();
	expect(await figures(draft)).toBe('2 admitted, 1 not joined, 3 eligible');
	await group.chair.ok(`POST ${draft.path}/open`);
	expect(await figures(draft)).toBe('2 admitted, 1 not joined, 3 eligible');
});
