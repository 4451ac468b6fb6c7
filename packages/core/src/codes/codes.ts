import { plainCharacters } from '../text/text';

/** No two of these look alike, and none looks like a character that is left out (0/O, 1/I/L, 2/Z, 5/S, 8/B, U/V). */
export const CODE_ALPHABET = '34679ACDEFHJKMNPRTWXY';
export const INVITE_CODE_LENGTH = 8;
export const RECEIPT_CODE_LENGTH = 10;
export const SIGN_IN_CODE_LENGTH = 6;
export const APP_LINK_PREFIX = 'quorate://';

const SEPARATORS = /[\s\p{Pd}\u2212]/gu;
const CODE_IN_LINK = new RegExp(`/i/([a-z0-9]{${INVITE_CODE_LENGTH}})(?![a-z0-9])`, 'i');
const INVITE_CODE = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);
const HALF_CODE = `[${CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
// A look-ahead, since the candidates in "that RYN9 TDT6" overlap.
const POSSIBLE_CODE = new RegExp(`\\b(?=(${HALF_CODE}[ -]?${HALF_CODE})\\b)`, 'gi');
const MESSAGE_LENGTH = 2000;
const SIGN_IN_CODE = new RegExp(`(?:^|\\D)(\\d{${SIGN_IN_CODE_LENGTH}})(?!\\d)`);

/** How much speaks for these characters being a code and not words. Zero rules them out. */
function likelihood(written: string, before: string, after: string): number {
	const hasLetter = /[a-z]/i.test(written);
	const isUnpronounceable =
		(hasLetter && /\d/.test(written)) || /[b-df-hj-np-tvwx]{4}/i.test(written);
	const isInCapitals = hasLetter && written === written.toUpperCase();
	if (!isUnpronounceable && !isInCapitals) return 0;
	const isCalledCode = /code\W*(is\W+)?$/i.test(before) || /^\W*is (\w+ ){1,3}code/i.test(after);
	const isOneWord = written.length === INVITE_CODE_LENGTH;
	return (
		4 * Number(isUnpronounceable) +
		2 * Number(isCalledCode) +
		Number(isInCapitals) +
		Number(isOneWord)
	);
}

function likeliestCode(text: string): string {
	// Chat apps mark italics with underscores.
	const message = text.replace(/_/g, '*').replace(/\p{Pd}/gu, '-');
	let best = { written: '', likelihood: 0 };
	for (const { 1: written = '', index } of message.matchAll(POSSIBLE_CODE)) {
		const before = message.slice(Math.max(0, index - 20), index);
		const score = likelihood(written, before, message.slice(index + written.length));
		if (score > best.likelihood) best = { written, likelihood: score };
	}
	return best.written;
}

function asInviteCode(written: string): string | null {
	const code = written.replace(SEPARATORS, '').toUpperCase();
	return INVITE_CODE.test(code) ? code : null;
}

/** The code in what someone typed or pasted: the code itself, its link, or a message with either. */
export function parseInviteCode(typed: string): string | null {
	const text = plainCharacters(typed.slice(0, MESSAGE_LENGTH));
	return asInviteCode(CODE_IN_LINK.exec(text)?.[1] ?? text) ?? asInviteCode(likeliestCode(text));
}

/** The six digits in what someone typed, or in the whole text message pasted. */
export function parseSignInCode(typed: string): string | null {
	return SIGN_IN_CODE.exec(plainCharacters(typed).replace(SEPARATORS, ''))?.[1] ?? null;
}

/** A code's two halves, which are easier to read out than the whole. */
export function codeHalves(code: string): readonly [string, string] {
	const middle = Math.ceil(code.length / 2);
	return [code.slice(0, middle), code.slice(middle)];
}
