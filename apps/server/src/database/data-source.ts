import { MINUTE, SECOND } from '@quorate/core';
import { DataSource, MigrationExecutor } from 'typeorm';
import type { Keys } from '../crypto/keys';
import { SettingsError } from '../settings';
import type { Store } from '../store/store';
import { RefreshTokens, Selfies, Sessions, SignInCodes, Users } from './accounts/entities';
import { Alerts } from './alerts/entities';
import { Results } from './ballots/entities';
import { Elections, Jobs } from './elections/entities';
import { Invitations } from './invitations/entities';
import { CreateSchema } from './migrations/1799366400000-create-schema';
import { Participants } from './participants/entities';
import { postgresStore } from './postgres-store';
import { firstRow } from './rows';

const ENTITIES = [
	Users,
	Selfies,
	SignInCodes,
	Sessions,
	RefreshTokens,
	Elections,
	Jobs,
	Participants,
	Results,
	Invitations,
	Alerts,
];

export interface Database {
	readonly store: Store;
	close(): Promise<void>;
}

/** In one transaction under a lock, because several processes may start at once. */
function prepare(source: DataSource, keys: Keys): Promise<void> {
	return source.transaction(async (db) => {
		await db.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
		await new MigrationExecutor(source, db.queryRunner).executePendingMigrations();

		const secretCheck = [keys.hash('secret-check')];
		await db.query(
			'INSERT INTO installation (secret_check) VALUES ($1) ON CONFLICT DO NOTHING',
			secretCheck,
		);
		if (!(await firstRow(db, 'SELECT 1 FROM installation WHERE secret_check = $1', secretCheck))) {
			throw new SettingsError('SERVER_SECRET is not the one that this database was set up with.');
		}
	});
}

/** Connects, applies pending migrations, and confirms that the secret is this database's own. */
export async function openDatabase(url: string, keys: Keys): Promise<Database> {
	const source = new DataSource({
		type: 'postgres',
		url,
		applicationName: 'quorate',
		entities: ENTITIES,
		migrations: [CreateSchema],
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
