import { LIMITS, SERVER_TIME_HEADER } from '@quorate/core';
import express, { type Express } from 'express';
import { addAccountRoutes } from './accounts/routes';
import { addAlertRoutes } from './alerts/routes';
import { addBallotRoutes } from './ballots/routes';
import type { Context } from './context';
import { addElectionRoutes } from './elections/routes';
import { answerErrors } from './http/answer-errors';
import { Refusal } from './http/refusal';
import { addInvitationRoutes } from './invitations/routes';
import type { Scheduler } from './lifecycle/scheduler';
import { addParticipantRoutes } from './participants/routes';
import { addResultRoutes } from './results/routes';

export function createApp(context: Context, scheduler: Scheduler): Express {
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

	// Routes are tried in order, so those that a whole hall calls at once come first.
	addBallotRoutes(app, context);
	addResultRoutes(app, context);
	addElectionRoutes(app, context, scheduler);
	addAlertRoutes(app, context);
	addParticipantRoutes(app, context);
	addAccountRoutes(app, context);
	addInvitationRoutes(app, context);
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
