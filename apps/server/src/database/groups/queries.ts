import type { EntityManager } from 'typeorm';
import type { GroupTables } from '../../store/groups';
import { headcountOf, insertRoll } from '../rolls/queries';
import { insertNew, LOWEST_ID } from '../rows';
import { selectList } from '../table';
import { Groups, Organizers } from './entities';
// $1 is the viewer.
const VIEWS = `
	SELECT ${selectList(Groups, 'g')}, ${headcountOf('g.id', 'g.id')} AS headcount,
		ARRAY(
			SELECT json_build_object('userId', u.id, 'displayName', u.display_name)
			FROM organizers o JOIN users u ON u.id = o.user_id
			WHERE o.group_id = g.id ORDER BY o.since, u.id
		) AS organizers,
		(SELECT json_build_object('id', id, 'state', state)
			FROM participants WHERE user_id = $1 AND roll_id = g.id) AS me
	FROM groups g`;

const PAGE_OF_OWN = `${VIEWS}
	WHERE g.id IN (
		SELECT roll_id FROM participants WHERE user_id = $1 AND state <> 'rejected'
		UNION SELECT group_id FROM organizers WHERE user_id = $1
	) AND (lower(g.name), g.id) > (lower($2), $3)
	ORDER BY lower(g.name), g.id LIMIT $4`;

export function groupTables(db: EntityManager): GroupTables {
	return {
		groups: {
			find: (where) => db.findOneBy(Groups, where),
			views: async (ids, userId) =>
				ids.length > 0 ? db.query(`${VIEWS} WHERE g.id = ANY($2)`, [userId, ids]) : [],
			listOf: (userId, { after, limit }) =>
				db.query(PAGE_OF_OWN, [userId, ...(after ?? ['', LOWEST_ID]), limit]),
			insert: (group) => insertRoll(db, Groups, group),
			update: async (id, changes) => void (await db.update(Groups, { id }, changes)),
		},
		organizers: {
			groupIdsOf: async (userId) =>
				(await db.findBy(Organizers, { userId })).map(({ groupId }) => groupId),
			add: async (organizer) => void (await insertNew(db, Organizers, [organizer])),
			remove: async (groupId, userId) => void (await db.delete(Organizers, { groupId, userId })),
		},
	};
}
