import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newPhone } from '../support/people';
import { serverForFile } from './suite';

// What no route can reach, because the routes check first. Both stores must still agree on it.
const server = await serverForFile();
const { store } = server;

test('an election has one job of each kind at a time', async () => {
	const { election } = await server.meeting();
	const job = { electionId: election.id, kind: 'count', dueAt: new Date(0) };
	await store.jobs.add([job, job]);
	await store.jobs.add([job]);
	const take = () => store.transaction((tx) => tx.jobs.takeDue(new Date(1)));
	expect([await take(), await take()]).toMatchObject([job, null]);
});

test('an election has one invitation for each phone, and one link', async () => {
	const { election, chair, path } = await server.meeting();
	const invitation = (channel, phone) => ({
		id: randomUUID(),
		rollId: election.id,
		channel,
		phone,
		state: 'sent',
		sentAt: new Date(),
		listedAt: new Date(),
		sending: false,
		unconfirmed: false,
		isAwaited: false,
		isDismissed: false,
	});
	const phone = newPhone();
	const first = [invitation('sms', phone), invitation('link', null)];
	await store.invitations.insert([...first, invitation('sms', phone)]);
	await store.invitations.insert([invitation('sms', phone), invitation('link', null)]);
	const { items } = await chair.ok(`GET ${path}/invitations`);
	expect(items.map(({ id }) => id).sort()).toEqual(first.map(({ id }) => id).sort());
});
