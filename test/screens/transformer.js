import babelJest from 'babel-jest';
import { fileURLToPath } from 'node:url';

const babel = babelJest.createTransformer({
	configFile: fileURLToPath(new URL('../../apps/mobile/babel.config.js', import.meta.url)),
	// Metro does these two on a phone.
	caller: { unstable_transformProfile: 'hermes-stable' },
	plugins: ['@babel/plugin-transform-dynamic-import'],
});

export default {
	...babel,
	// A file compiles to the same code for iOS and Android, so their settings stay out of its key.
	getCacheKey: (source, path, options) =>
		babel.getCacheKey(source, path, { ...options, configString: '' }),
};
