import { expect, test } from 'vitest';
import { readSettings } from '../src/settings';

const REQUIRED = {
	DATABASE_URL: 'postgres:///quorate',
	SERVER_SECRET: 'x'.repeat(32),
	PUBLIC_URL: 'https://vote.example.org/',
	SMS_GATEWAY_URL: 'http://127.0.0.1/send?to={to}&text={text}',
	TRUST_PROXY: '0',
};

test('optional settings have their defaults, also when left blank', () => {
	expect(readSettings({ ...REQUIRED, PORT: '', SMTP_URL: ' ' })).toEqual({
		...REQUIRED,
		PUBLIC_URL: 'https://vote.example.org',
		TRUST_PROXY: 0,
		HOST: '127.0.0.1',
		PORT: 4000,
		SMS_DAILY_LIMIT: 20_000,
	});
});

test.each(Object.keys(REQUIRED))('%s is required', (name) => {
	expect(() => readSettings({ ...REQUIRED, [name]: undefined })).toThrow(`${name} is required.`);
});

test.each([
	['DATABASE_URL', 'mysql://localhost/quorate'],
	['SERVER_SECRET', 'x'.repeat(31)],
	['PUBLIC_URL', 'vote.example.org'],
	['SMS_GATEWAY_URL', 'http://127.0.0.1/send?to={to}'],
	['SMS_GATEWAY_URL', 'http://127.0.0.1/send?to={to}{ucs2:&hex={textHex}}'],
	['TRUST_PROXY', 'true'],
	['SMS_SUCCESS_PATTERN', '('],
	['SMS_DAILY_LIMIT', '20,000'],
	['IOS_APP_URL', 'javascript:alert(1)'],
	['IOS_APP_ID', 'app.quorate'],
	['ANDROID_APP_ID', 'quorate'],
])('%s=%s is refused by name', (name, value) => {
	expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must`);
});

test('SMS_COUNTRIES is a list of ISO codes', () => {
	const read = (SMS_COUNTRIES) => readSettings({ ...REQUIRED, SMS_COUNTRIES }).SMS_COUNTRIES;
	expect(read('gb, IE')).toEqual(['GB', 'IE']);
	expect(() => read('UK')).toThrow(/^SMS_COUNTRIES.* such as GB/);
});

test('Android links take the package and one or more fingerprints', () => {
	const read = (ANDROID_CERT_SHA256) =>
		readSettings({ ...REQUIRED, ANDROID_APP_ID: 'app.quorate', ANDROID_CERT_SHA256 });
	const print = (pair) => Array(32).fill(pair).join(':');
	expect(read(`${print('0a')}, ${print('FF')}`).ANDROID_CERT_SHA256).toEqual(
		['0A', 'FF'].map(print),
	);
	expect(() => read(print('0A').slice(3))).toThrow(/^ANDROID_CERT_SHA256.* 32 pairs/);
	expect(() => read('')).toThrow('ANDROID_CERT_SHA256 is required');
});

test('mail takes all three settings or none', () => {
	expect(() => readSettings({ ...REQUIRED, SMTP_URL: 'smtp://127.0.0.1' })).toThrow(
		/MAIL_FROM.*\nOPERATOR_EMAIL/,
	);
});
