import { SWITCH_PREFIX } from './stored-keys';

export const SWITCHES = [
	'Camera denied',
	'No face',
	'Contacts denied',
	'Large text',
	'Offline',
] as const;
type Switch = (typeof SWITCHES)[number];

// The panel and the framed app share one tab's session storage.
export const isOn = (name: Switch): boolean =>
	sessionStorage.getItem(SWITCH_PREFIX + name) === 'true';

export function setSwitch(name: Switch, on: boolean): void {
	sessionStorage.setItem(SWITCH_PREFIX + name, String(on));
	// The browser tells only other windows.
	window.dispatchEvent(new StorageEvent('storage'));
}

export function watchSwitch(name: Switch, listener: (on: boolean) => void): () => void {
	const report = (): void => listener(isOn(name));
	report();
	window.addEventListener('storage', report);
	return () => window.removeEventListener('storage', report);
}

/** For the switches that act on the whole window. */
export function applySwitches(): void {
	watchSwitch('Large text', (on) => document.body.classList.toggle('large-text', on));
	window.XMLHttpRequest = class extends XMLHttpRequest {
		override open(method: string, url: string | URL): void {
			// An address that names nothing fails as a lost connection does.
			super.open(method, isOn('Offline') ? 'blob:offline' : url);
		}
	};
}
