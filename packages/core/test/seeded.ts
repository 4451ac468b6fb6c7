import fc from 'fast-check';

/** Checks a property on the same inputs at every run. */
export function forAll(...arbitrariesThenCheck) {
	fc.assert(fc.property(...arbitrariesThenCheck), { seed: 2027, numRuns: 200 });
}
