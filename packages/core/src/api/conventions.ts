import * as v from 'valibot';
import { toIso } from '../time';
import { problem } from './problems';

export interface Page<T> {
	readonly items: readonly T[];
	readonly nextCursor: string | null;
}

/** On every answer: the server's clock in epoch milliseconds, which countdowns follow. */
export const SERVER_TIME_HEADER = 'server-time';

export const IdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

const ZONED_TIME = /^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

function isRealTime(text: string): boolean {
	if (!ZONED_TIME.test(text) || Number.isNaN(Date.parse(text))) return false;
	// Date rolls 30 February over into March.
	const day = text.slice(0, 10);
	return toIso(day).startsWith(day);
}

export const TimeSchema = v.pipe(
	v.string(problem('timeInvalid')),
	v.check(isRealTime, problem('timeInvalid')),
);
