import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback relay to the test's database that can be cut and restored, or fall silent. */
export async function databaseLink(databaseUrl) {
	const { host, port, user, password, database } = new pg.Client(databaseUrl);
	const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
	const sockets = new Set();
	const relay = createServer((socket) => {
		sockets.add(socket);
		pipeline(socket, connect(target), socket, () => sockets.delete(socket));
	});
	await once(relay.listen(0, '127.0.0.1'), 'listening');
	const relayPort = relay.address().port;

	function cut() {
		relay.close();
		for (const socket of sockets) socket.destroy();
	}
	onTestFinished(cut);
	return {
		url: `postgres://127.0.0.1:${relayPort}/${database}?${new URLSearchParams({ user, password: password ?? '' })}`,
		cut,
		connections: () => sockets.size,
		/** The connections made so far stay open, and nothing sent on them arrives. */
		silence: () => sockets.forEach((socket) => socket.unpipe().resume()),
		restore: () => once(relay.listen(relayPort, '127.0.0.1'), 'listening'),
	};
}
