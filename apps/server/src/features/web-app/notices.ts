import { APP_LINK_PREFIX } from '@quorate/core';
import escapeHtml from 'escape-html';
import type { Context } from '../../context';

const LOADING = `<p id="loading" role="status">Opening in this browser…</p>
<noscript><p>Turn on JavaScript to vote here.</p></noscript>`;

export const WELCOME = `<h1>Quorate</h1>${LOADING}`;

export const BROKEN_LINK = `<h1>This invite link is incomplete</h1>
<p>Ask the person who invited you to send the link or the 8-character code again.</p>
<a class="button" href=".">I have the code</a>`;

function storeLinks({ IOS_APP_URL, ANDROID_APP_URL }: Context['settings']): string {
	const links = Object.entries({ iPhone: IOS_APP_URL, Android: ANDROID_APP_URL }).flatMap(
		([phone, url]) => (url ? [`<a href="${escapeHtml(url)}">for ${phone}</a>`] : []),
	);
	return links.length > 0 ? `<p>Get the app ${links.join(' or ')}.</p>` : '';
}

/** `code` is a parsed invite code: letters and digits only. */
export function invitation(settings: Context['settings'], code: string): string {
	return `<h1>You are invited to vote</h1>${LOADING}
<p class="card">Your invite code <code>${code}</code></p>
<a class="button" href="${APP_LINK_PREFIX}i/${code}">Open in Quorate</a>${storeLinks(settings)}`;
}
