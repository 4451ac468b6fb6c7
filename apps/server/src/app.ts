import { LIMITS, SERVER_TIME_HEADER } from '@quorate/core';
import express, { type Express } from 'express';
import type { Context } from './context';
import type { Scheduler } from './domain/lifecycle/scheduler';
import type { Outbox } from './domain/outbox/outbox';
import { Refusal } from './domain/refusal';
import { accountRoutes } from './features/accounts/routes';
import { alertRoutes } from './features/alerts/routes';
import { ballotRoutes } from './features/ballots/routes';
import { electionRoutes } from './features/elections/routes';
import { followingRoutes } from './features/following/routes';
import { Watcher } from './features/following/watcher';
import { groupRoutes } from './features/groups/routes';
import { invitationRoutes } from './features/invitations/routes';
import { participantRoutes } from './features/participants/routes';
import { resultRoutes } from './features/results/routes';
import { webAppRoutes } from './features/web-app/routes';
import { answerErrors } from './http/answer-errors';
import { boundInput } from './http/bound-input';
import { shedPolls } from './http/overload';

/** What works beside the requests. */
export interface Background {
	readonly scheduler: Scheduler;
	readonly outbox: Outbox;
	readonly watcher: Watcher;
}

export function createApp(context: Context, { scheduler, outbox, watcher }: Background): Express {
	const app = express();
	app.set('trust proxy', context.settings.TRUST_PROXY);
	app.disable('x-powered-by');
	app.disable('etag');

	app.use((_req, res, next) => {
		res.setHeader('Cache-Control', 'no-store');
		res.setHeader('X-Content-Type-Options', 'nosniff');
		res.setHeader(SERVER_TIME_HEADER, context.clock.now().getTime());
		next();
	});
	app.use(express.json({ limit: LIMITS.jsonBytes }));
	app.use(boundInput);
	app.use(shedPolls());

	// Routes are tried in order, so those that a whole hall calls at once come first.
	app.use(ballotRoutes(context));
	app.use(followingRoutes(context, watcher));
	app.use(resultRoutes(context));
	app.use(electionRoutes(context, scheduler));
	app.use(alertRoutes(context));
	app.use(participantRoutes(context));
	app.use(groupRoutes(context));
	app.use(accountRoutes(context));
	app.use(invitationRoutes(context, outbox));
	app.use(webAppRoutes(context));
	app.get('/health', async (_req, res) => {
		await context.store.ping().catch(() => {
			throw new Refusal('unavailable');
		});
		res.json({ status: 'ok' });
	});

	app.use(() => {
		throw new Refusal('not_found');
	});
	app.use(answerErrors(context));
	return app;
}
