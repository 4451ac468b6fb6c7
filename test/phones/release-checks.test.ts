import { expect, test } from 'vitest';
import {
	packageFolders,
	unlinkedLibraries,
	unshippedSources,
} from '../../dev/phones/release-checks';

// A checkout may itself lie in a folder called dev.
const ROOT = '/home/dev/quorate';

function inCheckout(files: readonly string[]): string[] {
	return files.map((file) => `${ROOT}/${file}`);
}

test('files from dev/ and from any test folder of ours are found', () => {
	const strays = ['dev/preview/camera.tsx', 'test/device.ts', 'packages/core/test/ballots.ts'];
	expect(unshippedSources(inCheckout(['apps/mobile/index.js', ...strays]), ROOT)).toEqual(strays);
});

test('folders that are only named alike may ship', () => {
	const sources = inCheckout([
		'apps/mobile/src/device/native/index.ts',
		'node_modules/library/dev/warnings.js',
		'node_modules/library/test/index.js',
		'devices/list.ts',
	]);
	expect(unshippedSources(sources, ROOT)).toEqual([]);
});

test('each package is listed once, scoped and nested ones too', () => {
	const sources = inCheckout([
		'apps/mobile/index.js',
		'node_modules/camera/src/a.ts',
		'node_modules/camera/src/b.ts',
		'node_modules/@icons/solid/index.js',
		'node_modules/@icons/solid/node_modules/loader/index.js',
	]);
	expect(packageFolders(sources)).toEqual(
		inCheckout([
			'node_modules/camera',
			'node_modules/@icons/solid',
			'node_modules/@icons/solid/node_modules/loader',
		]),
	);
});

test('a native library must be linked on the platform being bundled', () => {
	const autolinking = {
		dependencies: {
			camera: { platforms: { android: {}, ios: {} } },
			haptics: { platforms: { android: null, ios: {} } },
		},
	};
	const bundled = ['camera', 'haptics', 'undeclared'];
	expect(unlinkedLibraries(bundled, autolinking, 'android')).toEqual(['haptics', 'undeclared']);
	expect(unlinkedLibraries(bundled, autolinking, 'ios')).toEqual(['undeclared']);
});
