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
			addForAll(alert, who, renewBefore) {
				const { electionId, kind } = alert;
				const state = who === 'not_rejected' ? ['admitted', 'awaiting_review'] : 'admitted';
				for (const { userId, displayName, hasVoted } of participants.where({ electionId, state })) {
					if (displayName === null || (who === 'not_voted' && hasVoted)) continue;
					const own = { userId, electionId, kind };
					if (alerts.find(own)?.createdAt < renewBefore)
						alerts.update(own, { ...alert, read: false });
					add([{ ...alert, userId }]);
				}
			},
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
