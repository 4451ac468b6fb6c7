import { test as base, expect } from '@playwright/test';
import { exec } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { portraitJpeg } from '../../dev/samples/api-client';
import { storedSignIn } from '../../dev/server/chromium';
import { scratchDatabase } from '../../dev/server/local-database';
import { spawnBuiltServer, startLocalGateway } from '../../dev/server/production-process';
import { peopleAt } from '../support/people';
import { Phone } from './phone';

async function freePort() {
	const probe = createServer().listen(0, '127.0.0.1');
	await once(probe, 'listening');
	const { port } = probe.address();
	await once(probe.close(), 'close');
	return String(port);
}

/** For journeys on what `npm run build` makes and `npm start` serves. */
export const test = base.extend({
	/** Chromium's camera films a drawn face. */
	async launchOptions({ launchOptions }, provide, { project }) {
		const film = join(project.outputDir, 'face.mjpeg');
		await mkdir(project.outputDir, { recursive: true });
		await writeFile(film, await portraitJpeg(0, 480));
		const camera = [
			'--use-fake-device-for-media-stream',
			`--use-file-for-fake-video-capture=${film}`,
		];
		await provide({ ...launchOptions, args: [...launchOptions.args, ...camera] });
	},

	site: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
		async ({}, provide) => {
			await promisify(exec)('npm run build');
			const [database, gateway, PORT] = await Promise.all([
				scratchDatabase(),
				startLocalGateway(),
				freePort(),
			]);
			const server = await spawnBuiltServer({
				PORT,
				PUBLIC_URL: `http://127.0.0.1:${PORT}`,
				DATABASE_URL: database.url,
				SMS_GATEWAY_URL: gateway.template,
			});
			await provide(peopleAt(server.url, gateway.sms));
			await server.stop();
			gateway.close();
			await database.drop();
		},
		{ scope: 'worker', timeout: 300_000 },
	],

	/** Starts a browser of one's own, and gives the way to open a tab in it. */
	async newBrowser({ browser, site }, provide) {
		const contexts = [];
		const faults = [];
		await provide(async (person, options = {}) => {
			const stored = Object.entries(person ? storedSignIn(person.signIn) : {});
			const localStorage = stored.map(([name, value]) => ({ name, value }));
			const storageState = { cookies: [], origins: [{ origin: site.url, localStorage }] };
			const context = await browser.newContext({ storageState, ...options });
			contexts.push(context);
			context.on('weberror', (crash) => faults.push(crash.error()));
			context.on('request', (request) => {
				const { origin, protocol, href } = new URL(request.url());
				if (origin !== site.url && protocol !== 'data:') faults.push(`A request to ${href}`);
			});
			await context.addInitScript(() =>
				addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
					reportError(new Error(`${effectiveDirective} refused ${blockedURI}`)),
				),
			);
			return async (link = site.url, prepare?) => {
				const page = await context.newPage();
				await prepare?.(page);
				await page.goto(link, { waitUntil: 'commit' });
				return new Phone(page, site);
			};
		});
		await Promise.all(contexts.map((context) => context.close()));
		expect(faults).toEqual([]);
	},
});
