import { countryOfPhone, untextable, type Problem } from '@quorate/core';
import type { Context } from '../context';

/** Why this server texts no such number. Callers let a number through that has an account. */
export function whyNotTexted({ settings }: Context, phone: string): Problem | null {
	const country = countryOfPhone(phone);
	const isServed = settings.SMS_COUNTRIES?.some((named) => named === country) ?? true;
	return untextable(phone) ?? (isServed ? null : 'phoneCountry');
}
