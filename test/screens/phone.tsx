import { afterAll, afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { format } from 'node:util';
import { App } from '../../apps/mobile/src/App';
import { Connection } from '../../apps/mobile/src/session/connection';
import { Session } from '../../apps/mobile/src/session/session';
import { startTestServer } from '../support/test-server';
import { scriptedDevice } from './scripted-device';

// Without Jest's cache, a screen is compiled when it is first opened.
configure({ asyncUtilTimeout: 60_000 });

export const isAndroid = Platform.OS === 'android';
export let server;
const errors = [];
const heldReplies = [];
const realFetch = globalThis.fetch;

beforeAll(async () => {
	expect(Platform.OS).toBe(globalThis.PLATFORM);
	server = await startTestServer('memory');
	jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(format(...parts)));
});
afterAll(() => server.stop());
beforeEach(() => {
	jest.clearAllMocks();
	globalThis.fetch = realFetch;
	// A real server answers whenever it does, so updates cannot all fall inside `act`.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
// React Query keeps a timer, and so Jest, running for as long as a call is under way.
afterEach(() => heldReplies.splice(0).forEach((release) => release()));
// A debug build shows each of these as a red error.
afterEach(() => expect(errors.splice(0)).toEqual([]));

export async function launch(person?, device = scriptedDevice()) {
	if (person) await new Session(device, new Connection(server.url)).begin(person.signIn);
	await renderAsync(<App device={device} serverUrl={server.url} />);
	return device;
}

/** Starts the app anew from what it has stored so far. It gets no chance to write more. */
export async function killAndLaunch({ seen }) {
	const device = scriptedDevice();
	device.seen.secret = seen.secret;
	seen.stored.forEach((value, key) => device.seen.stored.set(key, value));
	await screen.unmountAsync();
	return launch(null, device);
}

const pressing =
	(role) =>
	async (...names) => {
		for (const name of names) {
			const wanted = { name, disabled: false };
			// Looked up again, because a render just after the wait can replace what it found.
			let found = [];
			while (found.length === 0) {
				await screen.findAllByRole(role, wanted);
				found = screen.queryAllByRole(role, wanted);
			}
			// A sheet comes last, and may repeat the name of the button that opened it.
			fireEvent.press(found.at(-1));
		}
	};

const TAB_ROLE = isAndroid ? 'tab' : 'button';
export const tap = pressing('button');
export const choose = pressing('radio');
export const tick = pressing('checkbox');
export const openTab = (name) => pressing(TAB_ROLE)(new RegExp(`^${name}(,|$)`));
export const field = (label) => screen.findByLabelText(label);
export const type = async (label, text) => fireEvent.changeText(await field(label), text);
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const sheets = () => screen.UNSAFE_queryAllByType(Modal);
export const storedText = (device) => [...device.seen.stored.values()].join();

export async function openOverview(chair, device?) {
	const launched = await launch(chair, device);
	await openTab('Organizing');
	fireEvent.press(await screen.findByText('Adopt the budget'));
	return launched;
}

export async function openForm(chair) {
	const device = await launch(chair);
	await sees('Nothing to vote on');
	await tap('Create election');
	await type('Title', 'Adopt the budget');
	return device;
}

/** Android's Back. An iPhone has the arrow, and VoiceOver's escape gesture for a sheet. */
export async function goBack() {
	const sheet = sheets().at(-1);
	if (sheet && isAndroid) fireEvent(sheet, 'requestClose');
	else if (sheet) {
		fireEvent(
			sheet.find(({ props }) => props.onAccessibilityEscape),
			'accessibilityEscape',
		);
	} else if (isAndroid) await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
	else await tap('Back');
}

export function emit(module, event, payload) {
	const listeners = module.addEventListener.mock.calls.filter(([name]) => name === event);
	return act(async () => listeners.forEach(([, listener]) => listener(payload)));
}

/** Runs `send` until the server has handled its POST. The reply waits for the returned function. */
export async function holdReply(path, send) {
	const handled = new Promise<() => void>((resolveHandled) => {
		globalThis.fetch = async (request, options) => {
			const reply = await realFetch(request, options);
			if (request.method !== 'POST' || !request.url.endsWith(path)) return reply;
			globalThis.fetch = realFetch;
			await new Promise<void>((release) => {
				heldReplies.push(release);
				resolveHandled(release);
			});
			return reply;
		};
	});
	await send();
	return handled;
}
