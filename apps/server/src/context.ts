import type { Logger } from 'pino';
import type { Keys } from './crypto/keys';
import type { MailSender, SmsSender } from './messaging/senders';
import type { Settings } from './settings';
import type { Store } from './store/store';

export interface Clock {
	now(): Date;
}

/** Everything outside the server that it needs. Each entry point hands one to `startServer`. */
export interface Context {
	readonly store: Store;
	readonly sms: SmsSender;
	/** Null when the operator has not set up mail. */
	readonly mail: MailSender | null;
	readonly clock: Clock;
	readonly keys: Keys;
	readonly log: Logger;
	/** Holds the web app's `index.html` and `assets`. */
	readonly webAppFolder: string;
	readonly settings: Pick<
		Settings,
		| 'PUBLIC_URL'
		| 'TRUST_PROXY'
		| 'SMS_DAILY_LIMIT'
		| 'SMS_COUNTRIES'
		| 'IOS_APP_URL'
		| 'ANDROID_APP_URL'
		| 'IOS_APP_ID'
		| 'ANDROID_APP_ID'
		| 'ANDROID_CERT_SHA256'
	>;
}
