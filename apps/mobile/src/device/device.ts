import type { BrowserTab } from './browser-tab';
import type { SelfieCamera } from './camera';

/** Holds one secret, on a phone in the Keychain or Keystore. */
export interface TokenVault {
	read(): Promise<string | null>;
	write(secret: string): Promise<void>;
	clear(): Promise<void>;
}

export interface KeyValueStorage {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
	getAllKeys(): Promise<string[]>;
	clear(): Promise<void>;
}

export interface Network {
	/** Reports the current state and each change, until the returned function is called. */
	watch(listener: (connected: boolean) => void): () => void;
}

export interface Locale {
	/** The phone's region, as an ISO 3166 code such as `GB`. */
	region(): string;
	/** An IANA name such as `Europe/Berlin`. */
	timeZone(): string;
	uses24HourClock(): boolean;
}

export interface Contact {
	readonly name: string;
	/** As saved in the address book. */
	readonly numbers: readonly string[];
}

export interface AddressBook {
	/** Asks for permission if needed. Null when it is refused. */
	list(): Promise<readonly Contact[] | null>;
}

/**
 * Everything outside the app that it needs from a phone or a browser. Each entry point hands one
 * to `<App>`, and the app does not offer what is left out.
 */
export interface Device {
	readonly camera: SelfieCamera;
	readonly tokenVault: TokenVault;
	readonly storage: KeyValueStorage;
	readonly network: Network;
	readonly locale: Locale;
	readonly contacts?: AddressBook;
	readonly tab?: BrowserTab;
	/** Opens the share sheet. False if it is known to be dismissed. Rejects where there is none. */
	share(message: string): Promise<boolean>;
	copy(text: string): Promise<void>;
	/** Has a screen reader say the text. */
	announce(text: string): void;
	haptic(kind: 'tick' | 'success' | 'refusal'): void;
	/** Stops the screen from sleeping, until the returned function is called. */
	readonly keepAwake: () => () => void;
	/** Widens the app from its column on a laptop, until the returned function is called. */
	readonly fillWindow: () => () => void;
	/** Opens this app's page in the system settings. */
	openSettings?(): Promise<void>;
}
