import { entriesOfLine } from './loose-lines';
import { nameIn } from './names';
import { bestNumber, numbersIn, wordsIn } from './pieces';
import { tablesUnder, type Span } from './side-by-side';
import { entriesOfRow, headerOf, mostCommon, tableOf, type Header, type Table } from './tables';
import type { Entry, ReadRow } from './types';

/** The rows under one header, or those before any. */
interface Section {
	readonly header: Header | null;
	readonly span: Span;
	readonly rows: ReadRow[];
}

const hasNumber = ({ cells }: ReadRow): boolean => cells.some((cell) => numbersIn(cell).length > 0);
const nameOf = (rows: readonly ReadRow[]): string | null =>
	rows.map(({ cells }) => nameIn(cells.flat())).find((name) => name !== null) ?? null;

export function sectionsOf(rows: readonly ReadRow[]): Section[] {
	let current: Section[] = [{ header: null, span: [0], rows: [] }];
	const sections = [...current];
	let isAmongPeople = false;
	for (const row of rows) {
		const header = hasNumber(row) ? null : headerOf(row, isAmongPeople);
		// Whatever stands above the first header is a title.
		if (header && !isAmongPeople) sections.length = 0;
		if (header) {
			current = tablesUnder(row, header).map((table) => ({ ...table, rows: [] }));
			sections.push(...current);
		} else {
			for (const section of current) {
				section.rows.push({ ...row, cells: row.cells.slice(...section.span) });
			}
		}
		isAmongPeople ||= hasNumber(row) || headerOf(row, true) !== null;
	}
	return sections;
}

/** A row without a number is someone who lacks one, unless it reads as a subheading. */
function withoutNumber(row: ReadRow): Entry[] {
	const words = wordsIn(row.cells.flat());
	const written = words.join(' ');
	if (/^[+(\d][\d ()-]{3,}$/.test(written)) {
		return [{ line: row.line, name: null, number: { written, reason: 'phoneInvalid' } }];
	}
	const name = nameOf([row]);
	const isPerson = (name !== null || words.includes('@')) && !words.at(-1)?.endsWith(':');
	return isPerson ? [{ line: row.line, name, number: bestNumber([]) }] : [];
}

/** Reads a list that has each name on a line above its number, or returns null. */
function stackedEntries(rows: readonly ReadRow[]): Entry[] | null {
	const blocks: { above: ReadRow[]; row: ReadRow }[] = [];
	const above: ReadRow[] = [];
	for (const row of rows) {
		if (hasNumber(row)) blocks.push({ above: above.splice(0), row });
		else above.push(row);
	}
	const height = mostCommon(blocks.map((block) => block.above.length));
	const isUnderTitle =
		blocks.length === 1 && numbersIn(rows.flatMap(({ cells }) => cells.flat())).length > 1;
	if (height === 0 || isUnderTitle || blocks.some(({ row }) => nameOf([row]))) return null;
	return [
		...blocks.flatMap((block, index) => [
			...(index === 0 ? [] : block.above.slice(0, -height).flatMap(withoutNumber)),
			{
				line: block.row.line,
				name: nameOf(block.above.slice(-height)),
				number: bestNumber(numbersIn(block.row.cells.flat())),
			},
		]),
		...above.flatMap(withoutNumber),
	];
}

/** Above the first number, only a row with an empty cell for the phone is a person. */
function isTitle({ cells }: ReadRow, table: Table | null): boolean {
	if (table?.header) return false;
	return !table?.phoneColumns.every((column) => cells[column]?.length === 0);
}

/** Yields each row's entries. */
export function* entriesOf({ header, rows }: Section): Generator<Entry[]> {
	const numbered = rows.filter(hasNumber);
	const table = tableOf(header, numbered);
	const namesFollow = numbered[0] === rows[0] && numbered.at(-1) !== rows.at(-1);
	const stacked = table ? null : stackedEntries(namesFollow ? [...rows].reverse() : rows);
	if (stacked) {
		yield stacked;
		return;
	}
	const firstLine = numbered[0]?.line ?? 0;
	for (const row of rows) {
		if (hasNumber(row)) yield table ? entriesOfRow(table, row) : entriesOfLine(row);
		else if (row.line > firstLine || !isTitle(row, table)) yield withoutNumber(row);
	}
}
