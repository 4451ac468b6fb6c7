import { test as base, expect } from '@playwright/test';
import express from 'express';
import { preview } from 'vite';
import { preparePhone } from '../../dev/server/chromium';
import { panelRoutes } from '../../dev/server/panel-routes';
import { servedPreview } from '../../dev/server/preview-config';
import { startTestServer } from '../support/test-server';
import { Phone } from './phone';

export { expect };

export const test = base.extend({
	store: ['memory', { option: true }],

	/** Each journey has its own server, store and clock. */
	async server({ store }, provide) {
		const server = await startTestServer(store);
		server.scheduler.start();
		await provide(server);
		await server.stop();
	},

	/** Opens the app on a new phone, signed in as `person` if one is given. With `clock`, its time starts there and can be moved. */
	async openPhone({ browser, server }, provide) {
		// Vite would compress the script anew for each phone.
		const routes = panelRoutes(server).use(express.static('dev/preview/dist'));
		const site = await preview(servedPreview('production', 0, server.url, routes));
		const pages = [];
		const crashes = [];
		await provide(async (person, { link = '', switches, clock, ...options } = {}) => {
			const page = await browser.newPage(options);
			pages.push(page);
			page.on('pageerror', (error) => crashes.push(error));
			if (clock) await page.clock.install({ time: clock });
			await preparePhone(page, person?.signIn, switches);
			await page.goto(site.resolvedUrls.local[0] + link);
			return new Phone(page, server);
		});
		await Promise.all(pages.map((page) => page.close()));
		await site.close();
		expect(crashes).toEqual([]);
	},
});
