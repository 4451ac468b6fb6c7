import { HOME_TABS } from '@quorate/core';
import { Router } from 'express';
import * as v from 'valibot';
import type { Context } from '../../context';
import { visibleElection } from '../../domain/access';
import type { Scheduler } from '../../domain/lifecycle/scheduler';
import { presentElection } from '../../domain/present-election';
import { signedIn } from '../../http/authentication';
import { parse, pathId } from '../../http/input';
import { NumberKey, readSlice, toPage } from '../../http/paging';
import { ACTIONS, actOnElection } from './actions';
import { createDraft, editDraft } from './drafts';

const TabQuery = v.object({ tab: v.picklist(HOME_TABS) });

export function electionRoutes(context: Context, scheduler: Scheduler): Router {
	const router = Router();
	const { store, clock } = context;

	router.get('/elections/:id', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await visibleElection(store, account, pathId(req.params.id));
		res.json(presentElection(context, account, election));
	});

	router.get('/elections', async (req, res) => {
		const account = await signedIn(context, req);
		const { tab } = parse(TabQuery, req.query);
		const slice = readSlice(req.query.cursor, NumberKey);
		const rows = await store.elections.listTab(account.id, tab, clock.now(), slice);
		res.json(
			toPage(
				rows,
				(row) => [row.sortKey, row.id],
				(row) => presentElection(context, account, row),
			),
		);
	});

	router.post('/elections', async (req, res) => {
		const account = await signedIn(context, req);
		const { election, isNew } = await createDraft(context, account, req.body ?? {});
		res.status(isNew ? 201 : 200).json(presentElection(context, account, election));
	});

	router.patch('/elections/:id', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await editDraft(context, account, pathId(req.params.id), req.body);
		res.json(presentElection(context, account, election));
	});

	for (const [name, act] of Object.entries(ACTIONS)) {
		router.post(`/elections/:id/${name}`, async (req, res) => {
			const account = await signedIn(context, req);
			const election = await actOnElection(context, account, pathId(req.params.id), act, req.body);
			// The room is waiting for the count.
			if (election.status === 'closed') scheduler.wake();
			res.json(presentElection(context, account, election));
		});
	}

	return router;
}
