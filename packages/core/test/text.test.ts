import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanText, lookKey, searchKey } from '../src';
import { forAll } from './seeded';

const tags = (letters: string): string =>
	String.fromCodePoint(...Array.from(letters, (letter) => 0xe0000 + letter.charCodeAt(0)), 0xe007f);

test.each([
	["O'Neil", 'O’Neil'],
	["D'Arcy", 'd´arcy'],
	['Plan "B"', 'Plan “B”'],
	['9-11 May', '9–11 May'],
	['Straße', 'STRASSE'],
	['Οδός', 'ΟΔΌΣ'],
	['Zoë', 'Zoe\u0308'],
	['Ana', `A\u200bna${tags('gbsct')}`],
])('%s looks like %s', (one, other) => {
	expect(lookKey(one)).toBe(lookKey(other));
});

test.each([
	['Sıla', 'Sila'],
	['Zoë', 'Zoe'],
	['Well', "We'll"],
	[`🏴${tags('gbsct')}`, `🏴${tags('gbwls')}`],
	[`🏴${tags('gbeng')}`, '🏴'],
])('%s does not look like %s', (one, other) => {
	expect(lookKey(one)).not.toBe(lookKey(other));
});

test.each([
	['lukasz', 'Łukasz'],
	['soren', 'Søren'],
	["o'neil", 'O’Neil'],
	['oneil', 'O’Neil'],
	['sila', 'Sıla'],
	['ipek', 'İpek'],
	['dang', 'Đặng'],
	['thordis', 'Þórdís'],
	['kjaer', 'Kjær'],
	['anne marie', 'Anne‑Marie'],
])('%s finds %s', (typed, name) => {
	expect(searchKey(typed)).toBe(searchKey(name));
});

test('neither key changes with spaces and invisible characters', () => {
	const names = fc.string({ unit: fc.constantFrom(..."aiıIİßøŁ’'-é李😀") });
	forAll(names, fc.constantFrom(' ', '\u00a0', '\u200b', '\u2066', '\ufe0f'), (name, filler) => {
		const padded = Array.from(name).join(filler);
		expect([lookKey(padded), searchKey(padded)]).toEqual([lookKey(name), searchKey(name)]);
	});
});

test('a letter with up to thirty marks is normalized as Unicode says', () => {
	const marks = fc.string({
		unit: fc.constantFrom('\u0301', '\u0316', '\u0323', '\u0302'),
		maxLength: 30,
		size: 'max',
	});
	forAll(marks, marks, (first: string, second: string) => {
		const text = `e${first}o${second}`;
		expect(cleanText(text)).toBe(text.normalize('NFC'));
	});
});
