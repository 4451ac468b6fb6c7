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
	expect(Number(headers['retry-after'])).toBeGreaterThan(60);
}

function askForCode(address, phone = newPhone()) {
	clock.advance(30 * SECOND);
	return from(address).call('POST /auth/phone', { phone });
}

const guess = (address, phone, code = '000000') =>
	from(address).call('POST /auth/verify', { phone, code });

/** Guesses wrongly while a code is live, from the address that `addressOf` gives each guess. */
async function guessWrongly(count, phone, addressOf) {
	for (let made = 0; made < count; made += 1) {
		if (made % 5 === 0) await askForCode(100 + made, phone);
		const code = sms.latestCode(phone) === '000000' ? '111111' : '000000';
		expect(await statusOf(guess(addressOf(made), phone, code))).toBe(400);
	}
	await askForCode(250, phone);
}

test('wrong sign-in codes count only while a code is live', async () => {
	const phone = newPhone();
	expect(statusesOf(await times(120, () => guess(1, phone)))).toEqual(repeat(400, 120));
	await askForCode(1, phone);
	expect(await statusOf(guess(1, phone, sms.latestCode(phone)))).toBe(200);
});

test.each([
	[20, 'an address', () => 1, 2],
	[20, 'an IPv6 /64', (i) => `2001:db8::${i}`, '2001:db8:0:1::1'],
	[50, 'an IPv6 /48', (i) => `2001:db8:0:${i}::1`, '2001:db8:1::1'],
])(
	'wrong sign-in codes: %i a day from %s, which locks nobody else out',
	async (max, _, addressOf, other) => {
		const phone = newPhone();
		await guessWrongly(max, phone, addressOf);
		await expectLimited(guess(addressOf(max), phone, sms.latestCode(phone)));
		expect(await statusOf(guess(other, phone, sms.latestCode(phone)))).toBe(200);
	},
);

test('wrong sign-in codes: 100 a day for a phone', async () => {
	const phone = newPhone();
	await guessWrongly(100, phone, (i) => i);
	await expectLimited(guess(200, phone, sms.latestCode(phone)));
	clock.advance(DAY);
	await askForCode(200, phone);
	expect(await statusOf(guess(200, phone, sms.latestCode(phone)))).toBe(200);
});

test('codes sent: 10 a day for a phone from one address, and 40 in all', async () => {
	const { phone } = await server.signIn();
	clock.advance(DAY);
	for (const address of [1, 2, 3, 4]) {
		for (let sent = 0; sent < 10; sent += 1) await askForCode(address, phone);
		await expectLimited(askForCode(address, phone));
	}
	await expectLimited(askForCode(5, phone));
	expect(sms.textsTo(phone).slice(1)).toHaveLength(40);
});

test.each([
	['a quarter', 'address', 12, () => 1],
	['a third', 'range of addresses', 16, (i) => `2001:db8:0:${i}::1`],
])(
	'unused codes: %s of the daily limit for one %s, and the operator is told once',
	async (_, source, max, addressOf) => {
		const [mailsBefore, linesBefore] = [server.mail.mails.length, server.logLines.length];
		const answers = await times(max + 3, (i) => askForCode(addressOf(i)));
		expect(statusesOf(answers)).toEqual([...repeat(204, max), ...repeat(429, 3)]);
		expect(await statusOf(askForCode('2001:db8:1::1'))).toBe(204);
		const subject = expect.stringContaining(`limit of sign-in codes for one ${source}`);
		await expect.poll(() => server.mail.mails.slice(mailsBefore)).toMatchObject([{ subject }]);
		expect(server.logLines.slice(linesBefore)).toEqual([subject]);
	},
);

test('a hall on one address signs in up to the daily limit', async () => {
	for (let signedIn = 0; signedIn < SMS_DAILY_LIMIT; signedIn += 1) await server.signIn();
	await expectLimited(askForCode(1));
});

test("half the day's codes are kept for numbers with an account or an invitation", async () => {
	const { chair, path } = await server.meeting();
	const invited = newPhone();
	await chair.ok(`POST ${path}/invitations`, { channel: 'sms', phones: [invited] });
	expect(statusesOf(await times(25, (i) => askForCode(i)))).toEqual([...repeat(204, 24), 429]);
	expect(await statusOf(askForCode(1, chair.phone))).toBe(204);
	expect(await statusOf(askForCode(1, invited))).toBe(204);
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
	expect(await statusOf(ofSize(65_536))).toBe(400);
	expect(await ofSize(65_537)).toMatchObject({
		status: 413,
		body: { error: { code: 'too_large' } },
	});
});
