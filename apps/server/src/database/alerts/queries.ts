import { Any, type EntityManager } from 'typeorm';
import type { AlertTables, Audience } from '../../store/alerts';
import { insertNew, newestFirst } from '../rows';
import { Alerts } from './entities';

const JOINED = 'SELECT user_id FROM participants WHERE roll_id = $1 AND display_name IS NOT NULL';
const AUDIENCES: Record<Audience, string> = {
	admitted: `${JOINED} AND state = 'admitted'`,
	not_voted: `${JOINED} AND state = 'admitted' AND NOT has_voted`,
	awaiting_review: `${JOINED} AND state = 'awaiting_review'`,
	listed: `SELECT u.id FROM invitations JOIN users u USING (phone)
		WHERE roll_id = $1 AND state <> 'accepted' AND NOT is_dismissed`,
};

const RENEW = `ON CONFLICT (user_id, roll_id, kind) DO UPDATE SET read = false, created_at = excluded.created_at`;

const alertAll = (who: Audience): string => `
	INSERT INTO alerts (user_id, roll_id, kind, created_at)
	SELECT id, $1::uuid, $2, $3 FROM (${AUDIENCES[who]}) audience (id) ORDER BY id
	${RENEW} WHERE alerts.created_at < $4`;

export function alertTables(db: EntityManager): AlertTables {
	return {
		alerts: {
			add: async (alerts) => void (await insertNew(db, Alerts, alerts, RENEW)),
			async addForAll({ rollId, kind, createdAt }, who, renewBefore) {
				await db.query(alertAll(who), [rollId, kind, createdAt, renewBefore]);
			},
			list: (userId, slice) =>
				newestFirst(db.createQueryBuilder(Alerts, 'r').where({ userId }), 'createdAt', slice),
			countUnread: (userId) => db.countBy(Alerts, { userId, read: false }),
			markRead: async (userId, ids) =>
				(await db.update(Alerts, { userId, id: Any(ids) }, { read: true })).affected ?? 0,
			async markAllRead(userIds, rollId) {
				await db.update(
					Alerts,
					{ userId: Any(userIds), read: false, ...(rollId && { rollId }) },
					{ read: true },
				);
			},
			remove: async (where) => void (await db.delete(Alerts, where)),
		},
	};
}
