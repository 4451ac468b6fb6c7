import { toIso, type Alert, type AlertPage } from '@quorate/core';
import { Router } from 'express';
import type { Context } from '../../context';
import { joinedElectionIds } from '../../domain/access';
import { Refusal } from '../../domain/refusal';
import { signedIn } from '../../http/authentication';
import { pathId } from '../../http/input';
import { NumberKey, readSlice, toPage } from '../../http/paging';
import type { AlertRecord } from '../../store/alerts';
import { byId } from '../../store/by-id';
import type { ElectionRecord } from '../../store/elections';

function presentAlert(
	alert: AlertRecord,
	election: ElectionRecord | undefined,
	hasJoined: boolean,
): Alert {
	if (!election) throw new Error(`Election ${alert.electionId} is missing.`);
	return {
		...alert,
		hasJoined,
		createdAt: toIso(alert.createdAt),
		electionTitle: election.title,
		inviteCode: alert.kind === 'invite' ? election.inviteCode : null,
	};
}

export function alertRoutes(context: Context): Router {
	const router = Router();
	const { store } = context;

	router.get('/alerts', async (req, res) => {
		const account = await signedIn(context, req);
		const rows = await store.alerts.list(account.id, readSlice(req.query.cursor, NumberKey));
		const elections = byId(await store.elections.findAll(rows.map((row) => row.electionId)));
		const joined = await joinedElectionIds(store, account.id);
		const page = toPage(
			rows,
			(row) => [row.createdAt.getTime(), row.id],
			(row) => presentAlert(row, elections.get(row.electionId), joined.has(row.electionId)),
		);
		res.json({
			...page,
			unreadCount: await store.alerts.countUnread(account.id),
		} satisfies AlertPage);
	});

	router.post('/alerts/:id/read', async (req, res) => {
		const account = await signedIn(context, req);
		if (!(await store.alerts.markRead(pathId(req.params.id), account.id))) {
			throw new Refusal('not_found');
		}
		res.sendStatus(204);
	});

	return router;
}
