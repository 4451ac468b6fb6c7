import { ERRORS, SECOND } from '@quorate/core';
import type { ErrorRequestHandler } from 'express';
import type { Context } from '../context';
import { Refusal } from '../domain/refusal';

/** Express and its body parser mark the client's own faults with a status. */
function clientFault(error: unknown): Refusal | null {
	if (error instanceof Refusal) return error;
	if (error instanceof URIError) return new Refusal('not_found');
	const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
	if (status === 413) return new Refusal('too_large');
	return status < 500 ? new Refusal('invalid', { problems: { body: 'jsonInvalid' } }) : null;
}

export function answerErrors({ store, log }: Context): ErrorRequestHandler {
	return (error: unknown, req, res, _next) => {
		let refusal = clientFault(error);
		if (!refusal) {
			// The route's pattern, because the address itself can hold an invite code.
			const route = (req.route as { path: string } | undefined)?.path;
			log.error({ err: error, method: req.method, route }, 'A request failed');
			refusal = new Refusal(store.isOutage(error) ? 'unavailable' : 'internal');
		}
		const { retryAfterMs } = refusal.details;
		if (retryAfterMs) res.setHeader('Retry-After', Math.ceil(retryAfterMs / SECOND));
		res.status(ERRORS[refusal.code].status).json(refusal.body);
	};
}
