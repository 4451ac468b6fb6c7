import { Any, type EntityManager } from 'typeorm';
import type { MessageTables } from '../store/store';
import { Alerts, Invitations } from './entities';
import { insertNew, newestFirst } from './queries';

const ALERT_ADMITTED = `
	INSERT INTO alerts (user_id, election_id, kind, created_at)
	SELECT user_id, election_id, $2, $3 FROM participants
	WHERE election_id = $1 AND state = 'admitted' AND display_name IS NOT NULL AND ($4 OR NOT has_voted)
	ORDER BY user_id
	ON CONFLICT DO NOTHING`;

export function messageTables(db: EntityManager): MessageTables {
	return {
		invitations: {
			find: (where) => db.findOneBy(Invitations, where),
			async findByPhones(phones, electionId) {
				// Narrowed here, so that the planner never walks a large election's invitations instead.
				const rows = await db.findBy(Invitations, { phone: Any(phones) });
				return rows.filter((row) => !electionId || row.electionId === electionId);
			},
			list: (electionId, slice) =>
				newestFirst(db.createQueryBuilder(Invitations, 'r').where({ electionId }), 'sentAt', slice),
			insert: async (invitations) => void (await insertNew(db, Invitations, [...invitations])),
			update: async (where, changes) => void (await db.update(Invitations, where, changes)),
		},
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
