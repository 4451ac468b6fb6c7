import { expect, test } from 'vitest';
import { guessCountry } from '../../apps/mobile/src/screens/sign-in/guess-country';

test.each([
	['Asia/Kolkata', 'US', 'IN'],
	['Asia/Calcutta', 'US', 'IN'],
	['Europe/Oslo', 'GB', 'NO'],
	['Europe/Berlin', 'US', 'DE'],
	['Europe/Zurich', 'LI', 'LI'],
	['UTC', 'FR', 'FR'],
	['Nowhere/Known', '419', 'US'],
])('a phone in %s with the region %s is in %s', (zone, region, country) => {
	expect(guessCountry({ timeZone: () => zone, region: () => region })).toBe(country);
});
