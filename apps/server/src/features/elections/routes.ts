import { HOME_TABS, type Election, type Page } from '@quorate/core';
import { Router } from 'express';
import * as v from 'valibot';
import type { Context } from '../../context';
import { organizesGroup, visibleElection, visibleGroup } from '../../domain/access';
import type { Scheduler } from '../../domain/lifecycle/scheduler';
import { presentElection } from '../../domain/present-election';
import { Refusal } from '../../domain/refusal';
import { signedIn } from '../../http/authentication';
import { parse, pathId } from '../../http/input';
import { NumberKey, readSlice, toPage } from '../../http/paging';
import type { SortedView } from '../../store/elections';
import { ACTIONS, actOnElection } from './actions';
import { createDraft, editDraft } from './drafts';

const TabQuery = v.object({ tab: v.picklist(HOME_TABS) });

export function electionRoutes(context: Context, scheduler: Scheduler): Router {
	const router = Router();
	const { store, clock } = context;
	const pageOf = (rows: readonly SortedView[]): Page<Election> =>
		toPage(
			rows,
			(row) => [row.sortKey, row.id],
			(row) => presentElection(context, row),
		);

	router.get('/elections/:id', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await visibleElection(store, account, pathId(req.params.id));
		res.json(presentElection(context, election));
	});

	router.get('/elections', async (req, res) => {
		const account = await signedIn(context, req);
		const { tab } = parse(TabQuery, req.query);
		const slice = readSlice(req.query.cursor, NumberKey);
		res.json(pageOf(await store.elections.listTab(account.id, tab, clock.now(), slice)));
	});

	router.get('/groups/:id/elections', async (req, res) => {
		const account = await signedIn(context, req);
		const group = await visibleGroup(store, account, pathId(req.params.id));
		const withDrafts = organizesGroup(account, group);
		if (!withDrafts && group.me?.state !== 'admitted') throw new Refusal('not_admitted');
		const slice = readSlice(req.query.cursor, NumberKey);
		const of = { groupId: group.id, withDrafts };
		res.json(pageOf(await store.elections.listGroup(account.id, of, clock.now(), slice)));
	});

	router.post('/elections', async (req, res) => {
		const account = await signedIn(context, req);
		const { election, isNew } = await createDraft(context, account, req.body ?? {});
		res.status(isNew ? 201 : 200).json(presentElection(context, election));
	});

	router.patch('/elections/:id', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await editDraft(context, account, pathId(req.params.id), req.body);
		res.json(presentElection(context, election));
	});

	for (const [name, act] of Object.entries(ACTIONS)) {
		router.post(`/elections/:id/${name}`, async (req, res) => {
			const account = await signedIn(context, req);
			const election = await actOnElection(context, account, pathId(req.params.id), act, req.body);
			// The room is waiting for the count.
			if (election.status === 'closed') scheduler.wake();
			res.json(presentElection(context, election));
		});
	}

	return router;
}
