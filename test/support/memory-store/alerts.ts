import { randomUUID } from 'node:crypto';
import { sliceOf } from './data';

const JOINED = {
	admitted: { state: 'admitted' },
	not_voted: { state: 'admitted', hasVoted: false },
	awaiting_review: { state: 'awaiting_review' },
};

export function alertTables({ alerts, participants, invitations, users }) {
	function add({ createdAt, ...own }, renewBefore) {
		const earlier = alerts.find(own);
		if (earlier && !(earlier.createdAt < renewBefore)) return;
		alerts.replace(own, { id: earlier?.id ?? randomUUID(), read: false, createdAt, ...own });
	}

	function audience(rollId, who) {
		if (who !== 'listed') {
			return participants
				.where({ rollId, ...JOINED[who] })
				.filter((row) => row.displayName !== null)
				.map((row) => row.userId);
		}
		const entries = invitations.where({
			rollId,
			state: ['listed', 'sent', 'failed'],
			isDismissed: false,
		});
		return users.where({ phone: entries.flatMap(({ phone }) => phone ?? []) }).map(({ id }) => id);
	}

	return {
		alerts: {
			add: (added) => added.forEach((alert) => add(alert, Infinity)),
			addForAll: (alert, who, renewBefore) =>
				audience(alert.rollId, who).forEach((userId) => add({ ...alert, userId }, renewBefore)),
			list: (userId, slice) =>
				sliceOf(alerts.where({ userId }), (row) => +row.createdAt, slice, -1),
			countUnread: (userId) => alerts.where({ userId, read: false }).length,
			markRead(userId, id) {
				alerts.update({ id, userId }, { read: true });
				return alerts.where({ id, userId }).length;
			},
			markAllRead: (userId, rollId) =>
				alerts.update({ userId, ...(rollId && { rollId }) }, { read: true }),
			remove: (where) => alerts.remove(where),
		},
	};
}
