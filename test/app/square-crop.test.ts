import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centredSquare } from '../../apps/mobile/src/device/square-crop';

test('a portrait photo is scaled down and loses its top and bottom', () => {
	expect(centredSquare({ width: 1440, height: 1920 }, 1024)).toEqual({
		scaled: { width: 1024, height: 1365 },
		left: 0,
		top: 170,
		side: 1024,
	});
});

test('a small landscape photo keeps its size and loses its sides', () => {
	expect(centredSquare({ width: 640, height: 480 }, 1024)).toEqual({
		scaled: { width: 640, height: 480 },
		left: 80,
		top: 0,
		side: 480,
	});
});

// Android throws on a crop that overhangs by a single pixel.
test('the square always lies in the middle of the scaled photo, in whole pixels', () => {
	const edge = fc.integer({ min: 1, max: 10_000 });
	fc.assert(
		fc.property(edge, edge, (width, height) => {
			const { scaled, left, top, side } = centredSquare({ width, height }, 1024);
			expect([scaled.width, scaled.height, left, top].every(Number.isInteger)).toBe(true);
			expect(Math.min(scaled.width, scaled.height)).toBe(side);
			expect([0, 1]).toContain(scaled.width - side - 2 * left);
			expect([0, 1]).toContain(scaled.height - side - 2 * top);
		}),
	);
});
