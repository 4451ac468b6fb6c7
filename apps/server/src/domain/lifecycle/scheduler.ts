import { MINUTE, SECOND } from '@quorate/core';
import type { Context } from '../../context';
import type { JobRecord } from '../../store/elections';
import { Workers } from '../workers';
import { runJob } from './jobs';

const FIRST_RETRY_MS = 3 * SECOND;
const LONGEST_RETRY_MS = 10 * MINUTE;
const TIDY_MS = 10 * MINUTE;
// More than one, so that a large count holds up no other election.
const MAX_WORKERS = 3;

/** Opens, closes, counts and announces elections. */
export class Scheduler extends Workers {
	private tidiedAt = 0;

	constructor(context: Context) {
		super(context, MAX_WORKERS);
	}

	/** Does every job that is due, also while stopped. */
	async runDue(): Promise<void> {
		while (await this.runNext());
	}

	protected async runNext(): Promise<boolean> {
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
		if (!job) await this.tidy();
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
	}
}
