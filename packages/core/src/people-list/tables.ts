import { headingOf, type Heading } from './headings';
import { entriesOfLine, UNCLEAR } from './loose-lines';
import { nameIn, namesIn } from './names';
import { bestNumber, isBare, numbersIn, wordsIn } from './pieces';
import { dial } from './digit-runs';
import type { Dialled, Entry, ReadRow } from './types';

/** `doubtful` is a phone that may be another person's. */
export type Header = readonly (Heading | 'doubtful' | null)[];

export interface Table {
	readonly header: Header | null;
	readonly width: number;
	/** The likeliest first. */
	readonly phoneColumns: readonly number[];
	/** Several columns could be the phone, and no heading says which. */
	readonly isUnclear: boolean;
	/** Another column has ids that would pass for mobiles. */
	readonly hasLookalikes: boolean;
}

const COMPACT_DATE = /^(?:(?:19|20)\d\d[01]\d[0-3]\d|[0-3]\d[0-3]\d(?:19|20)\d\d)$/;
const WIDEST_TABLE = 200;
const OWNER_UNCLEAR: Dialled = { written: '', reason: 'listOwnerUnclear' };

const numbersAt = ({ cells }: ReadRow, column: number): Dialled[] => numbersIn(cells[column] ?? []);
const columnsHeaded = (header: Header | null, wanted: Header[number]): number[] =>
	header?.flatMap((heading, column) => (heading === wanted ? column : [])) ?? [];

/** The headings of a row without numbers. Among people it takes two, since Handy is also a name. */
export function headerOf({ cells }: ReadRow, isAmongPeople: boolean): Header | null {
	if (cells.length < 2 || cells.length > WIDEST_TABLE) return null;
	const header = cells.map((cell) => headingOf(wordsIn(cell).join(' ')));
	const kinds = new Set(header.filter((heading) => heading !== null && heading !== 'other'));
	return kinds.size > Number(isAmongPeople) ? header : null;
}

export function mostCommon(values: readonly number[]): number {
	const counts = new Map<number, number>();
	for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
	return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 0;
}

/** Keeps those that pass, unless none does. */
function preferring<Item>(items: Item[], passes: (item: Item) => boolean): Item[] {
	return items.some(passes) ? items.filter(passes) : items;
}

/** Finds the phone's column by its heading, or else by what the rows hold. Null if they are no table. */
export function tableOf(header: Header | null, rows: readonly ReadRow[]): Table | null {
	const width = header?.length ?? mostCommon(rows.map(({ cells }) => cells.length));
	if (width < 2 || width > WIDEST_TABLE) return null;
	const body = rows.filter(({ cells }) => (header ? cells.length > 1 : cells.length === width));
	const columns = Array.from({ length: width }, (_, index) => {
		const numbers = body.flatMap((row) => numbersAt(row, index));
		return { index, numbers, mobiles: numbers.filter(({ phone }) => phone) };
	});
	// Without a cell of its own for the name, the separators may as well stand between people.
	const hasNameCell = ({ cells }: ReadRow): boolean =>
		cells.some((cell) => numbersIn(cell).length === 0 && namesIn(cell).length > 0);
	if (!header && (body.length < 2 || !body.some(hasNameCell))) return null;

	const headed = [...columnsHeaded(header, 'mobile'), ...columnsHeaded(header, 'phone')];
	const isHeaded = headed.some((index) => columns[index]?.numbers.length);
	const possible = columns.filter(
		({ index, mobiles }) => mobiles[0] && header?.[index] !== 'other',
	);
	const undated = preferring(
		possible,
		({ numbers }) => !numbers.every(({ written }) => COMPACT_DATE.test(written)),
	);
	const most = Math.max(...undated.map(({ mobiles }) => mobiles.length));
	const likely = preferring(
		undated.filter(({ mobiles }) => mobiles.length >= most / 2),
		({ mobiles }) => !mobiles.every(isBare),
	);
	const filled = body.filter((row) => likely.every(({ index }) => numbersAt(row, index)[0]));
	const isRegular = likely.length > 0 && likely.length <= 3 && filled.length >= body.length / 2;
	if (!header && !isRegular) return null;

	const isTitle = headed.length === 1 && headed[0] === 0;
	const trustsHeader = isHeaded || (headed.length > 0 && !isTitle);
	const doubtful = columnsHeaded(header, 'doubtful').filter((index) => columns[index]?.mobiles[0]);
	const phoneColumns = trustsHeader ? [...headed, ...doubtful] : likely.map(({ index }) => index);
	return {
		header,
		width,
		phoneColumns,
		isUnclear: trustsHeader ? doubtful.length > 0 : likely.length > 1,
		hasLookalikes: columns.some(
			({ index, mobiles }) => !phoneColumns.includes(index) && mobiles.length > body.length / 2,
		),
	};
}

function nameOfRow({ header }: Table, { cells }: ReadRow): string | null {
	const [given, family, name] = (['given', 'family', 'name'] as const).map((heading) =>
		columnsHeaded(header, heading)
			.map((column) => wordsIn(cells[column] ?? []).join(' '))
			.at(0),
	);
	if ((given ?? family ?? name) === undefined) return nameIn(cells.flat());
	// Beside "First name", a plain "Name" is either the family name or the whole of it.
	const isWhole = name && !(given && family) && name.includes(given || family || '');
	return isWhole ? name : `${given || name || ''} ${family || name || ''}`;
}

function numberOfRow(table: Table, row: ReadRow): Dialled {
	const numbers = table.phoneColumns.flatMap((column) => numbersAt(row, column));
	if (table.isUnclear && numbers[0]) {
		const agree = numbers[1] && numbers.every(({ phone }) => phone === numbers[0]?.phone);
		if (!agree) return table.header?.includes('doubtful') ? OWNER_UNCLEAR : UNCLEAR;
	}
	const [codeColumn = -1] = columnsHeaded(table.header, 'callingCode');
	const [code] = /[1-9]\d{0,2}/.exec(wordsIn(row.cells[codeColumn] ?? []).join('')) ?? [];
	return bestNumber(
		numbers.map((number) =>
			code && !/^(?:\+|00)|E/i.test(number.written)
				? dial(`+${code} ${number.written}`, undefined)
				: number,
		),
	);
}

export function entriesOfRow(table: Table, row: ReadRow): Entry[] {
	const { line, cells } = row;
	const number = numberOfRow(table, row);
	const fits = table.header
		? cells.length > 1 && cells.slice(table.width).every((cell) => cell.length === 0)
		: cells.length === table.width;
	const isElsewhere = number.reason === 'listNumberMissing' && numbersIn(cells.flat()).length > 0;
	if (fits && !(isElsewhere && (!table.header || cells.length < table.width))) {
		return [{ line, name: nameOfRow(table, row), number }];
	}
	// A row that was added by hand, or that a stray separator has shifted.
	return entriesOfLine(row).map((entry) =>
		table.hasLookalikes && isBare(entry.number) ? { ...entry, number: UNCLEAR } : entry,
	);
}
