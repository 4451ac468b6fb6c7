import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { mergeConfig, type Connect, type InlineConfig, type Plugin } from 'vite';

const require = createRequire(import.meta.url);
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Without it, dragging does nothing.
const worklets = {
	name: 'worklets',
	transform: {
		filter: {
			id: /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list)\/.*\.js$/,
			code: /worklet|useAnimated|useDerivedValue|useFrameCallback|Gesture\./,
		},
		async handler(code: string, filename: string) {
			const options = {
				filename,
				babelrc: false,
				configFile: false,
				plugins: ['react-native-worklets/plugin'],
			};
			return (await transformAsync(code, { ...options, parserOpts: { plugins: ['jsx'] } }))?.code;
		},
	},
} satisfies Plugin;

/** Renders the phone app's own source in a browser. */
export function previewConfig(mode: 'development' | 'production'): InlineConfig {
	const moduleTypes = { '.js': 'jsx', '.ttf': 'empty' } as const;
	return {
		configFile: false,
		mode,
		logLevel: 'warn',
		root: fileURLToPath(new URL('../preview', import.meta.url)),
		plugins: [worklets, react()],
		define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
		resolve: {
			extensions,
			alias: [
				{
					find: /^react-native$/,
					replacement: dirname(require.resolve('react-native-web/package.json')),
				},
			],
		},
		optimizeDeps: {
			rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [worklets] },
		},
		build: {
			chunkSizeWarningLimit: 4000,
			reportCompressedSize: false,
			rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { bundlerTimings: false } },
		},
	};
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
