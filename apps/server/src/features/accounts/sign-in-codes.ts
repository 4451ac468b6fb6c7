import { MINUTE, SIGN_IN_CODE_LENGTH, TIMING } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { randomCode } from '../../crypto/random-code';
import { limitGuess, QUOTAS, spend, type ClientAddress, type Quota } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import { sendText, type TextOutcome } from '../../messaging/send-text';
import { whyNotTexted } from '../../messaging/why-not-texted';
import type { SignInCodeRecord } from '../../store/accounts';
import type { Tables, Transaction } from '../../store/store';

const MAX_WRONG_TRIES = 5;

async function hasAccount(tables: Tables, phone: string): Promise<boolean> {
	return (await tables.users.findByPhones([phone])).length > 0;
}

/** What a code counts against only until it signs someone in, so that a hall never runs out. */
async function quotasUntilUsed(
	{ settings }: Context,
	tables: Tables,
	phone: string,
	address: ClientAddress,
): Promise<Quota[]> {
	const isExpected =
		(await hasAccount(tables, phone)) ||
		(await tables.invitations.findByPhones([phone])).length > 0;
	return [
		...QUOTAS.unusedCodesFrom(address, settings.SMS_DAILY_LIMIT),
		...(isExpected ? [] : QUOTAS.unusedCodesToStrangers(settings.SMS_DAILY_LIMIT)),
	];
}

function requireResendGap(earlier: readonly SignInCodeRecord[], now: Date): void {
	for (const { sentAt } of earlier) {
		const ageMs = now.getTime() - sentAt.getTime();
		// A code from far in the future means that the clock stepped back.
		if (Math.abs(ageMs) < TIMING.resendGapMs) {
			throw new Refusal('resend_too_soon', { retryAfterMs: TIMING.resendGapMs - ageMs });
		}
	}
}

export async function sendSignInCode(
	context: Context,
	phone: string,
	address: ClientAddress,
): Promise<Exclude<TextOutcome, 'refused'>> {
	const { store, keys, clock, settings } = context;
	const problem = whyNotTexted(context, phone);
	if (problem && !(await hasAccount(store, phone))) {
		throw new Refusal('invalid', { problems: { phone: problem } });
	}
	const quotas = [
		...(await quotasUntilUsed(context, store, phone, address)),
		...QUOTAS.codesSent(phone, address, settings.SMS_DAILY_LIMIT),
	];
	const phoneHash = keys.hash('phone', phone);
	const code = randomCode(SIGN_IN_CODE_LENGTH, '0123456789');
	const id = randomUUID();

	await store.transaction(async (tx) => {
		await tx.lock('phone', phone);
		const sentAt = clock.now();
		requireResendGap(await tx.signInCodes.findAll([phoneHash]), sentAt);
		await tx.signInCodes.insert({
			id,
			phoneHash,
			codeHash: keys.hash('sign-in-code', phone, code),
			wrongTries: 0,
			sentAt,
			expiresAt: new Date(sentAt.getTime() + TIMING.signInCodeLifeMs),
		});
		await spend(context, tx, quotas);
	});

	const text = `${code} is your Quorate sign-in code. It expires in ${TIMING.signInCodeLifeMs / MINUTE} minutes.`;
	const outcome = await sendText(context, phone, text, 'sign-in');
	if (outcome !== 'refused') return outcome;

	// A text that certainly never left starts no gap and uses up no quota.
	await store.transaction(async (tx) => {
		await tx.lock('phone', phone);
		await tx.signInCodes.remove({ id });
		await spend(context, tx, quotas, -1);
	});
	throw new Refusal('sms_failed');
}

export interface CodeAttempt {
	readonly phone: string;
	readonly code: string;
	readonly address: ClientAddress;
	/** The caller's own secret, with which it can repeat a sign-in whose reply was lost. */
	readonly attemptId?: string;
}

/** Returns its refusal instead of throwing it, so that the transaction keeps the wrong try. */
export async function redeemCode(
	context: Context,
	tx: Transaction,
	{ phone, code, address, attemptId = randomUUID() }: CodeAttempt,
): Promise<Refusal | null> {
	const { keys, clock } = context;
	const phoneHash = keys.hash('phone', phone);
	// A used code is filed where only the attempt that used it will look.
	const attemptHash = keys.hash('phone', phone, attemptId);
	const live = (await tx.signInCodes.findAll([phoneHash, attemptHash])).filter(
		({ expiresAt, wrongTries }) => expiresAt > clock.now() && wrongTries < MAX_WRONG_TRIES,
	);
	// With nothing to guess there is nothing to count, or anyone could lock a number out for free.
	if (live.length === 0) {
		return new Refusal('wrong_code', { problems: { code: 'signInCodeSpent' } });
	}

	const match = await limitGuess(context, tx, QUOTAS.wrongSignInCodes(phone, address), () =>
		live.find(({ codeHash }) => codeHash === keys.hash('sign-in-code', phone, code)),
	);
	if (match?.phoneHash === phoneHash) {
		const unused = live.filter((record) => record.phoneHash === phoneHash).length;
		await spend(context, tx, await quotasUntilUsed(context, tx, phone, address), -unused);
		await tx.signInCodes.remove({ phoneHash });
		await tx.signInCodes.insert({ ...match, phoneHash: attemptHash });
	}
	if (match) return null;

	const spent = live.some(({ wrongTries }) => wrongTries + 1 >= MAX_WRONG_TRIES);
	for (const { id, wrongTries } of live) {
		await tx.signInCodes.setWrongTries(id, spent ? MAX_WRONG_TRIES : wrongTries + 1);
	}
	const problem = spent ? 'signInCodeSpent' : 'signInCodeWrong';
	return new Refusal('wrong_code', { problems: { code: problem } });
}
