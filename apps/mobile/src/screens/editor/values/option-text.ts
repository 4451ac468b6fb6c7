import { cleanText, isBlank, lookKey } from '@quorate/core';
import { onOneLine } from '../../../components/ui/one-line';

// The private characters are Word's bullets. A dash needs its space, or "-5 °C" would lose its sign.
const BULLET = /^(?:[•◦▪▫■□●○‣⁃·☐\uf0a7\uf0b7]\s*|[-–—*]\s+)(?:\[[ x]\]\s*)?/;
// Not "1.5 million" or "A.I.", and a bare number only as a spreadsheet's first column.
const ORDINAL = /^\(?(\d{1,2}|[a-z])(\)\s*|\.\s+|\t+)|^(\d{1,2})\.(?=\p{L})/iu;
const QUOTED_CELL = /(^|[\t\n])"((?:[^"]|"")*)"(?=[\t\n]|$)/g;
const SOFT_BREAK = /[\v\u2028]/;

const hasMarker = (line: string): boolean => BULLET.test(line) || ORDINAL.test(line);

/** A spreadsheet quotes a cell that has a line break in it. */
function withCellsOnOneLine(text: string): string {
	return text.replace(QUOTED_CELL, (quoted, before: string, cell: string) =>
		cell.includes('\n') ? before + cell.replace(/\s*\n\s*/g, ' ').replace(/""/g, '"') : quoted,
	);
}

/** A soft break starts an option, unless it only wraps an item of a list. */
function splitAtSoftBreaks(paragraph: string): string[] {
	const [first = '', ...rest] = paragraph.split(SOFT_BREAK).map(cleanText);
	const isOneItem = hasMarker(first) && !rest.some(hasMarker);
	return isOneItem ? [[first, ...rest].join(' ')] : [first, ...rest];
}

/** Only a count that runs on is numbering, so "1. Mai, 8. Mai" and "A. Lincoln, B. Obama" stay whole. */
function isNumbered(lines: readonly string[]): boolean {
	const markers = lines.map((line) => ORDINAL.exec(line)).filter((marker) => marker !== null);
	if (markers.every(([marker]) => marker.includes(')'))) return true;
	const ordinals = markers.map(([, spaced, , unspaced]) => spaced ?? unspaced);
	if (/^(a,b|A,B,C)/.test(ordinals.join())) return true;
	const remainders = new Set(lines.map((line) => line.replace(ORDINAL, '')));
	return Number(ordinals[1]) === Number(ordinals[0]) + 1 && remainders.size > 1;
}

export function isList(text: string): boolean {
	return onOneLine(text) !== text;
}

/** The labels in a list pasted from a document, a chat, or a spreadsheet's row or column. */
export function readPastedOptions(text: string): string[] {
	const lines = withCellsOnOneLine(text.replace(/\r\n|[\f\r\u0085\u2029]/g, '\n'))
		.split('\n')
		.flatMap(splitAtSoftBreaks)
		.map((line) => line.replace(BULLET, ''))
		.filter((line) => !isBlank(line));
	// Word puts a tab after a list's number, which starts no cell.
	const cellsOf = (row: string): string[] => row.replace(/^(\w{1,2}[.)])\t/, '$1 ').split('\t');
	const items = lines.length === 1 ? lines.flatMap(cellsOf).map(cleanText) : lines;
	const labels = isNumbered(items) ? items.map((item) => item.replace(ORDINAL, '')) : items;
	return labels.map((label) => cleanText(onOneLine(label))).filter((label) => !isBlank(label));
}

/** Equal for "Abstain", "3. ABSTAIN" and "(abstain)". */
export function wordKey(label: string): string {
	return lookKey(
		label
			.trim()
			.replace(BULLET, '')
			.replace(ORDINAL, '')
			.replace(/[\p{P}\p{S}]/gu, ''),
	);
}
