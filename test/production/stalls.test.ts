import { SECOND } from '@quorate/core';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../apps/server/src/database/data-source';
import { startServer } from '../../apps/server/src/server';
import { Caller, selfieForm } from '../../dev/samples/api-client';
import { scratchDatabase } from '../../dev/server/local-database';
import {
	BUILT_SERVER,
	serverEnvironment,
	startLocalGateway,
} from '../../dev/server/production-process';
import { DEV_KEYS, standInContext } from '../../dev/server/stand-in-context';
import { repeat, statusOf } from '../api/suite';
import { newPhone, times } from '../support/people';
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

// Only Linux tells another process's peak memory.
test.runIf(process.platform === 'linux')(
	'neither a hostile SVG nor huge photos sent together fill the memory',
	async () => {
		const server = await (await deployment()).start();
		const person = await server.signIn();
		const upload = (image) => statusOf(person.call('POST /me/selfie', selfieForm(image)));
		const svg = gzipSync(
			`<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${'<g/>'.repeat(900_000)}</svg>`,
		);
		const photo = await sharp({
			create: { width: 6000, height: 6000, channels: 3, background: 'red' },
		})
			.jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
			.toBuffer();

		const statuses = await Promise.all([svg, ...repeat(photo, 4)].map(upload));
		expect(statuses).toEqual([400, ...repeat(200, 4)]);
		const [, peakKilobytes] = /VmHWM:\s*(\d+)/.exec(
			readFileSync(`/proc/${server.child.pid}/status`),
		);
		expect(peakKilobytes / 1024).toBeLessThan(650);
	},
);

test('the server outlives a full log disk, and logs again once there is room', async () => {
	const [database, gateway] = await Promise.all([scratchDatabase(), startLocalGateway()]);
	const folder = mkdtempSync(join(tmpdir(), 'quorate-'));
	const logFile = join(folder, 'log');
	const log = () => readFileSync(logFile, 'utf8');
	// A limit on the file's size fails writes as a full disk does.
	const server = spawn(
		'sh',
		['-c', 'ulimit -f 1; exec "$0" "$1"', process.execPath, BUILT_SERVER],
		{
			env: serverEnvironment({ DATABASE_URL: database.url, SMS_GATEWAY_URL: gateway.template }),
			stdio: ['ignore', openSync(logFile, 'a'), 'ignore'],
		},
	);
	onTestFinished(() => {
		server.kill('SIGKILL');
		gateway.close();
		rmSync(folder, { recursive: true });
		return database.drop();
	});
	await expect.poll(log).toContain('Listening');
	const visitor = new Caller(`http://127.0.0.1:${JSON.parse(log()).port}`);
	gateway.sms.failsFor = () => true;
	const logFailure = () => statusOf(visitor.call('POST /auth/phone', { phone: newPhone() }));

	const full = ' '.repeat(1024);
	writeFileSync(logFile, full);
	expect(await times(3, logFailure)).toEqual(repeat(502, 3));
	expect([await statusOf(visitor.call('GET /health')), log()]).toEqual([200, full]);

	writeFileSync(logFile, '');
	await logFailure();
	await expect.poll(log).toContain('"level"');

	writeFileSync(logFile, full);
	server.kill();
	expect(await once(server, 'exit')).toEqual([0, null]);
});
