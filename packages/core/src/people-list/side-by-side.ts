import { headingKey } from './headings';
import { wordsIn } from './pieces';
import type { Header } from './tables';
import type { ReadRow } from './types';

/** Columns, as `slice` takes them. */
export type Span = readonly [start: number, end?: number];

const isName = (heading: Header[number]): boolean =>
	heading === 'name' || heading === 'given' || heading === 'family';
const isPhone = (heading: Header[number]): boolean => heading === 'mobile' || heading === 'phone';

/** Headings that start over begin another table. */
function spansOf(texts: readonly string[], header: Header): Span[] {
	const keys = texts.map(headingKey);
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

/** In "Name, Phone, Proxy, Phone", the second phone is someone else's, who may or may not vote. */
function withOthersPhones(texts: readonly string[], header: Header): Header {
	return header.map((heading, column) => {
		const before = header[column - 1] ?? null;
		const isRepeat = isPhone(heading) && texts.indexOf(texts[column] ?? '') < column;
		if (!isRepeat || isPhone(before)) return heading;
		return before === 'other' ? 'other' : 'doubtful';
	});
}

/** The tables that stand side by side under a header row: most often one. */
export function tablesUnder({ cells }: ReadRow, header: Header): { header: Header; span: Span }[] {
	const texts = cells.map((cell) => wordsIn(cell).join(' '));
	return spansOf(texts, header).map((span) => ({
		header: withOthersPhones(texts.slice(...span), header.slice(...span)),
		span,
	}));
}
