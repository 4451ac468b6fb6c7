import { asName, nameIn, namesIn } from './names';
import { bestNumber, isBare, numbersIn } from './pieces';
import type { Dialled, Entry, Piece, ReadRow } from './types';

interface Share {
	readonly words: string[];
	readonly numbers: Dialled[];
}

/** Cuts "Ada 1 or 2, Bo 3" and "1 Ada, 2 Bo" where the next person begins. */
function sharesOf(pieces: readonly Piece[]): Share[] {
	const telling = pieces.filter((piece) => typeof piece !== 'string' || asName(piece));
	const shares: Share[] = [];
	telling.forEach((piece, index) => {
		const isOpeningKind = typeof piece === typeof telling[0];
		if (isOpeningKind && typeof telling[index - 1] !== typeof piece) {
			shares.push({ words: [], numbers: [] });
		}
		if (typeof piece === 'string') shares.at(-1)?.words.push(piece);
		else shares.at(-1)?.numbers.push(piece);
	});
	return shares;
}

/** The people on a line that has numbers and is no row of a table. */
export function entriesOfLine({ line, cells }: ReadRow): Entry[] {
	const pieces = cells.flat();
	const numbers = numbersIn(pieces);
	const mobiles = numbers.filter(({ phone }) => phone);
	const names = namesIn(pieces);
	const sharesLine = numbers.length > 1;
	const unnamed = (): Entry[] =>
		numbers.map((number) => ({ line, name: null, number, sharesLine }));
	if (names.length === 0 && !pieces.includes('@')) return unnamed();

	const shares = sharesOf(pieces).filter((share) => share.numbers.length > 0);
	// Words in lower case after a name that has capitals are a remark: "Ada 1, evenings 2".
	const isLower = (name: string | null): boolean => /^\p{Ll}/u.test(name ?? '');
	const [first = null, ...others] = shares.map(({ words }) => nameIn(words));
	if (others.some((name) => name && (isLower(first) || !isLower(name)))) {
		return shares.map((share) => ({
			line,
			name: nameIn(share.words),
			number: bestNumber(share.numbers),
			sharesLine,
		}));
	}

	// A chat's member list gives names for those in the address book, and numbers for the rest.
	const isInternational = mobiles.length > 1 && mobiles.every(({ written }) => written[0] === '+');
	if (mobiles.length > 3 || (isInternational && names.length > 2)) return unnamed();

	const dressed = numbers.filter((number) => !isBare(number));
	const isUnclear = dressed.length === 0 && new Set(mobiles.map(({ phone }) => phone)).size > 1;
	// Beside a mistyped phone number, bare digits are more likely an id than a second phone.
	const meant = dressed.some(({ reason }) => reason !== 'phoneLandline') ? dressed : numbers;
	return [{ line, name: nameIn(pieces), number: isUnclear ? UNCLEAR : bestNumber(meant) }];
}

export const UNCLEAR: Dialled = { written: '', reason: 'listColumnUnclear' };
