import { HOUR } from '@quorate/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { repeat, statusesOf, statusOf } from '../api/suite';
import { newGroup } from '../support/rolls';
import { finalResult, overlap, twoServers } from './deployment';

const site = await twoServers(afterAll);

async function hall(memberCount) {
	const group = await newGroup(site.servers[0], {}, memberCount);

	/** A vote lasts five minutes at least, so its close is brought forward in the database. */
	async function closingIn(ms, fields?) {
		const vote = await group.publish(fields);
		const soon = `'${site.servers[0].fromNow(ms)}'`;
		await site.sql(`
			UPDATE elections SET closes_at = ${soon} WHERE id = '${vote.id}';
			UPDATE jobs SET due_at = ${soon} WHERE election_id = '${vote.id}' AND kind = 'close'`);
		return vote;
	}

	/** Sends the ballots from before the timed close to after it, and the chair's move among them. */
	async function race(moveAfterMs, move, body) {
		const vote = await closingIn(300, { resultVisibility: 'live' });
		const [moved, ...answers] = await Promise.all([
			sleep(moveAfterMs).then(() => group.chair.call(`POST ${vote.path}/${move}`, body)),
			...group.members.map((voter, i) =>
				sleep(i * 40).then(() => site.via(i, voter).vote(vote, ['Yes'])),
			),
		]);
		const taken = answers.filter(({ status }) => status === 201).length;
		expect(statusesOf(answers)).toEqual([
			...repeat(201, taken),
			...repeat(410, memberCount - taken),
		]);
		expect([200, 409]).toContain(moved.status);
		return { vote, taken, wasInTime: moved.status === 200 };
	}
	const jobsDone = () =>
		expect.poll(() => site.sql('SELECT FROM jobs WHERE due_at < now()')).toEqual([]);
	return { ...group, closingIn, race, jobsDone, inAnHour: site.servers[0].fromNow(HOUR) };
}

const MOMENTS_MS = [0, 200, 280, 400];

test('time added around the timed close either holds or is refused, and loses no ballot', async () => {
	const { chair, race, jobsDone, inAnHour } = await hall(12);
	const races = [];
	for (const ms of MOMENTS_MS) races.push(await race(ms, 'schedule', { closesAt: inAnHour }));
	await jobsDone();
	for (const { vote, taken, wasInTime } of races) {
		expect(await vote.read()).toMatchObject({
			status: wasInTime ? 'open' : 'closed',
			turnout: { voted: taken },
		});
		await chair.ok(`POST ${vote.path}/close`);
		expect((await finalResult(chair, vote.path)).ballotCount).toBe(taken);
	}
});

test('a vote withdrawn around the timed close has a withdrawal or a verdict, never both', async () => {
	const { chair, race } = await hall(12);
	const races = [];
	for (const ms of MOMENTS_MS) races.push(await race(ms, 'withdraw', { reason: 'A typo' }));
	for (const { vote, taken, wasInTime } of races) {
		const { ballotCount, verdict } = await finalResult(chair, vote.path);
		const { withdrawal } = await vote.read();
		expect([ballotCount, withdrawal !== null, verdict === null]).toEqual([
			taken,
			wasInTime,
			wasInTime,
		]);
	}
});

test('a timed close and a late ballot that wait behind the chair follow what the chair did', async () => {
	const { chair, members, closingIn, jobsDone, inAnHour } = await hall(1);
	async function behind(move, body) {
		const vote = await closingIn(2500);
		const [moved, , ballot] = await overlap(
			site,
			'elections',
			() => chair.call(`POST ${vote.path}/${move}`, body),
			() => 'the timed close comes by itself',
			() => site.via(1, members[0]).vote(vote, ['Yes']),
		);
		await jobsDone();
		const results = await statusOf(chair.call(`GET ${vote.path}/results`));
		return [moved.status, ballot.status, (await vote.read()).status, results];
	}
	expect(await behind('schedule', { closesAt: inAnHour })).toEqual([200, 201, 'open', 403]);
	expect(await behind('withdraw', { reason: 'A typo' })).toEqual([200, 410, 'closed', 403]);
});
