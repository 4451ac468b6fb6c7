import { DAY, HOUR, MINUTE, toIso } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectInvalid, serverForFile, statusOf } from './suite';

const server = await serverForFile();
const { clock, fromNow, scheduler } = server;
const freeze = () => clock.freezeAt(clock.now());
const kindsOf = async (person) => (await person.ok('GET /alerts')).items.map(({ kind }) => kind);

async function pass(ms) {
	clock.advance(ms);
	await scheduler.runDue();
}

describe('publishing', () => {
	test.each([
		[{}, 0, 0],
		[{ opens: 'now' }, 4, 0],
		[{ closes: 'length' }, 0, 0],
		[{ opens: 'now', closes: 'length' }, 4, 4],
	])(
		'four minutes late, with %j, moves only the times that were not picked',
		async (timing, opensBy, closesBy) => {
			freeze();
			const chair = await server.member();
			const expected = {
				opensAt: fromNow(opensBy * MINUTE),
				closesAt: fromNow(DAY + closesBy * MINUTE),
				openedAt: fromNow(4 * MINUTE),
			};
			const { id } = await chair.ok('POST /elections', server.electionInput({ timing }));
			clock.advance(4 * MINUTE);
			expect(await chair.ok(`POST /elections/${id}/open`)).toMatchObject(expected);
			clock.advance(MINUTE);
			expect(await chair.ok(`POST /elections/${id}/open`)).toMatchObject(expected);
		},
	);

	test('a save or publish that was meant for an earlier revision is refused', async () => {
		const chair = await server.member();
		const draft = await chair.ok('POST /elections', server.electionInput());
		const path = `/elections/${draft.id}`;
		const stale = { ifRevision: draft.revision };
		const save = { ...stale, revision: randomUUID(), title: 'From the first phone' };
		await chair.ok(`PATCH ${path}`, save);
		expect((await chair.ok(`PATCH ${path}`, save)).revision).toBe(save.revision);
		for (const route of [`PATCH ${path}`, `POST ${path}/open`]) {
			expect((await chair.call(route, stale)).body.error.code).toBe('draft_changed');
		}
		expect(await chair.ok(`POST ${path}/open`, { ifRevision: save.revision })).toMatchObject({
			title: save.title,
			status: 'open',
		});
	});
});

