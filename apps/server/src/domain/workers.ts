import { SECOND } from '@quorate/core';
import type { Context } from '../context';

const POLL_MS = SECOND;

/** Works off a stored queue, a few items at a time. Any number of processes may share the queue. */
export abstract class Workers {
	private readonly running = new Set<Promise<void>>();
	private timer: NodeJS.Timeout | undefined;

	constructor(
		protected readonly context: Context,
		private readonly maxWorkers: number,
	) {}

	/** Does the next item that is due. False if there is none. */
	protected abstract runNext(): Promise<boolean>;

	start(): void {
		this.timer ??= setInterval(() => this.wake(), POLL_MS);
		this.wake();
	}

	/** Finishes the items under way. */
	async stop(): Promise<void> {
		clearInterval(this.timer);
		this.timer = undefined;
		await this.idle();
	}

	async idle(): Promise<void> {
		while (this.running.size > 0) await Promise.all(this.running);
	}

	/** Looks for work without waiting for the next poll. */
	wake(): void {
		if (!this.timer || this.running.size >= this.maxWorkers) return;
		const worker: Promise<void> = this.work()
			.catch((err: unknown) => this.context.log.error({ err }, 'Background work failed'))
			.finally(() => this.running.delete(worker));
		this.running.add(worker);
	}

	private async work(): Promise<void> {
		while (this.timer && (await this.runNext()));
	}
}
