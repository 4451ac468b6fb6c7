import * as v from 'valibot';
import { problem, type Problem } from '../api/problems';
import type { Bounds } from '../limits';

// Format characters, and the marks, fillers and blanks that also draw nothing.
const INVISIBLE =
	/\p{Cf}|\u034f|[\u115f\u1160\u2800\u3164\uffa0]|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
// A lone surrogate cannot be stored as UTF-8.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

export function cleanText(text: string): string {
	return text.replace(LINE_BREAK, '\n').trim().normalize('NFC');
}

export function codePointCount(text: string): number {
	return Array.from(text).length;
}

/** Equal for two texts that differ only in case, spacing or invisible characters. */
export function lookKey(text: string): string {
	const visible = text.replace(INVISIBLE, '').replace(/\s/g, '');
	// Going through upper case folds ß into ss.
	return visible.toLowerCase().toUpperCase().normalize('NFC');
}

/** Looser than `lookKey`, so that "zoe" finds "Zoë". */
export function searchKey(text: string): string {
	return lookKey(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''));
}

export function isBlank(text: string): boolean {
	return lookKey(text) === '';
}

/** The filled lines of pasted text, with a spreadsheet's tabs as spaces. */
export function splitLines(text: string): string[] {
	return text
		.split(LINE_BREAK)
		.map((line) => cleanText(line.replace(/\t+/g, ' ')))
		.filter((line) => !isBlank(line));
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
	return typed
		.normalize('NFKC')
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
