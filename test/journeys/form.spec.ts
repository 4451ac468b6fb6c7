import { HOUR, MINUTE } from '@quorate/core';
import { expect, test } from './fixtures';
import { expectRows, lengthOf, newForm, organized } from './form-steps';

test('a motion takes a title and four taps from Home to published', async ({
	server,
	openPhone,
}) => {
	const { chair, phone } = await newForm({ server, openPhone });
	await phone.tap('Yes / No / Abstain', 'Publish');
	await phone.sees('will be locked', 'Anyone with the code can vote');
	await phone.tap('Publish now');
	await expect(phone.button(/^Invite code/)).toBeInViewport();

	const [election] = await organized(chair);
	expect(election).toMatchObject({
		status: 'open',
		type: 'single',
		isMotion: true,
		resultVisibility: 'after_close',
		requireReview: false,
	});
	expect(election.options.map(({ isAbstain }) => isAbstain)).toEqual([false, false, true]);
	expect(lengthOf(election)).toBe(24 * HOUR);
});

test('each type can be created, and Duplicate keeps the length', async ({ server, openPhone }) => {
	const { chair, phone } = await newForm({ server, openPhone });
	await phone.type('Option 1', 'A\nB\nC');
	await phone.choose('1 hour');
	await phone.tap('Publish', 'Publish now');
	for (const [type, ...steps] of [
		[/^Multiple/, /pick: more$/],
		[/^Ranked/],
		[/^Open/, /: fewer$/],
	]) {
		await phone.tap('Duplicate');
		await phone.choose(type);
		await phone.tap(...steps, 'Publish', 'Publish now');
	}
	await phone.sees('Pick up to 2 people');

	const elections = (await organized(chair)).reverse();
	expect(
		elections.map((e) => [e.type, e.options.length, e.maxSelections, e.votesPerVoter, lengthOf(e)]),
	).toEqual([
		['single', 3, null, null, HOUR],
		['multiple', 3, 3, null, HOUR],
		['ranked', 3, null, null, HOUR],
		['open', 0, null, 2, HOUR],
	]);
});

test('option rows take Return, pastes and moves, and survive a type switch, Back and a restart', async ({
	server,
	openPhone,
}) => {
	const { phone } = await newForm({ server, openPhone });
	await phone.field('Option 1').click();
	await phone.page.keyboard.type('Tea\nCoffee\nJuice\n');
	await phone.page.keyboard.insertText('Water\r\n\r\n tea \n');
	await expectRows(phone, ['Tea', 'Coffee', 'Juice', 'Water', 'tea']);
	await phone.tap('Save draft');
	await expect(phone.field('Option 5').locator('..')).toContainText('Same as an earlier option');

	await phone.tap('Remove Option 5', 'Reorder', 'Move Option 1 down');
	const rows = ['Coffee', 'Tea', 'Juice', 'Water'];
	await phone.choose(/^Open voting/);
	await phone.choose(/^Single choice/);
	await phone.tap('Preview ballot');
	await expect(phone.page.getByRole('radio')).toHaveText(rows);
	await phone.tap('Close preview', 'Back', 'Create election');
	await expectRows(phone, rows);
	await phone.restart();
	await phone.tap('Create election');
	await expectRows(phone, rows);

	await phone.tap('Discard');
	await phone.sees('Discard what you typed?');
	await phone.tap('Discard', 'Back', 'Create election');
	await expectRows(phone, ['', '']);
});

test('a 15-minute draft published nine minutes late gets its full length', async ({
	server,
	openPhone,
}) => {
	const { chair, phone } = await newForm({ server, openPhone });
	await phone.choose('15 minutes');
	await phone.tap('Yes / No / Abstain');
	await phone.tapFast(phone.button('Save draft'), () => phone.sees('15 minutes after publishing'));
	await phone.tap('Edit');
	await phone.type('Description (optional)', 'An amendment');
	server.clock.advance(9 * MINUTE);
	await phone.tap('Back', 'Publish');
	await phone.sees('You changed this draft without saving');
	await phone.tap('Publish now');
	await phone.sees('Closes in 14 minutes');
	expect(lengthOf((await organized(chair))[0])).toBe(15 * MINUTE);
});

