import { SECOND } from '@quorate/core';
import { expect, onTestFinished, test } from 'vitest';
import { gatewaySender } from '../../apps/server/src/messaging/sms-gateway';
import { startLocalGateway } from '../../dev/server/production-process';
import { newPhone, times } from '../support/people';
import { newElection, newGroup } from '../support/rolls';
import { repeat, serverForFile, statusesOf, statusOf } from './suite';

const server = await serverForFile();
const { visitor, clock } = server;

/** From here on, the server's texts go through the real sender to a gateway on loopback. */
async function throughGateway(timeoutMs?) {
	const gateway = await startLocalGateway();
	server.sms.send = gatewaySender(gateway.template, undefined, timeoutMs).send;
	onTestFinished(() => {
		delete server.sms.send;
		gateway.close();
	});
	return gateway;
}

const askForCode = (phone = newPhone()) => visitor.call('POST /auth/phone', { phone });

test('a gateway that answers too late: 202, the code works, and it is neither repeated nor free', async () => {
	const { sms } = await throughGateway(0.3 * SECOND);
	sms.hangsFor = () => true;
	const phone = newPhone();
	expect(await statusOf(askForCode(phone))).toBe(202);
	expect((await askForCode(phone)).body.error.code).toBe('resend_too_soon');
	expect(sms.textsTo(phone)).toHaveLength(1);
	await visitor.ok('POST /auth/verify', { phone, code: sms.latestCode(phone) });

	sms.hangsFor = () => false;
	for (let asked = 0; asked < 12; asked += 1) {
		clock.advance(30 * SECOND);
		await askForCode(phone);
	}
	expect(sms.textsTo(phone)).toHaveLength(10);
});

test('a gateway that is down: 502, and no wait before the next try', async () => {
	(await throughGateway()).close();
	const phone = newPhone();
	expect([await statusOf(askForCode(phone)), await statusOf(askForCode(phone))]).toEqual([
		502, 502,
	]);
});

test('a gateway that takes two texts a second gets each code once', async () => {
	const { sms } = await throughGateway();
	sms.perSecond = 2;
	expect(statusesOf(await times(4, () => askForCode()))).toEqual(repeat(204, 4));
	expect(sms.texts).toHaveLength(4);
});

test('a code goes ahead of invitations that wait for a busy gateway', async () => {
	const { chair, path } = await server.meeting();
	const { sms } = await throughGateway();
	const [phone, ...phones] = await times(4, newPhone);
	const offered = new Set();
	sms.failsFor = (to) => !offered.add(to);
	sms.perSecond = 0;

	const inviting = chair.ok(`POST ${path}/invitations`, { channel: 'sms', phones });
	await expect.poll(() => offered.size, { timeout: 10 * SECOND }).toBeGreaterThan(0);
	const asking = askForCode(phone);
	await expect.poll(() => offered.has(phone), { timeout: 10 * SECOND }).toBe(true);
	sms.perSecond = Infinity;
	await Promise.all([inviting, asking]);
	await expect.poll(() => sms.texts, { timeout: 10 * SECOND }).toHaveLength(4);
	expect(sms.texts[0].to).toBe(phone);
});

test('an invitation that the gateway never confirms counts as sent, and goes again only on purpose', async () => {
	const { chair, path } = await server.meeting();
	const { sms } = await throughGateway(0.3 * SECOND);
	sms.hangsFor = () => true;
	const request = { channel: 'sms', phones: [newPhone()] };
	const {
		items: [invitation],
	} = await chair.ok(`POST ${path}/invitations`, request);
	expect(invitation).toMatchObject({ state: 'sent', unconfirmed: true, sending: false });

	sms.hangsFor = () => false;
	const retry = `POST /invitations/${invitation.id}/retry`;
	expect(await statusOf(chair.call(retry))).toBe(409);
	await chair.ok(`POST ${path}/invitations`, request);
	expect(sms.texts).toHaveLength(1);
	expect((await chair.ok(retry, { evenIfUnconfirmed: true })).unconfirmed).toBe(false);
	expect(sms.texts).toHaveLength(2);
});

test('a gateway that takes two texts a second gets each invitation once, also after the answer', async () => {
	const { chair, path, totals } = await newElection(server);
	const { sms } = await throughGateway();
	sms.perSecond = 2;
	const phones = await times(25, newPhone);
	const { items } = await chair.ok(`POST ${path}/invitations`, { channel: 'sms', phones });
	expect(items.map(({ state }) => state)).toEqual(repeat('sent', 25));
	expect(items.at(-1).sending).toBe(true);

	sms.perSecond = Infinity;
	await expect.poll(totals).toMatchObject({ sent: 25, sending: 0 });
	expect(sms.texts.map(({ to }) => to).sort()).toEqual(phones);
});

test('a queued invitation has the code of its moment, and is dropped for someone unlisted or removed', async () => {
	const [group, removed] = [await newGroup(server), await server.member()];
	const { sms } = await throughGateway();
	sms.perSecond = 0;
	const [unlisted, welcome, ...ahead] = await times(8, newPhone);
	await group.list([...ahead, removed, unlisted, welcome], true);
	await removed.join(group);
	await group.reject(removed);
	await group.unlist(unlisted);
	const { inviteCode } = await group.chair.ok(`POST ${group.path}/new-code`);

	sms.perSecond = Infinity;
	await expect.poll(group.totals).toMatchObject({ sending: 0 });
	expect([sms.textsTo(removed.phone), sms.textsTo(unlisted)]).toEqual([[], []]);
	expect(sms.latestCode(welcome)).toBe(inviteCode);
});
