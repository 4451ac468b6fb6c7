import { InviteSchema, parseInviteCode, toIso, type Invitation } from '@quorate/core';
import { Router } from 'express';
import helmet from 'helmet';
import type { Context } from '../../context';
import { ownElection } from '../../domain/access';
import { signedIn } from '../../http/authentication';
import { parse, pathId } from '../../http/input';
import { NumberKey, readSlice, toPage } from '../../http/paging';
import type { InvitationRecord } from '../../store/invitations';
import { invite, retryInvitation } from './invite';
import { BROKEN_LINK_PAGE, invitePage } from './invite-page';

function presentInvitation({
	id,
	electionId,
	phone,
	channel,
	state,
	sentAt,
}: InvitationRecord): Invitation {
	return { id, electionId, phone, channel, state, sentAt: toIso(sentAt) };
}

export function invitationRoutes(context: Context): Router {
	const router = Router();
	const { store } = context;

	router.post('/elections/:id/invitations', async (req, res) => {
		const organizer = await signedIn(context, req);
		const election = await ownElection(store, organizer, pathId(req.params.id));
		const invitations = await invite(
			context,
			{ organizer, election },
			parse(InviteSchema, req.body),
		);
		res.status(201).json({ items: invitations.map(presentInvitation) });
	});

	router.get('/elections/:id/invitations', async (req, res) => {
		const { id } = await ownElection(store, await signedIn(context, req), pathId(req.params.id));
		const rows = await store.invitations.list(id, readSlice(req.query.cursor, NumberKey));
		res.json(toPage(rows, (row) => [row.sentAt.getTime(), row.id], presentInvitation));
	});

	router.post('/invitations/:id/retry', async (req, res) => {
		const organizer = await signedIn(context, req);
		res.json(presentInvitation(await retryInvitation(context, organizer, pathId(req.params.id))));
	});

	// The only answer that a browser renders, so the only one that needs all of helmet's headers.
	router.use('/i', helmet());
	router.get('/i/:code', (req, res) => {
		// Messaging apps often take the sentence's punctuation into the link.
		const code = parseInviteCode(req.params.code.replace(/\p{P}+$/u, ''));
		if (code) res.send(invitePage(context, code));
		else res.status(404).send(BROKEN_LINK_PAGE);
	});

	return router;
}
