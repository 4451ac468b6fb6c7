import { randomUUID } from 'node:crypto';
import { sliceOf } from './data';

export function alertTables({ alerts, participants }) {
	function add(added) {
		for (const { createdAt, ...identity } of added) {
			if (!alerts.find(identity)) {
				alerts.insert({ id: randomUUID(), read: false, createdAt, ...identity });
			}
		}
	}

	return {
		alerts: {
			add,
			addForAdmitted: (alert, who) =>
				add(
					participants
						.where({ electionId: alert.electionId, state: 'admitted' })
						.filter((row) => row.displayName !== null && (who === 'all' || !row.hasVoted))
						.map(({ userId }) => ({ ...alert, userId })),
				),
			list: (userId, slice) =>
				sliceOf(alerts.where({ userId }), (row) => +row.createdAt, slice, -1),
			countUnread: (userId) => alerts.where({ userId, read: false }).length,
			markRead(id, userId) {
				alerts.update({ id, userId }, { read: true });
				return alerts.find({ id, userId }) !== null;
			},
			removeOf: (userId) => alerts.remove({ userId }),
		},
	};
}
