import * as v from 'valibot';
import { problem, type Problem } from '../api/problems';
import type { Bounds } from '../limits';

// Format characters, and the marks, fillers and blanks that also draw nothing.
const INVISIBLE =
	/\p{Cf}|\u034f|[\u115f\u1160\u2800\u3164\uffa0]|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
// The flags of England, Scotland and Wales are a black flag and format characters that do show.
const REGIONAL_FLAG = /(\u{1f3f4}\u{e0067}\u{e0062}[\u{e0061}-\u{e007a}]{3}\u{e007f})/u;
// A lone surrogate cannot be stored as UTF-8.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
// More than any script puts on one letter. The two half-width kana signs normalize to marks.
const PILE_OF_MARKS = /((?:\p{M}|[\uff9e-\uff9f]){31})/u;
// Letters that Unicode does not take apart into a plain letter and a mark.
// prettier-ignore
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
	Æ: 'AE', Ɓ: 'B', Ð: 'D', Đ: 'D', Ɖ: 'D', Ɗ: 'D', Ə: 'E', Ɛ: 'E', Ħ: 'H', ı: 'I',
	Ƙ: 'K', Ł: 'L', Ŋ: 'N', Ø: 'O', Ɔ: 'O', Œ: 'OE', Ŧ: 'T', Þ: 'TH', Ƴ: 'Y',
};

/** Sorting a run of marks takes quadratic time, so an absurd run is normalized in pieces. */
function normalized(text: string, form: 'NFC' | 'NFKC' | 'NFKD'): string {
	return text
		.split(PILE_OF_MARKS)
		.map((piece) => piece.normalize(form))
		.join('');
}

export function cleanText(text: string): string {
	return normalized(text.replace(LINE_BREAK, '\n').trim(), 'NFC');
}

export function codePointCount(text: string): number {
	return Array.from(text).length;
}

function visiblePart(text: string): string {
	return text
		.split(REGIONAL_FLAG)
		.map((part) => (REGIONAL_FLAG.test(part) ? part : part.replace(INVISIBLE, '')))
		.join('');
}

/** Equal for two texts that differ only in case, spacing, invisible characters or the style of a quote or dash. */
export function lookKey(text: string): string {
	const folded = visiblePart(text)
		.replace(/\s/g, '')
		.replace(/[`´ʹʻʼ‘’‛′]/g, "'")
		.replace(/[“”„‟″]/g, '"')
		.replace(/[\u2010-\u2015\u2212]/g, '-')
		.toLowerCase()
		// Going through upper case folds ß into ss, but would make Turkish's ı an i.
		.replace(/[^ı]+/g, (letters) => letters.toUpperCase());
	return normalized(folded, 'NFC');
}

/** Looser than `lookKey`, so that plain letters find Zoë, Łukasz and O’Neil. */
export function searchKey(text: string): string {
	return lookKey(normalized(text, 'NFKD').replace(/[\u0300-\u036f]/g, ''))
		.replace(/['".-]/g, '')
		.replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** A name is found if its `searchKey` contains each of these, in any order. */
export function searchWords(typed: string): string[] {
	return typed
		.split(/[\s,]+/)
		.map(searchKey)
		.filter(Boolean);
}

export function isBlank(text: string): boolean {
	return lookKey(text) === '';
}

// Unicode keeps each script's digits in a run from 0 to 9.
function digitValue(digit: string): string {
	const point = digit.codePointAt(0) ?? 0;
	let zero = point;
	while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero -= 1;
	return String((point - zero) % 10);
}

/** For codes and phone numbers: plain letters and digits, whichever keyboard typed them. */
export function plainCharacters(typed: string): string {
	return normalized(typed, 'NFKC')
		.replace(INVISIBLE, '')
		.replace(/(?![0-9])\p{Nd}/gu, digitValue);
}

interface TextRules {
	readonly length: Bounds;
	readonly tooShort?: Problem;
	readonly tooLong: Problem;
	readonly multiline?: boolean;
}

export function textSchema(rules: TextRules): v.GenericSchema<string> {
	const { length, tooShort, tooLong, multiline } = rules;
	return v.pipe(
		v.string(),
		v.transform((text) => (isBlank(text) ? '' : cleanText(text))),
		v.check(
			(text) => !UNPRINTABLE.test(multiline ? text.replace(/[\n\t]/g, ' ') : text),
			problem('controlCharacters'),
		),
		v.check((text) => codePointCount(text) >= length.min, tooShort),
		v.check((text) => codePointCount(text) <= length.max, tooLong),
	);
}
