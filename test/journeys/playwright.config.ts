import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/server/chromium';
import { audits } from './inspect';

const chromium = chromiumOptions();
// No page lives long enough to repay the optimizing compilers. The face detector and axe do.
const UNOPTIMIZED = { ...chromium, args: [...chromium.args, '--js-flags=--no-opt --no-maglev'] };

export default defineConfig({
	globalSetup: './build-preview.ts',
	outputDir: '../../test-results/journeys',
	fullyParallel: true,
	// More than there are cores, because journeys also wait on polls and between taps.
	workers: Math.min(availableParallelism() + 2, 8),
	timeout: 120_000,
	// Longer than the app's slowest poll.
	expect: { timeout: 20_000 },
	reporter: 'list',
	use: {
		launchOptions: chromium,
		viewport: { width: 390, height: 780 },
		locale: 'en-GB',
		timezoneId: 'Europe/London',
		permissions: ['clipboard-read', 'clipboard-write'],
		actionTimeout: 20_000,
	},
	projects: [
		// First, because it runs in one worker, which would otherwise finish alone.
		{ name: 'built', testMatch: 'web.spec.ts', fullyParallel: false },
		{
			name: 'preview',
			testIgnore: 'web.spec.ts',
			use: { launchOptions: audits ? chromium : UNOPTIMIZED },
		},
	],
});
