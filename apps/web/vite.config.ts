import { mergeConfig, type UserConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { lookFiles } from './tooling/look-files';
import { reactNativeWeb } from './tooling/react-native-web';

export default mergeConfig(reactNativeWeb('production'), {
	// Relative to the page's <base>, which the server sets from PUBLIC_URL.
	base: './',
	plugins: [lookFiles, compression({ include: /\.(js|css|bin)$/ })],
	// The page's policy takes no font from a data: address.
	build: { assetsInlineLimit: 0 },
} satisfies UserConfig);
