import { test as base, expect } from '@playwright/test';
import { preview } from 'vite';
import { preparePhone } from '../../dev/server/chromium';
import { panelRoutes } from '../../dev/server/panel-routes';
import { servedPreview } from '../../dev/server/preview-config';
import { startTestServer } from '../support/test-server';
import { Phone } from './phone';

export { expect };

export const test = base.extend({
	/** Each journey has its own server, database and clock. */
	// eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
	async server({}, provide) {
		const server = await startTestServer('postgres');
		server.scheduler.start();
		await provide(server);
		await server.stop();
	},

	/** Opens the app on a new phone, signed in as `person` if one is given. */
	async openPhone({ browser, server }, provide) {
		const site = await preview(servedPreview('production', 0, server.url, panelRoutes(server)));
		const pages = [];
		const crashes = [];
		await provide(async (person, { link = '', switches, ...options } = {}) => {
			const page = await browser.newPage(options);
			pages.push(page);
			page.on('pageerror', (error) => crashes.push(error));
			await preparePhone(page, person?.signIn, switches);
			await page.goto(site.resolvedUrls.local[0] + link);
			return new Phone(page, server);
		});
		await Promise.all(pages.map((page) => page.close()));
		await site.close();
		expect(crashes).toEqual([]);
	},
});
