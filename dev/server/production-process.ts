import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { SmsError } from '../../apps/server/src/messaging/senders';
import { CapturingSms } from './capturing-senders';
import { DEV_SECRET } from './stand-in-context';

export const BUILT_SERVER = fileURLToPath(
	new URL('../../apps/server/dist/main.js', import.meta.url),
);

export interface LocalGateway {
	readonly template: string;
	readonly sms: CapturingSms;
	close(): void;
}

/** An SMS gateway on loopback that captures what the real sender gives it. */
export async function startLocalGateway(): Promise<LocalGateway> {
	const sms = new CapturingSms();
	const server = createServer((req, res) => {
		const query = new URL(req.url ?? '', 'http://127.0.0.1').searchParams;
		sms.send(query.get('to') ?? '', query.get('text') ?? '').then(
			() => res.writeHead(202).end(),
			({ fault }: SmsError) => {
				if (fault !== 'unconfirmed') res.writeHead(fault === 'busy' ? 429 : 500).end();
			},
		);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const { port } = server.address() as AddressInfo;
	return {
		template: `http://127.0.0.1:${port}/send?to={to}&text={text}`,
		sms,
		close: () => server.close(),
	};
}

export interface ServerProcess {
	readonly url: string;
	readonly child: ChildProcess;
	output(): string;
	/** Resolves with the exit code. */
	stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node until it logs the port it listens on. Rejects with its output if it exits first. */
export async function spawnListener(
	args: readonly string[],
	env: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
	const child = spawn(process.execPath, args, { env });
	const exited = once(child, 'close').then(([code]) => code as number | null);
	let output = '';
	const port = await new Promise<string>((resolve, reject) => {
		for (const stream of [child.stdout, child.stderr]) {
			stream.setEncoding('utf8').on('data', (text: string) => {
				output += text;
				const [, logged] = /"port":(\d+)/.exec(output) ?? [];
				if (logged) resolve(logged);
			});
		}
		void exited.then((code) => reject(new Error(`Exit code ${code}: ${output}`)));
	});
	return {
		url: `http://127.0.0.1:${port}`,
		child,
		output: () => output,
		stop(signal = 'SIGTERM') {
			child.kill(signal);
			return exited;
		},
	};
}

export function serverEnvironment(settings: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
	return {
		// The database driver takes the login from these when the address has none.
		USER: process.env.USER,
		PGPASSWORD: process.env.PGPASSWORD,
		SERVER_SECRET: DEV_SECRET,
		PUBLIC_URL: 'https://vote.example.org',
		TRUST_PROXY: '0',
		PORT: '0',
		...settings,
	};
}

/** What `npm start` runs, on a free port. */
export function spawnBuiltServer(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
	return spawnListener([BUILT_SERVER], serverEnvironment(settings));
}
