import { HOUR } from '@quorate/core';
import { describe, expect, test } from 'vitest';
import { times } from '../support/people';
import { allPages, expectInvalid, repeat, serverForFile, statusesOf, statusOf } from './suite';

const server = await serverForFile();
const names = ({ items }) => items.map(({ displayName }) => displayName);

describe('joining', () => {
	test('a preview joins nobody and hides the code', async () => {
		const { election, path } = await server.meeting();
		const guest = await server.member();
		expect(await guest.ok(`GET /join/${election.inviteCode}`)).toEqual({
			...election,
			inviteCode: null,
			inviteLink: null,
			awaitingReview: null,
			canManage: false,
			kind: 'election',
		});
		expect(await statusOf(guest.call(`GET ${path}`))).toBe(404);
	});

	test('a code works as typed or pasted', async () => {
		const { election } = await server.meeting();
		const guest = await server.member();
		const code = election.inviteCode;
		for (const typed of [
			code.toLowerCase(),
			` ${code.slice(0, 4)}-${code.slice(4)} `,
			`Join us: ${election.inviteLink}.`,
			`quorate://i/${code}`,
			`The code is ${code}.`,
			`Invite code: ${code}`,
			`${code} is your Quorate invite code. Chair asks you to vote on "Adopt the budget"`,
		]) {
			expect(await guest.ok('POST /join', { code: typed })).toMatchObject({
				inviteCode: code,
				turnout: { admitted: 1 },
				me: { state: 'admitted', hasVoted: false, receipt: null },
			});
		}
		await expectInvalid(guest.call('POST /join', {}), 'code');
	});

	test("an unknown or a draft's code is 404, and an ended election's 410", async () => {
		const { chair, election, path } = await server.meeting();
		const draft = await chair.ok('POST /elections', server.electionInput());
		await chair.ok(`POST ${path}/close`);
		for (const [code, status] of [
			['AAAAAAAA', 404],
			['short', 404],
			[draft.inviteCode, 404],
			[election.inviteCode, 410],
		]) {
			expect(await statusOf(chair.call(`GET /join/${code}`))).toBe(status);
			expect(await statusOf(chair.call('POST /join', { code }))).toBe(status);
		}
	});

	test.each([
		['close', 0, 'closed'],
		['cancel', HOUR, 'cancelled'],
	])('an expired code says so after a %s', async (action, wait, word) => {
		const { chair, election, path } = await server.meeting(0, { opensAt: server.fromNow(wait) });
		await chair.ok(`POST ${path}/${action}`);
		expect(
			(await chair.call('POST /join', { code: election.inviteCode })).body.error,
		).toMatchObject({
			code: 'invite_expired',
			message: expect.stringContaining(word),
		});
	});

	test('25 joins at once make one participant', async () => {
		const { chair, election, path } = await server.meeting();
		const guest = await server.member();
		expect(
			statusesOf(await times(25, () => guest.call('POST /join', { code: election.inviteCode }))),
		).toEqual(repeat(200, 25));
		expect((await chair.ok(`GET ${path}`)).turnout.admitted).toBe(1);
	});

	test('an election keeps the name a person joined with, and numbers look-alikes', async () => {
		const { chair, voters, path } = await server.meeting([
			'Ana',
			'ana',
			'A\u200bna',
			'Ana (2)',
			'Ben',
		]);
		await voters[4].ok('PATCH /me', { displayName: 'Ana' });
		expect(names(await chair.ok(`GET ${path}/participants`))).toEqual([
			'Ana',
			'ana (2)',
			'A\u200bna (3)',
			'Ana (4)',
			'Ben',
		]);
	});

	test('namesakes who join together all get their own number, and page in fifties', async () => {
		const { chair, election, path } = await server.meeting(0, { type: 'open' });
		const guests = await times(53, () => server.member('Sam'));
		await Promise.all(guests.map((guest) => guest.join(election)));
		for (const [person, list, count] of [
			[chair, 'participants', 53],
			[guests[0], 'candidates', 52],
		]) {
			const pages = await allPages(person, `${path}/${list}`);
			expect(pages.map((page) => page.length)).toEqual([50, count - 50]);
			expect(new Set(names({ items: pages.flat() })).size).toBe(count);
		}
	});

	test('with review off the organizer sees names, and not who has voted', async () => {
		const {
			chair,
			voters: [voter],
			participantIds: [id],
			election,
			path,
		} = await server.meeting(['Ana']);
		await voter.vote(election, ['Yes']);
		expect((await chair.ok(`GET ${path}/participants`)).items).toEqual([
			{
				id,
				displayName: 'Ana',
				maskedPhone: null,
				selfieUrl: null,
				isListed: false,
				listedName: null,
				isOrganizer: false,
				userId: null,
				state: 'admitted',
			},
		]);
		expect(await statusOf(chair.call(`GET ${(await voter.ok('GET /me')).selfieUrl}`))).toBe(404);
	});
});

