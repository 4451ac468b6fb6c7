import { MINUTE, SECOND } from '@quorate/core';
import { Socket } from 'node:net';
import type { PoolConfig } from 'pg';
import { DataSource, MigrationExecutor } from 'typeorm';
import type { Keys } from '../crypto/keys';
import { SettingsError } from '../settings';
import type { Store } from '../store/store';
import * as entities from './entities';
import { confirmSecret } from './installation';
import * as migrations from './migrations';
import { PostgresNaming } from './naming';
import { postgresStore } from './postgres-store';

// Far longer than any one statement of a request or a count takes.
const MAX_SILENCE_MS = 30 * SECOND;

export interface Database {
	readonly store: Store;
	close(): Promise<void>;
}

export function dataSource(url: string, pool: PoolConfig = {}): DataSource {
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
			...pool,
		},
	});
}

/**
 * Keep-alive cannot tell that a proxy or a frozen database has stopped answering, and the driver's
 * `query_timeout` puts such a connection back in the pool. A destroyed one is replaced.
 */
function hangUpAfter(silenceMs: number): PoolConfig {
	return {
		stream() {
			const socket = new Socket();
			return socket.setTimeout(silenceMs, () => {
				const error = new Error('The database has stopped answering.');
				socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
			});
		},
		// A database that was only slow does not go on with work that nobody waits for.
		statement_timeout: silenceMs + SECOND,
	};
}

function connect(source: DataSource): Promise<DataSource> {
	return source.initialize().catch(({ message, code }: NodeJS.ErrnoException) => {
		throw new SettingsError(`DATABASE_URL cannot be connected to: ${message || code}`);
	});
}

/** In one transaction under a lock, because several processes may start at once. It may take any time. */
async function prepare(url: string, keys: Keys): Promise<void> {
	const source = await connect(dataSource(url));
	try {
		await source.transaction(async (db) => {
			await db.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
			await new MigrationExecutor(source, db.queryRunner).executePendingMigrations();
			await confirmSecret(db, keys);
		});
	} finally {
		await source.destroy();
	}
}

/** Connects, applies pending migrations, and confirms that the secret is this database's own. */
export async function openDatabase(
	url: string,
	keys: Keys,
	maxSilenceMs: number = MAX_SILENCE_MS,
): Promise<Database> {
	await prepare(url, keys);
	const source = await connect(dataSource(url, hangUpAfter(maxSilenceMs)));
	return { store: postgresStore(source), close: () => source.destroy() };
}
