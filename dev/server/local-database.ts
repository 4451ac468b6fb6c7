import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { loadEnvFile } from '../../apps/server/src/env-file';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const HOMEBREW_SOCKETS = '/tmp';
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or else `quorate_dev` on the local server, as the OS user over the Unix socket. */
export function devDatabaseUrl(): string {
	loadEnvFile();
	const host = existsSync(DEBIAN_SOCKETS) ? DEBIAN_SOCKETS : HOMEBREW_SOCKETS;
	const login = new URLSearchParams({ host, user: userInfo().username });
	return process.env.DATABASE_URL || `postgres:///quorate_dev?${login.toString()}`;
}

function siblingUrl(url: string, database: string): string {
	return Object.assign(new URL(url), { pathname: `/${database}` }).href;
}

export async function runSql<Row extends pg.QueryResultRow>(
	url: string,
	sql: string,
	values?: unknown[],
): Promise<Row[]> {
	const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
	await client.connect();
	try {
		return (await client.query<Row>(sql, values)).rows;
	} finally {
		await client.end();
	}
}

/** Runs a statement about a database from outside it. `%s` stands for its name. */
async function manageDatabase(url: string, sql: string): Promise<void> {
	const name = decodeURIComponent(new URL(url).pathname.slice(1));
	await runSql(
		siblingUrl(url, 'postgres'),
		sql.replace('%s', () => pg.escapeIdentifier(name)),
	);
}

export async function ensureDatabase(url: string): Promise<void> {
	try {
		await runSql(url, 'SELECT 1');
	} catch (error) {
		if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error;
		await manageDatabase(url, `CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'`);
	}
}

export interface ScratchDatabase {
	readonly url: string;
	drop(): Promise<void>;
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function scratchDatabase(): Promise<ScratchDatabase> {
	const url = siblingUrl(devDatabaseUrl(), `quorate_scratch_${randomBytes(6).toString('hex')}`);
	await ensureDatabase(url);
	return { url, drop: () => manageDatabase(url, 'DROP DATABASE %s WITH (FORCE)') };
}

/** Two lines: what went wrong, and the fix. */
export function explainDatabaseFailure(error: unknown): string {
	if (error instanceof pg.DatabaseError || String(error).includes('password')) {
		return `PostgreSQL refused: ${(error as Error).message}.
Run \`sudo -u postgres createuser --createdb ${userInfo().username}\`, or set DATABASE_URL in .env.`;
	}
	return `PostgreSQL is not answering (${(error as NodeJS.ErrnoException).code ?? String(error)}).
Install and start it, then run \`sudo -u postgres createuser --createdb ${userInfo().username}\`; or set DATABASE_URL in .env.`;
}
