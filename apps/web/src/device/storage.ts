import type { KeyValueStorage, TokenVault } from '@quorate/mobile/src/device/device';
import { STORAGE_PREFIX, VAULT_KEY } from './stored-keys';

/** Null where the browser forbids this site to store anything. */
export function lastingStorage(): Storage | null {
	try {
		return localStorage;
	} catch {
		return null;
	}
}

export function vaultIn(area: Storage): TokenVault {
	return {
		read: async () => area.getItem(VAULT_KEY),
		write: async (secret) => area.setItem(VAULT_KEY, secret),
		clear: async () => area.removeItem(VAULT_KEY),
	};
}

export function storageIn(area: Storage): KeyValueStorage {
	const ownKeys = (): string[] => Object.keys(area).filter((key) => key.startsWith(STORAGE_PREFIX));
	return {
		getItem: async (key) => area.getItem(STORAGE_PREFIX + key),
		setItem: async (key, value) => area.setItem(STORAGE_PREFIX + key, value),
		removeItem: async (key) => area.removeItem(STORAGE_PREFIX + key),
		getAllKeys: async () => ownKeys().map((key) => key.slice(STORAGE_PREFIX.length)),
		clear: async () => ownKeys().forEach((key) => area.removeItem(key)),
	};
}
