import { isSupportedCountry, type CountryCode } from '@quorate/core';
import { getTimezone } from 'countries-and-timezones';
import type { Locale } from '../../device/device';

/** The time zone comes first, because Android's region follows the language. */
export function guessCountry(locale: Pick<Locale, 'region' | 'timeZone'>): CountryCode {
	const region = locale.region();
	const inZone: readonly string[] = getTimezone(locale.timeZone())?.countries ?? [];
	const guesses = inZone.includes(region) ? [region] : [...inZone, region];
	return guesses.find((guess) => isSupportedCountry(guess)) ?? 'US';
}
