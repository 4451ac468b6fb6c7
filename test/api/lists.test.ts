import { describe, expect, test } from 'vitest';
import { newPhone, times } from '../support/people';
import {
	chairing,
	deleteAndReturn,
	itemsAt,
	newElection,
	newGroup,
	refusalOf,
	stateOnJoining,
} from '../support/rolls';
import { expectInvalid, serverForFile, statusOf } from './suite';

const server = await serverForFile();
const { sms, member } = server;

describe.each([
	{ kind: 'election', make: newElection },
	{ kind: 'group', make: newGroup },
])('the list of one $kind', ({ kind, make }) => {
	const newRoll = (fields = {}) => make(server, { listedOnly: true, ...fields });

	test('keeps names, merges repeats, and texts each entry once and only when asked', async () => {
		const roll = await newRoll();
		const [ada, ben] = [{ phone: newPhone(), name: 'Ada' }, newPhone()];
		expect(await roll.list([ada, ben, ada.phone])).toMatchObject({
			added: 2,
			alreadyListed: 0,
			notTexted: 2,
		});
		expect(await roll.entryOf(ada)).toMatchObject({
			name: 'Ada',
			state: 'listed',
			[`${kind}Id`]: roll.id,
		});
		expect(sms.textsTo(ben)).toEqual([]);

		expect(await roll.list([ada.phone], true)).toMatchObject({
			added: 0,
			alreadyListed: 1,
			texting: 1,
		});
		await roll.chair.ok(`POST ${roll.path}/invitations`, {
			channel: 'sms',
			phones: [ada.phone, ben],
		});
		expect(await roll.list([ada.phone, ben], true)).toMatchObject({ texting: 0, notTexted: 0 });
		await expect.poll(roll.totals).toMatchObject({ listed: 0, sent: 2, sending: 0 });
		for (const phone of [ada.phone, ben]) {
			expect(sms.textsTo(phone)).toEqual([expect.stringContaining(roll.inviteCode)]);
		}
		expect((await roll.entryOf(ada)).name).toBe('Ada');
	});

	test('takes 250 people at once, and none of 251', async () => {
		const roll = await newRoll();
		const people = await times(251, () => ({ phone: newPhone() }));
		await expectInvalid(roll.chair.call(`POST ${roll.path}/list`, { people }), 'people');
		expect((await roll.list(people.slice(1))).added).toBe(250);
	});

	test('shows each paste in its own order, above the earlier ones', async () => {
		const roll = await newRoll();
		const [earlier, later] = await times(2, () => times(20, newPhone));
		server.clock.freezeAt(server.clock.now());
		for (const phones of [earlier, later]) await roll.list(phones);
		expect((await roll.entries()).map(({ phone }) => phone)).toEqual([...later, ...earlier]);
	});

	test('admits a listed phone, and shows anyone else by name alone', async () => {
		const roll = await newRoll();
		const [ada, guest] = [await member('Ada'), await member('Guest')];
		await roll.list([{ phone: ada.phone, name: 'Ada Lovelace' }]);
		expect(await roll.rows()).toEqual([]);
		expect(await guest.ok(`GET /join/${roll.inviteCode}`)).toMatchObject({
			kind,
			listedOnly: true,
			requireReview: false,
			me: null,
		});
		const joined = await ada.join(roll);
		expect(joined).toMatchObject({ kind, me: { state: 'admitted' } });
		expect(JSON.stringify(joined)).not.toContain('Lovelace');
		expect(await guest.join(roll)).toMatchObject({
			inviteCode: null,
			me: { state: 'awaiting_review' },
		});
		await roll.chair.join(roll);
		const unseen = { maskedPhone: null, selfieUrl: null };
		expect(await roll.rows()).toMatchObject([
			{
				...unseen,
				displayName: 'Ada',
				isListed: true,
				listedName: 'Ada Lovelace',
				isOrganizer: false,
			},
			{ ...unseen, displayName: 'Guest', isListed: false, listedName: null },
			{ displayName: 'Chair', state: 'admitted', isOrganizer: true },
		]);
		await roll.admit(guest);
		expect((await guest.ok('GET /me')).identityStatus).toBe('pending_selfie_ok');
	});

	test('with review on, admits nobody but an organizer', async () => {
		const roll = await newRoll({ requireReview: true });
		const ada = await member();
		await roll.list([ada]);
		expect(await stateOnJoining(ada, roll)).toBe('awaiting_review');
		expect(await stateOnJoining(roll.chair, roll)).toBe('admitted');
	});

	test('puts no name to a number that is listed after joining', async () => {
		const roll = await newRoll();
		const [waiting, admitted] = await times(2, () => member());
		for (const person of [waiting, admitted]) await person.join(roll);
		await roll.admit(admitted);
		const [before, textsBefore] = [await roll.rows(), sms.texts.length];
		const guesses = [waiting, admitted].map(({ phone }) => ({ phone, name: 'A guess' }));
		expect(await roll.list(guesses, true)).toMatchObject({
			added: 2,
			alreadyJoined: 2,
			texting: 0,
		});
		await waiting.join(roll);
		expect(await roll.rows()).toEqual(before);
		expect(await roll.entries()).toMatchObject([{ state: 'accepted' }, { state: 'accepted' }]);
		expect(sms.texts).toHaveLength(textsBefore);
	});

	test('loses an entry, its card and its alert, unless its person has joined', async () => {
		const roll = await newRoll();
		const [ada, ben] = await times(2, () => member());
		await roll.list([ada, ben]);
		await ada.join(roll);
		expect([await statusOf(roll.unlist(ada)), await statusOf(roll.unlist(ben))]).toEqual([
			409, 204,
		]);
		expect([await itemsAt(ben, '/invitations'), await itemsAt(ben, '/alerts')]).toEqual([[], []]);
		expect(await stateOnJoining(ben, roll)).toBe('awaiting_review');
	});

	test.each(['waiting', 'already admitted'])(
		'gives one vote to someone %s who is listed under another phone',
		async (state) => {
			const [roll, other] = [await newRoll(), await newRoll()];
			const [ada, oldPhone, ben] = await times(3, () => member());
			await roll.list([{ phone: oldPhone.phone, name: 'Ada Lovelace' }, ben]);
			await other.list([oldPhone]);
			for (const person of [ada, ben]) await person.join(roll);
			if (state !== 'waiting') await roll.admit(ada);
			const admitAs = (entry) => roll.admit(ada, { invitationId: entry.id });
			expect(await refusalOf(admitAs(await other.entryOf(oldPhone)))).toBe('not_found');
			expect(await refusalOf(admitAs(await roll.entryOf(ben)))).toBe('already_joined');

			const entry = await roll.entryOf(oldPhone);
			const { body } = await admitAs(entry);
			expect(body).toMatchObject({ state: 'admitted', isListed: true, listedName: 'Ada Lovelace' });
			expect((await admitAs(entry)).body).toEqual(body);
			expect(await stateOnJoining(oldPhone, roll)).toBe('awaiting_review');
		},
	);

	test('is a card and an alert until accepted or dismissed, also for an account made later', async () => {
		const roll = await newRoll();
		const [ada, phone] = [await member(), newPhone()];
		await roll.list([ada, phone]);
		const ben = await member('Ben', phone);
		const about = { [`${kind}Id`]: roll.id, inviteCode: roll.inviteCode };
		for (const person of [ada, ben]) {
			expect(await itemsAt(person, '/invitations')).toMatchObject([about]);
			expect(await itemsAt(person, '/alerts')).toMatchObject([
				{ ...about, kind: 'invite', read: false },
			]);
			expect(await statusOf(person.call(`GET ${roll.path}`))).toBe(404);
		}
		await ada.join(roll);
		await ben.ok(`POST /invitations/${(await roll.entryOf(ben)).id}/dismiss`);
		for (const person of [ada, ben]) {
			expect(await itemsAt(person, '/invitations')).toEqual([]);
			expect((await person.ok('GET /alerts')).unreadCount).toBe(0);
		}
		expect((await roll.entryOf(ben)).state).toBe('listed');
		expect(await stateOnJoining(ben, roll)).toBe('admitted');
	});

	test('loses the entry of a deleted account', async () => {
		const roll = await newRoll();
		const [joined, listed] = await times(2, () => member());
		await roll.list([joined, listed]);
		await joined.join(roll);
		await listed.ok('DELETE /me');
		const returned = await deleteAndReturn(server, joined);
		expect(await roll.entries()).toEqual([]);
		expect(await stateOnJoining(returned, roll)).toBe('awaiting_review');
	});

	test('sends no code to someone rejected, when they are listed again after deleting their account', async () => {
		const roll = await newRoll();
		const guest = await member();
		await guest.join(roll);
		await roll.reject(guest);
		const returned = await deleteAndReturn(server, guest);
		expect(await roll.list([returned], true)).toMatchObject({ texting: 0 });
		expect([await itemsAt(returned, '/invitations'), await itemsAt(returned, '/alerts')]).toEqual([
			[],
			[],
		]);
		expect(await stateOnJoining(returned, roll)).toBe('rejected');
	});

	test('is searched and filtered like the people who joined', async () => {
		const roll = await newRoll();
		const searches = {
			lukasz: 'Łukasz',
			soren: 'Søren',
			"o'neil": 'O’Neil',
			'smith john': 'John Smith',
		};
		const names = Object.values(searches);
		const people = await Promise.all(names.map((name) => member(name)));
		await roll.list(people.map(({ phone }, index) => ({ phone, name: names[index] })));
		await Promise.all([...people, await member('Guest')].map((person) => person.join(roll)));
		for (const [typed, name] of Object.entries(searches)) {
			const query = `?q=${encodeURIComponent(typed)}`;
			expect(await roll.entries(query)).toMatchObject([{ name }]);
			expect(await roll.rows(query)).toMatchObject([{ displayName: name }]);
		}
		const phone = newPhone();
		await roll.list([phone]);
		expect(await roll.entries(`?q=${phone.replace('+44', '0')}`)).toMatchObject([{ phone }]);
		expect(await roll.entries('?state=listed')).toMatchObject([{ phone }]);
		expect(await roll.entries('?state=listed&q=soren')).toEqual([]);
		expect(
			await roll.chair.ok(`GET ${roll.path}/participants?state=awaiting_review`),
		).toMatchObject({
			items: [{ displayName: 'Guest' }],
			totals: { admitted: 4, awaiting_review: 1, rejected: 0 },
		});
	});
});

test.each([true, false])(
	"a draft's list shows nobody anything until it is published (texted: %s)",
	async (textList) => {
		const [chair, ada] = await times(2, () => member());
		const draft = chairing(chair, await chair.ok('POST /elections', server.electionInput()));
		const phone = newPhone();
		expect(await draft.list([ada, phone], true)).toMatchObject({ texting: 0, notTexted: 2 });
		const ben = await member('Ben', phone);
		const seenBy = async (person) =>
			[...(await itemsAt(person, '/invitations')), ...(await itemsAt(person, '/alerts'))].length;
		expect([await seenBy(ada), await seenBy(ben)]).toEqual([0, 0]);

		await chair.ok(`POST ${draft.path}/open`, { textList });
		expect([await seenBy(ada), await seenBy(ben)]).toEqual([2, 2]);
		await expect.poll(draft.totals).toMatchObject({ sent: textList ? 2 : 0, sending: 0 });
		expect(sms.texts.filter(({ text }) => text.includes(draft.inviteCode))).toHaveLength(
			textList ? 2 : 0,
		);
	},
);
