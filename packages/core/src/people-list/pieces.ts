import type { CountryCode } from '../phone-numbers/phone-numbers';
import { dial, readDigitRun } from './digit-runs';
import type { Dialled, Piece } from './types';

const DAY = '(?:[0-2]?\\d|3[01])';
const YEAR = '(?:19|20)\\d\\d';
const DATE = `${DAY}(?:[/-]|\\. ?)${DAY}(?:[/-]|\\. ?)(?:${YEAR}|\\d\\d)|${YEAR}[./-]${DAY}[./-]${DAY}`;
const TIME = '\\d\\d?:\\d\\d(?::\\d\\d(?:\\.\\d+)?)?(?: ?[ap]m\\b|Z|[+-]\\d\\d:\\d\\d)?';
// What surrounds it tells a date from a part of 06.12.19.56.78.
const MOMENT = new RegExp(
	`(^|[^\\d./+-])(?:(?:${DATE})(?:T${TIME})?|${TIME}|${YEAR}[/-]${YEAR})(?![./-]?\\d)`,
	'gi',
);
const ID =
	/(?:#|\b(?:ID|[Ii]d)\b[ .:#]{0,3}|\b(?!TEL|MOB|O)[A-Z]{1,3}-?(?=\d{4}))\d+|\b\d{2,3}\.\d{3}\.\d{3}-\d\d?\b/g;
const SPACED_DATE = new RegExp(`(^|[^\\d) ] )${DAY} [01]?\\d ${YEAR}\\b`, 'g');
const LIST_MARK = /^[\s>]*\d{1,5}[.):](?= |\+|\p{L})/u;
const DIGIT_RUN = /\d[.,]\d+E\+?\d\d?\b|(?:\(?\+ ?)?\(?\d(?:[ ()./-]{0,4}\d)*/gi;
const BETWEEN_WORDS = /[\t\n;|،、]| {3}/;

/** Blanks whatever has digits and is no phone number. An e-mail address leaves its @. */
function withoutOtherFigures(cell: string): string {
	return cell
		.replace(/[^\s,;<>()]+/g, (word) => {
			if (/^(?:https?:\/\/)?wa\.me\//i.test(word)) return word.replace(/\D*(\d*).*/, '+$1');
			if (/.@/.test(word)) return '\t@\t';
			return /^(?:https?:\/\/|www\.)/i.test(word) ? '\t' : word;
		})
		.replace(MOMENT, '$1\t')
		.replace(SPACED_DATE, '$1\t')
		.replace(ID, '\t')
		.replace(LIST_MARK, '');
}

/** Undoes a spreadsheet's showing a phone number as an amount. */
function withoutNumberFormat(cell: string): string {
	const [, digits] = /^\s*(\d{7,}|\d{1,3}(?:,\d{3}){2,})(?:[.,]00?)?\s*$/.exec(cell) ?? [];
	return digits?.replace(/,/g, '') ?? cell;
}

function readScientific(written: string, country: CountryCode | undefined): Dialled {
	const [mantissa = '', exponent] = written.split(/E/i);
	const digits = mantissa.replace(/\D/, '');
	return digits.length === Number(exponent) + 1
		? { ...dial(digits, country), written }
		: { written, reason: 'listRounded' };
}

/** A cell's numbers, and the words between them. */
export function* piecesOf(cell: string, country: CountryCode | undefined): Generator<Piece> {
	const text = withoutOtherFigures(withoutNumberFormat(cell));
	let words = '';
	let readTo = 0;
	function* takeWords(): Generator<string> {
		for (const part of words.split(BETWEEN_WORDS)) if (part.trim()) yield part.trim();
		words = '';
	}

	for (const { 0: run, index } of text.matchAll(DIGIT_RUN)) {
		if (run.length < 5) continue;
		words += text.slice(readTo, index);
		readTo = index + run.length;
		for (const piece of /E/i.test(run)
			? [readScientific(run, country)]
			: readDigitRun(run, country)) {
			if (typeof piece === 'string') words += piece;
			else {
				yield* takeWords();
				yield piece;
			}
		}
	}
	words += text.slice(readTo);
	yield* takeWords();
}

export const numbersIn = (pieces: readonly Piece[]): Dialled[] =>
	pieces.filter((piece) => typeof piece !== 'string');

export const wordsIn = (pieces: readonly Piece[]): string[] =>
	pieces.filter((piece) => typeof piece === 'string');

/** A person's first mobile, or else what is wrong with the number that was most likely meant as one. */
export function bestNumber(numbers: readonly Dialled[]): Dialled {
	return (
		numbers.find(({ phone }) => phone) ??
		numbers.find(({ reason }) => reason !== 'phoneLandline') ??
		numbers[0] ?? { written: '', reason: 'listNumberMissing' }
	);
}

/** An id is bare digits, while a phone number tends to have a prefix or spaces. */
export const isBare = ({ written }: Dialled): boolean => /^[1-9]\d*$/.test(written);
