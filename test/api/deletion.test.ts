import { HOUR } from '@quorate/core';
import { expect, test } from 'vitest';
import { deleteAndReturn } from '../support/rolls';
import { expectInvalid, serverForFile, statusOf } from './suite';

const server = await serverForFile();

test('deletion ends every sign-in, and the phone starts afresh', async () => {
	const { chair } = await server.meeting();
	const secondPhone = await server.signIn(chair.phone);
	expect(await statusOf(chair.call('DELETE /me'))).toBe(204);
	expect(await statusOf(secondPhone.call('GET /me'))).toBe(401);
	expect(await statusOf(chair.call('POST /auth/refresh', chair.signIn))).toBe(401);

	const fresh = await server.signIn(chair.phone);
	expect(fresh.id).not.toBe(chair.id);
	expect(fresh.signIn.user).toMatchObject({ displayName: 'Member', selfieUrl: null });
	expect((await fresh.ok('GET /alerts')).items).toEqual([]);
});

test("an organizer's drafts go, scheduled elections are cancelled and open ones counted", async () => {
	const {
		chair,
		voters: [voter],
		election,
		path,
	} = await server.meeting(1);
	const draft = await chair.ok('POST /elections', server.electionInput());
	const scheduled = await voter.join(
		await chair.publish(server.electionInput({ opensAt: server.fromNow(HOUR) })),
	);
	await voter.vote(election, ['Yes']);
	await chair.ok('DELETE /me');
	await server.scheduler.runDue();

	expect(await server.store.elections.find({ id: draft.id })).toBeNull();
	expect((await voter.ok(`GET /elections/${scheduled.id}`)).status).toBe('cancelled');
	expect(await voter.ok(`GET ${path}`)).toMatchObject({
		status: 'closed',
		organizerName: 'Former member',
	});
	expect(await voter.ok(`GET ${path}/results`)).toMatchObject({ final: true, ballotCount: 1 });
});

test('closed at 3 of 4, a deletion changes nothing', async () => {
	const meeting = await server.meeting(4);
	const { chair, voters, election, path } = meeting;
	for (const voter of voters.slice(1)) await voter.vote(election, ['Yes']);
	const result = await server.closeAndCount(meeting);
	for (const voter of voters.slice(0, 2)) await voter.ok('DELETE /me');
	expect(await chair.ok(`GET ${path}/results`)).toEqual(result);
	expect((await chair.ok(`GET ${path}`)).turnout).toEqual({
		admitted: 4,
		voted: 3,
		percent: 75,
		notJoined: 0,
		eligible: 4,
	});
});

test('signing up again, twice over, gives no second vote', async () => {
	const {
		voters: [voter],
		election,
	} = await server.meeting(1);
	const { body: receipt } = await voter.vote(election, ['Yes']);
	const second = await deleteAndReturn(server, voter);
	await second.join(election);
	const third = await deleteAndReturn(server, second);
	expect(await third.join(election)).toMatchObject({
		turnout: { admitted: 1, voted: 1 },
		me: { hasVoted: true },
	});
	expect(await third.vote(election, ['No'])).toMatchObject({ status: 409, body: { receipt } });
});

test('signing up again is no way round a rejection', async () => {
	const {
		chair,
		voters: [voter],
		participantIds: [id],
		election,
	} = await server.meeting(1, { requireReview: true });
	await chair.ok(`POST /participants/${id}/reject`);
	const returned = await deleteAndReturn(server, voter);
	expect(await statusOf(chair.call(`POST /participants/${id}/admit`))).toBe(409);
	expect((await returned.join(election)).me).toMatchObject({
		state: 'rejected',
	});
});

test('in open voting a former member leaves the list, and picks already made still count', async () => {
	const meeting = await server.meeting(['P', 'Q', 'R'], { type: 'open' });
	const {
		voters: [p, q, r],
		election,
		path,
	} = meeting;
	await p.vote(election, [q]);
	await q.ok('DELETE /me');
	expect((await r.ok(`GET ${path}/candidates`)).items).toEqual([
		{ userId: p.id, displayName: 'P' },
	]);
	await expectInvalid(r.vote(election, [q]), 'choices.0.targetUserId');
	expect((await server.closeAndCount(meeting)).tallies.scores[0]).toMatchObject({
		userId: q.id,
		displayName: 'Former member',
		rank: 1,
	});
});
