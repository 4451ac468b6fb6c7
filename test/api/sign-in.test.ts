import { DAY, HOUR, MINUTE, SECOND } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { Caller } from '../../dev/samples/api-client';
import { newPhone, times } from '../support/people';
import { expectInvalid, repeat, serverForFile, statusesOf, statusOf } from './suite';

const server = await serverForFile();
const { visitor, sms, clock } = server;

async function requestCode(phone) {
	await visitor.ok('POST /auth/phone', { phone });
	return sms.latestCode(phone);
}
const verify = (phone, code) => visitor.call('POST /auth/verify', { phone, code });
const otherThan = (...codes) =>
	['000000', '111111', '222222'].find((code) => !codes.includes(code));
const refresh = (refreshToken) => visitor.call('POST /auth/refresh', { refreshToken });

describe('sign-in codes', () => {
	test('the texted code makes an account, once', async () => {
		const phone = newPhone();
		expect(await statusOf(visitor.call('POST /auth/phone', { phone }))).toBe(204);
		const code = sms.latestCode(phone);
		expect(code).toMatch(/^\d{6}$/);
		await expectInvalid(verify(phone, otherThan(code)), 'code');

		expect((await verify(phone, code)).body).toEqual({
			accessToken: expect.any(String),
			refreshToken: expect.any(String),
			user: {
				id: expect.any(String),
				phone,
				displayName: 'Member',
				selfieUrl: null,
				identityStatus: 'phone_ok',
				createdAt: expect.any(String),
			},
		});
		expect(await statusOf(verify(phone, code))).toBe(400);
	});

	test.each([
		['+4407400123456', '+447400123456'],
		['+541123456789', '+5491123456789'],
		['+5212221234567', '+522221234567'],
		['+552191234567', '+5521991234567'],
	])('%s and %s are one account', async (typed, stored) => {
		await visitor.ok('POST /auth/phone', { phone: typed });
		const { user } = (await verify(typed, sms.latestCode(stored))).body;
		expect((await server.signIn(stored)).id).toBe(user.id);
	});

	test.each([[{}], [{ phone: '07400123456' }], [{ phone: 447400123456 }], [{ phone: '+999 1' }]])(
		'%j is refused on its field',
		async (body) => {
			await expectInvalid(visitor.call('POST /auth/phone', body), 'phone');
		},
	);

	test('a resend waits 30 seconds, also when requests arrive together', async () => {
		const phone = newPhone();
		clock.freezeAt(clock.now());
		const together = await times(5, () => visitor.call('POST /auth/phone', { phone }));
		expect(statusesOf(together)).toEqual([204, ...repeat(429, 4)]);
		clock.advance(29 * SECOND);
		expect((await visitor.call('POST /auth/phone', { phone })).headers['retry-after']).toBe('1');
		clock.advance(SECOND);
		await requestCode(phone);
		expect(sms.textsTo(phone)).toHaveLength(2);
	});

	test('a code outlasts later ones, and signing in spends them all', async () => {
		const phone = newPhone();
		const codes = [];
		for (let sent = 0; sent < 3; sent += 1) {
			codes.push(await requestCode(phone));
			clock.advance(30 * SECOND);
		}
		const statuses = [];
		for (const code of codes) statuses.push(await statusOf(verify(phone, code)));
		expect(statuses).toEqual([200, 400, 400]);
	});

	test('a right code can be repeated by the attempt that used it, and by nobody else', async () => {
		const phone = newPhone();
		const attempt = { phone, code: await requestCode(phone), attemptId: randomUUID() };
		const { user } = await visitor.ok('POST /auth/verify', attempt);
		for (const attemptId of [undefined, randomUUID()]) {
			await expectInvalid(visitor.call('POST /auth/verify', { ...attempt, attemptId }), 'code');
		}
		expect((await visitor.ok('POST /auth/verify', attempt)).user).toEqual(user);
		clock.advance(10 * MINUTE);
		await expectInvalid(visitor.call('POST /auth/verify', attempt), 'code');
	});

	test('after the clock steps back, a resend waits 30 seconds and no longer', async () => {
		const phone = newPhone();
		await requestCode(phone);
		clock.advance(-HOUR);
		await requestCode(phone);
		expect(await statusOf(visitor.call('POST /auth/phone', { phone }))).toBe(429);
	});

	test.each([
		['+442079460000', /landline/],
		['+449098790000', /premium/],
		['+881612345678', /Satellite/],
	])('%s is not texted, and is told why', async (phone, reason) => {
		const fields = await expectInvalid(visitor.call('POST /auth/phone', { phone }), 'phone');
		expect(fields.phone).toMatch(reason);
		expect(sms.textsTo(phone)).toEqual([]);
	});

	test("outside the operator's countries, only a number with an account is texted", async () => {
		const { phone } = await server.signIn('+4915123456789');
		server.settings.SMS_COUNTRIES = ['GB', 'IE'];
		onTestFinished(() => void delete server.settings.SMS_COUNTRIES);
		const stranger = visitor.call('POST /auth/phone', { phone: '+4915123456780' });
		expect((await expectInvalid(stranger, 'phone')).phone).toMatch(/country/);
		await requestCode(phone);
		await requestCode(newPhone());
	});

	test('a code expires after 10 minutes', async () => {
		const phone = newPhone();
		const code = await requestCode(phone);
		clock.advance(10 * MINUTE);
		expect((await expectInvalid(verify(phone, code), 'code')).code).toMatch(/expired/);
	});

	test.each([
		[4, 200],
		[5, 400],
	])('after %i wrong tries the right code gets %i', async (tries, status) => {
		const phone = newPhone();
		const first = await requestCode(phone);
		clock.advance(30 * SECOND);
		const second = await requestCode(phone);
		await times(tries, () => verify(phone, otherThan(first, second)));
		expect(await statusOf(verify(phone, first))).toBe(status);
		expect(await statusOf(verify(phone, second))).toBe(400);
	});

	test('a failed send starts no gap, keeps the earlier code, and mails the operator once an hour', async () => {
		const phone = newPhone();
		const code = await requestCode(phone);
		clock.advance(30 * SECOND);
		sms.failsFor = () => true;
		for (let attempt = 0; attempt < 12; attempt += 1) {
			expect(await statusOf(visitor.call('POST /auth/phone', { phone }))).toBe(502);
		}
		expect(await statusOf(verify(phone, code))).toBe(200);
		expect(server.mail.mails).toHaveLength(1);
		expect(server.mail.mails[0].text).not.toContain(phone);

		clock.advance(61 * MINUTE);
		await visitor.call('POST /auth/phone', { phone });
		await expect.poll(() => server.mail.mails).toHaveLength(2);
	});
});

