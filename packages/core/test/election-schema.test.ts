import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkElection, DAY, MINUTE, toIso } from '../src';
import { forAll } from './seeded';

const OPENS = Date.UTC(2027, 0, 1);
const labelled = (...labels) => ({ options: labels.map((label) => ({ label })) });
const numbered = (count) => labelled(...Array.from({ length: count }, (_, i) => `Option ${i}`));
const lasting = (ms) => ({ opensAt: toIso(OPENS), closesAt: toIso(OPENS + ms) });
const checked = (fields) =>
	checkElection({ title: 'Budget', type: 'single', ...numbered(2), ...lasting(DAY), ...fields });

test.each([
	[{ title: ' ab ' }, { title: 'titleShort' }],
	[{ title: '\u200b\u200b\u200b' }, { title: 'titleShort' }],
	[{ title: '😀'.repeat(120) }, undefined],
	[{ title: 'e\u0301'.repeat(120) }, undefined],
	[{ title: 'x'.repeat(121) }, { title: 'titleLong' }],
	[{ title: 'two\nlines' }, { title: 'controlCharacters' }],
	[{ description: 'two\r\n\tlines' }, undefined],
	[{ description: 'bell\u0007' }, { description: 'controlCharacters' }],
	[{ description: 'x'.repeat(2001) }, { description: 'descriptionLong' }],
	[numbered(1), { options: 'optionsFew' }],
	[numbered(20), undefined],
	[numbered(21), { options: 'optionsMany' }],
	[labelled('é', 'e\u0301'), { 'options.1.label': 'labelRepeated' }],
	[labelled('Straße', 'STRASSE'), { 'options.1.label': 'labelRepeated' }],
	[labelled('resume', 'résumé', '👍', '👎'), undefined],
	[labelled('A', '\u3164'), { 'options.1.label': 'labelEmpty' }],
	[labelled('A', 'x'.repeat(101)), { 'options.1.label': 'labelLong' }],
	[
		{ options: ['A', 'B'].map((label) => ({ label, isAbstain: true })) },
		{ 'options.1.isAbstain': 'abstainMisplaced' },
	],
	[
		{ type: 'ranked', options: [{ label: 'A', isAbstain: true }, { label: 'B' }] },
		{ 'options.0.isAbstain': 'abstainMisplaced' },
	],
	[{ type: 'multiple', maxSelections: 2 }, undefined],
	[{ type: 'multiple', maxSelections: 1.5 }, { maxSelections: 'maxSelectionsRange' }],
	[{ maxSelections: 1 }, { maxSelections: 'notForType' }],
	[{ type: 'open', options: null, votesPerVoter: 5 }, undefined],
	[
		{ type: 'open', votesPerVoter: 6 },
		{ options: 'notForType', votesPerVoter: 'votesPerVoterRange' },
	],
	[lasting(5 * MINUTE), undefined],
	[lasting(5 * MINUTE - 1), { closesAt: 'votingShort' }],
	[lasting(90 * DAY), undefined],
	[lasting(90 * DAY + 1), { closesAt: 'votingLong' }],
	[{ closesAt: '2027-02-30T09:00Z' }, { closesAt: 'timeInvalid' }],
])('field rules, case %#', (fields, problems) => {
	expect(checked(fields).problems).toEqual(problems);
});

test('what the form accepts, the server accepts unchanged', () => {
	const text = fc.string({ unit: 'grapheme', minLength: 3 });
	forAll(text, text, fc.array(text, { minLength: 2 }), (title, description, labels) => {
		const form = checked({ title, description, ...labelled(...labels) });
		fc.pre(form.ok);
		expect(checkElection(JSON.parse(JSON.stringify(form.value)))).toEqual(form);
	});
});

test('a label disguised by case, spacing or invisible characters is a duplicate', () => {
	const filler = fc.constantFrom(' ', '\u00a0', '\u200b', '\u00ad', '\ufe0f', '\u2060', '\u3164');
	forAll(
		fc.mixedCase(fc.stringMatching(/^[a-zéжσ]{2,12}$/)),
		filler,
		fc.nat(12),
		(label, hidden, at) => {
			const disguised = (label.slice(0, at) + hidden + label.slice(at)).normalize('NFD');
			expect(checked(labelled(label.toLowerCase(), disguised)).problems).toEqual({
				'options.1.label': 'labelRepeated',
			});
		},
	);
});
