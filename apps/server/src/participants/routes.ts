import { PARTICIPANT_STATES } from '@quorate/core';
import type { IRouter } from 'express';
import * as v from 'valibot';
import type { Context } from '../context';
import { signedIn } from '../http/authentication';
import { ownElection } from '../http/election-access';
import { parse, pathId } from '../http/input';
import { NumberKey, readSlice } from '../http/paging';
import { presentElection } from '../http/present-election';
import { joinElection, previewElection } from './join';
import { listParticipants, reviewParticipant } from './review';

const JoinBody = v.object({ code: v.string() });
const StateQuery = v.object({ state: v.optional(v.picklist(PARTICIPANT_STATES)) });

export function addParticipantRoutes(app: IRouter, context: Context): void {
	app.get('/join/:code', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await previewElection(context, account, req.params.code);
		res.json(presentElection(context, account, election));
	});

	app.post('/join', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await joinElection(context, account, parse(JoinBody, req.body).code);
		res.json(presentElection(context, account, election));
	});

	app.get('/elections/:id/participants', async (req, res) => {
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
		app.post(`/participants/:id/${decision}`, async (req, res) => {
			const account = await signedIn(context, req);
			res.json(await reviewParticipant(context, account, pathId(req.params.id), decision));
		});
	}
}
