import type { EntityManager } from 'typeorm';
import type { BallotTables } from '../../store/ballots';
import { firstRow } from '../rows';
import { selectList } from '../table';
import { castQueue } from './cast-queue';
import { Results } from './entities';

// Small enough that one batch keeps other requests waiting only a few milliseconds.
const BATCH_SIZE = 1000;

const OPEN_BOX = 'DECLARE box CURSOR FOR SELECT sealed FROM sealed_ballots WHERE election_id = $1';

const INSERT_PILES = `
	INSERT INTO ballot_piles SELECT $1, * FROM json_to_recordset($2) AS (choices uuid[], count integer)`;

const REMOVE_SEALED = `
	DELETE FROM sealed_ballots WHERE election_id = $1 AND sealed <> ALL($2::bytea[])`;

const RESULT = `SELECT ${selectList(Results, 'r')} FROM results r WHERE election_id = $1`;

export function ballotTables(db: EntityManager): BallotTables {
	return {
		ballots: {
			cast: castQueue(db),
			async forEachSealed(electionId, visit) {
				await db.query(OPEN_BOX, [electionId]);
				let batch: { sealed: Buffer }[];
				do {
					batch = await db.query(`FETCH ${BATCH_SIZE} FROM box`);
					for (const { sealed } of batch) visit(sealed);
				} while (batch.length === BATCH_SIZE);
				await db.query('CLOSE box');
			},
			async addPiles(electionId, piles) {
				for (let start = 0; start < piles.length; start += BATCH_SIZE) {
					const batch = piles.slice(start, start + BATCH_SIZE);
					await db.query(INSERT_PILES, [electionId, JSON.stringify(batch)]);
				}
			},
			async removeSealed(electionId, except) {
				await db.query(REMOVE_SEALED, [electionId, except]);
			},
		},
		results: {
			find: (electionId) => firstRow(db, RESULT, [electionId]),
			save: async (result) => void (await db.upsert(Results, result, ['electionId'])),
		},
	};
}
