// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Each project that imports core needs it.
/// <reference path="./papaparse.d.ts" />
import Papa from 'papaparse';
import type { Row } from './types';

// The later ones also occur inside cells, as in "Byrne, Ada".
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LINES = 200;

// Papa Parse guesses from the first ten lines, which titles and blank rows can fill.
function separatorOf(lines: readonly string[]): string {
	const sample = lines.filter((line) => /\d\d/.test(line)).slice(0, SAMPLE_LINES);
	const uses = SEPARATORS.map((mark) => sample.filter((line) => line.includes(mark)).length);
	const most = Math.max(...uses);
	return SEPARATORS[uses.findIndex((count) => count >= most * 0.8)] ?? ',';
}

function splitTable(text: string, delimiter: string): string[][] | null {
	const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
	return errors.length === 0 ? data : null;
}

/** Splits lines into cells. A line that is no part of a table is one cell. */
export function rowsOf(lines: readonly string[]): Row<string>[] {
	const separator = separatorOf(lines.map((line) => line.replace(/"[^"]*"/g, '"00"')));
	// A stray quote must not swallow the lines after it.
	const table =
		splitTable(lines.join('\n'), separator) ??
		lines.map((line) => splitTable(line, separator)?.[0] ?? line.split(separator));
	let nextLine = 1;
	return table.map((cells) => {
		const line = nextLine;
		nextLine += cells.join('').split('\n').length;
		return { line, cells };
	});
}
