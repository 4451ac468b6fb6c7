import { SECOND } from '@quorate/core';
import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../context';
import { preferGsm } from './gsm';
import { SmsError } from './senders';
import { tellOperator } from './tell-operator';

export type TextPriority = 'sign-in' | 'queued';

/** An `unconfirmed` text reached the gateway and got no answer, so it may have gone. */
export type TextOutcome = 'sent' | 'unconfirmed' | 'refused';

// With one slow last try, a code's patience must end before the app gives up on its request.
const PATIENCE_MS: Record<TextPriority, number> = { 'sign-in': 5 * SECOND, queued: 20 * SECOND };
// It does not grow, or a text that has waited long would lose every free slot to newer ones.
const PAUSE_MS = 300;

const codesUnderway = new Set<Promise<unknown>>();

function report(context: Context, error: SmsError): void {
	context.log.warn({ err: error, fault: error.fault }, 'A text message failed');
	tellOperator(
		context,
		'Quorate cannot send text messages',
		error.message,
		'People cannot sign in while texts fail. Check the gateway at SMS_GATEWAY_URL.',
	);
}

async function tryWhileBusy(
	context: Context,
	to: string,
	text: string,
	priority: TextPriority,
): Promise<TextOutcome> {
	const deadline = performance.now() + PATIENCE_MS[priority];
	const timeLeft = (): number => deadline - performance.now();
	for (;;) {
		while (priority === 'queued' && codesUnderway.size > 0 && timeLeft() > 0) {
			await Promise.allSettled(codesUnderway);
		}
		try {
			await context.sms.send(to, text);
			return 'sent';
		} catch (error) {
			if (!(error instanceof SmsError)) throw error;
			if (error.fault !== 'busy' || timeLeft() <= 0) {
				report(context, error);
				return error.fault === 'unconfirmed' ? 'unconfirmed' : 'refused';
			}
		}
		// At random, so that texts turned away together do not come back together.
		await pause(Math.min(PAUSE_MS * (0.5 + Math.random()), Math.max(timeLeft(), 0)));
	}
}

/** Tries a busy gateway again, and lets sign-in codes go first. Settles within 45 seconds. */
export function sendText(
	context: Context,
	to: string,
	text: string,
	priority: TextPriority,
): Promise<TextOutcome> {
	const sending = tryWhileBusy(context, to, preferGsm(text), priority);
	if (priority === 'sign-in') codesUnderway.add(sending);
	return sending.finally(() => codesUnderway.delete(sending));
}
