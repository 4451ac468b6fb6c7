import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The Chromium at `CHROMIUM_PATH` or on the PATH. Nothing is downloaded. */
export function chromiumOptions(): LaunchOptions {
	const executablePath =
		process.env.CHROMIUM_PATH ||
		which.sync('chromium', { nothrow: true }) ||
		which.sync('chromium-browser', { nothrow: true });
	if (!executablePath)
		throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
	return {
		executablePath,
		args: [
			'--disable-background-networking',
			'--disable-component-update',
			'--disable-sync',
			'--disable-quic',
		],
	};
}
