import { SECOND } from '@quorate/core';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../apps/server/src/database/data-source';
import { startServer } from '../../apps/server/src/server';
import { Caller } from '../../dev/samples/api-client';
import { DEV_KEYS, standInContext } from '../../dev/server/stand-in-context';
import { statusOf } from '../api/suite';
import { times } from '../support/people';
import { databaseLink } from './database-link';
import { deployment } from './deployment';

test('a whole pool of silent database connections is replaced', async () => {
	const link = await databaseLink((await deployment()).databaseUrl);
	const { store, close } = await openDatabase(link.url, DEV_KEYS, 2 * SECOND);
	const server = await startServer(standInContext(store, {}, { write() {} }), '127.0.0.1', 0);
	onTestFinished(() => server.stop().then(close));
	const health = () => statusOf(new Caller(`http://127.0.0.1:${server.port}`).call('GET /health'));

	await times(10, () => store.ping());
	await expect.poll(link.connections).toBe(10);
	link.silence();
	expect(await times(10, health)).toContain(503);
	await expect.poll(health).toBe(200);
});
