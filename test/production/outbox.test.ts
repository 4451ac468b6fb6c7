import { expect, test } from 'vitest';
import { newPhone, times } from '../support/people';
import { chairing, newGroup } from '../support/rolls';
import { deployment } from './deployment';

/** A server with forty invitations queued, of which `prepare` decides how the gateway takes them. */
async function queueing(prepare) {
	const site = await deployment();
	const first = await site.start();
	const [group, phones] = [await newGroup(first), await times(40, newPhone)];
	prepare(site.sms);
	await group.list(phones, true);
	const texted = () =>
		site.sms.texts
			.map(({ to }) => to)
			.filter((to) => phones.includes(to))
			.sort();
	const totalsAt = (server) => chairing(server.as(group.chair), group).totals;
	return { ...site, first, phones, texted, totalsAt };
}

test('the queue goes on after SIGTERM, and two processes send each text once', async () => {
	const { first, start, sms, phones, texted, totalsAt } = await queueing(
		(gateway) => (gateway.perSecond = 2),
	);
	await expect.poll(() => texted().length).toBeGreaterThan(0);
	expect(await first.stop()).toBe(0);
	expect(texted().length).toBeLessThan(phones.length);

	sms.perSecond = 0;
	const [second] = await times(2, () => start());
	sms.perSecond = 20;
	await expect.poll(totalsAt(second)).toMatchObject({ sent: phones.length, sending: 0 });
	expect(texted()).toEqual(phones);
});

test('after a kill the rest are sent, and those that were under way are unconfirmed and not repeated', async () => {
	const { first, start, sms, sql, phones, texted, totalsAt } = await queueing(
		(gateway) => (gateway.hangsFor = () => true),
	);
	await expect.poll(texted).toHaveLength(3);
	await first.stop('SIGKILL');
	const underway = texted();

	sms.hangsFor = () => false;
	await sql(`UPDATE queued_texts SET taken_at = taken_at - interval '1 minute'`);
	await expect.poll(totalsAt(await start())).toMatchObject({ sent: phones.length, sending: 0 });
	expect(texted()).toEqual(phones);
	const unconfirmed = await sql('SELECT phone FROM invitations WHERE unconfirmed ORDER BY phone');
	expect(unconfirmed.map(({ phone }) => phone)).toEqual(underway);
});
