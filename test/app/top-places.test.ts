import fc from 'fast-check';
import { expect, test } from 'vitest';
import { topPlaces } from '../../apps/mobile/src/screens/groups/top-places';

test('every open vote has one place, none moves, and places are added only when all are taken', () => {
	const ids = fc.shuffledSubarray([...'abcdef']);
	fc.assert(
		fc.property(ids, ids, (shown, open) => {
			const places = topPlaces(shown, open);
			expect(places).toHaveLength(Math.max(shown.length, open.length));
			expect(places.filter((id) => open.includes(id)).sort()).toEqual([...open].sort());
			for (const id of shown.filter((one) => open.includes(one))) {
				expect(places.indexOf(id)).toBe(shown.indexOf(id));
			}
			expect(topPlaces(places, open)).toEqual(places);
		}),
		{ seed: 1 },
	);
});
