import type { DestinationStream } from 'pino';
import type { Context } from '../../apps/server/src/context';
import { deriveKeys } from '../../apps/server/src/crypto/keys';
import { createLog } from '../../apps/server/src/log';
import type { Store } from '../../apps/server/src/store/store';
import { CapturingMail, CapturingSms } from './capturing-senders';
import { MovableClock } from './movable-clock';

export const DEV_SECRET = 'a secret for development and tests, and for nothing else';
export const DEV_KEYS = deriveKeys(DEV_SECRET);

export interface StandInContext extends Context {
	readonly sms: CapturingSms;
	readonly mail: CapturingMail;
	readonly clock: MovableClock;
}

export function standInContext(
	store: Store,
	settings: Partial<Context['settings']>,
	logTo?: DestinationStream,
): StandInContext {
	return {
		store,
		keys: DEV_KEYS,
		sms: new CapturingSms(),
		mail: new CapturingMail(),
		clock: new MovableClock(),
		log: createLog(logTo),
		// Unbuilt, so it gives the page without the app. The preview shows the app.
		webAppFolder: 'apps/web',
		settings: {
			PUBLIC_URL: 'https://vote.example.org',
			TRUST_PROXY: 0,
			SMS_DAILY_LIMIT: 20_000,
			...settings,
		},
	};
}
