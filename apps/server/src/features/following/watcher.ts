import { MINUTE, SECOND, statusAt } from '@quorate/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import type { ElectionPulse } from '../../store/following';

// Each process reads for itself, because notifications are lost when a connection is cut.
const READ_EVERY_MS = 250;
// Going through a whole hall at each reading would be most of what an idle server does.
const UNCHANGED_EVERY_MS = 3 * SECOND;
// A phone that was away for longer loads its screens anew.
const RECENT_MS = 2 * MINUTE;

/** Short digests of how an election stands. They are the same in every process. */
export interface Marks {
	readonly electionId: string;
	/** Changes with the status, the times and the count. */
	readonly stage: string;
	readonly turnout: string;
	readonly isCounted: boolean;
}

interface Waiter {
	readonly rollIds: readonly string[];
	/** Null when there will be no more readings. */
	readonly tell: (marks: Marks[] | null) => void;
	toldAt: number;
}

function marksOf({ keys, clock }: Context, pulse: ElectionPulse): Marks {
	const { id, groupId, opensAt, closesAt, isCounted, headcount } = pulse;
	const digest = (...parts: unknown[]): string =>
		keys.hash('mark', id, JSON.stringify(parts)).slice(0, 8);
	return {
		electionId: id,
		stage: digest(statusAt(pulse, clock.now()), groupId, opensAt, closesAt, isCounted),
		turnout: digest(headcount),
		isCounted,
	};
}

/** Reads, in one statement for all of this process's waiting phones, how their elections stand. */
export class Watcher {
	private readonly waiters = new Set<Waiter>();
	private lastStages = new Set<string>();
	private reading: Promise<void> | null = null;
	private isStopped = false;

	constructor(private readonly context: Context) {}

	/** The first reading of these rolls that `isNews`, or null if the watch ends before one. */
	until(rollIds: readonly string[], isNews: (marks: Marks[]) => boolean): Promise<Marks[] | null> {
		if (this.isStopped) return Promise.resolve(null);
		return new Promise((resolve) => {
			const waiter: Waiter = {
				rollIds,
				toldAt: -Infinity,
				tell: (marks) => {
					if (marks && !isNews(marks)) return;
					this.waiters.delete(waiter);
					resolve(marks);
				},
			};
			this.waiters.add(waiter);
			this.reading ??= this.readWhileWatched();
		});
	}

	async stop(): Promise<void> {
		this.isStopped = true;
		this.releaseAll();
		await this.reading;
	}

	private releaseAll(): void {
		for (const waiter of this.waiters) waiter.tell(null);
	}

	private async readWhileWatched(): Promise<void> {
		while (this.waiters.size > 0) {
			await this.read().catch((err: unknown) => {
				this.context.log.error({ err }, 'Elections cannot be watched');
				this.releaseAll();
			});
			await sleep(READ_EVERY_MS);
		}
		this.reading = null;
	}

	private async read(): Promise<void> {
		const { store, clock } = this.context;
		const waiters = [...this.waiters];
		const watched = new Set<string>();
		for (const { rollIds } of waiters) for (const id of rollIds) watched.add(id);
		const pulses = await store.following.pulses(
			[...watched],
			new Date(clock.now().getTime() - RECENT_MS),
		);
		const byRoll = new Map([...watched].map((id): [string | null, Marks[]] => [id, []]));
		const changed = new Set<string | null>();
		const { lastStages } = this;
		this.lastStages = new Set();
		for (const pulse of pulses) {
			const marks = marksOf(this.context, pulse);
			this.lastStages.add(marks.stage);
			for (const id of [pulse.id, pulse.groupId]) {
				byRoll.get(id)?.push(marks);
				if (!lastStages.has(marks.stage)) changed.add(id);
			}
		}

		const now = performance.now();
		for (const waiter of waiters) {
			const hasChanged = changed.size > 0 && waiter.rollIds.some((id) => changed.has(id));
			if (!hasChanged && now - waiter.toldAt < UNCHANGED_EVERY_MS) continue;
			waiter.toldAt = now;
			waiter.tell(waiter.rollIds.flatMap((id) => byRoll.get(id) ?? []));
		}
	}
}
