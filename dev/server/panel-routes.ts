import express, { type Express } from 'express';
import { presentUser } from '../../apps/server/src/features/accounts/profile';
import { startSession } from '../../apps/server/src/features/accounts/sessions';
import type { CapturedText } from './capturing-senders';
import type { StandInContext } from './stand-in-context';

export interface PanelState {
	readonly texts: readonly CapturedText[];
	readonly smsFails: boolean;
}

/** What the preview's panel calls. They are served by the preview, so the API has no such routes. */
export function panelRoutes(context: StandInContext): Express {
	const { sms, store } = context;
	const app = express().use('/dev', express.json());

	app.get('/dev/state', (_req, res) => {
		res.json({
			texts: sms.texts.slice(-20).reverse(),
			smsFails: sms.failsFor(''),
		} satisfies PanelState);
	});

	app.post('/dev/sms-failure', (req, res) => {
		const { on } = req.body as { on: boolean };
		sms.failsFor = () => on;
		res.json({});
	});

	app.post('/dev/sign-in', async (req, res) => {
		const { phone } = req.body as { phone: string };
		const [account] = await store.users.findByPhones([phone]);
		if (!account) {
			return void res.status(404).send(`This account was deleted. Sign up again with ${phone}.`);
		}
		const tokens = await store.transaction((tx) => startSession(context, tx, account.id));
		res.json({ ...tokens, user: presentUser(account) });
	});
	return app;
}
