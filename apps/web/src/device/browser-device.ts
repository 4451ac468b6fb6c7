import type { SelfieCamera } from '@quorate/mobile/src/device/camera';
import type { Device, Locale, Network } from '@quorate/mobile/src/device/device';
import { announce } from './announce';
import { browserTab } from './browser-tab';
import { fillWindow, keepAwake } from './screen';
import { copy, share } from './sharing';
import { storageIn, vaultIn } from './storage';

const network: Network = {
	watch(listener) {
		const report = (): void => listener(navigator.onLine);
		const events = new AbortController();
		for (const event of ['online', 'offline']) {
			window.addEventListener(event, report, { signal: events.signal });
		}
		report();
		return () => events.abort();
	},
};

const timeOptions = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

const locale: Locale = {
	region: () => new Intl.Locale(timeOptions.locale).maximize().region ?? 'US',
	timeZone: () => timeOptions.timeZone,
	uses24HourClock: () => !timeOptions.hour12,
};

/** A browser's real parts. It has no address book, and no page can open its settings. */
export function browserDevice(area: Storage, camera: SelfieCamera): Device {
	return {
		camera,
		tokenVault: vaultIn(area),
		storage: storageIn(area),
		network,
		locale,
		tab: browserTab(),
		share,
		copy,
		announce,
		haptic: () => {},
		keepAwake,
		fillWindow,
	};
}
