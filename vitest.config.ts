import { defineConfig } from 'vitest/config';

const API_SUITE = 'test/api/*.test.ts';

export default defineConfig({
	test: {
		testTimeout: 60_000,
		hookTimeout: 60_000,
		maxWorkers: '100%',
		isolate: false,
		expect: { poll: { timeout: 15_000 } },
		// No more than two, because each project's workers load the server anew.
		projects: [
			{
				extends: true,
				test: {
					name: 'memory',
					include: [API_SUITE, '{packages,apps}/*/test/*.test.ts', 'test/{app,phones}/*.test.ts'],
					// These would show nothing about the in-memory store.
					exclude: ['test/api/{bad-input,overload,web-app}.test.ts'],
					provide: { store: 'memory' },
				},
			},
			{
				extends: true,
				test: {
					name: 'postgres',
					include: [API_SUITE, 'test/{postgres,production,upgrade}/*.test.ts'],
					provide: { store: 'postgres' },
					globalSetup: 'test/production/build.ts',
				},
			},
		],
	},
});
