import type { EntityManager } from 'typeorm';
import type { AlertTables } from '../../store/alerts';
import { insertNew, newestFirst } from '../rows';
import { Alerts } from './entities';

const ALERT_ALL = `
	INSERT INTO alerts (user_id, election_id, kind, created_at)
	SELECT user_id, election_id, $2, $3 FROM participants
	WHERE election_id = $1 AND state = ANY($4) AND display_name IS NOT NULL AND ($5 OR NOT has_voted)
	ORDER BY user_id
	ON CONFLICT (user_id, election_id, kind) DO UPDATE SET read = false, created_at = $3
	WHERE alerts.created_at < $6`;

export function alertTables(db: EntityManager): AlertTables {
	return {
		alerts: {
			add: async (alerts) => void (await insertNew(db, Alerts, [...alerts])),
			async addForAll({ electionId, kind, createdAt }, who, renewBefore) {
				const states = who === 'not_rejected' ? ['admitted', 'awaiting_review'] : ['admitted'];
				await db.query(ALERT_ALL, [
					electionId,
					kind,
					createdAt,
					states,
					who !== 'not_voted',
					renewBefore,
				]);
			},
			list: (userId, slice) =>
				newestFirst(db.createQueryBuilder(Alerts, 'r').where({ userId }), 'createdAt', slice),
			countUnread: (userId) => db.countBy(Alerts, { userId, read: false }),
			markRead: async (id, userId) =>
				(await db.update(Alerts, { id, userId }, { read: true })).affected === 1,
			removeOf: async (userId) => void (await db.delete(Alerts, { userId })),
		},
	};
}
