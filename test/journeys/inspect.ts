import { expect } from '@playwright/test';
import axe from 'axe-core';

const README_PICTURES = ['home', 'editor-motion', 'ballot-single', 'results-single'];

const takesPictures = process.env.npm_lifecycle_event === 'screenshots';
// The audits are a third of the journeys' time.
export const audits = takesPictures || Boolean(process.env.AUDIT_SCREENS);

const SMALL = { width: 320, height: 600 };
const USUAL = { width: 390, height: 780 };

async function show(page, colorScheme, viewport, largeText = false) {
	await page.emulateMedia({ colorScheme });
	await page.setViewportSize(viewport);
	await page.evaluate(async (large) => {
		document.body.classList.toggle('large-text', large);
		await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
		await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
	}, largeText);
}

function seriousFindings(page, scheme) {
	// Dark differs from light only in its colours.
	const rules = scheme === 'dark' ? { runOnly: ['color-contrast', 'link-in-text-block'] } : {};
	return page.evaluate(async (options) => {
		const { violations } = await window.axe.run(
			{ exclude: '.panel' },
			{ ...options, resultTypes: ['violations'] },
		);
		return violations
			.filter(({ impact }) => impact === 'serious' || impact === 'critical')
			.map(
				({ id, nodes }) =>
					`${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
			);
	}, rules);
}

/** Text that runs off the side of the screen, or out of its own box. */
function cutOffText(page) {
	return page.evaluate(() =>
		[...document.querySelectorAll('[dir="auto"]:not(input)')]
			.filter((element) => {
				const { left, right, width } = element.getBoundingClientRect();
				const isOffScreen =
					(left < -1 || right > innerWidth + 1) && !element.closest('[role=tablist]');
				return width > 0 && (isOffScreen || element.scrollWidth > element.clientWidth + 2);
			})
			.map((element) => element.textContent),
	);
}

async function photograph(page, name) {
	const save = (path) => page.screenshot({ path, style: '.panel { display: none }' });
	await show(page, 'light', SMALL, true);
	await save(`test-results/screens/${name}.large.png`);
	for (const scheme of ['dark', 'light']) {
		for (const viewport of [SMALL, USUAL]) {
			await show(page, scheme, viewport);
			await save(`test-results/screens/${name}.${scheme}-${viewport.width}.png`);
		}
	}
	if (README_PICTURES.includes(name)) await save(`docs/images/${name}.png`);
}

/** Waits for the texts. When auditing, checks the screen with axe, light and dark, and at 320 points with 200% text. */
export async function inspect(phone, name, ...texts) {
	const { page } = phone;
	await phone.sees(...texts);
	if (!audits) return;
	if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

	await show(page, 'dark', SMALL, true);
	expect.soft(await cutOffText(page), `${name} with large text`).toEqual([]);
	for (const scheme of ['dark', 'light']) {
		await show(page, scheme, USUAL);
		// Polled, because a toast that is fading has too little contrast for a moment.
		await expect
			.configure({ soft: true })
			.poll(() => seriousFindings(page, scheme), { message: `${name}, ${scheme}`, timeout: 8000 })
			.toEqual([]);
	}
	if (takesPictures) await photograph(page, name);
}
