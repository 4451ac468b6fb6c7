import fc from 'fast-check';
import { getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { getCountries, parsePhone, untextable } from '../src';
import { forAll } from './seeded';
import typedPhones from './typed-phone-numbers.json';

test.each(typedPhones)('$country $typed: $note', ({ country, typed, e164 }) => {
	expect(parsePhone(typed, country)).toBe(e164);
});

test("every country's mobile reads the same in any script and format, with hidden marks anywhere", () => {
	const zeros = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10);
	const marks = fc.constantFrom('\u200b', '\u200e', '\u202a', '\u2066', '\ufeff');
	forAll(
		fc.constantFrom(...getCountries()),
		zeros,
		marks,
		fc.nat(12),
		fc.constantFrom('NATIONAL', 'INTERNATIONAL'),
		(country, zero, mark, at, format) => {
			const phone = getExampleNumber(country, examples);
			const typed = phone
				.format(format)
				.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
			expect(parsePhone(typed.slice(0, at) + mark + typed.slice(at), country)).toBe(phone.number);
		},
	);
});

test.each([
	['+52 1 222 123 4567', undefined, '+522221234567'],
	['+55 11 8123-4567', undefined, '+5511981234567'],
	['(21) 9123-4567', 'BR', '+5521991234567'],
	['+55 11 2345-6789', undefined, '+551123456789'],
])('the older form %s is read as it is dialled today', (typed, country, e164) => {
	expect(parsePhone(typed, country)).toBe(e164);
});

test.each([
	['+442079460000', 'phoneLandline'],
	['+449098790000', 'phonePremium'],
	['+447012345678', 'phonePremium'],
	['+19002345678', 'phonePremium'],
	['+881612345678', 'phoneSatellite'],
	['+870773111632', 'phoneSatellite'],
])('%s is not texted: %s', (e164, reason) => {
	expect(untextable(e164)).toBe(reason);
});

test("every country's mobile can be texted", () => {
	const mobiles = getCountries().map((country) => getExampleNumber(country, examples).number);
	expect(mobiles.filter(untextable)).toEqual([]);
});

test('a parsed number parses to itself', () => {
	forAll(fc.stringMatching(/^\+(1|44|49|54|55)[0-9]{9,11}$/), (typed) => {
		const phone = parsePhone(typed);
		fc.pre(phone !== null);
		expect(parsePhone(phone)).toBe(phone);
	});
});
