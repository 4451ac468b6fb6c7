import { DAY, HOUR } from '@quorate/core';
import type { Context } from '../context';
import type { Transaction } from '../store/store';
import { Refusal } from './refusal';

export interface Quota {
	/** What is counted and for whom. Stored only as a keyed hash. */
	readonly of: readonly string[];
	readonly max: number;
	readonly windowMs: number;
}

const daily = (max: number, ...of: string[]): Quota => ({ of, max, windowMs: DAY });
const quarterOf = (limit: number): number => Math.ceil(limit / 4);

// Each address runs out well before the phone does, so one address cannot lock a phone out.
export const QUOTAS = {
	wrongSignInCodes: (phone: string, address: string): Quota[] => [
		daily(20, 'wrong-code', phone, address),
		daily(100, 'wrong-code', phone),
	],
	codesSent: (phone: string, address: string, smsLimit: number): Quota[] => [
		daily(10, 'code', phone, address),
		daily(40, 'code', phone),
		daily(quarterOf(smsLimit), 'code-from', address),
		daily(smsLimit, 'code'),
	],
	wrongInviteCodes: (phone: string): Quota[] => [
		{ of: ['wrong-invite', phone], max: 20, windowMs: HOUR },
	],
	invitationsSent: (organizerPhone: string, smsLimit: number): Quota[] => [
		daily(quarterOf(smsLimit), 'invitation', organizerPhone),
		daily(smsLimit, 'invitation'),
	],
	electionsCreated: (phone: string): Quota[] => [daily(200, 'election', phone)],
} as const;

/** A refusal fails the transaction, so a refused request uses up nothing. A negative amount gives back. */
export async function spend(
	{ clock, keys }: Context,
	tx: Transaction,
	quotas: readonly Quota[],
	amount: number = 1,
): Promise<void> {
	const now = clock.now();
	for (const { of, max, windowMs } of quotas) {
		const { count, expiresAt } = await tx.counters.add(
			keys.hash('counter', ...of),
			amount,
			now,
			windowMs,
		);
		if (amount > 0 && count > max) {
			throw new Refusal('too_often', { retryAfterMs: expiresAt.getTime() - now.getTime() });
		}
	}
}

/** Pays for a guess first and gives back a right one, so guesses sent together cannot outrun the count. */
export async function limitGuess<T>(
	context: Context,
	tx: Transaction,
	quotas: readonly Quota[],
	guess: () => Promise<T> | T,
): Promise<T> {
	await spend(context, tx, quotas);
	const found = await guess();
	if (found) await spend(context, tx, quotas, -1);
	return found;
}
