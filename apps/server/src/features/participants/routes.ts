import { AdmitSchema, parseInviteCode, PARTICIPANT_STATES, type Joinable } from '@quorate/core';
import { Router, type Request } from 'express';
import * as v from 'valibot';
import type { Context } from '../../context';
import { requireSelfie } from '../../domain/account';
import { knownView } from '../../domain/known-view';
import { presentElection } from '../../domain/present-election';
import { readGroup } from '../../domain/present-group';
import { Refusal } from '../../domain/refusal';
import { signedIn } from '../../http/authentication';
import { parse, pathId, ROLL_PATHS } from '../../http/input';
import { hasLeft, requireWaiting } from '../../http/overload';
import { NumberKey, readFilter, readSlice } from '../../http/paging';
import type { Account } from '../../store/accounts';
import { openDoor } from './door';
import { listParticipants } from './list-participants';
import { reviewParticipant } from './review';

const JoinBody = v.object({ code: v.string() });

export function participantRoutes(context: Context): Router {
	const router = Router();
	const arrive = openDoor(context);

	async function follow(req: Request, account: Account, typed: string): Promise<Joinable> {
		const inviteCode = parseInviteCode(typed);
		if (!inviteCode) throw new Refusal('invite_unknown');
		const { id, kind } = await arrive(inviteCode, {
			account,
			joins: req.method === 'POST',
			hasLeft: () => hasLeft(req),
		});
		requireWaiting(req);
		return kind === 'group'
			? { kind, ...(await readGroup(context, account, id)) }
			: { kind, ...presentElection(context, await knownView(context.store, id, account.id)) };
	}

	router.get('/join/:code', async (req, res) => {
		res.json(await follow(req, await signedIn(context, req), req.params.code));
	});

	router.post('/join', async (req, res) => {
		const account = await signedIn(context, req);
		const { code } = parse(JoinBody, req.body);
		requireSelfie(account);
		res.json(await follow(req, account, code));
	});

	for (const path of ROLL_PATHS) {
		router.get(`${path}/participants`, async (req, res) => {
			const organizer = await signedIn(context, req);
			const filter = {
				rollId: pathId(req.params.id),
				...readFilter(req.query, PARTICIPANT_STATES),
			};
			res.json(
				await listParticipants(context, organizer, filter, readSlice(req.query.cursor, NumberKey)),
			);
		});
	}

	for (const decision of ['admit', 'reject'] as const) {
		router.post(`/participants/:id/${decision}`, async (req, res) => {
			const account = await signedIn(context, req);
			const request = parse(AdmitSchema, req.body);
			res.json(await reviewParticipant(context, account, pathId(req.params.id), decision, request));
		});
	}

	return router;
}
