import { startServer } from '../../apps/server/src/server';
import { Person } from '../../dev/samples/api-client';
import { DEV_KEYS, standInContext } from '../../dev/server/stand-in-context';
import { enrol } from './enrol';
import { memoryStore } from './memory-store/memory-store';
import { peopleAt } from './people';

const STORES = {
	memory: async () => ({ store: memoryStore(), close: async () => {} }),
	async postgres(dump?) {
		// TypeORM takes seconds to load, and most processes never need it.
		const { openDatabase } = await import('../../apps/server/src/database/data-source');
		const { runSql, scratchDatabase } = await import('../../dev/server/local-database');
		const scratch = await scratchDatabase();
		if (dump) await runSql(scratch.url, dump);
		const database = await openDatabase(scratch.url, DEV_KEYS);
		return {
			store: database.store,
			sql: (text, values?) => runSql(scratch.url, text, values),
			close: () => database.close().then(scratch.drop),
		};
	},
};

/** The real server on a free port, with capturing senders, a movable clock and a paused scheduler. */
export async function startTestServer(storeKind, settings = {}, backup?) {
	const { store, sql, close } = await STORES[storeKind](backup?.dump);
	const logLines = [];
	const context = standInContext(store, settings, { write: (line) => logLines.push(line) });
	if (backup) context.clock.freezeAt(backup.takenAt);
	const { port, scheduler, stop } = await startServer(context, '127.0.0.1', 0);
	await scheduler.stop();
	const url = `http://127.0.0.1:${port}`;

	return {
		...context,
		...peopleAt(
			url,
			context.sms,
			() => context.clock.now(),
			(name) => enrol(context, url, name),
		),
		sql,
		scheduler,
		logLines,
		stop: () => stop().then(close),

		/** For after the clock has passed an access token's life. */
		async renewed(person) {
			const tokens = await person.ok('POST /auth/refresh', person.signIn);
			return new Person(url, { ...person.signIn, ...tokens });
		},

		async closeAndCount({ chair, path }) {
			await chair.ok(`POST ${path}/close`);
			await scheduler.runDue();
			return chair.ok(`GET ${path}/results`);
		},
	};
}
