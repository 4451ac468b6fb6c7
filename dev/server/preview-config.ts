import { fileURLToPath } from 'node:url';
import { mergeConfig, type Connect, type InlineConfig, type Plugin } from 'vite';
import { reactNativeWeb } from '../../apps/web/tooling/react-native-web';

export function previewConfig(mode: 'development' | 'production'): InlineConfig {
	return mergeConfig(reactNativeWeb(mode), {
		configFile: false,
		root: fileURLToPath(new URL('../preview', import.meta.url)),
		// A phone has all of its script, also when it is offline.
		build: { rolldownOptions: { output: { codeSplitting: false } } },
	});
}

/** The preview on a loopback port, with the API at `/api` and the panel's routes at `/dev`. */
export function servedPreview(
	mode: 'development' | 'production',
	port: number,
	apiUrl: string,
	panelRoutes?: Connect.NextHandleFunction,
): InlineConfig {
	const listening = {
		host: '127.0.0.1',
		port,
		strictPort: true,
		proxy: { '/api': { target: apiUrl, rewrite: (path: string) => path.slice('/api'.length) } },
	};
	const panel: Plugin | undefined = panelRoutes && {
		name: 'panel',
		configureServer: ({ middlewares }) => void middlewares.use(panelRoutes),
		configurePreviewServer: ({ middlewares }) => void middlewares.use(panelRoutes),
	};
	return mergeConfig(previewConfig(mode), {
		plugins: [panel],
		server: listening,
		preview: listening,
	});
}
