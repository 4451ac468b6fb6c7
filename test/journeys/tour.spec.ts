import { CHAIR, VOTER } from '../../dev/samples/sample-accounts';
import { seedSamples } from '../../dev/samples/seed';
import { newPhone, options } from '../support/people';
import { expect, test } from './fixtures';
import { audits, inspect } from './inspect';

test.skip(!audits, 'The tour is there to audit and photograph the screens.');

async function samplePhone({ server, openPhone }, { phone: number }) {
	await seedSamples(server, server.scheduler, server.url);
	const phone = await openPhone(await server.signIn(number));
	await phone.tap('View');
	return phone;
}

test('signing in is accessible', async ({ server, openPhone }) => {
	const phone = await openPhone(null, { switches: ['Camera denied', 'No face'] });
	await inspect(phone, 'phone', 'Welcome to Quorate');
	await phone.type('Phone number', '07400 123');
	await phone.tap('Send code', /^Country/);
	await inspect(phone, 'country', 'Afghanistan');
	await phone.tap('Done');
	await inspect(phone, 'phone-error', 'not a valid phone number');
	const number = newPhone();
	await phone.requestCode(number);
	await phone.type('6-digit code', '123');
	await phone.tap('Continue');
	await inspect(phone, 'code', 'Enter the 6 digits');
	await phone.type('6-digit code', server.sms.latestCode(number));
	await inspect(phone, 'selfie-denied', 'Camera access is off');
	await phone.tap('Not now');
	await inspect(phone, 'home-blocked', 'Voting is blocked', 'Nothing to vote on');
	await phone.flip('Camera denied');
	await phone.tap('Add a selfie', 'Take photo');
	await inspect(phone, 'selfie-no-face', 'could not find a face');
	await phone.flip('No face');
	await phone.tap('Retake');
	await inspect(phone, 'selfie', 'Only you see it');
	await phone.page.route('**/selfie', (route) => route.abort(), { times: 1 });
	await phone.takeSelfie('Ana');
	await inspect(phone, 'selfie-failed', 'Your selfie may not have arrived');
	await phone.tap('Submit');
	await inspect(phone, 'home-empty', 'Nothing to vote on');
	await phone.tab('Alerts');
	await inspect(phone, 'alerts-empty', 'No alerts');
});

test('the form is accessible', async ({ server, openPhone }) => {
	const phone = await openPhone(await server.member());
	await phone.tap('Create election', 'Publish');
	await inspect(phone, 'editor-errors', 'At least 2 options');
	await phone.type('Title', 'Adopt the budget for next season');
	await phone.tap('Yes / No / Abstain');
	await phone.text('Question').first().click();
	await inspect(phone, 'editor-motion', 'never wins');
	await phone.tap(/^Carried by/);
	await phone.choose('Two-thirds');
	await phone.choose('A number');
	await phone.type('Ballots needed', '30');
	await inspect(phone, 'editor-rules', 'Quorum: 30');
	await phone.choose(/^Multiple choice/);
	await phone.tap('Reorder', /pick: more/);
	await inspect(phone, 'editor-options', '3 of 3');
	await phone.choose(/^Open voting/);
	await phone.choose('Later');
	await phone.choose('Pick a closing time');
	await phone.choose('Live');
	await inspect(phone, 'editor-schedule', 'Live results can give away');
	await phone.tap(/^Opening day/, 'Next', '20');
	await phone.sees('Voting must close after it opens');
	await phone.doesNotSee('Voting opens');
	await phone.tap(/^Closing day/);
	await expect(phone.button('19')).toBeDisabled();
	await inspect(phone, 'editor-day', 'Closing day');
	await phone.tap('21', /^Closing time/);
	await inspect(phone, 'editor-time', 'Closing time');
	await phone.tap('Save', 'Preview ballot');
	await inspect(phone, 'ballot-preview', 'Everyone who joins will be listed');
	await phone.tap('Close preview', 'Publish');
	await inspect(phone, 'publish', 'will be locked');
});

test("a voter's screens are accessible", async ({ server, openPhone }) => {
	const phone = await samplePhone({ server, openPhone }, VOTER);
	await inspect(phone, 'alerts', 'Results are ready');
	await phone.tab('Home');
	await inspect(phone, 'home', 'Adopt the budget');
	await phone.openElection();
	await inspect(phone, 'overview-voter', 'have not voted yet');
	await phone.tap('Vote now');
	await phone.choose('Yes');
	await inspect(phone, 'ballot-single', 'Pick one');
	await phone.tap('Review vote');
	await inspect(phone, 'confirm', 'not cast yet');
	await phone.page.context().setOffline(true);
	await phone.tap('Cast vote');
	await inspect(phone, 'confirm-failed', 'not confirmed');
	await phone.page.context().setOffline(false);
	await phone.tap('Retry');
	await inspect(phone, 'receipt', 'Your vote is in');
	await phone.tap('Done', 'Results');
	await inspect(phone, 'results-hidden', 'Results are hidden');
	await phone.tap('Back', 'Back', /^Vote now: Which/);
	for (const name of ['Spring Head', 'Lakes Regatta', 'City Sprints']) await phone.tick(name);
	await inspect(phone, 'ballot-multiple', 'Unselect one first');
	await phone.tap('Back', /^Vote now: Name/, 'Rank Heron', 'Rank Second Wind');
	await inspect(phone, 'ballot-ranked', 'Not ranked');
	await phone.tap('Back', /^Vote now: Choose/);
	await phone.tick('Emil');
	await inspect(phone, 'ballot-open', '1 of 3 selected');
});

