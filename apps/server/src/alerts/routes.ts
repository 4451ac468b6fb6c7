import { toIso, type Alert, type AlertPage } from '@quorate/core';
import type { IRouter } from 'express';
import type { Context } from '../context';
import { signedIn } from '../http/authentication';
import { joinedElectionIds } from '../http/election-access';
import { pathId } from '../http/input';
import { NumberKey, readSlice, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { byId } from '../store/by-id';
import type { AlertRecord, ElectionRecord } from '../store/records';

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

export function addAlertRoutes(app: IRouter, context: Context): void {
	const { store } = context;

	app.get('/alerts', async (req, res) => {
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

	app.post('/alerts/:id/read', async (req, res) => {
		const account = await signedIn(context, req);
		if (!(await store.alerts.markRead(pathId(req.params.id), account.id))) {
			throw new Refusal('not_found');
		}
		res.sendStatus(204);
	});
}
