import { MINUTE, SECOND } from '@quorate/core';
import { DataSource, MigrationExecutor } from 'typeorm';
import type { Keys } from '../crypto/keys';
import { SettingsError } from '../settings';
import type { Store } from '../store/store';
import * as entities from './entities';
import { confirmSecret } from './installation';
import * as migrations from './migrations';
import { PostgresNaming } from './naming';
import { postgresStore } from './postgres-store';

export interface Database {
	readonly store: Store;
	close(): Promise<void>;
}

export function dataSource(url: string): DataSource {
	return new DataSource({
		type: 'postgres',
		url,
		applicationName: 'quorate',
		entities: Object.values(entities),
		migrations: Object.values(migrations),
		namingStrategy: new PostgresNaming(),
		// Chooses gen_random_uuid(), which PostgreSQL has built in.
		uuidExtension: 'pgcrypto',
		installExtensions: false,
		poolSize: 10,
		connectTimeoutMS: 10 * SECOND,
		extra: {
			keepAlive: true,
			keepAliveInitialDelayMillis: 10 * SECOND,
			// Frees the locks of a process that has frozen or lost its network.
			idle_in_transaction_session_timeout: MINUTE,
			// Reading after a lock sees what its last holder wrote only at this level.
			options: '-c default_transaction_isolation=read\\ committed',
		},
	});
}

/** In one transaction under a lock, because several processes may start at once. */
function prepare(source: DataSource, keys: Keys): Promise<void> {
	return source.transaction(async (db) => {
		await db.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
		await new MigrationExecutor(source, db.queryRunner).executePendingMigrations();
		await confirmSecret(db, keys);
	});
}

/** Connects, applies pending migrations, and confirms that the secret is this database's own. */
export async function openDatabase(url: string, keys: Keys): Promise<Database> {
	const source = dataSource(url);
	await source.initialize().catch(({ message, code }: NodeJS.ErrnoException) => {
		throw new SettingsError(`DATABASE_URL cannot be connected to: ${message || code}`);
	});
	try {
		await prepare(source, keys);
	} catch (error) {
		await source.destroy();
		throw error;
	}
	return { store: postgresStore(source), close: () => source.destroy() };
}
