import type { RequestListener, Server } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_HOLD_MS = 100;

/**
 * Node accepts one connection per turn of its event loop, so when it is busy, newcomers time out
 * unseen while those inside go on polling. This holds requests back while connections are waiting.
 */
export function serveAcceptingFirst(server: Server, app: RequestListener): void {
	let held: Parameters<RequestListener>[] | null = null;
	let hasAccepted = false;

	async function acceptAll(requests: Parameters<RequestListener>[]): Promise<void> {
		const deadline = performance.now() + LONGEST_HOLD_MS;
		await nextTurn();
		while (hasAccepted && performance.now() < deadline) {
			hasAccepted = false;
			await nextTurn();
		}
		held = null;
		for (const request of requests) app(...request);
	}

	server.on('connection', () => {
		hasAccepted = true;
		if (!held) void acceptAll((held = []));
	});
	server.on('request', (req, res) => (held ? held.push([req, res]) : app(req, res)));
}
