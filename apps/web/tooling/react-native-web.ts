import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

const require = createRequire(import.meta.url);
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Without it, dragging does nothing: the list's animation hooks name no dependencies.
const worklets = {
	name: 'worklets',
	transform: {
		filter: { id: /node_modules\/react-native-reorderable-list\/.*\.js$/ },
		async handler(code: string, filename: string) {
			const options = {
				filename,
				babelrc: false,
				plugins: ['react-native-worklets/plugin'],
			};
			return (await transformAsync(code, { ...options, parserOpts: { plugins: ['jsx'] } }))?.code;
		},
	},
} satisfies Plugin;

/** Renders the phone app's own source in a browser. */
export function reactNativeWeb(mode: 'development' | 'production'): UserConfig {
	const moduleTypes = { '.js': 'jsx', '.ttf': 'empty' } as const;
	return {
		mode,
		logLevel: 'warn',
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
