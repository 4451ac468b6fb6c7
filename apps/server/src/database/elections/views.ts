import type { HomeTab } from '@quorate/core';
import type { EntityManager } from 'typeorm';
import { batchedByKey } from '../../store/batched';
import type { ElectionTables, ElectionView, SortedView } from '../../store/elections';
import type { Slice } from '../../store/slice';
import { headcountOf } from '../rolls/queries';
import { LOWEST_ID } from '../rows';
import { selectList } from '../table';
import { Elections } from './entities';

const ROLL = 'coalesce(e.group_id, e.id)';
const VOTERS = `CASE e.status WHEN 'draft' THEN ${ROLL} ELSE e.id END`;

// One statement, because every phone in the hall polls it.
const viewColumns = (viewer: string): string => `
	${selectList(Elections, 'e')},
	(SELECT display_name FROM users WHERE id = e.organizer_id) AS "organizerName",
	(SELECT json_build_object(
		'id', id, 'name', name, 'inviteCode', invite_code,
		'listedOnly', listed_only, 'requireReview', require_review
	) FROM groups WHERE id = e.group_id) AS group,
	${headcountOf(VOTERS, ROLL)} AS headcount,
	((e.organizer_id = ${viewer}
		OR (SELECT true FROM organizers WHERE group_id = e.group_id AND user_id = ${viewer})
	) IS TRUE) AS "canManage",
	(SELECT state FROM participants WHERE user_id = ${viewer} AND roll_id = e.group_id) AS "stateInGroup",
	(SELECT json_build_object(
		'id', id, 'state', state, 'hasVoted', has_voted,
		'clientBallotId', client_ballot_id, 'receiptCode', receipt_code, 'castAt', cast_at
	) FROM participants WHERE user_id = ${viewer} AND roll_id = e.id) AS me`;

const VIEWS_OF_ONE = `
	SELECT ${viewColumns('viewer.id')}
	FROM elections e, unnest($2::uuid[]) WITH ORDINALITY AS viewer (id, turn)
	WHERE e.id = $1 ORDER BY viewer.turn`;

// In a list, $1 is the viewer and $2 the time.
const millis = (time: string): string => `round(extract(epoch FROM ${time}) * 1000)::float8`;
const JOINED = 'participants p JOIN elections e ON e.id = p.roll_id WHERE p.user_id = $1';
const ORGANIZED = `elections e WHERE (
	e.organizer_id = $1 OR e.group_id = ANY(ARRAY(SELECT group_id FROM organizers WHERE user_id = $1)))`;
const UNFINISHED = `(e.status = 'draft' OR e.status IN ('scheduled', 'open') AND e.closes_at > $2)`;
// Larger than any time in milliseconds: adding it sorts last, and subtracting from it reverses.
const FAR = '1e15';
const LATEST_END_FIRST = `${FAR} - ${millis('coalesce(e.closed_at, e.closes_at)')}`;

const TAB_ROWS: Record<HomeTab, string> = {
	to_vote: `
		SELECT e.id, p.has_voted::int * ${FAR} + ${millis('e.closes_at')}
		FROM ${JOINED} AND p.state <> 'rejected' AND ${UNFINISHED}`,
	organizing: `
		SELECT e.id, ${FAR} - ${millis('e.created_at')} FROM ${ORGANIZED} AND ${UNFINISHED}`,
	finished: `
		SELECT e.id, ${LATEST_END_FIRST} FROM ${JOINED} AND (p.state = 'rejected' OR NOT ${UNFINISHED})
		UNION SELECT e.id, ${LATEST_END_FIRST} FROM ${ORGANIZED} AND NOT ${UNFINISHED}`,
};

// Those under way by their opening, then the drafts as they were written, then the ended.
const GROUP_ROWS = `
	SELECT e.id, CASE
		WHEN e.status = 'draft' THEN ${FAR} / 4 + ${millis('e.created_at')}
		WHEN ${UNFINISHED} THEN ${millis('coalesce(e.opened_at, e.opens_at)')}
		ELSE ${LATEST_END_FIRST} END
	FROM elections e WHERE e.group_id = $6 AND (e.was_published OR $7)`;

const pageOf = (rows: string): string => `
	SELECT page.key AS "sortKey", ${viewColumns('$1::uuid')}
	FROM (
		SELECT * FROM (${rows}) list (id, key)
		WHERE (key, id) > ($3, $4) ORDER BY key, id LIMIT $5
	) page JOIN elections e ON e.id = page.id
	ORDER BY page.key, page.id`;

/** JSON gives the stub's time as text. */
function revived<View extends ElectionView>(view: View): View {
	const { me } = view;
	return me?.castAt ? { ...view, me: { ...me, castAt: new Date(me.castAt) } } : view;
}

export function electionViews(
	db: EntityManager,
): Pick<ElectionTables['elections'], 'view' | 'listTab' | 'listGroup'> {
	async function page(
		rows: string,
		userId: string,
		now: Date,
		{ after, limit }: Slice,
		...more: unknown[]
	): Promise<SortedView[]> {
		const parameters = [userId, now, ...(after ?? [-Infinity, LOWEST_ID]), limit, ...more];
		return (await db.query<SortedView[]>(pageOf(rows), parameters)).map(revived);
	}
	return {
		view: batchedByKey<string | null, ElectionView | null>(async (id, userIds) => {
			const views = (await db.query<ElectionView[]>(VIEWS_OF_ONE, [id, userIds])).map(revived);
			return userIds.map((_, turn) => views[turn] ?? null);
		}),
		listTab: (userId, tab, now, slice) => page(TAB_ROWS[tab], userId, now, slice),
		listGroup: (userId, { groupId, withDrafts }, now, slice) =>
			page(GROUP_ROWS, userId, now, slice, groupId, withDrafts),
	};
}
