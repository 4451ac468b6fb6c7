import { MINUTE, SECOND } from '@quorate/core';
import type { Context } from '../../context';
import type { JobRecord } from '../../store/elections';
import { runJob } from './jobs';

const POLL_MS = SECOND;
const FIRST_RETRY_MS = 3 * SECOND;
const LONGEST_RETRY_MS = 10 * MINUTE;
const TIDY_MS = 10 * MINUTE;
// More than one, so that a large count holds up no other election.
const MAX_WORKERS = 3;

/** Opens, closes, counts and announces elections. Any number of processes may run one. */
export class Scheduler {
	private readonly workers = new Set<Promise<void>>();
	private timer: NodeJS.Timeout | undefined;
	private tidiedAt = 0;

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
			.catch((err: unknown) => this.context.log.error({ err }, 'Jobs cannot be read'))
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
				const now = clock.now();
				job = await tx.jobs.takeDue(now);
				if (job) await runJob(this.context, tx, job, now);
			});
		} catch (error) {
			if (!job) throw error;
			await this.backOff(job, error);
		}
		return job !== null;
	}

	/** So that a job that keeps failing holds up none behind it. */
	private async backOff(job: JobRecord, err: unknown): Promise<void> {
		const { store, clock, log } = this.context;
		log.error({ err, ...job }, 'A scheduled job failed');
		const waitMs = Math.min(FIRST_RETRY_MS * 2 ** job.failures, LONGEST_RETRY_MS);
		await store.jobs.postpone(job, new Date(clock.now().getTime() + waitMs));
	}

	private async tidy(): Promise<void> {
		const { store, clock } = this.context;
		const now = clock.now();
		if (Math.abs(now.getTime() - this.tidiedAt) < TIDY_MS) return;
		this.tidiedAt = now.getTime();
		await store.expired.remove(now);
		// Catches a hash that a deletion left just as its election ended.
		await store.participants.clearReturnHashes();
	}
}
