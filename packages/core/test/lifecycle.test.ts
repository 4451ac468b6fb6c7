import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statusAt, transition } from '../src';
import { forAll } from './seeded';

const NEXT = {
	draft: ['scheduled', 'open', 'cancelled'],
	scheduled: ['open', 'cancelled'],
	open: ['closed'],
	closed: [],
	cancelled: [],
};

test('whatever the organizer does and when, the status moves only along the allowed paths', () => {
	const actions = fc.array(fc.constantFrom('open', 'close', 'cancel', null, null, null), {
		minLength: 20,
		maxLength: 20,
	});
	forAll(fc.nat(8), fc.integer({ min: 1, max: 8 }), actions, (opensAt, length, actionAt) => {
		let election = { status: 'draft', opensAt, closesAt: opensAt + length };
		let seen = 'draft';
		function observe(now) {
			const status = statusAt(election, now);
			expect([seen, ...NEXT[seen]]).toContain(status);
			if (status === 'open') expect(now >= opensAt && now < election.closesAt).toBe(true);
			seen = status;
		}
		actionAt.forEach((action, now) => {
			observe(now);
			const step = action && transition(election, action, now);
			if (step?.kind !== 'move') return;
			election = { ...election, status: step.to };
			observe(now);
			expect(transition(election, action, now)).toEqual({ kind: 'already_done' });
		});
	});
});
