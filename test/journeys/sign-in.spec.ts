import { SECOND } from '@quorate/core';
import { newPhone } from '../support/people';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

test('the code step outlasts a restart, a corrected digit and a lost reply', async ({
	server,
	openPhone,
}) => {
	const phone = await openPhone();
	const number = newPhone();
	await phone.requestCode(number);
	await phone.restart('sent');
	await phone.sees('We texted 6 digits');
	await expect(phone.button(/^New code in \d+ s$/)).toBeDisabled();

	const code = server.sms.latestCode(number);
	for (let resent = 0; resent < 2; resent += 1) {
		server.clock.advance(32 * SECOND);
		await server.visitor.ok('POST /auth/phone', { phone: number });
	}
	const held = [];
	await phone.page.route('**/auth/verify', (route) => held.push(route));
	await phone.type('6-digit code', code === '000000' ? '111111' : '000000');
	await expect.poll(() => held.length).toBe(1);
	await phone.type('6-digit code', code);
	await expect.poll(() => held.length).toBe(2);
	const [wrong, right] = held;
	await wrong.fulfill({ response: await wrong.fetch() });
	await right.fetch();
	await right.abort();
	await phone.sees('cannot be reached');
	await phone.doesNotSee('not right');

	await phone.page.unroute('**/auth/verify');
	await phone.restart();
	await phone.type('6-digit code', code);
	await phone.sees('Take a selfie');
});

test('a text is called sent only when the gateway said so, and a landline is told why not', async ({
	server,
	openPhone,
}) => {
	const phone = await openPhone();
	await phone.type('Phone number', '020 7946 0000');
	await phone.tap('Send code');
	await phone.sees('This is a landline');

	const number = newPhone();
	server.sms.hangsFor = () => true;
	await phone.requestCode(number);
	await inspect(phone, 'code-unconfirmed', 'We could not confirm the text');
	await phone.restart('unconfirmed');
	await phone.tap('Change number');
	await phone.requestCode(number);
	await phone.sees('was already requested');
	expect(server.sms.textsTo(number)).toHaveLength(1);

	await phone.tap('Change number');
	const other = newPhone();
	await phone.page.route('**/auth/phone', (route) => route.fetch());
	await phone.type('Phone number', other);
	await phone.tap('Send code');
	await phone.field('Phone number').press('Enter');
	await expect.poll(() => server.sms.textsTo(other)).toHaveLength(1);
	await phone.restart();
	await phone.sees('was already requested');
	await phone.type('6-digit code', server.sms.latestCode(other));
	await phone.sees('Take a selfie');
});

test('the country follows the time zone, and its search puts the likeliest first', async ({
	openPhone,
}) => {
	const phone = await openPhone(null, { locale: 'en-US', timezoneId: 'Asia/Calcutta' });
	await phone.tap('Country: India +91');
	for (const [typed, first] of [
		['44', /^United Kingdom/],
		['+1', /^United States/],
		['guinea', /^Guinea,/],
		['usa', /^United States/],
		['zeal', /^New Zealand/],
	]) {
		await phone.type('Search by name or code', typed);
		await expect(phone.page.getByRole('radio').first()).toHaveAccessibleName(first);
	}
});
