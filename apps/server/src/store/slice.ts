/** A row's place in a list, which is ordered by a key and then by id. */
export type Cursor<Key> = readonly [key: Key, id: string];

export interface Slice<Key = number> {
	readonly after: Cursor<Key> | null;
	readonly limit: number;
}

export const WHOLE_LIST: Slice = { after: null, limit: Number.MAX_SAFE_INTEGER };
