import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { portraitJpeg } from '../../dev/samples/api-client';
import { portraitSvg } from '../../dev/samples/portrait';
import { newPhone, options } from '../support/people';
import { test } from './built-site';
import { inspect } from './inspect';

const LAPTOP = { viewport: { width: 1280, height: 720 } };

async function scan({ page }) {
	const picture = sharp(await page.screenshot())
		.ensureAlpha()
		.raw();
	const { data, info } = await picture.toBuffer({ resolveWithObject: true });
	return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Runs in the page. */
function goBack() {
	history.back();
	return new Promise((resolve) => addEventListener('popstate', () => resolve(null)));
}

/** A finger that rests on the control, and then slides up the screen. */
async function slideUp({ page }, control, distance, restMs) {
	const input = await page.context().newCDPSession(page);
	const { x, y } = await control.boundingBox();
	const touch = (type, moved) =>
		input.send('Input.dispatchTouchEvent', {
			type,
			touchPoints: [{ x: x + 20, y: y + 20 - moved }],
		});
	await touch('touchStart', 0);
	await page.waitForTimeout(restMs);
	for (let step = 1; step <= 10; step += 1) await touch('touchMove', (distance * step) / 10);
	await touch('touchEnd', distance);
}

test('a stranger scans the chair’s screen, signs up and votes', async ({ site, newBrowser }) => {
	const { chair, election, path } = await site.meeting();
	const laptop = await (await newBrowser(chair, { ...LAPTOP, colorScheme: 'dark' }))();

	await test.step('on a laptop the chair gets a column, a copied link and no contacts', async () => {
		await laptop.tab('Organizing');
		await laptop.openElection();
		await laptop.tap('Close early');
		const column = { x: 380, width: 520 };
		expect(await laptop.page.getByRole('main').boundingBox()).toMatchObject(column);
		expect(await laptop.page.getByRole('dialog').boundingBox()).toMatchObject(column);
		await laptop.page.goBack();
		await laptop.tap(/^Invite/);
		await laptop.tab('Add people');
		await expect(laptop.field('Names and numbers')).toBeVisible();
		await laptop.doesNotSee('contacts');
		await laptop.tab('Share');
		await laptop.page.evaluate(() => delete Navigator.prototype.share);
		await laptop.tap('Share link');
		await laptop.sees('Copied. Paste it into a message');
		await expect(laptop.page.getByRole('log')).toContainText('Copied');
		expect(await laptop.page.evaluate(() => navigator.clipboard.readText())).toContain(
			election.inviteLink,
		);
	});

	let sendScript;
	const script = new Promise((resolve) => (sendScript = resolve));
	const openTab = await newBrowser(null, { permissions: ['camera'] });
	const phone = await openTab(await scan(laptop), (page) =>
		page.route('**/*.js', (route) => script.then(() => route.continue()), { times: 1 }),
	);

	await test.step('the page gives the code and the app’s link before its script', async () => {
		await inspect(phone, 'invite-page', election.inviteCode);
		await expect(phone.control('link', 'Open in Quorate')).toHaveAttribute(
			'href',
			`quorate://i/${election.inviteCode}`,
		);
		sendScript();
	});

	await test.step('sign-up outlasts reloads, and the real detector finds the face', async () => {
		const number = newPhone();
		await phone.requestCode(number);
		await phone.page.reload();
		await phone.type('6-digit code', site.sms.latestCode(number));
		await phone.sees('Take a selfie');
		await phone.page.reload();
		await phone.takeSelfie('Ben');
		await phone.tap('Accept', 'Vote now');
		await expect(phone.page).toHaveURL(site.url);
	});

	await test.step('Back closes the sheet, and a reload brings back an unmarked ballot', async () => {
		await phone.choose('No');
		await phone.tap('Review vote');
		await phone.sees('Cast vote');
		await phone.page.goBack();
		await phone.doesNotSee('Cast vote');
		await expect(phone.control('radio', 'No')).toBeChecked();
		await phone.page.reload();
		await expect(phone.control('radio', 'No')).not.toBeChecked();
	});

	await test.step('Back counts also while the page is still loading', async () => {
		await phone.page.route(
			'**/MemberScreens*',
			(route) => phone.page.evaluate(goBack).then(() => route.continue()),
			{ times: 1 },
		);
		await phone.page.reload();
		await phone.tap('Vote now');
	});

	await phone.choose('Yes');
	await phone.cast();
	expect((await chair.ok(`GET ${path}`)).turnout.voted).toBe(1);
});

test('tabs share a sign-in, a missed script is fetched again, and a finger ranks', async ({
	site,
	newBrowser,
}) => {
	const { voters } = await site.meeting(1, { type: 'ranked', options: options(...'ABCDEFGHIJKL') });
	const openTab = await newBrowser(voters[0], { hasTouch: true, isMobile: true });
	const first = await openTab(site.url, (page) =>
		page.route('**/RankedBallot*', (route) => route.abort(), { times: 1 }),
	);
	await first.tap(/^Vote now/);
	await first.sees('This could not be loaded');
	await first.tap('Retry', 'Rank B', 'Rank C');
	await slideUp(first, first.page.getByTestId('drag-handle-2'), 90, 400);
	await expect(first.button('Move C up')).toBeDisabled();
	await expect(first.button('Rank L')).not.toBeInViewport();
	await slideUp(first, first.button('Rank F'), 400, 0);
	await expect.soft(first.button('Rank L')).toBeInViewport();
	await first.tap('Rank L');
	await first.page.goBack();
	await expect(first.page.getByRole('dialog')).toBeVisible();

	const second = await openTab();
	await second.tab('Profile');
	await second.tap('Sign out', 'Sign out');
	await first.sees('Welcome to Quorate');
	const stored = await first.page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
	expect(stored).not.toContain(voters[0].signIn.user.id);

	await second.signIn(newPhone());
	await first.sees('Voting is blocked');
	await Promise.all([first.page.close(), second.page.close()]);
	await (await openTab()).sees('Voting is blocked');
});

test('a refused camera can be allowed, and without one the camera app takes the selfie', async ({
	site,
	newBrowser,
}) => {
	const openTab = await newBrowser(await site.signIn(), { permissions: [] });
	const phone = await openTab();
	await phone.tap('Add a selfie');
	await phone.sees('Allow the camera in the menu beside this page’s address');
	await phone.doesNotSee('Open settings');
	await phone.page.context().grantPermissions(['camera']);
	await phone.tap('Retry');
	await expect(phone.button('Take photo')).toBeEnabled();

	await phone.page.addInitScript(() => delete Navigator.prototype.mediaDevices);
	await phone.page.route('**/face-detector*', (route) => route.abort(), { times: 1 });
	await phone.page.reload();
	async function takePhoto(buffer) {
		const [camera] = await Promise.all([
			phone.page.waitForEvent('filechooser'),
			phone.tap('Take photo'),
		]);
		await camera.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
	}
	const wall = await sharp(Buffer.from(portraitSvg(0, false)))
		.jpeg()
		.toBuffer();
	await takePhoto(wall);
	await phone.sees('The photo could not be taken');
	await takePhoto(wall);
	await phone.sees('We could not find a face');
	await phone.tap('Retake');
	// Lying on its side, with the note that a phone's camera adds to turn it upright.
	await takePhoto(
		await sharp(await portraitJpeg(0, 1500))
			.rotate(-90)
			.withMetadata({ orientation: 6 })
			.toBuffer(),
	);
	await phone.type('Your name', 'Ben');
	await phone.tap('Submit');
	await phone.sees('Selfie saved');
});

test('scripts come compressed, are kept for good, and hold nothing of the preview', async ({
	site,
}) => {
	const names = (await readdir('apps/web/dist/assets')).filter((name) => name.endsWith('.js'));
	const get = (name, headers = {}) => fetch(`${site.url}/assets/${name}`, { headers });
	const scripts = await Promise.all(names.map(async (name) => (await get(name)).text()));
	const found = scripts
		.join()
		.match(/Welcome to Quorate|Sample accounts|Camera denied|Boathouse|\/dev\//g);
	expect(found).toEqual(['Welcome to Quorate']);

	const first = names.find((name) => name.startsWith('index'));
	expect(
		Object.fromEntries((await get(first, { 'accept-encoding': 'gzip, br' })).headers),
	).toMatchObject({
		'content-encoding': 'br',
		'cache-control': expect.stringContaining('immutable'),
	});
	for (const refused of [await get('gone.js'), await get(first, { range: 'bytes=99999999-' })]) {
		expect(refused.headers.get('cache-control')).toBe('no-store');
		expect((await refused.json()).error.code).toBe('not_found');
	}
});
