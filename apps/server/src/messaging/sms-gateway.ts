import { SECOND } from '@quorate/core';
import axios, { type AxiosResponse } from 'axios';
import http, { type ClientRequest, type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { isGsm } from './gsm';
import { SmsError, type SmsFault, type SmsSender } from './senders';

const TIMEOUT_MS = 8 * SECOND;

// A 504 comes from a proxy that handed the text on and then gave up waiting.
const FAULTS: Readonly<Record<number, SmsFault>> = { 429: 'busy', 503: 'busy', 504: 'unconfirmed' };

/** Keeps the template's `{gsm:…}` or its `{ucs2:…}` parts, and drops the others. */
export function templateFor(template: string, alphabet: 'gsm' | 'ucs2'): string {
	return template.replace(
		/\{(gsm|ucs2):((?:[^{}]|\{\w+\})*)\}/g,
		(_, only: string, part: string) => (only === alphabet ? part : ''),
	);
}

// One pass, so that a placeholder typed into an election's title stays text.
function fillIn(template: string, to: string, text: string): string {
	const values = { to, text, textHex: Buffer.from(text, 'utf16le').swap16().toString('hex') };
	const address = templateFor(template, isGsm(text) ? 'gsm' : 'ucs2');
	return address.replace(/\{(to|text|textHex)\}/g, (_, name: keyof typeof values) =>
		encodeURIComponent(values[name]),
	);
}

function call(url: string, timeoutMs: number): Promise<AxiosResponse<string>> {
	// A timeout looks the same before and after connecting, and only after can the text have gone.
	let hasConnected = false;
	function request(
		options: RequestOptions,
		onAnswer: (res: IncomingMessage) => void,
	): ClientRequest {
		const isSecure = options.protocol === 'https:';
		const outgoing = (isSecure ? https : http).request(options, onAnswer);
		return outgoing.on('socket', (socket) => {
			if (outgoing.reusedSocket) hasConnected = true;
			else socket.once(isSecure ? 'secureConnect' : 'connect', () => (hasConnected = true));
		});
	}

	return axios
		.get<string>(url, {
			transport: { request },
			responseType: 'text',
			signal: AbortSignal.timeout(timeoutMs),
			// A redirect to a login page must not pass for a sent text.
			maxRedirects: 0,
			validateStatus: null,
		})
		.catch((error: NodeJS.ErrnoException) => {
			const cause = error.code === 'ERR_CANCELED' ? 'timeout' : error.code;
			throw hasConnected
				? new SmsError('unconfirmed', `The gateway did not answer (${cause}).`)
				: new SmsError('refused', `The gateway could not be reached (${cause}).`);
		});
}

export function gatewaySender(
	template: string,
	successPattern?: RegExp,
	timeoutMs: number = TIMEOUT_MS,
): SmsSender {
	return {
		// No error here quotes the address or the answer: they hold the password, number and code.
		async send(to, text) {
			const { status, data } = await call(fillIn(template, to, text), timeoutMs);
			if (status < 200 || status > 299) {
				throw new SmsError(FAULTS[status] ?? 'refused', `The gateway answered ${status}.`);
			}
			if (successPattern && !successPattern.test(data)) {
				throw new SmsError('refused', "The gateway's answer did not match SMS_SUCCESS_PATTERN.");
			}
		},
	};
}
