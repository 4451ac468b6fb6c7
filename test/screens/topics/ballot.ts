import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
// The app loads it lazily, and Jest's first compile of it can outlast a wait.
import '../../../apps/mobile/src/screens/ballots/RankedBallot';
import {
	choose,
	goBack,
	holdReply,
	killAndLaunch,
	launch,
	sees,
	server,
	sheets,
	storedText,
	tap,
	tick,
} from '../phone';

test('a tap ticks, Back closes the sheet, and the phone stores nothing of the choice', async () => {
	const { voters, election } = await server.meeting(1);
	const device = await launch(voters[0]);
	await tap(/^Vote now/);
	fireEvent.press(await screen.findByRole('radio', { name: 'No', checked: false }));
	expect(device.haptic.mock.calls).toEqual([['tick']]);

	await tap('Review vote');
	await goBack();
	expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
	expect(screen.queryByText('Cast vote')).toBeNull();

	await tap('Review vote', 'Cast vote');
	await sees('Your vote is in');
	expect(device.haptic).toHaveBeenLastCalledWith('success');
	await waitFor(() => expect(storedText(device)).toContain('receiptCode'));
	const mentions = election.options.map(({ id }) => storedText(device).split(id).length);
	expect(new Set(mentions).size).toBe(1);
});

test('a screen reader hears the count of marks', async () => {
	const device = await launch((await server.meeting(1, { type: 'multiple' })).voters[0]);
	await tap(/^Vote now/);
	await tick('B');
	expect(device.announce).toHaveBeenCalledWith('1 of 2 selected');
});

test('the first to join an open vote is told that nobody else has', async () => {
	await launch((await server.meeting(1, { type: 'open' })).voters[0]);
	await tap(/^Vote now/);
	await sees('Nobody else has joined yet');
});

test('Back asks before dropping three marks, and during a cast waits for the receipt', async () => {
	await launch((await server.meeting(1, { type: 'ranked' })).voters[0]);
	await tap(/^Vote now/, 'Rank B', 'Rank A', 'Rank C');
	await goBack();
	await tap('Leave', /^Vote now/, 'Rank B', 'Rank A', 'Rank C');
	await goBack();
	await sees('Leave this ballot?');
	await goBack();
	await tap('Review vote');
	const reply = await holdReply('/ballots', () => tap('Cast vote'));
	await goBack();
	expect(sheets()).toHaveLength(1);
	reply();
	await sees('Your vote is in');
	await goBack();
	await sees('To vote');
});

test('an app killed during a cast finds its receipt', async () => {
	const { voters, path } = await server.meeting(1);
	const device = await launch(voters[0]);
	await tap(/^Vote now/);
	await choose('No');
	await holdReply('/ballots', () => tap('Review vote', 'Cast vote'));
	const { receipt } = (await voters[0].ok(`GET ${path}`)).me;
	expect(storedText(device)).toContain(receipt.clientBallotId);

	await killAndLaunch(device);
	fireEvent.press(await screen.findByText('Adopt the budget'));
	await tap('View receipt');
	await sees('Your vote is in');
});
