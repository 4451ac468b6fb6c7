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
const SIGN_IN_CODE = new RegExp(`(?:^|\\D)(\\d{${SIGN_IN_CODE_LENGTH}})(?!\\d)`);

/** The code in what someone typed or pasted: the code itself, its link, or a message with the link. */
export function parseInviteCode(typed: string): string | null {
	const text = plainCharacters(typed);
	const code = (CODE_IN_LINK.exec(text)?.[1] ?? text).replace(SEPARATORS, '').toUpperCase();
	return INVITE_CODE.test(code) ? code : null;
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
