import type { EntityManager } from 'typeorm';
import type { AlertTables } from '../../store/alerts';
import { insertNew, newestFirst } from '../rows';
import { Alerts } from './entities';

const ALERT_ADMITTED = `
	INSERT INTO alerts (user_id, election_id, kind, created_at)
	SELECT user_id, election_id, $2, $3 FROM participants
	WHERE election_id = $1 AND state = 'admitted' AND display_name IS NOT NULL AND ($4 OR NOT has_voted)
	ORDER BY user_id
	ON CONFLICT DO NOTHING`;

export function alertTables(db: EntityManager): AlertTables {
	return {
		alerts: {
			add: async (alerts) => void (await insertNew(db, Alerts, [...alerts])),
			async addForAdmitted({ electionId, kind, createdAt }, who) {
				await db.query(ALERT_ADMITTED, [electionId, kind, createdAt, who === 'all']);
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