test('an edit of a draft that another phone has published is refused, with the reason', async ({
	server,
	openPhone,
}) => {
	const { chair, phone } = await newForm({ server, openPhone });
	await phone.tap('Yes / No / Abstain', 'Save draft', 'Edit');
	await phone.type('Option 3', 'Postpone');
	await phone.tick('Option 3 is the abstention');
	await phone.tap('Save draft', 'Edit');
	await phone.type('Option 1', 'Stale');
	const published = await chair.ok(`POST /elections/${(await organized(chair))[0].id}/open`);
	expect(published.options[2]).toMatchObject({ label: 'Postpone', isAbstain: false });
	await phone.tap('Save draft');
	await phone.sees('Your changes were not saved', 'already published');
	await phone.tap('Discard my changes');
	await phone.sees('Closes in', 'Postpone');
	await phone.doesNotSee('Stale');
});

test('Back waits for a save, and Abstain stays an abstention through a draft of another type', async ({
	server,
	openPhone,
}) => {
	const { chair, phone } = await newForm({ server, openPhone });
	await phone.tap('Yes / No / Abstain');
	await phone.choose(/^Multiple choice/);
	await phone.page.route(
		'**/elections',
		(route) => phone.tap('Back').then(() => route.continue()),
		{ times: 1 },
	);
	await phone.tap('Save draft', 'Edit');
	await phone.choose(/^Single choice/);
	await phone.tap('Publish');
	await phone.tapFast(phone.button('Publish now'), () => phone.sees('Join as a voter'));
	await phone.sees('Join as a voter');
	expect(await organized(chair)).toMatchObject([
		{ me: null, options: [{}, {}, { isAbstain: true }] },
	]);
});

for (const { zone, today, day, typed, shown, stored, inBerlin } of [
	{
		zone: 'Asia/Kolkata',
		today: '2027-06-10',
		day: 12,
		typed: '09:00',
		shown: '09:00',
		stored: '2027-06-12T03:30',
		inBerlin: '05:30',
	},
	{
		zone: 'Europe/Berlin',
		today: '2027-10-20',
		day: 31,
		typed: '09:00',
		shown: '09:00',
		stored: '2027-10-31T08:00',
	},
	{
		zone: 'Europe/Berlin',
		today: '2027-03-20',
		day: 28,
		typed: '02:30',
		shown: '03:30',
		stored: '2027-03-28T01:30',
	},
]) {
	test(`${typed} picked in ${zone} is stored as ${stored}Z`, async ({ server, openPhone }) => {
		server.clock.advance(Date.parse(today) - Date.now());
		const { chair, phone } = await newForm({ server, openPhone }, { timezoneId: zone });
		await phone.choose('Later');
		await phone.tap('Yes / No / Abstain', /^Opening day/);
		const testId = `react-native-paper-dates-day-2027-${new Date(today).getUTCMonth()}-${day}`;
		await phone.press(phone.page.getByTestId(testId));
		await phone.tap(/^Opening time/);
		await phone.choose(typed.slice(0, 2));
		await phone.choose(typed.slice(2));
		await phone.tap('Save');
		await phone.sees(new RegExp(`Voting opens .*, ${shown} and closes`));
		await phone.tap('Publish', 'Publish now');
		await phone.sees('Scheduled');
		const [election] = await organized(chair);
		expect(election.opensAt).toBe(`${stored}:00.000Z`);

		if (zone === 'Europe/Berlin') return;
		const voter = await openPhone(await server.member(), {
			timezoneId: 'Europe/Berlin',
			link: `i/${election.inviteCode}`,
		});
		await voter.sees(new RegExp(`Opens \\w+ ${day} .*, ${inBerlin}`));
	});
}
