import {
	checkElection,
	DAY,
	ELECTION_TYPES,
	HOUR,
	SHARE_BASES,
	SHARES_NEEDED,
} from '@quorate/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import '../../apps/mobile/src/i18n/member-words';
import { errorsOf, toFields } from '../../apps/mobile/src/screens/editor/values/form-fields';
import {
	FormValuesSchema,
	QUORUM_KINDS,
} from '../../apps/mobile/src/screens/editor/values/form-values';
import {
	optionRow,
	withAbstentionAt,
} from '../../apps/mobile/src/screens/editor/values/option-rows';
import {
	draftValues,
	newValues,
} from '../../apps/mobile/src/screens/editor/values/starting-values';
import { forAll } from '../../packages/core/test/seeded';

const rows = fc
	.tuple(
		fc.subarray(['Yes', 'No', 'Abstain', 'Later'], { minLength: 2 }),
		fc.integer({ min: -1, max: 3 }),
	)
	.map(([labels, marked]) =>
		withAbstentionAt(
			labels.map((label) => optionRow(label)),
			marked,
		),
	);

/** Whatever the form's controls can be set to, in any order. */
const forms = fc
	.record({
		type: fc.constantFrom('single', ...ELECTION_TYPES),
		options: rows,
		motionChoice: fc.constantFrom(null, true, false),
		maxSelections: fc.option(fc.integer({ min: 1, max: 20 })),
		seats: fc.integer({ min: 1, max: 20 }),
		needed: fc.constantFrom(...SHARES_NEEDED),
		base: fc.constantFrom(...SHARE_BASES),
		quorumKind: fc.constantFrom(...QUORUM_KINDS),
		quorumSize: fc.constantFrom('1', ' 30 ', '٤٠'),
		opensAt: fc.constantFrom(null, DAY),
		closesAt: fc.constantFrom(null, 8 * DAY),
		lengthMs: fc.constantFrom(HOUR, 7 * DAY, DAY + 1),
	})
	.map((values) => ({ ...newValues({ title: 'Adopt the budget' }), ...values }));

test('no mix of type, options and rules is refused', () => {
	forAll(forms, (values) => void expect(errorsOf(values, 0)).toEqual({}));
});

test('a draft that is opened and saved again is the same draft', () => {
	const saved = (values) => checkElection(toFields(values, 0)).value;
	const reopened = (values) => draftValues({ ...saved(values), turnout: { notJoined: 0 } });
	forAll(forms, (values) => void expect(saved(reopened(values))).toEqual(saved(values)));
});

test('picks follow the seats, also in a copy, until they are set apart', () => {
	const options = [...'ABCDE'].map((label) => optionRow(label));
	const form = { ...newValues({ type: 'multiple' }), options };
	const copied = (values) => newValues(toFields(values, 0));
	const picksBySeats = (values) =>
		[1, 3, 9].map((seats) => toFields({ ...values, seats }, 0).maxSelections);
	expect(picksBySeats(form)).toEqual([2, 3, 5]);
	expect(picksBySeats(copied({ ...form, seats: 4 }))).toEqual([2, 3, 5]);

	// Earlier releases stored a number in every form.
	const apart = v.parse(FormValuesSchema, { ...form, seats: 3, maxSelections: 2 });
	expect(picksBySeats(apart)).toEqual([2, 2, 2]);
	expect(picksBySeats(copied(apart))).toEqual([2, 2, 2]);
});

test.each(['', '0', '1.000', '1e3', '-3'])('a quorum of %j is refused', (quorumSize) => {
	const values = { ...newValues(), quorumKind: 'ballots', quorumSize };
	expect(errorsOf(values, 0).rules).toMatch('whole number');
});
