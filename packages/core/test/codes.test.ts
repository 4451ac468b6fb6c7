import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CODE_ALPHABET, codeHalves, parseInviteCode, parseSignInCode } from '../src';
import { forAll } from './seeded';

const inviteCodes = fc.string({
	unit: fc.constantFrom(...CODE_ALPHABET),
	minLength: 8,
	maxLength: 8,
});
const separators = fc.constantFrom('', ' ', '-', ' – ', '\u00a0', '\u200b', '\n');

test('an invite code ignores case, spaces and dashes', () => {
	forAll(fc.mixedCase(inviteCodes), separators, (code, separator) => {
		expect(parseInviteCode(` ${codeHalves(code).join(separator)}\n`)).toBe(code.toUpperCase());
	});
});

test('an invite code is found in its link, and in a message with the link', () => {
	const wrappers = fc.constantFrom(
		'https://vote.example.org/i/%',
		'quorate://i/%',
		'vote.example.org/app/i/%/?from=chat',
		'Vote now (https://vote.example.org/i/%).',
	);
	forAll(inviteCodes, wrappers, (code, wrapper) => {
		expect(parseInviteCode(wrapper.replace('%', code))).toBe(code);
	});
});

test('an invite code is found in a message, among words that are spelled with its letters', () => {
	const messages = fc.constantFrom(
		'The code is %.',
		'Invite code: %',
		'% is your Quorate invite code. Ana asks you to vote on "ACCEPTED"',
		'As expected, the agenda is attached. Enter "%" when they meet next week!',
		'ATTACHED: the agenda. CODE: %',
		'Call 7946 3467 or use _%_',
		'招待コードは%です',
	);
	forAll(inviteCodes, fc.constantFrom('', ' ', '-', '–'), messages, (code, separator, message) => {
		expect(parseInviteCode(message.replace('%', codeHalves(code).join(separator)))).toBe(code);
	});
});

test.each([
	['the code is ryn9tdt6', 'RYN9TDT6'],
	['CODE ATTACHED: ryn9tdt6', 'RYN9TDT6'],
	['TYPE THAT RYN9TDT6 THEN', 'RYN9TDT6'],
	['type that RYN9 TDT6 then', 'RYN9TDT6'],
	['The code is attached.', null],
	['I will send the code next week', null],
	['Tomorrow, everyone: 020 7946 3467', null],
])('the message %j gives %j', (message, code) => {
	expect(parseInviteCode(message)).toBe(code);
});

test.each(['', 'ACDEFHJ', 'ACDEFHJKM', 'https://vote.example.org/i/ACDEFHJKM', '<script>'])(
	'%j is no invite code',
	(typed) => {
		expect(parseInviteCode(typed)).toBeNull();
	},
);

test.each([
	['012345', '012345'],
	[' 012 345 ', '012345'],
	['٠١٢٣٤٥', '012345'],
	['012345 is your Quorate sign-in code. It expires in 10 minutes.', '012345'],
	['01234', null],
	['0123456', null],
])('sign-in code %j reads as %j', (typed, code) => {
	expect(parseSignInCode(typed)).toBe(code);
});

test('any text gives a well-formed code or none', () => {
	forAll(fc.string({ unit: 'binary' }), (typed) => {
		expect(parseInviteCode(typed) ?? 'AAAAAAAA').toMatch(/^[A-Z0-9]{8}$/);
		expect(parseSignInCode(typed) ?? '000000').toMatch(/^[0-9]{6}$/);
	});
});
