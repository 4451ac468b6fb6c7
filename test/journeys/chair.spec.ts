import { DAY, HOUR, MINUTE, toIso } from '@quorate/core';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

/** The chair's phone, on the election's overview. */
async function chairing({ server, openPhone }, fields = {}) {
	const meeting = await server.meeting(1, { isMotion: true, ...fields });
	const phone = await openPhone(meeting.chair, { timezoneId: 'UTC' });
	await phone.tab('Organizing');
	await phone.openElection();
	return { ...meeting, phone, stored: () => meeting.chair.ok(`GET ${meeting.path}`) };
}

/** The action arrives, and then the phone hears nothing until `reconnect`. */
async function tapAndLoseLine(phone, button) {
	await phone.goOffline();
	await phone.page.route('**/elections/*/*', (route) => route.fetch().then(() => route.abort()));
	await phone.tap(button);
	await phone.sees('Not confirmed', 'Go back');
}

const reconnect = (phone) => phone.page.unrouteAll({ behavior: 'wait' });

function evening(server) {
	const opensAt = (Math.floor(server.clock.now() / DAY) + 2) * DAY + 18 * HOUR;
	return { opensAt: toIso(opensAt), closesAt: toIso(opensAt + HOUR) };
}

test('the chair moves a vote, opens it early and adds time, each exactly once', async ({
	server,
	openPhone,
}) => {
	const { phone, stored } = await chairing({ server, openPhone }, evening(server));
	async function pickHour(field, hour) {
		await phone.tap(new RegExp(`^${field} time`));
		await phone.choose(hour);
		await phone.tap('Save');
	}
	await inspect(phone, 'overview-scheduled', 'Opens in');
	await phone.tap('Change times');
	await pickHour('Opening', '20');
	await phone.tap('Save times');
	await inspect(phone, 'change-times', 'Voting must close after it opens');
	await phone.tap(/^Closing day/);
	// The first day on offer is the opening's, or the times below would be refused.
	await phone.press(phone.page.getByRole('button', { name: /^\d\d?$/, disabled: false }).first());
	await pickHour('Closing', '21');
	await tapAndLoseLine(phone, 'Save times');
	await reconnect(phone);
	await phone.returnToApp();
	await phone.doesNotSee('Not confirmed');

	await phone.tap('Open now');
	await inspect(phone, 'open-now', /Voting opens now and closes .*21:00/);
	await phone.tapFast(phone.button('Open voting'), () => phone.sees('Close early'));
	await phone.tap('Add time');
	await phone.choose('Pick a closing time');
	await pickHour('Closing', '20');
	await phone.tap('Add time');
	await phone.sees(/Pick a time after .*21:00/);
	await phone.choose('5 minutes');
	await tapAndLoseLine(phone, 'Add time');
	await inspect(phone, 'add-time', /until .*21:05, instead of .*21:00/);
	await phone.tap('Add time');
	await phone.sees('Not confirmed');
	await reconnect(phone);
	await phone.restart();
	await phone.tab('Organizing');
	await phone.openElection();

	await phone.text('Times are in').scrollIntoViewIfNeeded();
	await inspect(phone, 'timeline', 'Times changed', 'Opened early', 'Time added');
	const { scheduleChanges, me } = await stored();
	expect(scheduleChanges.map(({ closesAt }) => closesAt.slice(11, 16))).toEqual([
		'21:00',
		'21:00',
		'21:05',
	]);
	expect(me).toBeNull();
});

test('a withdrawn vote says so, with its reason, wherever it shows', async ({
	server,
	openPhone,
}) => {
	const { phone, voters, election } = await chairing(
		{ server, openPhone },
		{ description: 'Whereas it is so. '.repeat(40), rules: { quorum: { ballots: 2 } } },
	);
	await expect(phone.text('No quorum yet')).toBeInViewport({ ratio: 1 });
	await voters[0].vote(election, ['Yes']);
	await phone.tap('Withdraw and redo', 'Withdraw vote');
	await inspect(phone, 'withdraw', 'At least 3 characters');
	await phone.type('Reason', 'The sum is wrong. '.repeat(11));
	expect((await phone.field('Reason').boundingBox()).height).toBeGreaterThan(96);
	await phone.type('Reason', 'The sum should\nread 4,000');
	// A tap outside the sheet, as to put the keyboard away.
	await phone.page.mouse.click(195, 10);
	await tapAndLoseLine(phone, 'Withdraw vote');
	await reconnect(phone);
	await phone.returnToApp();
	await phone.doesNotSee('Not confirmed');
	const reason = 'Reason: The sum should read 4,000';
	await phone.tap('Cancel');
	await phone.sees(reason, 'Redo this vote');

	const voter = await openPhone(voters[0]);
	await voter.tab('Finished');
	await voter.sees('Withdrawn', reason);
	await voter.openElection();
	await inspect(voter, 'overview-withdrawn', 'nothing was decided', reason);
	await voter.doesNotSee(/^Closed/);
	await voter.doesNotSee('See results');
	await voter.sees('Share report');
});

test('a sheet gives way to what a second phone did first', async ({ server, openPhone }) => {
	const times = evening(server);
	const { phone, chair, path, stored } = await chairing({ server, openPhone }, times);
	async function elsewhere(action, body?) {
		await chair.ok(`POST ${path}/${action}`, body);
		await phone.returnToApp();
	}

	await phone.tap('Cancel election');
	await phone.sees('Cancel this election?');
	await elsewhere('schedule', { opensAt: server.fromNow(0) });
	await phone.sees('Voting opened in the meantime');
	await phone.tap('Done', 'Add time');
	await elsewhere('schedule', { closesAt: toIso(Date.parse(times.closesAt) + 15 * MINUTE) });
	await phone.sees(/Voting stays open until .*19:15/);

	await phone.tap('Withdraw and redo');
	await phone.type('Reason', 'A typo');
	await phone.page.route('**/withdraw', (route) => elsewhere('close').then(() => route.continue()));
	await phone.tap('Withdraw vote');
	await inspect(phone, 'too-late', 'Voting closed in the meantime, and its result stands');
	expect(await stored()).toMatchObject({ status: 'closed', withdrawal: null });
});

test('closing and cancelling finish by themselves after a lost reply', async ({
	server,
	openPhone,
}) => {
	const { phone, chair } = await chairing({ server, openPhone });
	await chair.publish(server.electionInput({ title: 'Buy a trailer', ...evening(server) }));
	async function finishes(action, confirmation, outcome) {
		await phone.tap(action);
		await tapAndLoseLine(phone, confirmation);
		await reconnect(phone);
		await phone.returnToApp();
		await phone.sees(outcome);
		await phone.doesNotSee('Not confirmed');
	}

	await finishes('Close early', 'Close voting', 'Nobody voted');
	await phone.tap('Back', 'Back');
	await phone.openElection('Buy a trailer');
	await finishes('Cancel election', 'Cancel election', 'cancelled before voting opened');
});
