import { MINUTE, SECOND } from '@quorate/core';
import type { Context } from '../../context';
import type { JobRecord } from '../../store/elections';
import { runJob } from './jobs';

const POLL_MS = SECOND;
const RETRY_MS = 3 * SECOND;
const TIDY_MS = 10 * MINUTE;
// More than one, so that a large count holds up no other election.
const MAX_WORKERS = 3;

/** Opens, closes, counts and announces elections. Any number of processes may run one. */
export class Scheduler {
	private readonly workers = new Set<Promise<void>>();
	private timer: NodeJS.Timeout | undefined;
	private nextTidyAt = 0;

	constructor(private readonly context: Context) {}

	start(): void {
		this.timer ??= setInterval(() => this.wake(), POLL_MS);
		this.wake();
	}

	async stop(): Promise<void> {
		clearInterval(this.timer);
		this.timer = undefined;
		await Promise.all(this.workers);
	}

	/** Looks for work without waiting for the next poll. */
	wake(): void {
		if (!this.timer || this.workers.size >= MAX_WORKERS) return;
		const worker: Promise<void> = this.runDue()
			.catch((err: unknown) => this.context.log.error({ err }, 'A scheduled job failed'))
			.finally(() => this.workers.delete(worker));
		this.workers.add(worker);
	}

	async runDue(): Promise<void> {
		while (await this.runNextJob());
		await this.tidy();
	}

	private async runNextJob(): Promise<boolean> {
		const { store, clock } = this.context;
		let job: JobRecord | null = null;
		try {
			await store.transaction(async (tx) => {
				job = await tx.jobs.takeDue(clock.now());
				if (job) await runJob(this.context, tx, job);
			});
		} catch (error) {
			// Moved back, so that a job that keeps failing does not block those behind it.
			if (job) await store.jobs.postpone(job, new Date(clock.now().getTime() + RETRY_MS));
			throw error;
		}
		return job !== null;
	}

	private async tidy(): Promise<void> {
		const { store, clock } = this.context;
		const now = clock.now();
		if (now.getTime() < this.nextTidyAt) return;
		this.nextTidyAt = now.getTime() + TIDY_MS;
		await store.expired.remove(now);
		// Catches a hash that a deletion left just as its election ended.
		await store.participants.clearReturnHashes();
	}
}
