const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
	// The core package and the hoisted node_modules lie outside this folder.
	watchFolders: [path.resolve(__dirname, '../..')],
	// Babel writes the address into the code, and Metro's cache knows nothing of the environment.
	cacheVersion: `server:${process.env.QUORATE_SERVER_URL ?? ''}`,
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
