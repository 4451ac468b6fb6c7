import type { CountryCode } from '../phone-numbers/phone-numbers';
import { plainCharacters } from '../text/text';
import { fitName } from './names';
import { bestNumber, numbersIn, piecesOf, wordsIn } from './pieces';
import { rowsOf } from './rows';
import { entriesOf, sectionsOf } from './sections';
import type { Entry, ListProblem, PeopleList, Piece, ReadRow, Row } from './types';
import { takeCards } from './vcards';

/** Yields the share of the work that is done, from 0 to 1, so that a screen can pause and show it. */
type Reading<Outcome> = Generator<number, Outcome, void>;

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// Room for 10,000 people, as a wide export or as vCards.
const MOST = { characters: 2_000_000, lines: 100_000 };
const SHARE_OF_NUMBERS = 0.9;

const plainLines = (text: string): string[] =>
	// Normalizing takes quadratic time on a pile of accents.
	plainCharacters(text.replace(/(\p{M}{8})\p{M}+/gu, '$1'))
		.replace(/[\u2010-\u2015\u2212]|ー(?=\d)/g, '-')
		.split(LINE_END);

function* readCells(rows: readonly Row<string>[], country?: CountryCode): Reading<ReadRow[]> {
	const total = rows.reduce((sum, { cells }) => sum + cells.length, 0);
	const read: ReadRow[] = [];
	let done = 0;
	for (const row of rows) {
		const cells: Piece[][] = [];
		for (const cell of row.cells) {
			const pieces: Piece[] = [];
			for (const piece of cell === '' ? [] : piecesOf(cell, country)) {
				pieces.push(piece);
				yield (SHARE_OF_NUMBERS * done) / total;
			}
			cells.push(pieces);
			done += 1;
		}
		if (row.isCard || cells.some((cell) => cell.length > 0)) read.push({ ...row, cells });
	}
	return read;
}

function entryOfCard({ line, cells }: ReadRow): Entry {
	const name = wordsIn(cells.at(-1) ?? []).join(' ');
	return { line, name, number: bestNumber(numbersIn(cells.flat())) };
}

function merge(entries: readonly Entry[], lines: readonly string[]): PeopleList {
	const names = new Map<string, string | null>();
	const problems: ListProblem[] = [];
	for (const [index, { line, name, number, sharesLine }] of entries.entries()) {
		if (number.reason) {
			const text = sharesLine ? number.written : (lines[line - 1] ?? '').trim();
			const hasNeighbour = entries[index - 1]?.line === line || entries[index + 1]?.line === line;
			const whose = hasNeighbour && !sharesLine && fitName(name);
			problems.push({ line, reason: number.reason, text, ...(whose && { name: whose }) });
		} else names.set(number.phone, names.get(number.phone) ?? fitName(name));
	}
	return {
		people: Array.from(names, ([phone, name]) => ({ name, phone })),
		problems,
		repeats: entries.length - problems.length - names.size,
	};
}

/** `readPeopleList` in small steps. */
export function* readingPeopleList(text: string, country?: CountryCode): Reading<PeopleList> {
	if (text.length > MOST.characters || text.split(LINE_END, MOST.lines + 1).length > MOST.lines) {
		return { people: [], problems: [{ line: 1, reason: 'listLong', text: '' }], repeats: 0 };
	}
	const lines = plainLines(text);
	const { cards, rest } = takeCards(lines);
	const rows = yield* readCells([...cards, ...rowsOf(rest)], country);
	const entries = [rows.filter(({ isCard }) => isCard).map(entryOfCard)];
	for (const section of sectionsOf(rows.filter(({ isCard }) => !isCard))) {
		for (const ofRow of entriesOf(section)) {
			yield SHARE_OF_NUMBERS + ((1 - SHARE_OF_NUMBERS) * entries.length) / (rows.length + 1);
			entries.push(ofRow);
		}
	}
	return merge(
		entries.flat().sort((a, b) => a.line - b.line),
		lines,
	);
}

/**
 * The people in a pasted table, vCards, or lines as someone typed them. A number without a calling
 * code is read as one of `country`.
 */
export function readPeopleList(text: string, country?: CountryCode): PeopleList {
	const reading = readingPeopleList(text, country);
	for (;;) {
		const step = reading.next();
		if (step.done) return step.value;
	}
}

/** The pasted text with a problem's part of it rewritten. */
export function correctPeopleList(text: string, problem: ListProblem, corrected: string): string {
	const lines = plainLines(text);
	const line = lines[problem.line - 1] ?? '';
	// A number that lacks its last digit is also the start of its neighbours.
	const escaped = problem.text.replace(/[^\w\s]/g, '\\$&');
	lines[problem.line - 1] = line.replace(new RegExp(`${escaped}(?!\\d)`), () => corrected);
	return lines.join('\n');
}
