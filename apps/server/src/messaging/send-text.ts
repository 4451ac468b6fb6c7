import { HOUR } from '@quorate/core';
import type { Context } from '../context';

async function tellOperator(
	{ mail, store, clock, settings }: Context,
	reason: string,
): Promise<void> {
	if (!mail) return;
	const { count } = await store.counters.add('sms-failures', 1, clock.now(), HOUR);
	if (count > 1) return;
	await mail.sendToOperator(
		'Quorate cannot send text messages',
		[
			`The Quorate server at ${settings.PUBLIC_URL} failed to send a text message.`,
			reason,
			'People cannot sign in while texts fail. Check the gateway at SMS_GATEWAY_URL.',
			'This notice is sent at most once an hour.',
		].join('\n\n'),
	);
}

/** Whether the text went out. */
export async function sendText(context: Context, to: string, text: string): Promise<boolean> {
	try {
		await context.sms.send(to, text);
		return true;
	} catch (error) {
		context.log.warn({ err: error }, 'A text message failed');
		// The user should not wait for the mail server too.
		tellOperator(context, String(error)).catch((err: unknown) =>
			context.log.error({ err }, "The operator's notice failed"),
		);
		return false;
	}
}
