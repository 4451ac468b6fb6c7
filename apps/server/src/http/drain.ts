import { SECOND } from '@quorate/core';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const DRAIN_MS = 20 * SECOND;

/** Gives the way to close a server once its requests in flight are answered. */
export function drainer(server: Server): () => Promise<void> {
	const sockets = new Set<Socket>();
	server.on('connection', (socket) => {
		sockets.add(socket.on('close', () => sockets.delete(socket)));
	});

	function closeUnused(): void {
		server.closeIdleConnections();
		// Browsers connect ahead of need, and Node does not count such a connection as idle.
		for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
	}

	return async () => {
		// `close` ends only the connections that are idle at that moment.
		const sweep = setInterval(closeUnused, 20);
		const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
		server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
		await once(server.close(), 'close');
		clearInterval(sweep);
		clearTimeout(deadline);
	};
}
