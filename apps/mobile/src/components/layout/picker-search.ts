import { searchKey, searchWords } from '@quorate/core';

export interface PickerItem {
	readonly id: string;
	readonly label: string;
	readonly detail: string;
	/** Other names that find it. */
	readonly aliases?: readonly string[];
}

const keyOf = (text: string): string => searchKey(text.replace(/\+/g, ''));
const wordsOf = (text: string): string[] => searchWords(text.replace(/[()+]/g, ' '));

/** Finds whole names first, then starts of names, starts of words in any order, and the rest. */
export function searchIn(items: readonly PickerItem[]): (typed: string) => PickerItem[] {
	const keyed = items.map((item) => {
		const names = [item.label, ...(item.aliases ?? [])];
		return {
			item,
			names: names.map(keyOf),
			words: [...names, item.detail].flatMap(wordsOf),
			detail: keyOf(item.detail),
		};
	});
	return (typed) => {
		const wanted = keyOf(typed);
		const wantedWords = wordsOf(typed);
		const found = [
			keyed.filter(({ names }) => names.includes(wanted)),
			keyed.filter(({ names }) => names.some((name) => name.startsWith(wanted))),
			keyed.filter(({ words }) =>
				wantedWords.every((start) => words.some((word) => word.startsWith(start))),
			),
			keyed.filter(({ words, detail }) => [...words, detail].some((key) => key.includes(wanted))),
		];
		return [...new Set(found.flat())].map(({ item }) => item);
	};
}
