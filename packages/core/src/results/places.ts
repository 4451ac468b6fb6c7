/** Sorts highest first and numbers the places. Equal values share a place (1, 1, 3) and keep their order. */
export function withPlaces<T>(
	rows: readonly T[],
	valueOf: (row: T) => number,
): (T & { readonly rank: number })[] {
	let rank = 0;
	let previous = Infinity;
	return [...rows]
		.sort((a, b) => valueOf(b) - valueOf(a))
		.map((row, index) => {
			if (valueOf(row) !== previous) rank = index + 1;
			previous = valueOf(row);
			return { ...row, rank };
		});
}

/** Each share is rounded by itself, so equal counts always show equal percentages. */
export function wholePercent(part: number, whole: number): number {
	return whole === 0 ? 0 : Math.round((part * 100) / whole);
}
