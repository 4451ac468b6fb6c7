import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/server/chromium';

export default defineConfig({
	globalSetup: './build-preview.ts',
	outputDir: '../../test-results/journeys',
	fullyParallel: true,
	// One more than there are cores, because journeys also wait on polls.
	workers: Math.min(availableParallelism() + 1, 6),
	timeout: 120_000,
	// Longer than the app's slowest poll.
	expect: { timeout: 20_000 },
	reporter: 'list',
	use: {
		launchOptions: chromiumOptions(),
		viewport: { width: 390, height: 780 },
		locale: 'en-GB',
		timezoneId: 'Europe/London',
		permissions: ['clipboard-read', 'clipboard-write'],
		actionTimeout: 20_000,
	},
});
