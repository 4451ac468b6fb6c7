import { DAY, HOUR, SECOND } from '@quorate/core';
import { beforeEach, expect, test } from 'vitest';
import { Caller } from '../../dev/samples/api-client';
import { newPhone, times } from '../support/people';
import { expectInvalid, repeat, serverForFile, statusesOf, statusOf } from './suite';

const SMS_DAILY_LIMIT = 48;
const server = await serverForFile({ TRUST_PROXY: 1, SMS_DAILY_LIMIT });
const { clock, sms } = server;
beforeEach(() => clock.advance(DAY));

// The header names the caller to the server; every request goes to the test's own port.
const from = (address) =>
	new Caller(server.url, {
		'x-forwarded-for': typeof address === 'number' ? `192.0.2.${address}` : address,
	});

async function expectLimited(answer) {
	const { status, headers } = await answer;
	expect(status).toBe(429);
	expect(Number(headers.get('retry-after'))).toBeGreaterThan(60);
}

function askForCode(address, phone = newPhone()) {
	clock.advance(30 * SECOND);
	return from(address).call('POST /auth/phone', { phone });
}

test('wrong sign-in codes: 20 a day from one address, which locks nobody else out', async () => {
	const phone = newPhone();
	const answers = await times(120, () =>
		from(1).call('POST /auth/verify', { phone, code: '000000' }),
	);
	expect(statusesOf(answers)).toEqual([...repeat(400, 20), ...repeat(429, 100)]);
	await askForCode(2, phone);
	const right = { phone, code: sms.latestCode(phone) };
	await expectLimited(from(1).call('POST /auth/verify', right));
	expect(await statusOf(from(2).call('POST /auth/verify', right))).toBe(200);
});

test('wrong sign-in codes: 100 a day for a phone', async () => {
	const wrong = { phone: newPhone(), code: '000000' };
	expect(statusesOf(await times(100, (i) => from(i).call('POST /auth/verify', wrong)))).toEqual(
		repeat(400, 100),
	);
	await expectLimited(from(200).call('POST /auth/verify', wrong));
	clock.advance(DAY);
	expect(await statusOf(from(200).call('POST /auth/verify', wrong))).toBe(400);
});

test('an IPv6 /64 is one address', async () => {
	const wrong = { phone: newPhone(), code: '000000' };
	await times(20, (i) => from(`2001:db8::${i}`).call('POST /auth/verify', wrong));
	await expectLimited(from('2001:db8::ffff').call('POST /auth/verify', wrong));
	expect(await statusOf(from('2001:db8:0:1::1').call('POST /auth/verify', wrong))).toBe(400);
});

test('codes sent: 10 a day for a phone from one address, and 40 in all', async () => {
	const phone = newPhone();
	for (const address of [1, 2, 3, 4]) {
		for (let sent = 0; sent < 10; sent += 1) await askForCode(address, phone);
		await expectLimited(askForCode(address, phone));
	}
	await expectLimited(askForCode(5, phone));
	expect(sms.textsTo(phone)).toHaveLength(40);
});

test('codes sent: a quarter of the daily limit per address, and the limit in all', async () => {
	for (const address of [1, 2, 3, 4]) {
		expect(statusesOf(await times(13, () => askForCode(address)))).toEqual([
			...repeat(204, 12),
			429,
		]);
	}
	await expectLimited(askForCode(5));
});

test('wrong invite codes: 20 an hour, and right ones are free', async () => {
	const { chair, election } = await server.meeting();
	await times(25, () => chair.ok(`GET /join/${election.inviteCode}`));
	expect(statusesOf(await times(22, () => chair.call('GET /join/AAAAAAAA')))).toEqual([
		...repeat(404, 20),
		429,
		429,
	]);
	await expectLimited(chair.call('POST /join', { code: election.inviteCode }));
	clock.advance(HOUR);
	expect((await (await server.renewed(chair)).join(election)).me.state).toBe('admitted');
});

test('invitations: 25 a request, a quarter of the daily limit per organizer, apart from sign-in codes', async () => {
	const meetings = await times(5, () => server.meeting());
	const invite = async ({ chair, path }, count) =>
		chair.call(`POST ${path}/invitations`, {
			channel: 'sms',
			phones: await times(count, newPhone),
		});
	await expectInvalid(invite(meetings[0], 26), 'phones');

	const sentBefore = sms.texts.length;
	for (const meeting of meetings.slice(0, 4)) {
		await expectLimited(invite(meeting, 13));
		expect(await statusOf(invite(meeting, 12))).toBe(201);
	}
	await expectLimited(invite(meetings[4], 1));
	expect(sms.texts.length - sentBefore).toBe(SMS_DAILY_LIMIT);
	expect(await statusOf(askForCode(1))).toBe(204);
});

test('elections created: 200 a day, also after signing up again', async () => {
	const chair = await server.member();
	await times(200, () => chair.ok('POST /elections', server.electionInput()));
	await expectLimited(chair.call('POST /elections', server.electionInput()));
	await chair.ok('DELETE /me');
	await expectLimited(
		(await server.member('Ana', chair.phone)).call('POST /elections', server.electionInput()),
	);
});

test('a JSON body: 64 KB', async () => {
	const ofSize = (bytes) =>
		server.visitor.call('POST /auth/refresh', {
			refreshToken: 'x'.repeat(bytes - '{"refreshToken":""}'.length),
		});
	expect(await statusOf(ofSize(65_536))).toBe(401);
	expect(await ofSize(65_537)).toMatchObject({
		status: 413,
		body: { error: { code: 'too_large' } },
	});
});
