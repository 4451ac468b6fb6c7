import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newPhone } from '../../support/people';
import { choose, goBack, launch, openOverview, sees, server, tap, type } from '../phone';

test('a newcomer signs in, holds a vote and reads its verdict', async () => {
	const [phone, voter] = [newPhone(), await server.member()];
	const device = await launch();
	await type('Phone number', phone);
	await tap('Send code');
	await sees('Enter your code');
	await type('6-digit code', server.sms.latestCode(phone));
	await tap('Take photo');
	await type('Your name', 'Sam');
	await tap('Submit', 'Create election');
	await type('Title', 'Buy a shed');
	await tap('Yes / No / Abstain', 'Publish', 'Publish now', 'Invite people', 'Share link');

	await waitFor(() => expect(device.share).toHaveBeenCalled());
	const [, inviteCode] = device.share.mock.lastCall[0].match(/\/i\/(\w+)/);
	await voter.vote(await voter.join({ inviteCode }), ['Yes']);
	await goBack();
	await tap('Join as a voter', 'Vote now');
	await choose('Yes');
	await tap('Review vote', 'Cast vote', 'Done', 'Close early', 'Close voting');
	await waitFor(async () => {
		await server.scheduler.runDue();
		expect(device.announce).toHaveBeenCalledWith('Carried: 2 for, 0 against.');
	});
});

test("the room's screen keeps the phone awake until it is left", async () => {
	const device = await openOverview((await server.meeting()).chair);
	await tap(/show it to the room/);
	await waitFor(() => expect(device.keepAwake).toHaveBeenCalledTimes(1));
	const letSleep = device.keepAwake.mock.results[0].value;
	expect(letSleep).not.toHaveBeenCalled();
	await goBack();
	expect(letSleep).toHaveBeenCalledTimes(1);
});

test('a verdict is announced, and the names to share run past one page', async () => {
	const meeting = await server.meeting(51, { isMotion: true });
	await meeting.voters[0].vote(meeting.election, ['Yes']);
	await server.closeAndCount(meeting);
	const device = await launch(meeting.chair);
	fireEvent.press(await screen.findByText('Finished'));
	await tap(/^See results/);
	await sees('Carried');
	expect(device.announce).toHaveBeenCalledWith('Carried: 1 for, 0 against.');

	device.share.mockRejectedValueOnce(new Error('No app can take it'));
	await tap('Share report');
	await sees('Copied. Paste it into a message to share it.');
	expect(device.copy.mock.calls).toEqual(device.share.mock.calls);
	await tap('Share names of those admitted');
	await waitFor(() => expect(device.share.mock.lastCall[0].match(/^Voter/gm)).toHaveLength(51));
});
