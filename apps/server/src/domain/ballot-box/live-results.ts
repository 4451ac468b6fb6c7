import { TIMING } from '@quorate/core';
import type { Context } from '../../context';
import type { ResultRecord } from '../../store/ballots';
import type { ElectionView } from '../../store/elections';
import type { Tables } from '../../store/store';
import { countLive } from './count';

/** Serves a stored snapshot, which one request in one process recounts when it has aged. */
export class LiveResults {
	// Waiting requests share one recount, instead of each holding a connection for the lock.
	private readonly recounts = new Map<string, Promise<ResultRecord>>();

	constructor(private readonly context: Context) {}

	async of(election: ElectionView): Promise<ResultRecord> {
		const snapshot = await this.freshSnapshot(this.context.store, election.id);
		if (snapshot) return snapshot;
		const recount =
			this.recounts.get(election.id) ??
			this.recount(election).finally(() => this.recounts.delete(election.id));
		this.recounts.set(election.id, recount);
		return recount;
	}

	private recount(election: ElectionView): Promise<ResultRecord> {
		return this.context.store.transaction(async (tx) => {
			await tx.lock('count', election.id);
			const countedMeanwhile = await this.freshSnapshot(tx, election.id);
			return countedMeanwhile ?? countLive(this.context, tx, election);
		});
	}

	private async freshSnapshot(tables: Tables, electionId: string): Promise<ResultRecord | null> {
		const result = await tables.results.find(electionId);
		if (!result) return null;
		const age = this.context.clock.now().getTime() - result.computedAt.getTime();
		// The age is negative after the clock has stepped back.
		return result.final || Math.abs(age) < TIMING.liveResultsMs ? result : null;
	}
}
