import { newPhone, times } from '../support/people';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

const FIELD = 'Names and numbers';
const ONE_INVITATION = /\/invitations\/[\w-]{36}$/;

async function invitePeople(openPhone, chair, tab) {
	const phone = await openPhone(chair);
	await openTab(phone, tab);
	return phone;
}

async function openTab(phone, tab) {
	await phone.tab('Organizing');
	await phone.openElection();
	await phone.tap('Invite people');
	await phone.tab(tab);
}

const invitationsTo = (server, numbers) =>
	numbers.map((number) => server.sms.textsTo(number).filter((text) => /invite/.test(text)).length);

test('a pasted table is shown before anyone is texted, and accounted for after', async ({
	server,
	openPhone,
}) => {
	const { chair, voters, path } = await server.meeting(['Ana']);
	const [invited, mistyped, ...others] = await times(7, newPhone);
	await chair.ok(`POST ${path}/invitations`, { channel: 'sms', phones: [invited] });
	const failing = others.slice(-2);
	server.sms.failsFor = (to) => failing.includes(to);
	const names = [
		'Ana Lima',
		'Ida Berg',
		'Bo Chen',
		'Łukasz Nowak',
		'Cy Dunn',
		'Di Eze',
		'Ed Fox',
		'Flo Gray',
		'Hal Ito',
	];
	const numbers = [voters[0].phone, invited, mistyped.slice(0, -1), ...others, ''];
	const rows = names.map(
		(name, index) => `${name}\t21.11.1972\t${numbers[index].replace('+44', '0')}`,
	);

	const phone = await invitePeople(openPhone, chair, 'Add people');
	await phone.type(FIELD, `Name\tMobile\tName\tMobile\nCy Dunn\t\tIda Berg\t${invited}`);
	await phone.sees('1 to add, 1 to skip', 'Cy Dunn: There is no phone number');
	await phone.type(FIELD, ['Name\tBorn\tMobile', ...rows, rows[0]].join('\n'));
	await inspect(phone, 'list-preview', '7 people', '1 repeat merged', '2 to fix or skip');
	await phone.tap('Fix line 4');
	await phone.type('What it should say', rows[2] + mistyped.at(-1));
	await phone.tap('Save', 'Show all 8');
	await phone.sees('Flo Gray');
	await phone.tap('Done', 'Add and text');
	await inspect(
		phone,
		'list-added',
		'7 people added',
		'6 texts were queued. 1 was already on the list. 1 had already joined. 1 line was skipped.',
		'2 texts failed',
	);

	const places = () =>
		Promise.all(
			['Ed Fox', 'Flo Gray', 'Ida Berg'].map(async (name) =>
				Math.round((await phone.text(name).boundingBox()).y),
			),
		);
	const before = await places();
	server.sms.failsFor = () => false;
	await phone.loseReply('**/send');
	await phone.tap('Retry all');
	await phone.doesNotSee(/texts failed|cannot be reached/);
	expect(await places()).toEqual(before);
	await expect
		.poll(() => invitationsTo(server, [voters[0].phone, invited, mistyped, ...others]))
		.toEqual([0, 1, 1, 1, 1, 1, 1, 1]);

	await phone.type('Search by name or number', 'nowak lukasz');
	await phone.doesNotSee('Ed Fox');
	await phone.sees('Łukasz Nowak');
	await phone.type('Search by name or number', '');
	await phone.tab('Accepted');
	await phone.sees('Ana Lima');
	await phone.doesNotSee('Łukasz Nowak');
	await phone.tab('Add people');
	await expect(phone.field(FIELD)).toHaveValue('Hal Ito\t21.11.1972');
});

test('a long list outlasts a restart and a lost reply, and goes in once', async ({
	server,
	openPhone,
}) => {
	const { chair, path } = await server.meeting();
	const numbers = await times(400, newPhone);
	const phone = await invitePeople(openPhone, chair, 'Add people');
	await phone.field(FIELD).fill(numbers.join(', '));
	await phone.restart(numbers.at(-1));
	await openTab(phone, 'Add people');
	await phone.sees('400 people');
	await phone.loseReply('**/list');
	await phone.page.route('**/list', (route) => route.continue(), { times: 1 });
	await phone.tap('Add only');
	await phone.sees(/\d+ of 400 confirmed/, 'cannot be reached');
	await phone.tapFast(phone.button('Add only'), () => phone.sees('Text 400 people'));
	await phone.sees('No new text was sent');
	await phone.doesNotSee('Text 400 people?');
	expect((await chair.ok(`GET ${path}/invitations`)).totals).toMatchObject({
		listed: 400,
		sent: 0,
	});
});

test('removing, texting and retrying show as done when their replies are lost', async ({
	server,
	openPhone,
}) => {
	const { chair, path } = await server.meeting();
	const people = ['Ada', 'Bo', 'Cy'].map((name) => ({ name, phone: newPhone() }));
	const numbers = people.map(({ phone }) => phone);
	await chair.ok(`POST ${path}/list`, { people });
	const phone = await invitePeople(openPhone, chair, 'List');

	await phone.loseReply(ONE_INVITATION);
	await phone.tap('Remove Ada', 'Remove');
	await phone.sees('Removed');

	server.sms.failsFor = (to) => to === numbers[2];
	await phone.loseReply('**/send');
	await phone.tap('Text 2 people', 'Send invitations');
	await phone.sees('1 text failed');

	server.sms.failsFor = () => false;
	await phone.loseReply('**/retry');
	await phone.tap('Retry Cy');
	await phone.doesNotSee(/Retry|cannot be reached/);
	expect(invitationsTo(server, numbers)).toEqual([0, 1, 1]);
});

