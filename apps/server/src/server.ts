import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context } from './context';
import { Scheduler } from './domain/lifecycle/scheduler';
import { Outbox } from './domain/outbox/outbox';
import { Watcher } from './features/following/watcher';
import { createHttpServer } from './http/create-server';
import { drainer } from './http/drain';

// A hall connects all at once.
const BACKLOG = 4096;

export interface RunningServer {
	readonly port: number;
	readonly scheduler: Scheduler;
	/** Takes no more connections, and finishes the requests and jobs in flight. */
	stop(): Promise<void>;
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
	const drain = drainer(server);
	await once(server.listen({ host, port, backlog: BACKLOG }), 'listening');
	scheduler.start();
	outbox.start();
	return {
		port: (server.address() as AddressInfo).port,
		scheduler,
		async stop() {
			await Promise.all([watcher.stop(), drain()]);
			await Promise.all([scheduler.stop(), outbox.stop()]);
		},
	};
}
