import { HOUR, MINUTE, SECOND } from '@quorate/core';
import { expect, test } from 'vitest';
import { serverForFile, statusOf } from '../api/suite';
import { times } from '../support/people';

const server = await serverForFile();

test('a damaged ballot is kept and reported, and the rest are counted', async () => {
	const meeting = await server.meeting(3);
	const { election, voters } = meeting;
	await Promise.all(voters.map((voter) => voter.vote(election, ['Yes'])));
	await server.sql(
		`UPDATE sealed_ballots SET sealed = substr(sealed, 2) WHERE id = (SELECT id FROM sealed_ballots LIMIT 1)`,
	);

	expect(await server.closeAndCount(meeting)).toMatchObject({
		final: true,
		ballotCount: 2,
		unreadable: 1,
	});
	expect(await server.sql('SELECT FROM sealed_ballots')).toHaveLength(1);
	expect(server.logLines.join('')).toContain(election.id);
	await expect.poll(() => server.mail.mails.at(-1)?.text).toContain(election.id);
});

test('a failing job backs off, names its election and holds up no other', async () => {
	const [broken, sound] = [await server.meeting(), await server.meeting()];
	const setOptions = (options) =>
		server.sql('UPDATE elections SET options = $1 WHERE id = $2', [
			JSON.stringify(options),
			broken.election.id,
		]);
	server.clock.freezeAt(server.clock.now());
	await broken.chair.ok(`POST ${broken.path}/close`);
	await setOptions([null]);
	expect((await server.closeAndCount(sound)).final).toBe(true);

	for (let second = 0; second < 30; second += 1) {
		server.clock.advance(SECOND);
		await server.scheduler.runDue();
	}
	expect(server.logLines.filter((line) => line.includes(broken.election.id))).toHaveLength(4);
	await setOptions(broken.election.options);
	server.clock.advance(MINUTE);
	await server.scheduler.runDue();
	expect(await statusOf(broken.chair.call(`GET ${broken.path}/results`))).toBe(200);
});

test('a close by hand is counted before a backlog of timed ones', async () => {
	const { chair, election, path } = await server.meeting();
	await times(3, () =>
		chair.publish(server.electionInput({ closesAt: server.fromNow(6 * MINUTE) })),
	);
	server.clock.advance(7 * MINUTE);
	await server.closeAndCount({ chair, path });
	const latestFour = await server.sql(
		'SELECT election_id FROM results ORDER BY xmin::text::bigint DESC LIMIT 4',
	);
	expect(latestFour.at(-1).election_id).toBe(election.id);
});

test('live results go on after the clock steps back', async () => {
	const { voters, election, path } = await server.meeting(1, { resultVisibility: 'live' });
	await voters[0].ok(`GET ${path}/results`);
	await voters[0].vote(election, ['Yes']);
	server.clock.advance(-HOUR);
	expect((await voters[0].ok(`GET ${path}/results`)).ballotCount).toBe(1);
});
