import type { EntityManager } from 'typeorm';
import type { BallotTables } from '../store/store';
import { castQueue } from './cast-queue';
import { Results, selectList } from './entities';
import { firstRow, LOWEST_ID } from './queries';

const PILES_PER_INSERT = 1000;

const SEALED_BATCH = `
	SELECT id, sealed FROM sealed_ballots WHERE election_id = $1 AND id > $2 ORDER BY id LIMIT $3`;

const INSERT_PILES = `
	INSERT INTO ballot_piles SELECT $1, * FROM json_to_recordset($2) AS (choices uuid[], count integer)`;

const RESULT = `SELECT ${selectList(Results, 'r')} FROM results r WHERE election_id = $1`;

export function ballotTables(db: EntityManager): BallotTables {
	return {
		ballots: {
			cast: castQueue(db),
			listSealed: (electionId, afterId, limit) =>
				db.query(SEALED_BATCH, [electionId, afterId ?? LOWEST_ID, limit]),
			async replaceSealedWith(electionId, piles) {
				for (let start = 0; start < piles.length; start += PILES_PER_INSERT) {
					const batch = piles.slice(start, start + PILES_PER_INSERT);
					await db.query(INSERT_PILES, [electionId, JSON.stringify(batch)]);
				}
				await db.query('DELETE FROM sealed_ballots WHERE election_id = $1', [electionId]);
			},
		},
		results: {
			find: (electionId) => firstRow(db, RESULT, [electionId]),
			save: async (result) => void (await db.upsert(Results, result, ['electionId'])),
		},
	};
}
