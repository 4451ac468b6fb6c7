import {
	INVITATION_STATES,
	InviteSchema,
	ListSchema,
	TextAllSchema,
	type InvitationPage,
} from '@quorate/core';
import { Router } from 'express';
import * as v from 'valibot';
import type { Context } from '../../context';
import { asRollOrganizer, ownRoll } from '../../domain/access';
import type { Outbox } from '../../domain/outbox/outbox';
import { textAll } from '../../domain/outbox/queue';
import { signedIn } from '../../http/authentication';
import { parse, pathId, ROLL_PATHS } from '../../http/input';
import { NumberKey, readFilter, readSlice, toPage } from '../../http/paging';
import {
	inviteByLink,
	inviteByText,
	presentInvitation,
	removeInvitation,
	requirePublished,
	retryInvitation,
} from './invite';
import { listPeople, requireTextable } from './list-people';
import { dismissInvitation, pendingInvitations } from './pending';
import { remind } from './remind';

const RetryBody = v.object({ evenIfUnconfirmed: v.optional(v.boolean(), false) });

export function invitationRoutes(context: Context, outbox: Outbox): Router {
	const router = Router();
	const { store } = context;

	router.get('/invitations', async (req, res) => {
		res.json(await pendingInvitations(context, await signedIn(context, req)));
	});

	router.post('/invitations/:id/dismiss', async (req, res) => {
		await dismissInvitation(context, await signedIn(context, req), pathId(req.params.id));
		res.sendStatus(204);
	});

	for (const path of ROLL_PATHS) {
		router.get(`${path}/invitations`, async (req, res) => {
			const organizer = await signedIn(context, req);
			const rollId = pathId(req.params.id);
			const { roll } = await ownRoll(context, organizer, rollId);
			const { state, words } = readFilter(req.query, INVITATION_STATES);
			// A number is listed with its country code, and searched for with a leading zero.
			const filter = {
				rollId,
				state,
				words: words.map((word) => word.replace(/^\(?0+(?=\d)|[()]/g, '')),
			};
			const rows = await store.invitations.list(filter, readSlice(req.query.cursor, NumberKey));
			res.json({
				...toPage(
					rows,
					(row) => [row.listedAt.getTime(), row.id],
					(row) => presentInvitation(roll, row),
				),
				totals: await store.invitations.totals(rollId),
			} satisfies InvitationPage);
		});

		router.post(`${path}/invitations`, async (req, res) => {
			const organizer = await signedIn(context, req);
			const rollId = pathId(req.params.id);
			const request = parse(InviteSchema, req.body);
			const answer =
				request.channel === 'link'
					? { items: [await inviteByLink(context, organizer, rollId)] }
					: await inviteByText(context, outbox, organizer, rollId, request.phones);
			res.status(201).json(answer);
		});

		router.post(`${path}/list`, async (req, res) => {
			const organizer = await signedIn(context, req);
			const { people, text } = parse(ListSchema, req.body);
			await requireTextable(context, people, (index) => `people.${index}.phone`);
			const report = await asRollOrganizer(
				context,
				organizer,
				pathId(req.params.id),
				(tx, roll) => {
					// A draft's list shows nobody anything.
					const texting = text && roll.phase !== 'draft' ? 'as_far_as_allowed' : 'none';
					return listPeople(context, tx, roll, organizer, people, texting);
				},
			);
			outbox.wake();
			res.status(201).json(report);
		});

		router.post(`${path}/invitations/send`, async (req, res) => {
			const organizer = await signedIn(context, req);
			const { state } = parse(TextAllSchema, req.body);
			const report = await asRollOrganizer(
				context,
				organizer,
				pathId(req.params.id),
				(tx, roll) => {
					requirePublished(roll);
					return textAll(context, tx, organizer, roll.id, state);
				},
			);
			outbox.wake();
			res.status(202).json(report);
		});
	}

	router.post('/invitations/:id/retry', async (req, res) => {
		const organizer = await signedIn(context, req);
		const { evenIfUnconfirmed } = parse(RetryBody, req.body);
		res.json(
			await retryInvitation(context, outbox, organizer, pathId(req.params.id), evenIfUnconfirmed),
		);
	});

	router.delete('/invitations/:id', async (req, res) => {
		await removeInvitation(context, await signedIn(context, req), pathId(req.params.id));
		res.sendStatus(204);
	});

	router.post('/elections/:id/reminders', async (req, res) => {
		await remind(context, await signedIn(context, req), pathId(req.params.id));
		outbox.wake();
		res.status(202).json({});
	});

	return router;
}
