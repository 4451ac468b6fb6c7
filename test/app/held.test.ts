import { expect, test } from 'vitest';
import { whileHeld } from '../../apps/mobile/src/device/held';

test('a switch stays on until its last holder lets go, however often the others do', () => {
	const turns = [];
	const hold = whileHeld(() => {
		turns.push('on');
		return () => turns.push('off');
	});
	const [releaseFirst, releaseSecond] = [hold(), hold()];
	releaseFirst();
	releaseFirst();
	expect(turns).toEqual(['on']);
	releaseSecond();
	releaseSecond();
	hold();
	expect(turns).toEqual(['on', 'off', 'on']);
});
