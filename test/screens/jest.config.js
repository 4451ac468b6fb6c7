import { fileURLToPath } from 'node:url';

const rootDir = fileURLToPath(new URL('../..', import.meta.url));

const project = (platform) => ({
	displayName: platform,
	// One id gives both one cache. Workers would share a resolver by it too, so there are none.
	id: 'screens',
	globals: { PLATFORM: platform },
	haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
	rootDir,
	roots: ['<rootDir>/test/screens'],
	preset: '@react-native/jest-preset',
	resolver: 'react-native-reanimated/jest/resolver',
	setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/library-setup.ts'],
	transform: {
		'^.+\\.(js|ts|tsx)$': '<rootDir>/test/screens/transformer.js',
		'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
	},
	transformIgnorePatterns: [
		'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|uuid|color|p-limit|yocto-queue))',
		// Compiled already.
		'node_modules/react-native-(paper|paper-dates|screens|svg)/lib/commonjs/.*\\.js$',
		'node_modules/react-native/Libraries/Renderer/implementations/',
	],
});

export default { projects: ['ios', 'android'].map(project), maxWorkers: 1, testTimeout: 180_000 };