describe('review', () => {
	test('a voter waits until admitted, and is then verified until a retake', async () => {
		const {
			chair,
			voters: [voter],
			participantIds: [id],
			election,
			path,
		} = await server.meeting(1, { requireReview: true });
		expect(await voter.ok(`GET ${path}`)).toMatchObject({
			inviteCode: null,
			awaitingReview: null,
			me: { state: 'awaiting_review' },
		});
		expect(await statusOf(voter.vote(election, ['Yes']))).toBe(403);
		expect(await chair.ok(`GET ${path}`)).toMatchObject({
			awaitingReview: 1,
			turnout: { admitted: 0 },
		});

		expect(statusesOf(await times(3, () => chair.call(`POST /participants/${id}/admit`)))).toEqual(
			repeat(200, 3),
		);
		expect(await chair.ok(`GET ${path}`)).toMatchObject({
			awaitingReview: 0,
			turnout: { admitted: 1 },
		});
		expect((await voter.ok('GET /me')).identityStatus).toBe('verified');
		await voter.completeProfile('Ana');
		expect((await voter.ok('GET /me')).identityStatus).toBe('pending_selfie_ok');
		expect(await statusOf(voter.vote(election, ['Yes']))).toBe(201);
	});

	test('a rejection can be undone until the end, an admission never', async () => {
		const {
			chair,
			voters,
			participantIds: [first, second],
			election,
			path,
		} = await server.meeting(2, { requireReview: true });
		expect((await chair.ok(`POST /participants/${first}/reject`)).state).toBe('rejected');
		expect((await voters[0].join(election)).me.state).toBe('rejected');
		expect(names(await chair.ok(`GET ${path}/participants?state=rejected`))).toEqual(['Voter 1']);
		expect((await chair.ok(`POST /participants/${first}/admit`)).state).toBe('admitted');
		expect(await statusOf(chair.call(`POST /participants/${first}/reject`))).toBe(409);
		await chair.ok(`POST ${path}/close`);
		expect(await statusOf(chair.call(`POST /participants/${second}/admit`))).toBe(409);
	});

	test('the organizer sees three digits and the selfie, the selfie only until the end', async () => {
		const {
			chair,
			voters: [voter],
			path,
		} = await server.meeting(1, { requireReview: true });
		const [{ maskedPhone, selfieUrl }] = (
			await chair.ok(`GET ${path}/participants?state=awaiting_review`)
		).items;
		expect(maskedPhone.replace(/\D/g, '')).toBe(voter.phone.slice(-3));
		expect(await statusOf(chair.call(`GET ${selfieUrl}`))).toBe(200);
		await chair.ok(`POST ${path}/close`);
		expect(await statusOf(chair.call(`GET ${selfieUrl}`))).toBe(404);
	});

	test('an organizer joins without review, and cannot verify themselves', async () => {
		const { chair, election } = await server.meeting(0, { requireReview: true });
		const { me } = await chair.join(election);
		expect(me.state).toBe('admitted');
		await chair.ok(`POST /participants/${me.participantId}/admit`);
		expect((await chair.ok('GET /me')).identityStatus).toBe('pending_selfie_ok');
	});
});
