import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { joinRoll } from '../../apps/server/src/domain/roll/join';
import { lockRoll } from '../../apps/server/src/domain/roll/lock';
import { newPhone, times } from '../support/people';
import { serverForFile } from './suite';

const server = await serverForFile();

/** People who only join. They skip sign-in, which is most of what a member costs. */
function addBystanders({ id }, count) {
	return server.store.transaction(async (tx) => {
		const accounts = Array.from({ length: count }, () => ({
			id: randomUUID(),
			phone: newPhone(),
			displayName: 'Bystander',
			identityStatus: 'phone_ok',
			selfieId: null,
			createdAt: server.clock.now(),
		}));
		for (const account of accounts) await tx.users.insert(account);
		await joinRoll(server, tx, await lockRoll(server, tx, id), accounts);
	});
}

// Two of n people pick the same third, whose exact score is then 2.7 / (n + 1.7).
test.each([
	[20, 0.1],
	[21, 0.12],
	[200, 0.01],
	[201, 0.013],
])(
	'among %i people the top score is given as %d, and those level with the last row are counted',
	async (size, score) => {
		const meeting = await server.meeting(3, { type: 'open', resultVisibility: 'live' });
		const [picked, ...voters] = meeting.voters;
		await addBystanders(meeting.election, size - 3);
		for (const voter of voters) await voter.vote(meeting.election, [picked]);
		for (const { tallies } of [
			await picked.ok(`GET ${meeting.path}/results`),
			await server.closeAndCount(meeting),
			await server.store.results.find(meeting.election.id),
		]) {
			expect(tallies.scores[0]).toMatchObject({ score, rank: 1 });
			expect([tallies.scores.length, tallies.scores[9].rank, tallies.moreLevel]).toEqual([
				10,
				2,
				size - 10,
			]);
		}
	},
);

test('a large tie names a hundred, unless all winners are asked for', async () => {
	const meeting = await server.meeting(0, { type: 'open' });
	const circle = await times(103, () => server.member());
	await Promise.all(circle.map((voter) => voter.join(meeting.election)));
	await Promise.all(
		circle.map((voter, index) => voter.vote(meeting.election, [circle.at(index - 1)])),
	);

	const { tallies, winnerIds, verdict } = await server.closeAndCount(meeting);
	expect([tallies.scores, winnerIds, verdict.tiedIds].map(({ length }) => length)).toEqual([
		100, 100, 100,
	]);
	expect([verdict.outcome, tallies.moreLevel]).toEqual(['tie', 3]);
	const whole = await meeting.chair.ok(`GET ${meeting.path}/results?winners=all`);
	expect(new Set(whole.winnerIds)).toEqual(new Set(circle.map(({ id }) => id)));
	expect(whole.verdict.tiedIds).toEqual(whole.winnerIds);
});
