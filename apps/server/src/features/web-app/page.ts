import escapeHtml from 'escape-html';
import helmet from 'helmet';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context';

// react-native-web adds its rules to a style element that it leaves empty.
const EMPTY_STYLE = `'sha256-${createHash('sha256').digest('base64')}'`;

export const pageHeaders = helmet({
	contentSecurityPolicy: {
		useDefaults: false,
		directives: {
			defaultSrc: ["'none'"],
			// The face detector compiles a little WebAssembly. `eval` and inline script stay barred.
			scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
			connectSrc: ["'self'"],
			fontSrc: ["'self'"],
			imgSrc: ["'self'", 'blob:', 'data:'],
			styleSrc: ["'self'", EMPTY_STYLE],
			baseUri: ["'self'"],
			formAction: ["'none'"],
			frameAncestors: ["'none'"],
		},
	},
	xFrameOptions: { action: 'deny' },
});

/** `/`, unless a proxy serves Quorate under a path. */
export const publicPath = ({ PUBLIC_URL }: Context['settings']): string =>
	new URL(`${PUBLIC_URL}/`).pathname;

/** The web app's page, showing `notice` until its script has run. */
export async function pageWith(
	{ webAppFolder, settings }: Context,
	notice: string,
): Promise<string> {
	// Read each time, because a build deletes the scripts that the last page named.
	const page = await readFile(join(webAppFolder, 'index.html'), 'utf8');
	return page
		.replace('<base href="/"', () => `<base href="${escapeHtml(publicPath(settings))}"`)
		.replace('<div id="notice">', (opening) => opening + notice);
}

export const withoutScript = (page: string): string => page.replace(/<script .*?<\/script>/g, '');
