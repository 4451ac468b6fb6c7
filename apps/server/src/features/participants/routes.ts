import { PARTICIPANT_STATES } from '@quorate/core';
import { Router } from 'express';
import * as v from 'valibot';
import type { Context } from '../../context';
import { ownElection } from '../../domain/access';
import { presentElection } from '../../domain/present-election';
import { joinElection, previewElection } from '../../domain/roll/join';
import { signedIn } from '../../http/authentication';
import { parse, pathId } from '../../http/input';
import { NumberKey, readSlice } from '../../http/paging';
import { listParticipants, reviewParticipant } from './review';

const JoinBody = v.object({ code: v.string() });
const StateQuery = v.object({ state: v.optional(v.picklist(PARTICIPANT_STATES)) });

export function participantRoutes(context: Context): Router {
	const router = Router();

	router.get('/join/:code', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await previewElection(context, account, req.params.code);
		res.json(presentElection(context, account, election));
	});

	router.post('/join', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await joinElection(context, account, parse(JoinBody, req.body).code);
		res.json(presentElection(context, account, election));
	});

	router.get('/elections/:id/participants', async (req, res) => {
		const election = await ownElection(
			context.store,
			await signedIn(context, req),
			pathId(req.params.id),
		);
		const { state } = parse(StateQuery, { state: req.query.state || undefined });
		res.json(
			await listParticipants(context, election, state, readSlice(req.query.cursor, NumberKey)),
		);
	});

	for (const decision of ['admit', 'reject'] as const) {
		router.post(`/participants/:id/${decision}`, async (req, res) => {
			const account = await signedIn(context, req);
			res.json(await reviewParticipant(context, account, pathId(req.params.id), decision));
		});
	}

	return router;
}
