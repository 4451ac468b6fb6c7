import { expect, test } from 'vitest';
import { closingProblem, MINUTE } from '../src';

test.each([
	[0, 5, null],
	[-60, 5, null],
	[-60, 2, 'closingNear'],
	[-60, 0, 'closingPassed'],
	[60, 30, 'closesBeforeOpening'],
	[60, 62, 'votingShort'],
])('opening in %i minutes and closing in %i gives %s', (opens, closes, problem) => {
	expect(closingProblem({ opensAt: opens * MINUTE, closesAt: closes * MINUTE }, 0)).toBe(problem);
});
