import {
	getCountries,
	getCountryCallingCode,
	isSupportedCountry,
	parsePhoneNumberFromString,
	type CountryCode,
} from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';
import * as v from 'valibot';
import { problem, type Problem } from '../api/problems';
import { plainCharacters } from '../text/text';

export { getCountries, getCountryCallingCode, isSupportedCountry, type CountryCode };

// Address books still hold Mexican mobiles with their former 1, and Brazilian ones without the 9.
function renumbered(e164: string): string | null {
	const current = e164
		.replace(/^\+521(?=\d{10}$)/, '+52')
		.replace(/^\+55\d\d(?=[6-9]\d{7}$)/, (start) => `${start}9`);
	return current === e164 ? null : parsePhone(current);
}

/** The E.164 form of a typed number, or null. Without a country the number must start with +. */
export function parsePhone(typed: string, country?: CountryCode): string | null {
	const phone = parsePhoneNumberFromString(plainCharacters(typed), country);
	if (!phone) return null;
	if (!phone.isValid()) return renumbered(phone.number);
	// An Argentine mobile is written both with and without its 9, and texts need the 9.
	if (phone.country === 'AR' && !phone.nationalNumber.startsWith('9')) {
		return parsePhone(`+549${phone.nationalNumber}`) ?? phone.number;
	}
	return phone.number;
}

/** Why a valid number is no ordinary mobile, or null if it may be one. */
export function untextable(e164: string): Problem | null {
	const phone = parsePhoneNumberFromString(e164);
	if (!phone?.isValid()) return 'phoneInvalid';
	const type = phone.getType();
	if (type === 'FIXED_LINE') return 'phoneLandline';
	if (type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE') return 'phonePremium';
	return phone.isNonGeographic() ? 'phoneSatellite' : null;
}

export function countryOfPhone(e164: string): CountryCode | undefined {
	return parsePhoneNumberFromString(e164)?.country;
}

/** Whether this is the country that people mean by its calling code, which others may share. */
export function leadsCallingCode(country: CountryCode): boolean {
	return metadata.country_calling_codes[getCountryCallingCode(country)]?.[0] === country;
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
