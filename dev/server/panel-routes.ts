import express, { type Express } from 'express';
import { signInByText } from '../samples/api-client';
import type { CapturedText, CapturingSms } from './capturing-senders';

export interface PanelState {
	readonly texts: readonly CapturedText[];
	readonly smsFails: boolean;
}

/** What the preview's panel calls. They are served by the preview, so the API has no such routes. */
export function panelRoutes(apiUrl: string, sms: CapturingSms): Express {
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
		await signInByText(apiUrl, sms, phone).then(
			({ signIn }) => res.json(signIn),
			(error: Error) => res.status(400).send(error.message),
		);
	});
	return app;
}
