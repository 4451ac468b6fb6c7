import { defineConfig } from 'vitest/config';

const API_SUITE = 'test/api/*.test.ts';

export default defineConfig({
	test: {
		testTimeout: 60_000,
		hookTimeout: 60_000,
		maxWorkers: '100%',
		isolate: false,
		expect: { poll: { timeout: 15_000 } },
		projects: [
			{
				extends: true,
				test: {
					name: 'rules',
					include: ['{packages,apps}/*/test/*.test.ts', 'test/{app,phones}/*.test.ts'],
				},
			},
			{
				extends: true,
				test: {
					name: 'memory',
					include: [API_SUITE],
					provide: { store: 'memory' },
				},
			},
			{
				extends: true,
				test: {
					name: 'postgres',
					include: [API_SUITE, 'test/{postgres,upgrade}/*.test.ts'],
					provide: { store: 'postgres' },
				},
			},
			{
				extends: true,
				test: {
					name: 'production',
					include: ['test/production/*.test.ts'],
					globalSetup: 'test/production/build.ts',
				},
			},
		],
	},
});
