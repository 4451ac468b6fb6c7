import { DAY, HOUR, TIMING, type ErrorCode } from '@quorate/core';
import type { Context } from '../context';
import { tellOperator } from '../messaging/tell-operator';
import type { Counter } from '../store/accounts';
import type { Transaction } from '../store/store';
import { Refusal } from './refusal';

export interface Quota {
	/** What is counted and for whom. Stored only as a keyed hash. */
	readonly of: readonly string[];
	readonly max: number;
	readonly windowMs: number;
	/** In place of `too_often`. */
	readonly refusal?: ErrorCode;
	/** What the operator is told has run out. */
	readonly reported?: string;
}

/** Where a request came from. For IPv4 the two are the same. */
export interface ClientAddress {
	readonly host: string;
	readonly range: string;
}

const daily = (max: number, ...of: string[]): Quota => ({ of, max, windowMs: DAY });

/** A share of `SMS_DAILY_LIMIT`, which only the operator can raise. */
const texts = (max: number, reported: string, ...of: string[]): Quota => ({
	...daily(Math.ceil(max), ...of),
	reported,
});

// An address and its range run out well before the phone does, so neither can lock a phone out.
export const QUOTAS = {
	wrongSignInCodes: (phone: string, { host, range }: ClientAddress): Quota[] => [
		daily(20, 'wrong-code', phone, host),
		daily(50, 'wrong-code-range', phone, range),
		daily(100, 'wrong-code', phone),
	],
	unusedCodesFrom: ({ host, range }: ClientAddress, smsLimit: number): Quota[] => [
		texts(smsLimit / 4, 'sign-in codes for one address', 'code-from', host),
		texts(smsLimit / 3, 'sign-in codes for one range of addresses', 'code-from-range', range),
	],
	unusedCodesToStrangers: (smsLimit: number): Quota[] => [
		texts(smsLimit / 2, 'sign-in codes to unknown numbers', 'code-to-stranger'),
	],
	codesSent: (phone: string, { host, range }: ClientAddress, smsLimit: number): Quota[] => [
		daily(10, 'code', phone, host),
		daily(20, 'code-range', phone, range),
		daily(40, 'code', phone),
		texts(smsLimit, 'sign-in codes', 'code'),
	],
	wrongInviteCodes: (phone: string): Quota[] => [
		{ of: ['wrong-invite', phone], max: 20, windowMs: HOUR },
	],
	invitationsSent: (organizerPhone: string, smsLimit: number): Quota[] => [
		texts(smsLimit / 4, 'invitations for one organizer', 'invitation', organizerPhone),
		texts(smsLimit, 'invitations', 'invitation'),
	],
	numbersListed: (phone: string): Quota[] => [daily(10_000, 'listed', phone)],
	reminders: (rollId: string): Quota[] => [
		{
			of: ['reminder', rollId],
			max: 1,
			windowMs: TIMING.reminderGapMs,
			refusal: 'reminded_already',
		},
	],
	groupsCreated: (phone: string): Quota[] => [daily(200, 'group', phone)],
	electionsCreated: (phone: string): Quota[] => [daily(200, 'election', phone)],
} as const;

function reportLimit(context: Context, what: string, max: number, until: Date): void {
	tellOperator(
		context,
		`Quorate has reached its daily limit of ${what}`,
		`No more than ${max} are sent until ${until.toISOString()}.`,
		'If members need more, raise SMS_DAILY_LIMIT. If strangers are using them up, set SMS_COUNTRIES.',
	);
}

const withKeys = ({ keys }: Context, quotas: readonly Quota[]): (Quota & { key: string })[] =>
	quotas.map((quota) => ({ ...quota, key: keys.hash('counter', ...quota.of) }));

/** In one statement, because a hall that signs in together queues on the counters that it shares. */
async function addTo(
	context: Context,
	tx: Transaction,
	quotas: readonly Quota[],
	amount: number,
	now: Date = context.clock.now(),
): Promise<(Quota & Counter)[]> {
	const keyed = withKeys(context, quotas);
	const counters = await tx.counters.add(keyed, amount, now);
	return keyed.flatMap((quota) =>
		counters.filter(({ key }) => key === quota.key).map((counter) => ({ ...quota, ...counter })),
	);
}

/** A refusal fails the transaction, so a refused request uses up nothing. A negative amount gives back. */
export async function spend(
	context: Context,
	tx: Transaction,
	quotas: readonly Quota[],
	amount: number = 1,
): Promise<void> {
	const now = context.clock.now();
	const counted = await addTo(context, tx, quotas, amount, now);
	for (const { count, max, expiresAt, reported, refusal = 'too_often' } of counted) {
		if (amount > 0 && count > max) {
			if (reported) reportLimit(context, reported, max, expiresAt);
			throw new Refusal(refusal, { retryAfterMs: expiresAt.getTime() - now.getTime() });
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

/** Spends as much of `wanted` as the quotas allow, and answers how much that was. */
export async function spendUpTo(
	context: Context,
	tx: Transaction,
	quotas: readonly Quota[],
	wanted: number,
): Promise<number> {
	let allowed = wanted;
	// Adding nothing locks the counters, so they stay as read.
	for (const { count, max, expiresAt, reported } of await addTo(context, tx, quotas, 0)) {
		if (reported && count + wanted > max) reportLimit(context, reported, max, expiresAt);
		allowed = Math.min(allowed, Math.max(0, max - count));
	}
	await spend(context, tx, quotas, allowed);
	return allowed;
}

/** For each quota, in one read: the refusal that spending from it would give, or null. */
export async function refusalsOf(
	context: Context,
	tx: Transaction,
	quotas: readonly Quota[],
): Promise<(Refusal | null)[]> {
	const keyed = withKeys(context, quotas);
	const counters = await tx.counters.findAll(keyed.map(({ key }) => key));
	return keyed.map(({ key, max, refusal = 'too_often' }) => {
		const spent = counters.find((counter) => counter.key === key && counter.count >= max);
		const retryAfterMs = (spent?.expiresAt.getTime() ?? 0) - context.clock.now().getTime();
		return retryAfterMs > 0 ? new Refusal(refusal, { retryAfterMs }) : null;
	});
}
