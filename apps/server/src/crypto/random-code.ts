import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@quorate/core';

export function randomCode(length: number, alphabet: string = CODE_ALPHABET): string {
	return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
