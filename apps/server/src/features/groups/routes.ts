import { GroupChangeSchema, IdSchema, NewGroupSchema } from '@quorate/core';
import { Router, type Request, type RequestHandler } from 'express';
import * as v from 'valibot';
import type { Context } from '../../context';
import { asRollOrganizer, visibleGroup } from '../../domain/access';
import { presentGroup, readGroup } from '../../domain/present-group';
import { endRole } from '../../domain/roll/leave';
import type { LockedRoll } from '../../domain/roll/lock';
import { signedIn } from '../../http/authentication';
import { parse, pathId } from '../../http/input';
import { readSlice, TextKey, toPage } from '../../http/paging';
import type { Transaction } from '../../store/store';
import { createGroup } from './create-group';
import {
	changeGroup,
	closeOnceVotesEnded,
	leaveGroup,
	makeOrganizer,
	replaceCode,
} from './manage-group';

const OrganizerBody = v.object({ participantId: IdSchema });

export function groupRoutes(context: Context): Router {
	const router = Router();
	const { store } = context;

	/** An organizer's change, answered with the group as it then is. */
	const manage =
		(change: (tx: Transaction, group: LockedRoll, req: Request) => Promise<void>): RequestHandler =>
		async (req, res) => {
			const account = await signedIn(context, req);
			const { id } = await visibleGroup(store, account, pathId(req.params.id));
			await asRollOrganizer(context, account, id, (tx, group) => change(tx, group, req));
			res.json(await readGroup(context, account, id));
		};

	router.get('/groups/:id', async (req, res) => {
		const account = await signedIn(context, req);
		res.json(
			presentGroup(context, account, await visibleGroup(store, account, pathId(req.params.id))),
		);
	});

	router.get('/groups', async (req, res) => {
		const account = await signedIn(context, req);
		const rows = await store.groups.listOf(account.id, readSlice(req.query.cursor, TextKey));
		res.json(
			toPage(
				rows,
				(row) => [row.name, row.id],
				(row) => presentGroup(context, account, row),
			),
		);
	});

	router.post('/groups', async (req, res) => {
		const account = await signedIn(context, req);
		const { id, isNew } = await createGroup(context, account, parse(NewGroupSchema, req.body));
		res.status(isNew ? 201 : 200).json(await readGroup(context, account, id));
	});

	router.post('/groups/:id/leave', async (req, res) => {
		const account = await signedIn(context, req);
		const id = pathId(req.params.id);
		await leaveGroup(context, account, id);
		res.json(await readGroup(context, account, id));
	});

	router.patch(
		'/groups/:id',
		manage((tx, group, req) => changeGroup(tx, group, parse(GroupChangeSchema, req.body))),
	);
	router.post('/groups/:id/new-code', manage(replaceCode));
	router.post('/groups/:id/close', manage(closeOnceVotesEnded));
	router.post(
		'/groups/:id/organizers',
		manage((tx, group, req) =>
			makeOrganizer(tx, group, parse(OrganizerBody, req.body).participantId),
		),
	);
	router.delete(
		'/groups/:id/organizers/:userId',
		manage((tx, group, req) => endRole(tx, group, pathId(req.params.userId))),
	);

	return router;
}
