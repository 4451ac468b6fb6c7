import {
	getCountries,
	getCountryCallingCode,
	isSupportedCountry,
	parsePhoneNumberFromString,
	type CountryCode,
} from 'libphonenumber-js/max';
import * as v from 'valibot';
import { problem } from '../api/problems';
import { isBlank, plainCharacters } from '../text/text';

export { getCountries, getCountryCallingCode, isSupportedCountry, type CountryCode };

/** The E.164 form of a typed number, or null. Without a country the number must start with +. */
export function parsePhone(typed: string, country?: CountryCode): string | null {
	const phone = parsePhoneNumberFromString(plainCharacters(typed), country);
	if (!phone?.isValid()) return null;
	// An Argentine mobile is written both with and without its 9, and texts need the 9.
	if (phone.country === 'AR' && !phone.nationalNumber.startsWith('9')) {
		return parsePhone(`+549${phone.nationalNumber}`) ?? phone.number;
	}
	return phone.number;
}

export interface PhoneList {
	readonly phones: readonly string[];
	/** The entries that are no phone number, as typed. */
	readonly rejected: readonly string[];
}

/** Reads numbers that are separated by lines, tabs, commas or semicolons, and drops repeats. */
export function parsePhoneList(typed: string, country?: CountryCode): PhoneList {
	const phones = new Set<string>();
	const rejected: string[] = [];
	// A plus after digits starts the next number.
	for (const entry of typed.replace(/(\d) *\+/g, '$1\n+').split(/[\r\n\t,;،、，；]/)) {
		const phone = parsePhone(entry, country);
		if (phone) phones.add(phone);
		else if (!isBlank(entry)) rejected.push(entry.trim());
	}
	return { phones: [...phones], rejected };
}

export function countryOfPhone(e164: string): CountryCode | undefined {
	return parsePhoneNumberFromString(e164)?.country;
}

export function formatPhone(e164: string): string {
	return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

export function maskPhone(e164: string): string {
	return `••• ••• ${e164.slice(-3)}`;
}

export const PhoneSchema = v.pipe(
	v.string(problem('phoneInvalid')),
	v.transform((typed) => parsePhone(typed)),
	v.string(problem('phoneInvalid')),
);
