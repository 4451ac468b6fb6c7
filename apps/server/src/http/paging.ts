import { IdSchema, LIMITS, searchWords, type Page } from '@quorate/core';
import * as v from 'valibot';
import { Refusal } from '../domain/refusal';
import type { Cursor, Slice } from '../store/slice';
import { parse } from './input';

// Wide enough for every sort key, and narrow enough to be a time in PostgreSQL.
export const NumberKey = v.pipe(v.number(), v.integer(), v.minValue(-2e14), v.maxValue(2e15));
export const TextKey = v.pipe(v.string(), v.excludes('\0'));

export function readSlice<Key>(cursor: unknown, keySchema: v.GenericSchema<Key>): Slice<Key> {
	// One row more than a page tells whether another page follows.
	const limit = LIMITS.pageSize + 1;
	if (cursor === undefined || cursor === '') return { after: null, limit };
	const parsed = v.safeParse(
		v.pipe(
			v.string(),
			v.transform((text) => Buffer.from(text, 'base64url').toString()),
			v.parseJson(),
			v.tuple([keySchema, IdSchema]),
		),
		cursor,
	);
	if (!parsed.success) throw new Refusal('invalid', { problems: { cursor: 'invalid' } });
	return { after: parsed.output, limit };
}

export function toPage<Row, Item>(
	rows: readonly Row[],
	cursorOf: (row: Row) => Cursor<unknown>,
	present: (row: Row) => Item,
): Page<Item> {
	const last = rows.length > LIMITS.pageSize ? rows[LIMITS.pageSize - 1] : undefined;
	return {
		items: rows.slice(0, LIMITS.pageSize).map(present),
		nextCursor: last ? Buffer.from(JSON.stringify(cursorOf(last))).toString('base64url') : null,
	};
}

const MAX_SEARCH_WORDS = 8;

/** What a list is narrowed to by `?q=` and `?state=`. */
export function readFilter<State extends string>(
	query: Record<string, unknown>,
	states: readonly State[] = [],
): { words: string[]; state?: State } {
	const schema = v.object({ q: v.optional(TextKey, ''), state: v.optional(v.picklist(states)) });
	const { q, state } = parse(schema, { q: query.q, state: query.state || undefined });
	return { words: searchWords(q).slice(0, MAX_SEARCH_WORDS), state };
}
