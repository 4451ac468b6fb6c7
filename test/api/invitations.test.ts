import { expect, test } from 'vitest';
import { newPhone, times } from '../support/people';
import { allPages, expectInvalid, serverForFile, statusesOf, statusOf } from './suite';

const server = await serverForFile();
const { sms } = server;
const bySms = ({ chair, path }, ...phones) =>
	chair.call(`POST ${path}/invitations`, { channel: 'sms', phones });
const states = async ({ chair, path }) =>
	Object.fromEntries(
		(await chair.ok(`GET ${path}/invitations`)).items.map((row) => [
			row.phone ?? row.channel,
			row.state,
		]),
	);

test('a phone gets one text with the code, the name, a short title and the link', async () => {
	const meeting = await server.meeting(0, { title: `Budget ${'x'.repeat(100)}` });
	const { id, inviteCode, inviteLink } = meeting.election;
	const phone = newPhone();
	const { status, body } = await bySms(meeting, phone, phone.replace('+44', '+44 0'));
	expect(status).toBe(201);
	expect(body.items).toEqual([
		{
			id: expect.any(String),
			electionId: id,
			phone,
			channel: 'sms',
			state: 'sent',
			groupId: null,
			name: null,
			sending: false,
			unconfirmed: false,
			sentAt: expect.any(String),
		},
	]);
	expect(body).toMatchObject({ added: 1, alreadyListed: 0, texting: 1 });
	expect((await bySms(meeting, phone)).body).toEqual({
		...body,
		added: 0,
		alreadyListed: 1,
		texting: 0,
	});
	expect(sms.textsTo(phone)).toEqual([
		`${inviteCode} is your Quorate invite code. Chair asks you to vote on "Budget ${'x'.repeat(30)}..." ${inviteLink}`,
	]);
});

test('a long name and curly quotes still make one text, and other scripts are left as typed', async () => {
	const chair = await server.member('Zoé O’Neill-Fernandez of the Garden Club');
	async function invitationTo(title) {
		const { id } = await chair.publish(server.electionInput({ title }));
		const phone = newPhone();
		await bySms({ chair, path: `/elections/${id}` }, phone);
		return sms.textsTo(phone)[0];
	}
	const text = await invitationTo('“Shed” – €400 for timber, paint and a lock');
	expect(text).toMatch(/Zoé O'Neill.* ""Shed" - €400.*\.\.\." http/);
	expect(text.replace('€', 'EE').length).toBeLessThanOrEqual(160);
	expect(await invitationTo('«Бюджет» на следующий год')).toContain('"«Бюджет» на следующий год"');
});

test('one bad number is named, and nothing is sent', async () => {
	const phone = newPhone();
	await expectInvalid(bySms(await server.meeting(), phone, '12345'), 'phones.1');
	expect(sms.textsTo(phone)).toEqual([]);
});

test('a failed text can be retried, once', async () => {
	const meeting = await server.meeting();
	const [good, bad] = [newPhone(), newPhone()];
	sms.failsFor = (to) => to === bad;
	const {
		items: [sent, failed],
	} = (await bySms(meeting, good, bad)).body;
	const retry = ({ id }) => meeting.chair.call(`POST /invitations/${id}/retry`);
	expect([sent.state, failed.state, (await retry(failed)).body.state]).toEqual([
		'sent',
		'failed',
		'failed',
	]);

	sms.failsFor = () => false;
	expect(await statusOf(retry(sent))).toBe(409);
	expect(statusesOf(await times(3, () => retry(failed)))).toEqual([200, 409, 409]);
	expect(sms.textsTo(bad)).toHaveLength(1);
	expect(await states(meeting)).toEqual({ [good]: 'sent', [bad]: 'sent' });
});

test('joining accepts the SMS invitation, or else the one link invitation', async () => {
	const meeting = await server.meeting();
	const phone = newPhone();
	await times(2, () => meeting.chair.ok(`POST ${meeting.path}/invitations`, { channel: 'link' }));
	await bySms(meeting, phone);
	await meeting.chair.join(meeting.election);
	await (await server.member('Ana', phone)).join(meeting.election);
	expect(await states(meeting)).toEqual({ link: 'sent', [phone]: 'accepted' });
	await (await server.member()).join(meeting.election);
	expect(await states(meeting)).toEqual({ link: 'accepted', [phone]: 'accepted' });
});

test('someone who has joined already gets no text', async () => {
	const meeting = await server.meeting(1);
	const sentBefore = sms.texts.length;
	expect((await bySms(meeting, meeting.voters[0].phone)).body.items).toMatchObject([
		{ state: 'accepted' },
	]);
	expect(sms.texts).toHaveLength(sentBefore);
});

test('the list pages in fifties', async () => {
	const meeting = await server.meeting();
	await times(3, async () => bySms(meeting, ...(await times(20, newPhone))));
	const pages = await allPages(meeting.chair, `${meeting.path}/invitations`);
	expect([pages.length, new Set(pages.flat().map(({ phone }) => phone)).size]).toEqual([2, 60]);
});

test('a draft takes no invitations, nor does an ended election', async () => {
	const meeting = await server.meeting();
	const draft = await meeting.chair.ok('POST /elections', server.electionInput());
	expect(await statusOf(bySms({ ...meeting, path: `/elections/${draft.id}` }, newPhone()))).toBe(
		409,
	);
	await meeting.chair.ok(`POST ${meeting.path}/close`);
	expect(await statusOf(bySms(meeting, newPhone()))).toBe(410);
});
