import { PARTICIPANT_STATES } from '@quorate/core';
import { Any, IsNull, Not, type EntityManager } from 'typeorm';
import type { ParticipantFilter, ParticipantTables } from '../../store/participants';
import { containing, insertNew, LOWEST_ID, onlyRow } from '../rows';
import { selectList } from '../table';
import { Participants } from './entities';

/** One condition for each word, because only those can use the trigram index. */
const holdingEach = (words: readonly string[], firstParameter: number): string =>
	words.map((_, index) => `AND search_name LIKE $${firstParameter + index}`).join(' ');

// A page of each state, merged, so that one index serves the list with and without a state.
const pageByJoining = ({ words, oftenSearched }: ParticipantFilter): string => `
	SELECT ${selectList(Participants, 'p')}
	FROM unnest($2::text[]) wanted, LATERAL (
		SELECT * FROM participants
		WHERE roll_id = $1 AND state = wanted AND (joined_at, id) > ($3, $4)
			${oftenSearched && words.length > 0 ? 'AND often_searched' : ''} ${holdingEach(words, 6)}
		ORDER BY joined_at, id LIMIT $5
	) p
	ORDER BY p.joined_at, p.id LIMIT $5`;

const pageByName = (words: readonly string[]): string => `
	SELECT ${selectList(Participants, 'p')} FROM participants p
	WHERE roll_id = $1 AND state = 'admitted' AND often_searched AND user_id <> $2
		AND (search_name, id) > ($3, $4) ${holdingEach(words, 6)}
	ORDER BY search_name, id LIMIT $5`;

const ADMITTED_IDS = `
	SELECT id FROM participants WHERE roll_id = $1 AND state = 'admitted' ORDER BY joined_at, id`;

const YET_TO_VOTE = `
	SELECT phone FROM participants p JOIN users u ON u.id = p.user_id
	WHERE roll_id = $1 AND state = 'admitted' AND NOT has_voted AND phone IS NOT NULL`;

const NAME_NUMBERS = `
	SELECT
		(SELECT coalesce(max(name_number), 0) FROM participants WHERE roll_id = $1 AND name_key = key) AS highest,
		(SELECT true FROM participants WHERE roll_id = $1 AND name_key = key AND name_number = number) IS TRUE AS taken
	FROM unnest($2::text[], $3::integer[]) WITH ORDINALITY AS claim (key, number, turn) ORDER BY turn`;

const COPIED = `user_id, state, joined_at, display_name, search_name, name_key, name_number,
	is_listed, listed_name, selfie_id`;
const COPY = `
	WITH copied AS (
		INSERT INTO participants (id, roll_id, often_searched, has_voted, keeps_place, ${COPIED})
		SELECT gen_random_uuid(), $3, $4, false, false, ${COPIED} FROM participants
		WHERE roll_id = $1 AND state = $2 AND display_name IS NOT NULL
		ORDER BY user_id RETURNING 1
	) SELECT count(*)::integer FROM copied`;

export function participantTables(db: EntityManager): ParticipantTables {
	return {
		participants: {
			findAll: (ids) => db.findBy(Participants, { id: Any(ids) }),
			findByUsers: (rollIds, userIds) =>
				db.findBy(Participants, { rollId: Any(rollIds), userId: Any(userIds) }),
			findByReturnHashes: (rollId, hashes) =>
				db.findBy(Participants, { rollId, returnHash: Any(hashes) }),
			allOfUser: (userId) => db.findBy(Participants, { userId }),
			list(filter, { after, limit }) {
				const { rollId, state, words } = filter;
				const states = state ? [state] : PARTICIPANT_STATES;
				const start = after ? [new Date(after[0]), after[1]] : ['-infinity', LOWEST_ID];
				return db.query(pageByJoining(filter), [
					rollId,
					states,
					...start,
					limit,
					...words.map(containing),
				]);
			},
			candidates: (rollId, exceptUserId, words, { after, limit }) =>
				db.query(pageByName(words), [
					rollId,
					exceptUserId,
					...(after ?? ['', LOWEST_ID]),
					limit,
					...words.map(containing),
				]),
			admittedIds: async (rollId) =>
				(await db.query<{ id: string }[]>(ADMITTED_IDS, [rollId])).map(({ id }) => id),
			phonesYetToVote: async (electionId) =>
				(await db.query<{ phone: string }[]>(YET_TO_VOTE, [electionId])).map(({ phone }) => phone),
			count: (rollId, state) => db.countBy(Participants, { rollId, state }),
			countKeptPlaces: (rollId) =>
				db.countBy(Participants, {
					rollId,
					state: Any(['awaiting_review', 'rejected']),
					keepsPlace: true,
				}),
			nameNumbers: (rollId, claims) =>
				db.query(NAME_NUMBERS, [
					rollId,
					claims.map(({ key }) => key),
					claims.map(({ number }) => number),
				]),
			insert: async (participants) => void (await insertNew(db, Participants, participants, '')),
			copy: async (from, state, { rollId, oftenSearched }) =>
				(await onlyRow<{ count: number }>(db, COPY, [from, state, rollId, oftenSearched])).count,
			update: async (id, changes) => void (await db.update(Participants, { id }, changes)),
			remove: async (id) => void (await db.delete(Participants, { id })),
			clearReturnHashes: async (rollId) =>
				void (await db.update(
					Participants,
					{ rollId, returnHash: Not(IsNull()) },
					{ returnHash: null },
				)),
		},
		headcounts: {
			async add(rollId, { admitted = 0, waiting = 0, notJoined = 0 }) {
				if (admitted === 0 && waiting === 0 && notJoined === 0) return;
				await db.query('SELECT add_to_headcount($1, $2, $3, 0, $4)', [
					rollId,
					admitted,
					waiting,
					notJoined,
				]);
			},
		},
	};
}
