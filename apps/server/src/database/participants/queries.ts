import { PARTICIPANT_STATES } from '@quorate/core';
import { Any, type EntityManager } from 'typeorm';
import type { ParticipantTables } from '../../store/participants';
import { LOWEST_ID, onlyRow } from '../rows';
import { selectList } from '../table';
import { Participants } from './entities';

// A page of each state, merged, so that one index serves the list with and without a state.
const PAGE_BY_JOINING = `
	SELECT ${selectList(Participants, 'p')}
	FROM unnest($2::text[]) wanted, LATERAL (
		SELECT * FROM participants
		WHERE election_id = $1 AND state = wanted AND (joined_at, id) > ($3, $4)
		ORDER BY joined_at, id LIMIT $5
	) p
	ORDER BY p.joined_at, p.id LIMIT $5`;

const PAGE_BY_NAME = `
	SELECT ${selectList(Participants, 'p')} FROM participants p
	WHERE election_id = $1 AND state = 'admitted' AND search_name IS NOT NULL AND user_id <> $2
		AND ($3 = '%%' OR search_name LIKE $3) AND (search_name, id) > ($4, $5)
	ORDER BY search_name, id LIMIT $6`;

const ADMITTED_IDS = `
	SELECT id FROM participants WHERE election_id = $1 AND state = 'admitted' ORDER BY joined_at, id`;

const NAME_NUMBERS = `
	SELECT coalesce(max(name_number), 0) AS highest,
		EXISTS (SELECT FROM participants WHERE election_id = $1 AND name_key = $2 AND name_number = $3) AS taken
	FROM participants WHERE election_id = $1 AND name_key = $2`;

const CLEAR_RETURN_HASHES = `
	UPDATE participants p SET return_hash = NULL
	WHERE return_hash IS NOT NULL
		AND (SELECT status FROM elections WHERE id = p.election_id) IN ('closed', 'cancelled')`;

export function participantTables(db: EntityManager): ParticipantTables {
	return {
		participants: {
			findAll: (ids) => db.findBy(Participants, { id: Any(ids) }),
			findByUsers: (electionId, userIds) =>
				db.findBy(Participants, { electionId, userId: Any(userIds) }),
			findByReturnHash: (returnHash) => db.findOneBy(Participants, { returnHash }),
			allOfUser: (userId) => db.findBy(Participants, { userId }),
			list(electionId, state, { after, limit }) {
				const states = state ? [state] : PARTICIPANT_STATES;
				const start = after ? [new Date(after[0]), after[1]] : ['-infinity', LOWEST_ID];
				return db.query(PAGE_BY_JOINING, [electionId, states, ...start, limit]);
			},
			async admittedIds(electionId) {
				return (await db.query<{ id: string }[]>(ADMITTED_IDS, [electionId])).map(({ id }) => id);
			},
			search: (electionId, exceptUserId, text, { after, limit }) =>
				db.query(PAGE_BY_NAME, [
					electionId,
					exceptUserId,
					`%${text.replace(/[\\%_]/g, '\\$&')}%`,
					...(after ?? ['', LOWEST_ID]),
					limit,
				]),
			nameNumbers: (electionId, nameKey, wanted) =>
				onlyRow(db, NAME_NUMBERS, [electionId, nameKey, wanted]),
			insert: async (participant) => void (await db.insert(Participants, participant)),
			update: async (id, changes) => void (await db.update(Participants, { id }, changes)),
			clearReturnHashes: async () => void (await db.query(CLEAR_RETURN_HASHES)),
		},
		headcounts: {
			async add(electionId, { admitted, waiting }) {
				await db.query('SELECT add_to_headcount($1, $2, $3, 0)', [electionId, admitted, waiting]);
			},
		},
	};
}
