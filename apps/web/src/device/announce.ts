import { SECOND } from '@quorate/core';

// A screen reader misses what enters a region in the moment that the region itself appears.
const SETTLE_MS = 100;
const KEPT_MS = 7 * SECOND;

const region = document.createElement('div');
region.className = 'announcements';
region.setAttribute('role', 'log');
region.setAttribute('aria-live', 'polite');

const lettersOf = (text: string): string => text.replace(/[^\p{L}\p{N}]/gu, '');

/** Unlike a phone, a browser reads out an alert by itself. */
function isInAlert(text: string): boolean {
	return [...document.querySelectorAll('[role=alert]')].some(
		({ textContent }) => lettersOf(textContent) === lettersOf(text),
	);
}

export function announce(text: string): void {
	setTimeout(() => {
		if (isInAlert(text)) return;
		// Whatever lies outside an open sheet is hidden from screen readers.
		const host = document.querySelector('[aria-modal=true][role=dialog]') ?? document.body;
		if (region.parentNode !== host) host.append(region);
		const line = Object.assign(document.createElement('p'), { textContent: text });
		setTimeout(() => region.append(line), SETTLE_MS);
		setTimeout(() => line.remove(), KEPT_MS);
	}, SETTLE_MS);
}
