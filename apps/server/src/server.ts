import { SECOND } from '@quorate/core';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context } from './context';
import { Scheduler } from './domain/lifecycle/scheduler';
import { Outbox } from './domain/outbox/outbox';
import { Watcher } from './features/following/watcher';
import { createHttpServer } from './http/create-server';

const DRAIN_MS = 20 * SECOND;
// A hall connects all at once.
const BACKLOG = 4096;

export interface RunningServer {
	readonly port: number;
	readonly scheduler: Scheduler;
	/** Takes no more connections, and finishes the requests and jobs in flight. */
	stop(): Promise<void>;
}

async function drain(server: Server): Promise<void> {
	// `close` ends only the connections that are idle at that moment.
	const sweep = setInterval(() => server.closeIdleConnections(), 20);
	const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
	server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
	await once(server.close(), 'close');
	clearInterval(sweep);
	clearTimeout(deadline);
}

export async function startServer(
	context: Context,
	host: string,
	port: number,
): Promise<RunningServer> {
	const scheduler = new Scheduler(context);
	const outbox = new Outbox(context);
	const watcher = new Watcher(context);
	const server = createHttpServer(createApp(context, { scheduler, outbox, watcher }));
	await once(server.listen({ host, port, backlog: BACKLOG }), 'listening');
	scheduler.start();
	outbox.start();
	return {
		port: (server.address() as AddressInfo).port,
		scheduler,
		async stop() {
			await Promise.all([watcher.stop(), drain(server)]);
			await Promise.all([scheduler.stop(), outbox.stop()]);
		},
	};
}