describe('changing the times', () => {
	test('a scheduled vote opens now, once', async () => {
		freeze();
		const { chair, voters, election, path } = await server.meeting(1, { opensAt: fromNow(HOUR) });
		const now = toIso(clock.now());
		const request = { opensAt: fromNow(-MINUTE) };
		const opened = await chair.ok(`POST ${path}/schedule`, request);
		expect(opened).toMatchObject({
			status: 'open',
			opensAt: now,
			openedAt: now,
			scheduleChanges: [{ at: now, opensAt: now, closesAt: election.closesAt }],
		});
		await pass(MINUTE);
		expect(await chair.ok(`POST ${path}/schedule`, request)).toEqual(opened);
		expect(await kindsOf(voters[0])).toEqual(['opened']);
		expect(await statusOf(voters[0].vote(election, ['Yes']))).toBe(201);
	});

	test('a scheduled vote follows both of its new times', async () => {
		const { chair, voters, election, path } = await server.meeting(1, { opensAt: fromNow(MINUTE) });
		await chair.ok(`POST ${path}/schedule`, {
			opensAt: fromNow(3 * MINUTE),
			closesAt: fromNow(9 * MINUTE),
		});
		await pass(2 * MINUTE);
		expect(await statusOf(voters[0].vote(election, ['Yes']))).toBe(403);
		await pass(2 * MINUTE);
		expect(await statusOf(voters[0].vote(election, ['Yes']))).toBe(201);
		await pass(6 * MINUTE);
		expect(await chair.ok(`GET ${path}/results`)).toMatchObject({ final: true, ballotCount: 1 });
	});

	test('an open vote can only be given more time, and closes at the new one', async () => {
		const { chair, voters, election, path } = await server.meeting(1, {
			closesAt: fromNow(6 * MINUTE),
		});
		const change = (body) => chair.call(`POST ${path}/schedule`, body);
		await expectInvalid(change({ closesAt: fromNow(5.5 * MINUTE) }), 'closesAt');
		await expectInvalid(change({ closesAt: fromNow(91 * DAY) }), 'closesAt');
		await expectInvalid(change({ opensAt: fromNow(MINUTE) }), 'opensAt');
		const later = { closesAt: fromNow(8 * MINUTE) };
		await change(later);
		expect((await change(later)).body.scheduleChanges).toMatchObject([later]);

		await pass(7 * MINUTE);
		expect(await statusOf(voters[0].vote(election, ['Yes']))).toBe(201);
		await pass(2 * MINUTE);
		expect(await chair.ok(`GET ${path}/results`)).toMatchObject({ final: true, ballotCount: 1 });
		expect(await statusOf(change({ closesAt: fromNow(HOUR) }))).toBe(409);
	});

	test('a last hour that comes again is announced again', async () => {
		const { chair, voters, path } = await server.meeting(1, { closesAt: fromNow(30 * MINUTE) });
		await voters[0].ok(`POST /alerts/${(await voters[0].ok('GET /alerts')).items[0].id}/read`);
		await chair.ok(`POST ${path}/schedule`, { closesAt: fromNow(3 * HOUR) });
		await pass(MINUTE);
		expect((await voters[0].ok('GET /alerts')).unreadCount).toBe(0);
		await pass(2 * HOUR);
		const { items } = await (await server.renewed(voters[0])).ok('GET /alerts');
		expect(items).toMatchObject([{ kind: 'closing_soon', read: false }]);
	});
});

describe('withdrawing', () => {
	async function withdrawn(fields) {
		const { chair, voters, election, path } = await server.meeting(2, fields);
		await voters[0].vote(election, ['Yes']);
		await expectInvalid(chair.call(`POST ${path}/withdraw`, { reason: ' ' }), 'reason');
		const answer = await chair.ok(`POST ${path}/withdraw`, { reason: 'A typo' });
		expect(answer).toMatchObject({ status: 'closed', withdrawal: { reason: 'A typo' } });
		expect(await chair.ok(`POST ${path}/withdraw`, { reason: 'Another' })).toEqual(answer);
		expect(await statusOf(voters[1].vote(election, ['No']))).toBe(410);
		await scheduler.runDue();
		expect(await kindsOf(voters[0])).toEqual(['cancelled']);
		const sealed = [];
		await server.store.transaction((tx) =>
			tx.ballots.forEachSealed(election.id, (ballot) => sealed.push(ballot)),
		);
		expect(sealed).toEqual([]);
		return chair.call(`GET ${path}/results`);
	}

	test('keeps hidden results hidden for good', async () => {
		expect(await statusOf(withdrawn({}))).toBe(403);
	});

	test('buries no live count, and decides nothing', async () => {
		expect((await withdrawn({ resultVisibility: 'live' })).body).toMatchObject({
			final: true,
			ballotCount: 1,
			winnerIds: [],
			verdict: null,
		});
	});

	test('is for an open vote only, and a cancellation is announced too', async () => {
		const [closed, scheduled] = [
			await server.meeting(),
			await server.meeting(1, { opensAt: fromNow(HOUR) }),
		];
		await server.closeAndCount(closed);
		for (const { chair, path } of [closed, scheduled]) {
			expect(await statusOf(chair.call(`POST ${path}/withdraw`, { reason: 'A typo' }))).toBe(409);
		}
		await scheduled.chair.ok(`POST ${scheduled.path}/cancel`);
		await scheduler.runDue();
		expect(await kindsOf(scheduled.voters[0])).toEqual(['cancelled']);
	});
});
