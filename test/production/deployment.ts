import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { Person } from '../../dev/samples/api-client';
import { runSql, scratchDatabase } from '../../dev/server/local-database';
import { spawnBuiltServer, startLocalGateway } from '../../dev/server/production-process';
import { peopleAt, times } from '../support/people';

/** An empty database and an SMS gateway, on which to start built servers. By default they end with the running test. */
export async function deployment(atEnd = onTestFinished) {
	const [database, gateway] = await Promise.all([scratchDatabase(), startLocalGateway()]);
	atEnd(database.drop);
	atEnd(() => void gateway.close());

	async function start(settings = {}) {
		const server = await spawnBuiltServer({
			DATABASE_URL: database.url,
			SMS_GATEWAY_URL: gateway.template,
			...settings,
		});
		atEnd(() => server.stop('SIGKILL'));
		return {
			...server,
			...peopleAt(server.url, gateway.sms),
			as: (person) => new Person(server.url, person.signIn),
		};
	}
	return {
		start,
		databaseUrl: database.url,
		sms: gateway.sms,
		sql: (text) => runSql(database.url, text),
	};
}

export async function finalResult(person, path) {
	await expect.poll(async () => (await person.call(`GET ${path}/results`)).body.final).toBe(true);
	return person.ok(`GET ${path}/results`);
}

/** Two processes that start, and so migrate, at the same moment. */
export async function twoServers(atEnd?) {
	const site = await deployment(atEnd);
	const servers = await times(2, () => site.start());
	return { ...site, servers, via: (index, person) => servers[index % 2].as(person) };
}

/** Stalls every write to a table, so that a test can act while a server is mid-transaction. */
export async function stall({ databaseUrl, sql }, table) {
	const client = new pg.Client(databaseUrl);
	await client.connect();
	onTestFinished(() => client.end());
	await client.query(`BEGIN; LOCK ${table} IN SHARE MODE`);
	const waiting = () =>
		sql(
			`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
		);
	return {
		untilWaiting: (count) =>
			expect.poll(async () => (await waiting()).length).toBeGreaterThanOrEqual(count),
		release: () => client.query('COMMIT'),
	};
}

/** Starts each act once the one before it is stuck, the first on its write to a table. Gives their outcomes. */
export async function overlap(site, table, ...acts) {
	const writes = await stall(site, table);
	const underway = [];
	for (const act of acts) await writes.untilWaiting(underway.push(act()));
	await writes.release();
	return Promise.all(underway);
}
