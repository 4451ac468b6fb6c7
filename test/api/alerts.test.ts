import { HOUR, MINUTE } from '@quorate/core';
import { expect, test } from 'vitest';
import { newPhone, times } from '../support/people';
import { allPages, serverForFile, statusOf } from './suite';

const server = await serverForFile();
const { fromNow } = server;
const kindsOf = (...people) =>
	Promise.all(
		people.map(async (person) => (await person.ok('GET /alerts')).items.map(({ kind }) => kind)),
	);

test('each alert reaches the right people once, newest first', async () => {
	const meeting = await server.meeting(3, {
		requireReview: true,
		opensAt: fromNow(MINUTE),
		closesAt: fromNow(HOUR + 3 * MINUTE),
	});
	const {
		chair,
		voters: [keen, slow, waiting],
		participantIds,
		election,
	} = meeting;
	for (const id of participantIds.slice(0, 2)) await chair.ok(`POST /participants/${id}/admit`);
	expect(await kindsOf(chair, keen)).toEqual([[], ['admitted']]);

	server.clock.advance(2 * MINUTE);
	await times(2, () => server.scheduler.runDue());
	await keen.vote(election, ['Yes']);
	server.clock.advance(2 * MINUTE);
	await times(2, () => server.scheduler.runDue());
	await server.closeAndCount(meeting);

	expect(await kindsOf(chair, keen, slow, waiting)).toEqual([
		['results', 'opened'],
		['results', 'opened', 'admitted'],
		['results', 'closing_soon', 'opened', 'admitted'],
		[],
	]);
});

test('someone admitted while voting is open is told so, and a late joiner that it closes soon', async () => {
	const reviewed = await server.meeting(1, { requireReview: true });
	await reviewed.chair.ok(`POST /participants/${reviewed.participantIds[0]}/admit`);
	const short = await server.meeting(1, { closesAt: fromNow(15 * MINUTE) });
	await server.scheduler.runDue();
	expect(await kindsOf(reviewed.voters[0], short.voters[0])).toEqual([
		expect.arrayContaining(['opened', 'admitted']),
		['closing_soon'],
	]);
});

test('an invite alerts the account of that phone, also one made later', async () => {
	const { chair, election, path } = await server.meeting();
	const [known, phone] = [await server.member(), newPhone()];
	await chair.ok(`POST ${path}/invitations`, { channel: 'sms', phones: [known.phone, phone] });
	for (const person of [known, await server.signIn(phone)]) {
		expect(await person.ok('GET /alerts')).toEqual({
			items: [
				{
					id: expect.any(String),
					userId: person.id,
					kind: 'invite',
					electionId: election.id,
					electionTitle: election.title,
					inviteCode: election.inviteCode,
					hasJoined: false,
					groupId: null,
					groupName: null,
					read: false,
					createdAt: expect.any(String),
				},
			],
			nextCursor: null,
			unreadCount: 1,
		});
	}
});

test('the unread count covers every page, and only its owner reads an alert', async () => {
	const [chair, other] = await times(2, () => server.member());
	await times(52, () => chair.publish(server.electionInput()));
	const alerts = (await allPages(chair, '/alerts')).flat();
	expect(new Set(alerts.map(({ id }) => id)).size).toBe(52);

	expect(await statusOf(other.call(`POST /alerts/${alerts[1].id}/read`))).toBe(404);
	expect(await times(2, () => statusOf(chair.call(`POST /alerts/${alerts[0].id}/read`)))).toEqual([
		204, 204,
	]);
	const { items, unreadCount } = await chair.ok('GET /alerts');
	expect([items[0].read, items[1].read, unreadCount]).toEqual([true, false, 51]);
});

const unreadOf = async (person) => {
	const { items, unreadCount } = await person.ok('GET /alerts');
	const unread = items.filter(({ read }) => !read);
	expect(unread).toHaveLength(unreadCount);
	return unread.map(({ kind }) => kind);
};

test("joining, voting and closing each read that election's alerts, and no other's", async () => {
	const { chair, election, path } = await server.meeting(0, { requireReview: true });
	const ada = await server.member();
	for (const { id } of [election, await chair.publish(server.electionInput())]) {
		await chair.ok(`POST /elections/${id}/list`, { people: [{ phone: ada.phone }] });
	}
	const { me } = await ada.join(election);
	expect(await unreadOf(ada)).toEqual(['invite']);
	await chair.ok(`POST /participants/${me.participantId}/admit`);
	expect((await unreadOf(ada)).sort()).toEqual(['admitted', 'invite', 'opened']);
	await ada.vote(election, ['Yes']);
	await server.closeAndCount({ chair, path });
	expect([await unreadOf(ada), await unreadOf(chair)]).toEqual([
		['results', 'invite'],
		['results', 'opened'],
	]);
});

test("one election's alerts, or all of one's own, are marked read at once", async () => {
	const [{ chair, election }, other] = await times(2, () => server.meeting());
	await times(2, () => chair.publish(server.electionInput()));
	await chair.ok('POST /alerts/read', { electionId: election.id });
	expect(await unreadOf(chair)).toHaveLength(2);
	await chair.ok('POST /alerts/read');
	expect([await unreadOf(chair), await unreadOf(other.chair)]).toEqual([[], ['opened']]);
});
