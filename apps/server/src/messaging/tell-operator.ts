import { HOUR } from '@quorate/core';
import type { Context } from '../context';

async function tellOncePerHour(
	{ mail, log, store, clock, settings }: Context,
	subject: string,
	paragraphs: readonly string[],
): Promise<void> {
	const counter = { key: `notice: ${subject}`, windowMs: HOUR };
	const [told] = await store.counters.add([counter], 1, clock.now());
	if (told?.count !== 1) return;
	log.warn(subject);
	const footer = `The Quorate server at ${settings.PUBLIC_URL} sends this notice at most once an hour.`;
	await mail?.sendToOperator(subject, [...paragraphs, footer].join('\n\n'));
}

/** Logs and mails each subject once an hour, in the background so that no user waits for it. */
export function tellOperator(context: Context, subject: string, ...paragraphs: string[]): void {
	tellOncePerHour(context, subject, paragraphs).catch((err: unknown) =>
		context.log.error({ err }, "The operator's notice failed"),
	);
}
