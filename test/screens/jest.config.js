import { fileURLToPath } from 'node:url';

const rootDir = fileURLToPath(new URL('../..', import.meta.url));

const project = (platform) => ({
	displayName: platform,
	haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
	rootDir,
	roots: ['<rootDir>/test/screens'],
	preset: '@react-native/jest-preset',
	resolver: 'react-native-reanimated/jest/resolver',
	setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/library-setup.ts'],
	transform: {
		'^.+\\.(js|ts|tsx)$': [
			'babel-jest',
			{
				configFile: `${rootDir}apps/mobile/babel.config.js`,
				// Metro does this on a phone.
				plugins: ['@babel/plugin-transform-dynamic-import'],
			},
		],
		'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
	},
	transformIgnorePatterns: [
		'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|uuid|color|p-limit|yocto-queue))',
	],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