describe('tokens', () => {
	test('an access token lasts 15 minutes, and a refresh token 30 days', async () => {
		const person = await server.signIn();
		clock.advance(14 * MINUTE);
		expect(await statusOf(person.call('GET /me'))).toBe(200);
		clock.advance(MINUTE);
		expect(await statusOf(person.call('GET /me'))).toBe(401);

		clock.advance(29 * DAY);
		const renewed = await server.renewed(person);
		expect(await statusOf(renewed.call('GET /me'))).toBe(200);
		clock.advance(30 * DAY);
		expect(await statusOf(refresh(renewed.signIn.refreshToken))).toBe(401);
	});

	test('a refresh whose reply was lost can be repeated', async () => {
		const { refreshToken } = (await server.signIn()).signIn;
		const answers = await times(5, () => refresh(refreshToken));
		const successors = new Set(answers.map(({ body }) => body.refreshToken));
		expect(successors.size).toBe(1);
		expect(successors).not.toContain(refreshToken);
		expect(await statusOf(refresh([...successors][0]))).toBe(200);
	});

	test('a token presented after its successor was used ends that sign-in alone', async () => {
		const first = await server.signIn();
		const otherPhone = await server.signIn(first.phone);
		const third = await server.renewed(await server.renewed(first));
		expect(await statusOf(refresh(first.signIn.refreshToken))).toBe(401);
		expect(await statusOf(third.call('GET /me'))).toBe(401);
		expect(await statusOf(refresh(third.signIn.refreshToken))).toBe(401);
		expect(await statusOf(otherPhone.call('GET /me'))).toBe(200);
	});

	test('sign-out takes effect on the next request, a ballot included', async () => {
		const {
			voters: [voter],
			election,
		} = await server.meeting(1);
		expect(await statusOf(voter.call('POST /auth/sign-out'))).toBe(204);
		expect(await statusOf(voter.vote(election, ['Yes']))).toBe(401);
		expect(await statusOf(refresh(voter.signIn.refreshToken))).toBe(401);
	});

	test('a refresh that shows its last access token learns of a deletion', async () => {
		const [deleted, signedOut] = await times(2, () => server.signIn());
		await deleted.ok('DELETE /me');
		await signedOut.ok('POST /auth/sign-out');
		clock.advance(DAY);
		const ask = ({ signIn: { refreshToken, accessToken } }) =>
			visitor.call('POST /auth/refresh', { refreshToken, lastAccessToken: accessToken });
		expect((await ask(deleted)).body.error.code).toBe('account_deleted');
		expect(await statusOf(ask(signedOut))).toBe(401);
		expect(await statusOf(refresh(deleted.signIn.refreshToken))).toBe(401);
	});

	test('a token without its signature is refused', async () => {
		const [, payload] = (await server.signIn()).signIn.accessToken.split('.');
		const header = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
		const caller = new Caller(server.url, { authorization: `Bearer ${header}.${payload}.` });
		expect(await statusOf(caller.call('GET /me'))).toBe(401);
	});
});
