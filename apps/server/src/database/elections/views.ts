import type { HomeTab } from '@quorate/core';
import type { EntityManager } from 'typeorm';
import type { ElectionTables, ElectionView } from '../../store/elections';
import { firstRow, LOWEST_ID } from '../rows';
import { selectList } from '../table';
import { Elections } from './entities';

// One statement, because every phone in the hall polls it. $1 is the viewer.
const VIEW_COLUMNS = `
	${selectList(Elections, 'e')},
	(SELECT display_name FROM users WHERE id = e.organizer_id) AS "organizerName",
	(SELECT json_build_object(
		'admitted', coalesce(sum(admitted), 0),
		'waiting', coalesce(sum(waiting), 0),
		'voted', coalesce(sum(voted), 0),
		'notJoined', (
			SELECT count(phone) FROM invitations i WHERE election_id = e.id AND NOT EXISTS (
				SELECT FROM users u JOIN participants p ON p.user_id = u.id
				WHERE u.phone = i.phone AND p.election_id = e.id AND p.state <> 'awaiting_review'))
	) FROM headcounts WHERE election_id = e.id) AS headcount,
	(SELECT json_build_object(
		'id', id, 'state', state, 'hasVoted', has_voted,
		'clientBallotId', client_ballot_id, 'receiptCode', receipt_code, 'castAt', cast_at
	) FROM participants WHERE user_id = $1 AND election_id = e.id) AS me`;

const ONE_VIEW = `SELECT ${VIEW_COLUMNS} FROM elections e WHERE e.id = $2`;

const millis = (time: string): string => `round(extract(epoch FROM ${time}) * 1000)::float8`;
const JOINED = 'participants p JOIN elections e ON e.id = p.election_id WHERE p.user_id = $1';
const ORGANIZED = 'elections e WHERE e.organizer_id = $1';
// $2 is the time.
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

const tabPage = (tab: HomeTab): string => `
	SELECT page.key AS "sortKey", ${VIEW_COLUMNS}
	FROM (
		SELECT * FROM (${TAB_ROWS[tab]}) tab (id, key)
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
): Pick<ElectionTables['elections'], 'view' | 'listTab'> {
	return {
		async view(id, userId) {
			const view = await firstRow<ElectionView>(db, ONE_VIEW, [userId, id]);
			return view && revived(view);
		},
		async listTab(userId, tab, now, { after, limit }) {
			const parameters = [userId, now, ...(after ?? [-Infinity, LOWEST_ID]), limit];
			const views = await db.query<(ElectionView & { sortKey: number })[]>(
				tabPage(tab),
				parameters,
			);
			return views.map(revived);
		},
	};
}
