import { toIso, type Alert, type AlertKind, type AlertPage } from '@quorate/core';
import type { Context } from '../../context';
import { groupIdsAmong } from '../../domain/roll/roll';
import { toPage } from '../../http/paging';
import type { Account } from '../../store/accounts';
import type { AlertRecord } from '../../store/alerts';
import { byId } from '../../store/by-id';
import type { Slice } from '../../store/slice';
// What a vote settles. Casting is kept to one statement, so they are marked read when next listed.
const BEFORE_VOTING: readonly AlertKind[] = ['invite', 'admitted', 'opened', 'closing_soon'];

export async function listAlerts(
	{ store }: Context,
	account: Account,
	slice: Slice,
): Promise<AlertPage> {
	const rows = await store.alerts.list(account.id, slice);
	const rollIds = rows.map(({ rollId }) => rollId);
	const elections = byId(await store.elections.findAll(rollIds));
	const groups = byId(await store.groups.views(groupIdsAmong(rollIds, elections), null));
	const own = new Map(
		(await store.participants.findByUsers(rollIds, [account.id])).map((row) => [row.rollId, row]),
	);

	const isSettled = ({ kind, rollId }: AlertRecord): boolean =>
		BEFORE_VOTING.includes(kind) && own.get(rollId)?.hasVoted === true;
	const settledIds = rows.filter((row) => !row.read && isSettled(row)).map(({ id }) => id);
	if (settledIds.length > 0) await store.alerts.markRead(account.id, settledIds);

	function present(row: AlertRecord): Alert {
		const { rollId, ...alert } = row;
		const election = elections.get(rollId);
		const group = groups.get(election?.groupId ?? rollId);
		const state = own.get(rollId)?.state;
		// A group's code can be replaced to shut people out, so it goes only to those still welcome.
		const getsCode = alert.kind === 'invite' && (!group || !state || state === 'admitted');
		return {
			...alert,
			read: alert.read || isSettled(row),
			createdAt: toIso(alert.createdAt),
			electionId: election?.id ?? null,
			electionTitle: election?.title ?? null,
			groupId: group?.id ?? null,
			groupName: group?.name ?? null,
			inviteCode: getsCode ? ((group ?? election)?.inviteCode ?? null) : null,
			hasJoined: state !== undefined,
		};
	}
	return {
		...toPage(rows, (row) => [row.createdAt.getTime(), row.id], present),
		unreadCount: await store.alerts.countUnread(account.id),
	};
}
