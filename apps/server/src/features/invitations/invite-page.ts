import { APP_LINK_PREFIX } from '@quorate/core';
import escapeHtml from 'escape-html';
import type { Context } from '../../context';

const STYLE = `
:root { color-scheme: light dark; --primary: #1769c9; --on-primary: #fff; --page: #f5f6f8; --card: #fff; --text: #000; --border: #e5e5e5 }
@media (prefers-color-scheme: dark) { :root { --primary: #4d9fe6; --on-primary: #0d0d0d; --page: #0d0d0d; --card: #1e1e1e; --text: #ebebeb; --border: #333 } }
body { margin: 0; background: var(--page); color: var(--text); font: 1.25rem/1.5 system-ui, sans-serif }
main { max-width: 26rem; margin: auto; padding: 2rem 1rem }
h1 { font-size: 1.75rem; line-height: 1.25; text-align: center }
h2 { font-size: 1.25rem; margin: 2rem 0 0 }
a { color: var(--primary) }
ol { margin: .5rem 0; padding-left: 1.5rem }
li { margin: .5rem 0 }
.card { padding: 1.25rem .5rem; border: 1px solid var(--border); border-radius: 12px; background: var(--card); text-align: center }
.card code { display: block; font: 600 min(3rem, 12vw)/1.3 ui-monospace, monospace; letter-spacing: .1em; user-select: all }
.button { display: block; padding: .875rem; border-radius: 99px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center; text-decoration: none }
`;

function page(title: string, body: string): string {
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Quorate</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>
</html>`;
}

function installStep({ IOS_APP_URL, ANDROID_APP_URL }: Context['settings']): string {
	const links = Object.entries({ iPhone: IOS_APP_URL, Android: ANDROID_APP_URL }).flatMap(
		([phone, url]) => (url ? [`<a href="${escapeHtml(url)}">for ${phone}</a>`] : []),
	);
	return links.length > 0
		? `Get Quorate ${links.join(' or ')}.`
		: 'Ask the person who invited you where to get Quorate.';
}

/** `code` is a parsed invite code: letters and digits only. */
export function invitePage({ settings }: Context, code: string): string {
	return page(
		'You are invited to vote',
		`<p class="card">Your invite code <code>${code}</code></p>
<a class="button" href="${APP_LINK_PREFIX}i/${code}">Open in Quorate</a>
<h2>Don’t have the app yet?</h2>
<ol>
<li>${installStep(settings)}</li>
<li>Sign in with your phone number and take a selfie.</li>
<li>Tap “Enter invite code” and type the code above.</li>
</ol>`,
	);
}

export const BROKEN_LINK_PAGE = page(
	'This invite link is incomplete',
	'<p class="card">Ask the person who invited you to send the link or the 8-character code again.</p>',
);
