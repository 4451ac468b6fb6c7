import { jest } from '@jest/globals';
import { useEffect, useImperativeHandle } from 'react';
import { portraitJpeg } from '../../dev/samples/api-client';

/** A phone whose answers a test sets in `script`, and whose calls it can read back. */
export function scriptedDevice(overrides = {}) {
	const script = {
		cameraAllowed: true,
		hasCamera: true,
		faceCount: 1,
		contacts: null,
		...overrides,
	};
	const stored = new Map();
	const seen = { stored, secret: null, viewfinder: null, photos: [], onNetwork: null };

	function Viewfinder({ ref, ...props }) {
		useEffect(() => {
			seen.viewfinder = props;
			return () => void (seen.viewfinder = null);
		});
		useEffect(() => {
			if (script.hasCamera) seen.viewfinder.onReady();
			else seen.viewfinder.onUnavailable();
		}, []);
		useImperativeHandle(ref, () => ({
			async capture() {
				seen.photos.push({
					previewUri: 'file:///selfie.jpg',
					formPart: new Blob([await portraitJpeg(0, 32)], { type: 'image/jpeg' }),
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
		network: {
			watch(listener) {
				seen.onNetwork = listener;
				return () => {};
			},
		},
		locale: { region: () => 'GB', timeZone: () => 'Europe/London', uses24HourClock: () => false },
		contacts: { list: async () => script.contacts },
		share: jest.fn(async () => true),
		copy: jest.fn(async () => {}),
		announce: jest.fn(),
		haptic: jest.fn(),
		keepAwake: jest.fn(() => jest.fn()),
		fillWindow: () => () => {},
		openSettings: jest.fn(async () => {}),
	};
}
