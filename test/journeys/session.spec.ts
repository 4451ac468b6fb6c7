import { DAY, MINUTE } from '@quorate/core';
import { STORAGE_PREFIX, VAULT_KEY } from '../../dev/preview/device/stored-keys';
import { newPhone } from '../support/people';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

const store = (phone, key, value) =>
	phone.page.evaluate((entry) => sessionStorage.setItem(...entry), [key, value]);

test('after 31 days a link leads through sign-in to its invitation, and the unsaved form is kept', async ({
	server,
	openPhone,
}) => {
	const { election } = await server.meeting(0, { closesAt: server.fromNow(60 * DAY) });
	const person = await server.member();
	const phone = await openPhone(person);
	await phone.tap('Create election');
	await phone.type('Title', 'An unsaved idea');
	await expect.poll(phone.stored).toContain('An unsaved idea');

	server.clock.advance(31 * DAY);
	await phone.page.goto(new URL(`/i/${election.inviteCode}`, phone.page.url()).href);
	await inspect(phone, 'phone-expired', 'Your sign-in expired');
	await phone.tap('Send code');
	await phone.sees('Enter your code');
	await phone.type('6-digit code', server.sms.latestCode(person.phone));
	await phone.sees('Adopt the budget', 'Accept');
	await phone.tap('Back');
	await expect.poll(phone.stored).not.toContain('pending-invite');
	await phone.tap('Create election');
	await expect(phone.field('Title')).toHaveValue('An unsaved idea');
});

test('a sign-in that expires under Cast vote says so, and the next person finds nothing', async ({
	server,
	openPhone,
}) => {
	const { chair, voters, path } = await server.meeting(1);
	const phone = await openPhone(voters[0]);
	await phone.tap(/^Vote now/);
	await phone.choose('Yes');
	await phone.page.route('**/ballots', (route) =>
		voters[0].ok('POST /auth/sign-out').then(() => route.continue()),
	);
	await phone.tap('Review vote', 'Cast vote');
	await phone.sees('Welcome to Quorate', 'Your vote was not cast');
	expect((await chair.ok(`GET ${path}`)).turnout.voted).toBe(0);

	await phone.signIn((await server.member('Next')).phone);
	await phone.sees('Nothing to vote on');
	expect(await phone.stored()).not.toContain(voters[0].id);
});

test('a restart at the camera keeps an invitation that came by text', async ({
	server,
	openPhone,
}) => {
	const { chair, path } = await server.meeting();
	const texted = newPhone();
	await chair.ok(`POST ${path}/invitations`, { channel: 'sms', phones: [texted] });
	const phone = await openPhone();
	await phone.signIn(texted);
	await phone.sees('Take a selfie');
	await phone.restart();
	await phone.tap(/^Add a selfie to/);
	await phone.sees('Take a selfie');
	await phone.restart();
	await phone.sees('Adopt the budget');
});

test('tokens that another tab renewed are taken over, and damaged ones lead to sign-in', async ({
	server,
	openPhone,
}) => {
	const person = await server.member();
	const phone = await openPhone(person);
	await phone.sees('Nothing to vote on');
	const otherTab = await server.renewed(await server.renewed(person));
	await otherTab.ok('PATCH /me', { displayName: 'Renamed' });
	const tokens = JSON.stringify(otherTab.signIn);
	await store(phone, VAULT_KEY, tokens);
	server.clock.advance(16 * MINUTE);
	await phone.tab('Profile');
	await phone.sees('Renamed');

	for (const [vault, user] of [
		['{"accessTo', JSON.stringify(person.signIn.user)],
		[tokens, '{"id":7}'],
	]) {
		await store(phone, VAULT_KEY, vault);
		await store(phone, `${STORAGE_PREFIX}user`, user);
		await phone.restart();
		await phone.sees('Welcome to Quorate');
	}
});

test('a retake leaves the name alone, and a lost reply hides neither a rename nor a deletion', async ({
	server,
	openPhone,
}) => {
	const person = await server.member('Ana');
	const phone = await openPhone(person);
	await phone.tab('Profile');
	await phone.tap('Retake selfie', 'Take photo');
	await person.ok('PATCH /me', { displayName: 'Ana Lima' });
	await phone.loseReply('**/selfie');
	await phone.tap('Submit');
	await inspect(phone, 'selfie-retake', 'Your selfie may not have arrived');
	await phone.tap('Cancel');
	await phone.sees('Ana Lima');

	await phone.tap('Change name');
	await phone.type('Your name', 'Ana Souza ');
	await phone.loseReply('**/me');
	await phone.tap('Save');
	await phone.sees('Name saved', 'Ana Souza');

	await phone.tap('Delete account');
	await phone.sees('Votes you have cast still count');
	await phone.loseReply('**/me');
	await phone.tap('Delete for good');
	await phone.sees('Your account was deleted');
	expect(await phone.stored()).not.toContain(person.id);
});

test('a deletion that met an expired sign-in says so, and signing out waits for no server', async ({
	server,
	openPhone,
}) => {
	const person = await server.member();
	const phone = await openPhone(person);
	await phone.tab('Profile');
	await phone.tap('Delete account');
	await phone.page.route('**/me', async (route) => {
		if (route.request().method() === 'DELETE') await person.ok('POST /auth/sign-out');
		await route.continue();
	});
	await phone.tap('Delete for good');
	await phone.sees('Your account was not deleted');

	await phone.signIn(person.phone);
	await phone.tab('Profile');
	await phone.page.route('**/sign-out', () => {});
	await phone.tap('Sign out');
	await phone.sees('Sign out?');
	await phone.tap('Sign out');
	await phone.restart();
	await phone.sees('Decide together');
	expect(await phone.stored()).not.toContain(person.id);
});
