import crypto from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, jest, test } from '@jest/globals';
import {
	act,
	configure,
	fireEvent,
	renderAsync,
	screen,
	waitFor,
} from '@testing-library/react-native';
import { AppState, Linking, Modal } from 'react-native';
import { Connection } from '../../apps/mobile/src/session/connection';
import { App } from '../../apps/mobile/src/App';
import { Session } from '../../apps/mobile/src/session/session';
import { newPhone } from '../support/people';
import { startTestServer } from '../support/test-server';
import { scriptedDevice } from './scripted-device';

// These render the native components, and cover what a browser cannot show.
configure({ asyncUtilTimeout: 20_000 });

let server;
beforeAll(async () => (server = await startTestServer('memory')));
afterAll(() => server.stop());
beforeEach(() => {
	jest.clearAllMocks();
	// A real server answers whenever it does, so updates cannot all fall inside `act`.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

async function launch(person, device = scriptedDevice()) {
	if (person) await new Session(device, new Connection(server.url)).begin(person.signIn);
	await renderAsync(<App device={device} serverUrl={server.url} />);
	return device;
}

async function tap(...names) {
	for (const name of names) {
		fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
	}
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

function emit(module, event, payload) {
	const listeners = module.addEventListener.mock.calls.filter(([name]) => name === event);
	return act(async () => listeners.forEach(([, listener]) => listener(payload)));
}

describe('signing in', () => {
	test('the code 012345 works, and the tokens go to the vault alone', async () => {
		const device = await launch();
		const digits = [0, 1, 2, 3, 4, 5];
		const random = jest.spyOn(crypto, 'randomInt').mockImplementation(() => digits.shift());
		await type('Phone number', newPhone());
		await tap('Send code');
		await type('6-digit code', '012345');
		random.mockRestore();
		await sees('Take a selfie');

		const { accessToken, refreshToken } = JSON.parse(device.seen.secret);
		for (const token of [accessToken, refreshToken]) {
			expect([...device.seen.stored.values()].join()).not.toContain(token);
		}
	});

	test('tokens that outlive a reinstall sign nobody in', async () => {
		const device = scriptedDevice();
		await device.tokenVault.write(JSON.stringify((await server.member()).signIn));
		await launch(null, device);
		await sees('Welcome to Quorate');
	});

	test('a failed text and a reached limit each say what to do', async () => {
		const phone = newPhone();
		await launch();
		await type('Phone number', phone);
		server.sms.failsFor = () => true;
		await tap('Send code');
		await sees(/could not be sent. Try again/);

		server.sms.failsFor = () => false;
		for (let sent = 0; sent < 10; sent += 1) await server.signIn(phone);
		await tap('Send code');
		await sees(/Too many tries. Wait (23 hours|1 day)/);
	});
});

describe('the camera', () => {
	test('starts once it is allowed in Settings, and stops in the background', async () => {
		const device = await launch(await server.signIn(), scriptedDevice({ cameraAllowed: false }));
		await tap('Add a selfie', 'Open settings');
		expect(device.openSettings).toHaveBeenCalled();
		await emit(AppState, 'change', 'background');
		device.script.cameraAllowed = true;
		await emit(AppState, 'change', 'active');
		await waitFor(() => expect(device.seen.cameraActive).toBe(true));
		expect(device.camera.requestAccess).toHaveBeenCalledTimes(1);

		await emit(AppState, 'change', 'background');
		expect(device.seen.cameraActive).toBe(false);
		await emit(AppState, 'change', 'active');
	});

	test('a missing camera and a missing face have their own words, and a retake removes the photo', async () => {
		const device = await launch(
			await server.signIn(),
			scriptedDevice({ hasCamera: false, faceCount: 0 }),
		);
		await tap('Add a selfie');
		await sees('No front camera');
		device.script.hasCamera = true;
		await tap('Retry', 'Take photo');
		await sees(/could not find a face/);
		expect(screen.queryByText('Submit')).toBeNull();
		await tap('Retake');
		await sees('Take photo');
		expect(device.seen.photos[0].discard).toHaveBeenCalledTimes(1);
	});
});

describe('invite links', () => {
	test('open the Join preview from a cold start, and again while the app runs', async () => {
		const first = await server.meeting(0, { title: 'First motion' });
		const second = await server.meeting(0, { title: 'Second motion' });
		Linking.getInitialURL.mockResolvedValueOnce(`quorate://i/${first.election.inviteCode}`);
		await launch(await server.member());
		await sees('First motion');
		await emit(Linking, 'url', { url: `${server.url}/i/${second.election.inviteCode}` });
		await sees('Second motion');
		await tap('Back');
		await sees('Nothing to vote on');
	});

	test('open when the system hands them over only after the app has started', async () => {
		const { election } = await server.meeting();
		let handOver;
		Linking.getInitialURL.mockReturnValueOnce(new Promise((resolve) => (handOver = resolve)));
		await launch(await server.member());
		await sees('Nothing to vote on');
		await act(async () => handOver(`quorate://i/${election.inviteCode}`));
		await sees('Accept');
	});

	test('wait for a sign-in that is under way', async () => {
		const { election } = await server.meeting();
		const { phone } = await server.member();
		await launch();
		await type('Phone number', phone);
		await tap('Send code');
		await sees('Enter your code');
		await emit(Linking, 'url', { url: `quorate://i/${election.inviteCode}` });
		await type('6-digit code', server.sms.latestCode(phone));
		await sees('Accept');
	});
});

describe('the ballot', () => {
	test("a tap ticks, Android's Back closes the sheet, and the phone stores nothing of the choice", async () => {
		const { voters, election } = await server.meeting(1);
		const device = await launch(voters[0]);
		await tap(/^Vote now/);
		fireEvent.press(await screen.findByRole('radio', { name: 'No', checked: false }));
		expect(device.haptic.mock.calls).toEqual([['tick']]);

		await tap('Review vote');
		fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
		expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
		expect(screen.queryByText('Cast vote')).toBeNull();

		await tap('Review vote', 'Cast vote');
		await sees('Your vote is in');
		expect(device.haptic).toHaveBeenLastCalledWith('success');
		const stored = () => [...device.seen.stored.values()].join();
		await waitFor(() => expect(stored()).toContain('receiptCode'));
		const mentions = election.options.map(({ id }) => stored().split(id).length);
		expect(new Set(mentions).size).toBe(1);
	});

	test('a screen reader hears the count of marks', async () => {
		const device = await launch((await server.meeting(1, { type: 'multiple' })).voters[0]);
		await tap(/^Vote now/);
		fireEvent.press(await screen.findByRole('checkbox', { name: 'B' }));
		expect(device.announce).toHaveBeenCalledWith('1 of 2 selected');
	});

	test('the first to join an open vote is told that nobody else has', async () => {
		await launch((await server.meeting(1, { type: 'open' })).voters[0]);
		await tap(/^Vote now/);
		await sees('Nobody else has joined yet');
	});
});

test("in the form, the keyboard's Next adds a row, and a 12-hour clock picks the afternoon", async () => {
	await launch(await server.member());
	await sees('Nothing to vote on');
	await tap('Create election');
	fireEvent(await screen.findByLabelText('Option 2'), 'submitEditing');
	expect(await screen.findByLabelText('Option 3')).toBeOnTheScreen();

	fireEvent.press(screen.getByRole('radio', { name: 'Pick a closing time' }));
	await tap(/^Closing time/);
	for (const name of ['12', ':30', 'PM']) fireEvent.press(screen.getByRole('radio', { name }));
	await tap('Save');
	await sees(/closes .*, 12:30\sPM/);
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

test('a keystroke among 20 options renders only its own field', async () => {
	await launch(await server.member());
	await sees('Nothing to vote on');
	await tap('Create election');
	await type('Option 1', Array.from({ length: 20 }, (_, index) => `Name ${index}`).join('\n'));
	await screen.findByLabelText('Option 20');
	const fields = () => screen.getAllByLabelText(/^(Title|Option \d+)$/).map(({ props }) => props);

	const before = fields();
	await type('Option 7', 'Name 6a');
	await screen.findByDisplayValue('Name 6a');
	const rendered = fields().filter((props) => !before.includes(props));
	expect(rendered.map(({ value }) => value)).toEqual(['Name 6a']);
});
