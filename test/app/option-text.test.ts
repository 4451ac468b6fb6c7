import { isBlank } from '@quorate/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
	isList,
	readPastedOptions,
	wordKey,
} from '../../apps/mobile/src/screens/editor/values/option-text';
import { forAll } from '../../packages/core/test/seeded';

test.each([
	['1. Tea\n2. Coffee\n4. Juice', ['Tea', 'Coffee', 'Juice']],
	['Drinks\r\n\r\n1.Tea\r\n2.Coffee\n \u200b\n', ['Drinks', 'Tea', 'Coffee']],
	['\uf0b7\tTea\r\n\uf0b7\tCoffee', ['Tea', 'Coffee']],
	['- [ ] Tea\n- [x] Coffee', ['Tea', 'Coffee']],
	['A. Tea\nB. Coffee\nC. Juice', ['Tea', 'Coffee', 'Juice']],
	['3)\tTea\n', ['Tea']],
	['Tea\t\tCoffee\tJuice\r\n', ['Tea', 'Coffee', 'Juice']],
	['1\t2\t3', ['1', '2', '3']],
	['1\tAna\tLima\n2\tBen\tOde', ['Ana Lima', 'Ben Ode']],
	['"The ""Old""\nHall"\n"The Ship"', ['The "Old" Hall', '"The Ship"']],
	['Tea\vCoffee\u2028Juice\nWater', ['Tea', 'Coffee', 'Juice', 'Water']],
	['1. Mend the\vroof\n2. Paint', ['Mend the roof', 'Paint']],
])('%j is pasted as %j', (text, labels) => {
	expect(readPastedOptions(text)).toEqual(labels);
});

test.each([
	['1. Mai', '8. Mai'],
	['3. Mai', '4. Mai'],
	['1. FC Köln', '1. FC Union'],
	['1.5 million', '2.5 million'],
	['1 day', '2 days'],
	['-5 °C', '+5 °C'],
	['A. Lincoln', 'B. Obama'],
])('%j and %j are not taken for a marked list', (...labels) => {
	expect(readPastedOptions(labels.join('\n'))).toEqual(labels);
});

test('any marker and line break gives the labels back', () => {
	const labels = fc.uniqueArray(fc.stringMatching(/^[A-Z][a-zé]{2,8}( [a-z0-9]{1,6})?$/), {
		minLength: 2,
		maxLength: 20,
	});
	const markers = fc.constantFrom(
		...['', '• ', '•\t', '- ', '* '].map((bullet) => () => bullet),
		...['. ', '.\t', ') '].map((end) => (index) => `${index + 1}${end}`),
		(index) => `(${String.fromCharCode(97 + index)}) `,
	);
	const breaks = fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\v', '\u2028', '\u2029');
	forAll(labels, markers, breaks, (list, marker, lineBreak) => {
		const text = list.map((label, index) => marker(index) + label).join(lineBreak);
		expect(readPastedOptions(text)).toEqual(list);
	});
});

test('no paste leaves a blank label, or one with a break in it', () => {
	const unit = fc.constantFrom(...'ab12.)•-" \t\n\r\v\f\u0085\u2028\u2029\u200b');
	forAll(fc.string({ unit, maxLength: 30 }), (text) => {
		expect(readPastedOptions(text).filter((label) => isBlank(label) || isList(label))).toEqual([]);
	});
});

test('a word is the same whatever its case, punctuation or marker', () => {
	const keys = ['Abstain', ' 3. ABSTAIN', 'c) abstain.', '• (Abstain)', 'Abstain ✋'].map(wordKey);
	expect(new Set(keys).size).toBe(1);
	expect(wordKey('Blanket')).not.toBe(wordKey('Blank'));
});