test('a refused number holds up no other, and an unconfirmed text is not called sent', async ({
	server,
	openPhone,
}) => {
	const { chair, election } = await server.meeting();
	const [number, bo] = [newPhone(), await server.member('Bo')];
	server.settings.SMS_COUNTRIES = ['GB'];
	server.sms.hangsFor = (to) => to === number;
	const phone = await invitePeople(openPhone, chair, 'Add people');
	await phone.type(FIELD, `Uwe +4915123456701\nAda ${number}\nBo ${bo.phone}\nSam +12015550123`);
	await phone.tap('Add and text');
	await phone.sees('2 people added', '2 numbers were refused', 'that country', 'Not confirmed');

	await phone.page.route(ONE_INVITATION, (route) => bo.join(election).then(() => route.continue()));
	await phone.tap('Remove Bo', 'Remove');
	await phone.sees('has joined in the meantime');
	await phone.tab('Add people');
	await expect(phone.field(FIELD)).toHaveValue(/^Uwe.*\nSam/);
});

test('Admit holds to the selfie that was seen, and can name a listed person', async ({
	server,
	openPhone,
}) => {
	const { chair, voters, path } = await server.meeting(['Ana', 'Ben'], { requireReview: true });
	const people = ['Benjamin Okoro', 'Cy Dunn'].map((name) => ({ name, phone: newPhone() }));
	await chair.ok(`POST ${path}/list`, { people });
	const phone = await openPhone(chair);
	await phone.tab('Organizing');
	await phone.tap(/^Review/);
	await phone.sees('Not on your list');

	await phone.page.route(
		'**/admit',
		(route) => voters[0].completeProfile('Ana').then(() => route.continue()),
		{ times: 1 },
	);
	await phone.tap('Admit Ana');
	await phone.sees('They have taken a new selfie');
	await phone.loseReply('**/admit');
	await phone.tap('Admit Ana');
	await expect(phone.text(/^Admitted$/)).toHaveCount(2);
	await phone.doesNotSee('cannot be reached');

	await phone.tap('Listed under another number? Ben');
	await phone.choose(/^Benjamin Okoro/);
	await inspect(phone, 'review-match', 'Who is Ben on your list?');
	await phone.tap('Admit');
	await phone.sees('On your list as Benjamin Okoro');
	expect((await chair.ok(`GET ${path}`)).turnout).toMatchObject({ admitted: 2, notJoined: 1 });
});

test("a group's code is found in a message, and its members are managed", async ({
	server,
	openPhone,
}) => {
	const [chair, ana, ben, cy] = await Promise.all(
		['Chair', 'Ana', 'Ben', 'Cy'].map((name) => server.member(name)),
	);
	const group = await chair.ok('POST /groups', { name: 'Rowing club' });
	const path = `/groups/${group.id}`;
	await chair.ok(`POST ${path}/list`, {
		people: [{ phone: ana.phone, name: 'Ana Lima' }, { phone: ben.phone }],
	});
	for (const person of [ana, ben]) await person.join(group);
	await chair.publish(server.electionInput({ groupId: group.id }));

	const newcomer = await openPhone(cy);
	await newcomer.tap('Enter invite code');
	await newcomer.type('Invite code', `Agenda attached. The code is ${group.inviteCode}.`);
	await inspect(newcomer, 'join-group', 'Rowing club', '2 members', 'If not, you wait');
	await newcomer.loseReply('**/join');
	await newcomer.tap('Accept');
	await expect.poll(async () => (await chair.ok(`GET ${path}`)).awaitingReview).toBe(1);
	// Cy joined without review, and can be admitted without a selfie.
	await chair.ok(`PATCH ${path}`, { requireReview: true });

	const phone = await openPhone(chair);
	await phone.tab('Organizing');
	await phone.tap(/^Review/, 'Review 1 waiting', 'Admit Cy');
	await phone.tab('Admitted, 3');
	await phone.loseReply('**/organizers');
	await phone.tap('Manage Ana', 'Make organizer');
	await phone.sees('Make Ana an organizer?');
	await phone.tap('Make organizer');
	await inspect(phone, 'members', 'On your list as Ana Lima', 'End organizer role');
	await phone.tap('End organizer role');
	await phone.sees('They stay a member');
	await phone.tap('End organizer role');
	await phone.sees('Make organizer');
	await phone.tap('Manage Ben', 'Remove');
	await phone.sees('Remove Ben from the group?', 'A vote that is open now is not changed');
	await phone.tap('Remove');
	await phone.sees('No longer admitted');
	expect(await chair.ok(`GET ${path}`)).toMatchObject({
		admitted: 2,
		organizers: [{ userId: chair.id }],
	});
	await newcomer.doesNotSee(/Join a group|cannot be reached/);
	await newcomer.sees('Rowing club');
});
