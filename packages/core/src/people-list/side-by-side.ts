import { headingKey, type Heading } from './headings';
import { wordsIn } from './pieces';
import type { Header } from './tables';
import type { ReadRow } from './types';

/** Columns, as `slice` takes them. */
export type Span = readonly [start: number, end?: number];

const isName = (heading: Heading | null): boolean =>
	heading === 'name' || heading === 'given' || heading === 'family';
const isPhone = (heading: Heading | null): boolean => heading === 'mobile' || heading === 'phone';

/** The columns of each table under a header row. Headings that start over begin another. */
export function tableSpans({ cells }: ReadRow, header: Header): Span[] {
	const keys = cells.map((cell) => headingKey(wordsIn(cell).join(' ')));
	for (const first of [keys.findIndex(Boolean), header.findIndex(isName)]) {
		const starts = keys.flatMap((key, column) => (key === keys[first] ? column : []));
		const spans = starts.map((start, index): Span => [start, starts[index + 1]]);
		const isTable = (span: Span): boolean => {
			const headings = header.slice(...span);
			return headings.some(isPhone) && (headings.some(isName) || header[first] === null);
		};
		if (spans.length > 1 && spans.every(isTable)) return spans;
	}
	return [[0]];
}
