import { SECOND } from '@quorate/core';
import type { Request, RequestHandler } from 'express';
import { Refusal } from '../domain/refusal';

// Several batches' worth. With more under way, each request only makes the others slower.
const MAX_UNDER_WAY = 768;
const RETRY_MS = 5 * SECOND;

/** What a hall sends at once, and what never waits on anything but the database. */
const HALL_REQUEST =
	/^(GET \/(elections|groups|alerts|invitations|join)\b|POST \/(join|elections\/[^/]+\/ballots)$)/;

export const hasLeft = ({ socket }: Pick<Request, 'socket'>): boolean => socket.destroyed;

/** Ends the work for a client that is no longer there to be answered. */
export function requireWaiting(req: Pick<Request, 'socket'>): void {
	if (hasLeft(req)) throw new Refusal('busy');
}

/** Under overload, turns polls away at once, so that joins and ballots get through. */
export function shedPolls(): RequestHandler {
	let underWay = 0;
	return ({ method, path }, res, next) => {
		if (!HALL_REQUEST.test(`${method} ${path}`)) return next();
		const isPoll = method === 'GET' && !path.startsWith('/join');
		if (isPoll && underWay >= MAX_UNDER_WAY) throw new Refusal('busy', { retryAfterMs: RETRY_MS });
		underWay += 1;
		res.on('close', () => (underWay -= 1));
		next();
	};
}