test('results and the profile are accessible', async ({ server, openPhone }) => {
	const phone = await samplePhone({ server, openPhone }, VOTER);
	await phone.tab('Home');
	await phone.openElection('Which regattas');
	await phone.tap('Results');
	await inspect(phone, 'results-live', 'Results so far');
	await phone.tap('Back', 'Back');
	await phone.tab('Finished');
	await inspect(phone, 'home-finished', 'Cancelled');
	for (const [title, type, verdict] of [
		['Approve', 'single', '8 for, 2 against'],
		['Where', 'ranked', 'Annecy wins'],
		['Who', 'open', 'Winner'],
	]) {
		await phone.tap(new RegExp(`^See results: ${title}`));
		await inspect(phone, `results-${type}`, verdict);
		await phone.tap('Back');
	}
	await phone.tab('Profile');
	await inspect(phone, 'profile', 'Verified');
	await phone.tap('Change name');
	await inspect(phone, 'rename', 'As your group knows you');
	await phone.tap('Cancel', 'Delete account');
	await inspect(phone, 'delete', 'Delete your account?');
});

test("an organizer's screens are accessible", async ({ server, openPhone }) => {
	const phone = await samplePhone({ server, openPhone }, CHAIR);
	await phone.tab('Groups');
	await phone.tap(/^Elm Street/);
	await inspect(phone, 'group', 'Build a second rainwater tank', 'Coming up', 'Agenda');
	expect((await phone.shared(/^Share the day/)).match(/^Result: /gm)).toHaveLength(4);
	await phone.text('Approve the minutes').scrollIntoViewIfNeeded();
	await inspect(phone, 'group-decided', 'Farah wins', 'Not carried: 5 of 9');
	await phone.tap('Back');
	await phone.tab('Home');
	await phone.tab('Organizing');
	await inspect(phone, 'home-organizing', 'Not published');
	await phone.openElection('Buy a second trailer');
	await inspect(phone, 'overview-draft', 'Only you can see this draft');
	await phone.tap('Publish');
	await inspect(phone, 'publish-stale', 'opening time has passed');
	await phone.tap('Not yet', 'Back');
	await phone.openElection('Choose the club captain');
	await inspect(phone, 'overview-organizer', '3 waiting for review');
	await phone.tap(/show it to the room/);
	await inspect(phone, 'room-code', 'Scan to join');
	await phone.tap('Back', 'Close early');
	await inspect(phone, 'close', '3 people are still waiting');
	await phone.tap('Keep open', 'Review', 'Admit Kofi');
	await inspect(phone, 'review', 'Lena');
	await phone.tab('Rejected');
	await inspect(phone, 'review-empty', 'Nobody was rejected');
	await phone.tap('Back', 'Invite people');
	await inspect(phone, 'invite', 'Send by text message');
	await phone.tap('Send by text message', 'Choose from contacts');
	for (const name of [/^Cleo/, /^Voicemail/, /^Ben/]) await phone.tick(name);
	await inspect(phone, 'contacts', 'Boathouse');
	server.sms.failsFor = () => true;
	await phone.tap('Done', 'Add and text', 'Retry Cleo');
	await inspect(phone, 'invite-failed', 'could not be sent');
});

test('joining, long text, loading and failing are accessible', async ({ server, openPhone }) => {
	const long =
		'That the association adopts the amended statutes as circulated to all members ahead of the meeting';
	const { election, chair, voters, path } = await server.meeting(2, {
		title: `${long}, with effect today`,
		options: options(`${long} A`, `${long} B`, 'תקציב 2027 (A)?'),
	});
	const phone = await openPhone(await server.member(), { link: 'i/AAAAAAAA' });
	await inspect(phone, 'join-error', 'has this code');
	await phone.type('Invite code', election.inviteLink);
	await inspect(phone, 'join', 'Organized by Chair');
	await phone.tap('Accept', 'Vote now');
	await inspect(phone, 'ballot-long', 'Pick one');
	for (const [index, voter] of voters.entries()) {
		await voter.vote(election, [election.options[index].label]);
	}
	await chair.ok(`POST ${path}/close`);
	await phone.returnToApp();
	await inspect(phone, 'results-tie', 'Voting has closed', 'tie for first place');

	let fail;
	const failing = new Promise((resolve) => (fail = resolve));
	await phone.page.route('**/api/**', (route) => failing.then(() => route.abort()));
	await phone.page.addInitScript(() =>
		sessionStorage.removeItem(Object.keys(sessionStorage).find((key) => key.endsWith(':cache'))),
	);
	await phone.restart();
	await inspect(phone, 'home-loading', 'To vote');
	fail();
	await inspect(phone, 'home-failed', 'This could not be loaded');
});
