import { expect, type Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

// A little more than the app takes for one.
const DOUBLE_TAP_MS = 410;

/** One person's phone, driven by the names that a screen reader gives its controls. */
export class Phone {
	/** Resolves once a tap can no longer be taken for the second half of the last one. */
	private fingerLifted = Promise.resolve();

	constructor(
		readonly page: Page,
		readonly server,
	) {}

	control(role, name) {
		// A sheet comes last in the page, and may repeat the name of the button that opened it.
		return this.page.getByRole(role, { name, exact: true }).last();
	}

	button = (name) => this.control('button', name);
	field = (name) => this.control('textbox', name);
	text = (text) => this.page.getByText(text).filter({ visible: true });

	/** Use it in place of `click`, which can be fast enough to count as half of a double tap. */
	async press(control) {
		await this.fingerLifted;
		await control.click();
		this.fingerLifted = sleep(DOUBLE_TAP_MS);
	}

	async tap(...names) {
		for (const name of names) await this.press(this.button(name));
	}

	/**
	 * Taps the middle of each control, stamped 150 ms apart however slow this machine is.
	 * A function among them is awaited, and then the last spot is tapped again.
	 */
	async tapFast(...steps) {
		const input = await this.page.context().newCDPSession(this.page);
		await this.fingerLifted;
		await expect(steps[0]).toBeEnabled();
		await steps[0].hover();
		let timestamp = Date.now() / 1000;
		let box;
		for (const [turn, step] of steps.entries()) {
			if (typeof step === 'function') await step();
			// A control that is tapped twice may be gone by the second tap.
			else if (String(step) !== String(steps[turn - 1])) box = await step.boundingBox();
			const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2, timestamp };
			for (const type of ['mousePressed', 'mouseReleased'] as const) {
				await input.send('Input.dispatchMouseEvent', {
					type,
					button: 'left',
					clickCount: 1,
					...spot,
				});
			}
			timestamp += 0.15;
		}
		this.fingerLifted = sleep(Math.max(timestamp * 1000 - Date.now(), 0) + DOUBLE_TAP_MS);
	}

	tab = (name) => this.press(this.control('tab', new RegExp(`^${name}`)));
	choose = (name) => this.press(this.control('radio', name));
	tick = (name) => this.press(this.control('checkbox', name));
	type = (name, text) => this.field(name).fill(text);
	openElection = (title = 'Adopt the budget') =>
		this.press(this.page.getByRole('button', { name: title }).first());

	async sees(...texts) {
		for (const text of texts) await expect(this.text(text).first()).toBeVisible();
	}

	doesNotSee = (text) => expect(this.text(text)).toHaveCount(0);
	stored = () => this.page.evaluate(() => JSON.stringify(sessionStorage));

	/** Waits for the app to have stored this text, then starts it anew. */
	async restart(onceStored = '') {
		await expect.poll(this.stored).toMatch(onceStored);
		// Chromium drops a reload that meets one of the app's own steps through the history.
		await expect(() => this.page.reload()).toPass();
	}

	async returnToApp() {
		for (const value of ['hidden', 'visible']) {
			await this.page.evaluate((state) => {
				Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
				document.dispatchEvent(new Event('visibilitychange'));
			}, value);
		}
	}

	async flip(name) {
		await this.tap('Dev');
		await this.tick(name);
		await this.tap('Dev');
	}

	/** Also cuts the requests under way, one of which may be waiting for news. */
	async goOffline() {
		await this.page.route('**/api/**', (route) => route.abort());
		await this.page.evaluate(() => window.stop());
	}

	async goOnline() {
		await this.page.unroute('**/api/**');
		await this.returnToApp();
	}

	/** The next matching request reaches the server, and its reply is lost. */
	loseReply(pattern) {
		return this.page.route(pattern, (route) => route.fetch().then(() => route.abort()), {
			times: 1,
		});
	}

	/** The text that a button hands to the share sheet. */
	async shared(button) {
		const text = this.page
			.waitForEvent('dialog')
			.then((sheet) => sheet.accept().then(() => sheet.message()));
		await this.tap(button);
		return text;
	}

	async requestCode(number) {
		await this.type('Phone number', number.replace('+44', '0'));
		await this.tap('Send code');
		await this.sees('Enter your code');
	}

	async signIn(number) {
		await this.requestCode(number);
		await this.type('6-digit code', this.server.sms.latestCode(number));
	}

	async takeSelfie(name) {
		await this.tap('Take photo');
		await this.type('Your name', name);
		await this.tap('Submit');
	}

	async cast() {
		await this.tap('Review vote', 'Cast vote');
		await this.sees('Your vote is in');
	}

	async closeEarly(title?) {
		await this.tab('Organizing');
		await this.openElection(title);
		await this.tap('Close early', 'Close voting');
	}
}
