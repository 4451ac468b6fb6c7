import { HOUR } from '@quorate/core';
import type { Context } from '../context';

async function mailOncePerHour(
	{ mail, store, clock, settings }: Context,
	subject: string,
	paragraphs: readonly string[],
): Promise<void> {
	if (!mail) return;
	const { count } = await store.counters.add(`notice: ${subject}`, 1, clock.now(), HOUR);
	if (count > 1) return;
	const footer = `The Quorate server at ${settings.PUBLIC_URL} sends this notice at most once an hour.`;
	await mail.sendToOperator(subject, [...paragraphs, footer].join('\n\n'));
}

/** Mails the operator in the background, so that no user waits for the mail server. */
export function tellOperator(context: Context, subject: string, ...paragraphs: string[]): void {
	mailOncePerHour(context, subject, paragraphs).catch((err: unknown) =>
		context.log.error({ err }, "The operator's notice failed"),
	);
}
