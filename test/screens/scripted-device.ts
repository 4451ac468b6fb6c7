import { jest } from '@jest/globals';
import { useEffect, useImperativeHandle } from 'react';

/** A phone whose answers a test sets in `script`, and whose calls it can read back. */
export function scriptedDevice(overrides = {}) {
	const script = { cameraAllowed: true, hasCamera: true, faceCount: 1, ...overrides };
	const stored = new Map();
	const seen = { stored, secret: null, cameraActive: false, photos: [] };

	function Viewfinder({ ref, active, onReady, onUnavailable }) {
		useEffect(() => {
			seen.cameraActive = active;
			if (script.hasCamera) onReady();
			else onUnavailable();
		});
		useImperativeHandle(ref, () => ({
			async capture() {
				seen.photos.push({
					previewUri: 'file:///selfie.jpg',
					faceCount: script.faceCount,
					discard: jest.fn(),
				});
				return seen.photos.at(-1);
			},
		}));
		return null;
	}

	const isAllowed = async () => script.cameraAllowed;
	return {
		script,
		seen,
		camera: { hasAccess: isAllowed, requestAccess: jest.fn(isAllowed), Viewfinder },
		tokenVault: {
			read: async () => seen.secret,
			write: async (secret) => void (seen.secret = secret),
			clear: async () => void (seen.secret = null),
		},
		storage: {
			getItem: async (key) => stored.get(key) ?? null,
			setItem: async (key, value) => void stored.set(key, value),
			removeItem: async (key) => void stored.delete(key),
			getAllKeys: async () => [...stored.keys()],
			clear: async () => stored.clear(),
		},
		network: { watch: () => () => {} },
		locale: { region: () => 'GB', timeZone: () => 'Europe/London', uses24HourClock: () => false },
		contacts: { list: async () => null },
		share: jest.fn(async () => true),
		copy: jest.fn(async () => {}),
		announce: jest.fn(),
		haptic: jest.fn(),
		keepAwake: jest.fn(() => jest.fn()),
		fillWindow: () => () => {},
		openSettings: jest.fn(async () => {}),
	};
}
