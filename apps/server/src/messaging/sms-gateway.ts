import { SECOND } from '@quorate/core';
import axios from 'axios';
import type { SmsSender } from './senders';

const TIMEOUT_MS = 8 * SECOND;

// One pass, so that a placeholder typed into an election's title stays text.
function fillIn(template: string, to: string, text: string): string {
	const values = { to, text, textHex: Buffer.from(text, 'utf16le').swap16().toString('hex') };
	return template.replace(/\{(to|text|textHex)\}/g, (_, name: keyof typeof values) =>
		encodeURIComponent(values[name]),
	);
}

export function gatewaySender(template: string, successPattern?: RegExp): SmsSender {
	return {
		// No error here quotes the address or the answer: they hold the password, number and code.
		async send(to, text) {
			const { status, data } = await axios
				.get<string>(fillIn(template, to, text), {
					responseType: 'text',
					signal: AbortSignal.timeout(TIMEOUT_MS),
					// A redirect to a login page must not pass for a sent text.
					maxRedirects: 0,
					validateStatus: null,
				})
				.catch(({ code }: NodeJS.ErrnoException) => {
					throw new Error(`The gateway did not answer (${code}).`);
				});
			if (status < 200 || status > 299) throw new Error(`The gateway answered ${status}.`);
			if (successPattern && !successPattern.test(data)) {
				throw new Error("The gateway's answer did not match SMS_SUCCESS_PATTERN.");
			}
		},
	};
}
