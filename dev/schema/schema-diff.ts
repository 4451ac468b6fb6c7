import { dataSource } from '../../apps/server/src/database/data-source';
import { scratchDatabase } from '../server/local-database';

export interface SchemaDiff {
	readonly up: readonly string[];
	readonly down: readonly string[];
}

/** The statements that take a freshly migrated database to what the entities describe, and back. */
export async function schemaDiff(): Promise<SchemaDiff> {
	const database = await scratchDatabase();
	const source = dataSource(database.url);
	try {
		await source.initialize();
		await source.runMigrations();
		const { upQueries, downQueries } = await source.driver.createSchemaBuilder().log();
		return {
			up: upQueries.map(({ query }) => query),
			down: downQueries.map(({ query }) => query).reverse(),
		};
	} finally {
		if (source.isInitialized) await source.destroy();
		await database.drop();
	}
}
