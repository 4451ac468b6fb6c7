import {
	getCountryCallingCode,
	parsePhone,
	untextable,
	type CountryCode,
} from '../phone-numbers/phone-numbers';
import type { Dialled, Piece } from './types';

// Fewer digits are a postcode or a flat, unless they are a mobile of one of the smallest countries.
const DIGITS = { fewest: 5, meantAsPhone: 7, most: 18 };
// So that a page of figures is not tried in every combination.
const MOST_FAILURES_IN_A_ROW = 3;

const digitCount = (text: string): number => text.replace(/\D/g, '').length;
const opensNumber = (group: string): boolean => /^[+0(]/.test(group);

export function dial(written: string, country: CountryCode | undefined): Dialled {
	const phone = parsePhone(written.replace(/^\(\+/, '+('), country);
	const reason = phone === null ? 'phoneInvalid' : untextable(phone);
	if (phone !== null && reason === null) return { written, phone };

	const withPlus = /^[1-9]/.test(written) ? parsePhone(`+${written}`) : null;
	if (!withPlus || untextable(withPlus)) return { written, reason: reason ?? 'phoneInvalid' };
	// No other country is guessed at: a British mobile with a digit too many can be a Russian one.
	return country && written.startsWith(getCountryCallingCode(country))
		? { written, phone: withPlus }
		: { written, reason: 'listPlusMissing' };
}

/** Where a number that starts at this group could end, the furthest first. */
function possibleEnds(groups: readonly string[], start: number): number[] {
	const ends: number[] = [];
	let digits = 0;
	for (let end = start + 1; end <= groups.length; end += 1) {
		const last = digitCount(groups[end - 1] ?? '');
		digits += last;
		if (digits > DIGITS.most) break;
		const rest = groups.slice(end, end + DIGITS.most).join('');
		// "20 12 34 01 5" has a digit too many, while "07400 111201 5" has something after it.
		const endsClearly = rest === '' || last >= 4 || digitCount(rest) >= DIGITS.meantAsPhone;
		if (digits >= DIGITS.fewest && endsClearly) ends.unshift(end);
	}
	return ends;
}

/**
 * Reads digits with spaces and punctuation among them: most often one number, but also several,
 * or one beside a row number or a postcode.
 */
export function* readDigitRun(run: string, country: CountryCode | undefined): Generator<Piece> {
	const groups = run.match(/[^ /]+[ /.-]*/g) ?? [];
	const span = (start: number, end?: number): string =>
		groups
			.slice(start, end)
			.join('')
			.replace(/[ /.(-]+$/, '');

	function mobileAt(start: number): { number: Dialled; end: number } | null {
		for (const end of possibleEnds(groups, start)) {
			const number = dial(span(start, end), country);
			if (number.phone) return { number, end };
		}
		return null;
	}
	function* leftOver(written: string): Generator<Piece> {
		if (digitCount(written) < DIGITS.meantAsPhone) yield ` ${written} `;
		else yield dial(written, country);
	}

	// The tail of a landline can be someone else's mobile.
	const whole = digitCount(run) >= DIGITS.fewest ? dial(run, country) : null;
	if (whole && (whole.phone || (whole.reason === 'phoneLandline' && opensNumber(run)))) {
		yield whole;
		return;
	}

	// Numbers in pairs of digits have no visible border, so they hold only if they come out even.
	let unconfirmed: Dialled[] = [];
	let confirmedTo = 0;
	let failures = 0;
	for (let at = 0, next = 0; at < groups.length && failures < MOST_FAILURES_IN_A_ROW;) {
		const group = groups[at] ?? '';
		const mayStart = at === next || opensNumber(group) || digitCount(group) >= DIGITS.meantAsPhone;
		const found = mayStart ? mobileAt(at) : null;
		if (!found) {
			failures += Number(mayStart);
			unconfirmed = [];
			at += 1;
			continue;
		}
		if (at !== next) {
			yield* leftOver(span(confirmedTo, at));
			confirmedTo = at;
		}
		unconfirmed.push(found.number);
		failures = 0;
		at = next = found.end;
		if (opensNumber(groups[at] ?? '+') || digitCount(groups[at - 1] ?? '') >= 4) {
			yield* unconfirmed.splice(0);
			confirmedTo = at;
		}
	}
	yield* leftOver(span(confirmedTo));
}
