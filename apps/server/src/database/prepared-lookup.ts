import type { PoolClient, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

type Lookup<Row> = (db: EntityManager, values: unknown[]) => Promise<Row | null>;

/** For the one-row reads that every phone in a hall polls: planning them costs more than running them. */
export function preparedLookup<Row extends QueryResultRow>(
	name: string,
	text: string,
): Lookup<Row> {
	return async (db, values) => {
		const runner = db.queryRunner ?? db.dataSource.createQueryRunner();
		try {
			const client = (await runner.connect()) as PoolClient;
			return (await client.query<Row>({ name, text, values })).rows[0] ?? null;
		} finally {
			if (!db.queryRunner) await runner.release();
		}
	};
}
