import { SECOND } from '@quorate/core';
import { failedWith } from './failure';

export const POLL_MS = 10 * SECOND;

// Each phone has its own, so that a hall which was turned away together does not return together.
const JITTER = 1 + Math.random();

type Interval = number | false | undefined;

/** A `refetchInterval` that backs off while the server is busy, and retries a load that it turned away. */
export function pollEvery<Query extends { state: { data: unknown; error: unknown } }>(
	interval: Interval | ((query: Query) => Interval),
): (query: Query) => Interval {
	return (query) => {
		const usual = typeof interval === 'function' ? interval(query) : interval;
		const { data, error } = query.state;
		if (!failedWith(error, 'busy')) return usual;
		const pause = data === undefined ? 0 : usual || 0;
		return (pause + Math.max(error.retryAfterMs, SECOND)) * JITTER;
	};
}
