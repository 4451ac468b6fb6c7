import type { Device, Network } from '../../../apps/mobile/src/device/device';
import { SAMPLE_ACCOUNTS, samplePhone } from '../../samples/sample-accounts';
import { browserCamera } from './browser-camera';
import { STORAGE_PREFIX, VAULT_KEY } from './stored-keys';
import { isOn, watchSwitch } from './switches';

export const API_PATH = '/api';

const CONTACTS = [
	...SAMPLE_ACCOUNTS.map(({ name, phone }) => ({ name, numbers: [phone] })),
	{ name: 'Boathouse', numbers: ['(201) 555-0160', samplePhone(61)] },
	{ name: 'Voicemail', numbers: ['121'] },
];

const network: Network = {
	watch(listener) {
		const report = (): void => listener(navigator.onLine && !isOn('Offline'));
		const events = new AbortController();
		for (const event of ['online', 'offline']) {
			window.addEventListener(event, report, { signal: events.signal });
		}
		events.signal.onabort = watchSwitch('Offline', report);
		return () => events.abort();
	},
};

const timeOptions = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

/** Keeps everything in session storage, so that each tab is a phone and a reload is a restart. */
export const browserDevice: Device = {
	camera: browserCamera,
	network,
	tokenVault: {
		read: async () => sessionStorage.getItem(VAULT_KEY),
		write: async (secret) => sessionStorage.setItem(VAULT_KEY, secret),
		clear: async () => sessionStorage.removeItem(VAULT_KEY),
	},
	storage: {
		getItem: async (key) => sessionStorage.getItem(STORAGE_PREFIX + key),
		setItem: async (key, value) => sessionStorage.setItem(STORAGE_PREFIX + key, value),
		removeItem: async (key) => sessionStorage.removeItem(STORAGE_PREFIX + key),
		getAllKeys: async () =>
			Object.keys(sessionStorage)
				.filter((key) => key.startsWith(STORAGE_PREFIX))
				.map((key) => key.slice(STORAGE_PREFIX.length)),
		async clear() {
			for (const key of Object.keys(sessionStorage)) {
				if (key.startsWith(STORAGE_PREFIX)) sessionStorage.removeItem(key);
			}
		},
	},
	locale: {
		region: () => new Intl.Locale(timeOptions.locale).maximize().region ?? 'US',
		timeZone: () => timeOptions.timeZone,
		uses24HourClock: () => !timeOptions.hour12,
	},
	contacts: { list: async () => (isOn('Contacts denied') ? null : CONTACTS) },
	share: async (message) => confirm(`A phone opens its share sheet here, with:\n\n${message}`),
	copy: (text) => navigator.clipboard.writeText(text),
	haptic: () => {},
	keepAwake: () => () => {},
	fillWindow: () => () => {},
	openSettings: async () =>
		alert('A phone opens its settings here. Turn “Camera denied” off and reload.'),
};
