import { MINUTE, SIGN_IN_CODE_LENGTH, TIMING } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { randomCode } from '../../crypto/random-code';
import { limitGuess, QUOTAS, spend } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import { sendText } from '../../messaging/send-text';
import type { Transaction } from '../../store/store';

// Texts arrive late, so the code before the latest still works.
const LIVE_CODES = 2;
const MAX_WRONG_TRIES = 5;

export async function sendSignInCode(
	context: Context,
	phone: string,
	address: string,
): Promise<void> {
	const { store, keys, clock, settings } = context;
	const quotas = QUOTAS.codesSent(phone, address, settings.SMS_DAILY_LIMIT);
	const phoneHash = keys.hash('phone', phone);
	const code = randomCode(SIGN_IN_CODE_LENGTH, '0123456789');
	const id = randomUUID();

	await store.transaction(async (tx) => {
		await tx.lock('phone', phone);
		const sentAt = clock.now();
		const [latest] = await tx.signInCodes.newest(phoneHash, 1);
		const retryAfterMs = (latest?.sentAt.getTime() ?? 0) + TIMING.resendGapMs - sentAt.getTime();
		if (retryAfterMs > 0) throw new Refusal('resend_too_soon', { retryAfterMs });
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
	if ((await sendText(context, phone, text, 'sign-in')) !== 'refused') return;

	// A text that never left starts no gap and uses up no quota.
	await store.transaction(async (tx) => {
		await tx.signInCodes.remove({ id });
		await spend(context, tx, quotas, -1);
	});
	throw new Refusal('sms_failed');
}

export interface CodeAttempt {
	readonly phone: string;
	readonly code: string;
	readonly address: string;
}

/** Returns its refusal instead of throwing it, so that the transaction keeps the wrong try. */
export async function redeemCode(
	context: Context,
	tx: Transaction,
	{ phone, code, address }: CodeAttempt,
): Promise<Refusal | null> {
	const { keys, clock } = context;
	const phoneHash = keys.hash('phone', phone);
	const live = (await tx.signInCodes.newest(phoneHash, LIVE_CODES)).filter(
		({ expiresAt, wrongTries }) => expiresAt > clock.now() && wrongTries < MAX_WRONG_TRIES,
	);
	const isRight = await limitGuess(context, tx, QUOTAS.wrongSignInCodes(phone, address), () =>
		live.some(({ codeHash }) => codeHash === keys.hash('sign-in-code', phone, code)),
	);
	if (isRight) {
		await tx.signInCodes.remove({ phoneHash });
		return null;
	}

	const spent = live.some(({ wrongTries }) => wrongTries + 1 >= MAX_WRONG_TRIES);
	for (const { id, wrongTries } of live) {
		await tx.signInCodes.setWrongTries(id, spent ? MAX_WRONG_TRIES : wrongTries + 1);
	}
	const problem = spent || live.length === 0 ? 'signInCodeSpent' : 'signInCodeWrong';
	return new Refusal('wrong_code', { problems: { code: problem } });
}
