import { IdSchema } from '@quorate/core';
import { Router } from 'express';
import * as v from 'valibot';
import type { Context } from '../../context';
import { Refusal } from '../../domain/refusal';
import { signedIn } from '../../http/authentication';
import { parse, pathId } from '../../http/input';
import { NumberKey, readSlice } from '../../http/paging';
import { listAlerts } from './list-alerts';

const AboutBody = v.object({ electionId: v.nullish(IdSchema), groupId: v.nullish(IdSchema) });

export function alertRoutes(context: Context): Router {
	const router = Router();
	const { store } = context;

	router.get('/alerts', async (req, res) => {
		const account = await signedIn(context, req);
		res.json(await listAlerts(context, account, readSlice(req.query.cursor, NumberKey)));
	});

	router.post('/alerts/read', async (req, res) => {
		const account = await signedIn(context, req);
		const { electionId, groupId } = parse(AboutBody, req.body);
		await store.alerts.markAllRead([account.id], electionId ?? groupId ?? undefined);
		res.sendStatus(204);
	});

	router.post('/alerts/:id/read', async (req, res) => {
		const account = await signedIn(context, req);
		if (!(await store.alerts.markRead(account.id, [pathId(req.params.id)]))) {
			throw new Refusal('not_found');
		}
		res.sendStatus(204);
	});

	return router;
}
