import { constants } from 'node:zlib';
import { mergeConfig, type UserConfig } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { lookFiles } from './tooling/look-files';
import { reactNativeWeb } from './tooling/react-native-web';

// The two levels above this one would double the build’s time.
const brotli = defineAlgorithm('brotliCompress', {
	params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
});

export default mergeConfig(reactNativeWeb('production'), {
	// Relative to the page's <base>, which the server sets from PUBLIC_URL.
	base: './',
	plugins: [lookFiles, compression({ include: /\.(js|css|bin)$/, algorithms: ['gzip', brotli] })],
	// The page's policy takes no font from a data: address.
	build: { assetsInlineLimit: 0 },
} satisfies UserConfig);
