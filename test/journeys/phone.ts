import { expect, type Page } from '@playwright/test';

/** One person's phone, driven by the names that a screen reader gives its controls. */
export class Phone {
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

	async tap(...names) {
		for (const name of names) await this.button(name).click();
	}

	tab = (name) => this.control('tab', new RegExp(`^${name}`)).click();
	choose = (name) => this.control('radio', name).click();
	tick = (name) => this.control('checkbox', name).click();
	type = (name, text) => this.field(name).fill(text);
	openElection = (title = 'Adopt the budget') =>
		this.page.getByRole('button', { name: title }).first().click();

	async sees(...texts) {
		for (const text of texts) await expect(this.text(text).first()).toBeVisible();
	}

	doesNotSee = (text) => expect(this.text(text)).toHaveCount(0);
	stored = () => this.page.evaluate(() => JSON.stringify(sessionStorage));

	/** Waits for the app to have stored this text, then starts it anew. */
	async restart(onceStored = '') {
		await expect.poll(this.stored).toMatch(onceStored);
		await this.page.reload();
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

	/** The next matching request reaches the server, and its reply is lost. */
	loseReply(pattern) {
		return this.page.route(pattern, (route) => route.fetch().then(() => route.abort()), {
			times: 1,
		});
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
