import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { field, goBack, isAndroid, launch, openTab, sees, server, tap } from '../phone';

test('a tab has a role that the platform can speak, and says that it is selected', async () => {
	await launch(await server.member());
	await openTab('Finished');
	for (const name of ['Home', 'Finished']) {
		expect(screen.getByRole(isAndroid ? 'tab' : 'button', { name })).toBeSelected();
	}
});

test('going offline is announced once, however many screens are open', async () => {
	const device = await launch(await server.member());
	await tap('Enter invite code');
	await field('Invite code');
	globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
	act(() => device.seen.onNetwork(false));
	await goBack();
	await sees(/^Offline/);
	expect(device.announce.mock.calls).toEqual([[expect.stringMatching(/^Offline/)]]);
});
