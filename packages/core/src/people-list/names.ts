import { LIMITS } from '../limits';
import { wordsIn } from './pieces';
import type { Piece } from './types';

const LONGEST_PIECE = 300;
const LABEL =
	/^[(/-]*(?:(?:tel|phone|mob|mobile?|cell|home|work|office|fax|whatsapp|e-?mail|number|no|ext|x|or|and|oder|und|og|eller)\d*[.:)]*|(?:[mthw]|handy):)$/i;
// A title or an address in a column of its own.
const BEFORE_NAME =
	/^(?:(?:mrs?|ms|miss|mx|dr|prof|rev|herr|frau|mme)\.?|(?:flat|apt\.?|unit|plot|lot|room) \w{1,4}|\d+[a-z]|[a-z]-?\d+)$/i;

function withoutLabels(text: string): string {
	const words = text.split(/\s+/);
	const isFiller = (word = ''): boolean => !/[\p{L}\p{N}]/u.test(word) || LABEL.test(word);
	while (words.length > 0 && isFiller(words.at(-1))) words.pop();
	return /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}.])?/u.exec(words.join(' '))?.[0] ?? '';
}

/** The name in some words, without a remark in brackets or a label such as "mobile:". */
export function asName(words: string): string | null {
	const text = words.slice(0, LONGEST_PIECE).replace(/^(?:name:|\d+ )/i, '');
	const readings = [text.replace(/\([^)]*\)?/g, ' '), text];
	return readings.map(withoutLabels).find((name) => /\p{L}/u.test(name)) ?? null;
}

export function namesIn(pieces: readonly Piece[]): string[] {
	return wordsIn(pieces).flatMap((words) => asName(words) ?? []);
}

/** The first name among the pieces. Two single words in a row are a given and a family name. */
export function nameIn(pieces: readonly Piece[]): string | null {
	const names = namesIn(pieces);
	const start = names.findIndex((name) => !BEFORE_NAME.test(name));
	const [first = null, second = ''] = names.slice(Math.max(start, 0));
	const both = `${first} ${second}`;
	return /^[^\s\d]+ [^\s\d]+$/.test(both) ? both : first;
}

/** A name that the server will take. */
export function fitName(name: string | null): string | null {
	const printable = (name ?? '').replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
	return Array.from(printable).slice(0, LIMITS.listedName.max).join('').trim() || null;
}
