import type { LaunchOptions, Page } from '@playwright/test';
import type { SignIn } from '@quorate/core';
import which from 'which';
import { STORAGE_PREFIX, SWITCH_PREFIX, VAULT_KEY } from '../preview/device/stored-keys';

/** The Chromium at `CHROMIUM_PATH` or on the PATH. Nothing is downloaded. */
export function chromiumOptions(): LaunchOptions {
	const executablePath =
		process.env.CHROMIUM_PATH ||
		which.sync('chromium', { nothrow: true }) ||
		which.sync('chromium-browser', { nothrow: true });
	if (!executablePath) {
		throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
	}
	return {
		executablePath,
		args: [
			'--disable-background-networking',
			'--disable-component-update',
			'--disable-sync',
			'--disable-quic',
			'--disable-gpu',
			// Each window would otherwise start a spare renderer, and one for an address bar that nobody sees.
			'--disable-features=SpareRendererForSitePerProcess,WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,PreloadTopChromeWebUI,Translate,MediaRouter,OptimizationHints,PaintHolding',
		],
	};
}

/** What a browser holds for someone who is signed in. */
export function storedSignIn({ user, ...tokens }: SignIn): Record<string, string> {
	return { [VAULT_KEY]: JSON.stringify(tokens), [`${STORAGE_PREFIX}user`]: JSON.stringify(user) };
}

/** Makes a tab, before it first loads the preview, a phone that is signed in and has switches on. */
export async function preparePhone(
	page: Page,
	signIn: SignIn | undefined,
	switches: readonly string[] = [],
): Promise<void> {
	const stored = Object.fromEntries(switches.map((name) => [SWITCH_PREFIX + name, 'true']));
	if (signIn) Object.assign(stored, storedSignIn(signIn));
	await page.addInitScript((entries) => {
		if (location.protocol === 'http:' && !sessionStorage.prepared) {
			Object.assign(sessionStorage, entries, { prepared: 'true' });
		}
	}, stored);
}
