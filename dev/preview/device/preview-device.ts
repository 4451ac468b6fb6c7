import type { Device, Network } from '../../../apps/mobile/src/device/device';
import { browserDevice } from '../../../apps/web/src/device/browser-device';
import { SAMPLE_ACCOUNTS, samplePhone } from '../../samples/sample-accounts';
import { previewCamera } from './preview-camera';
import { isOn, watchSwitch } from './switches';

export const API_PATH = '/api';

const CONTACTS = [
	...SAMPLE_ACCOUNTS.map(({ name, phone }) => ({ name, numbers: [phone] })),
	{ name: 'Boathouse', numbers: ['(201) 555-0160', samplePhone(61)] },
	{ name: 'Voicemail', numbers: ['121'] },
];

// Session storage makes each tab a phone of its own.
const browser = browserDevice(sessionStorage, previewCamera);

const network: Network = {
	watch(listener) {
		const report = (): void => listener(navigator.onLine && !isOn('Offline'));
		const stops = [browser.network.watch(report), watchSwitch('Offline', report)];
		return () => stops.forEach((stop) => stop());
	},
};

/** The browser's real parts, with stand-ins for what only a phone has. */
export const previewDevice: Device = {
	...browser,
	network,
	// A reload is a restart.
	tab: browser.tab && { ...browser.tab, placeBeforeReload: null },
	contacts: { list: async () => (isOn('Contacts denied') ? null : CONTACTS) },
	share: async (message) => confirm(`A phone opens its share sheet here, with:\n\n${message}`),
	// A phone speaks without putting the words on the screen a second time.
	announce: () => {},
	openSettings: async () =>
		alert('A phone opens its settings here. Turn “Camera denied” off and reload.'),
};
