import type { EntityManager } from 'typeorm';
import { batchedByKey } from '../../store/batched';
import type { FollowingTables } from '../../store/following';
import { headcountOf } from '../rolls/queries';

const ROLL_IDS = `
	SELECT own.id FROM (
		SELECT roll_id FROM participants WHERE user_id = $1
		UNION SELECT group_id FROM organizers WHERE user_id = $1
		UNION SELECT id FROM elections WHERE organizer_id = $1
	) own (id) LEFT JOIN elections e USING (id) LEFT JOIN groups g USING (id)
	WHERE e.status IN ('scheduled', 'open') AND e.group_id IS NULL OR g.id IS NOT NULL AND g.closed_at IS NULL
	ORDER BY e.closes_at NULLS FIRST LIMIT $2`;

const PULSES = `
	SELECT id, group_id AS "groupId", status, opens_at AS "opensAt", closes_at AS "closesAt",
		${headcountOf('e.id', 'coalesce(e.group_id, e.id)')} AS headcount,
		(SELECT final FROM results WHERE election_id = e.id) IS TRUE AS "isCounted"
	FROM elections e
	WHERE (id = ANY($1) OR group_id = ANY($1)) AND was_published AND (closed_at < $2) IS NOT TRUE`;

const GROUP_FACTS = `
	SELECT group_id AS "groupId", user_id AS "userId", 'organizer' AS fact
	FROM organizers WHERE group_id = ANY($1)
	UNION ALL SELECT roll_id, user_id, 'removed' FROM participants
	WHERE state = 'rejected' AND roll_id IN (SELECT id FROM groups WHERE id = ANY($1))
	UNION ALL SELECT id, NULL, g::text FROM groups g WHERE id = ANY($1)`;

const LAST_ALERTS = `
	SELECT (
		SELECT max(created_at) FROM alerts WHERE user_id = (SELECT user_id FROM sessions WHERE id = asked.id)
	) AS at FROM unnest($1::uuid[]) WITH ORDINALITY AS asked (id, turn) ORDER BY turn`;

export function followingTables(db: EntityManager): FollowingTables {
	const lastAlertAt = batchedByKey<string, Date | null>(async (_, sessionIds) =>
		(await db.query<{ at: Date | null }[]>(LAST_ALERTS, [sessionIds])).map(({ at }) => at),
	);
	return {
		following: {
			rollIdsOf: async (userId, limit) =>
				(await db.query<{ id: string }[]>(ROLL_IDS, [userId, limit])).map(({ id }) => id),
			pulses: (rollIds, endedBefore) => db.query(PULSES, [rollIds, endedBefore]),
			groupFacts: (rollIds) => db.query(GROUP_FACTS, [rollIds]),
			lastAlertAt: (sessionId) => lastAlertAt('', sessionId),
		},
	};
}
