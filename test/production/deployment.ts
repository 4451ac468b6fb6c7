import { expect, onTestFinished } from 'vitest';
import { Person } from '../../dev/samples/api-client';
import { runSql, scratchDatabase } from '../../dev/server/local-database';
import { spawnBuiltServer, startLocalGateway } from '../../dev/server/production-process';
import { peopleAt } from '../support/people';

/** An empty database and an SMS gateway, on which the running test starts built servers. */
export async function deployment() {
	const [database, gateway] = await Promise.all([scratchDatabase(), startLocalGateway()]);
	onTestFinished(database.drop);
	onTestFinished(() => void gateway.close());

	async function start(settings = {}) {
		const server = await spawnBuiltServer({
			DATABASE_URL: database.url,
			SMS_GATEWAY_URL: gateway.template,
			...settings,
		});
		onTestFinished(() => server.stop('SIGKILL'));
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
