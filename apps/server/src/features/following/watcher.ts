import { SECOND } from '@quorate/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { takeSnapshot, type Reading, type Snapshot } from './marks';

// Each process reads for itself, because notifications are lost when a connection is cut.
const READ_EVERY_MS = 250;
// Going through a whole hall at each reading would be most of what an idle server does.
const UNCHANGED_EVERY_MS = 3 * SECOND;

interface Waiter {
	readonly userId: string;
	readonly rollIds: readonly string[];
	/** Null when there will be no more readings. */
	readonly tell: (reading: Reading | null) => void;
}

/** Reads, for all of this process's waiting phones at once, how their elections and groups stand. */
export class Watcher {
	private readonly waiters = new Set<Waiter>();
	/** Those of them who have had no reading yet. */
	private newcomers = new Set<Waiter>();
	private watchedIds = new Set<string>();
	private last: Snapshot | undefined;
	private toldAllAt = 0;
	private reading: Promise<void> | null = null;
	private isStopped = false;

	constructor(private readonly context: Context) {}

	/** The first reading of these rolls that `isNews`, or null if the watch ends before one. */
	until(
		userId: string,
		rollIds: readonly string[],
		isNews: (reading: Reading) => boolean,
	): Promise<Reading | null> {
		if (this.isStopped) return Promise.resolve(null);
		return new Promise((resolve) => {
			const waiter: Waiter = {
				userId,
				rollIds,
				tell: (reading) => {
					if (reading && !isNews(reading)) return;
					this.waiters.delete(waiter);
					resolve(reading);
				},
			};
			this.waiters.add(waiter);
			this.newcomers.add(waiter);
			for (const id of rollIds) this.watchedIds.add(id);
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
		const { newcomers, last } = this;
		this.newcomers = new Set();
		const tellsAll = performance.now() - this.toldAllAt >= UNCHANGED_EVERY_MS;
		if (tellsAll) {
			this.toldAllAt = performance.now();
			this.watchedIds = new Set([...this.waiters].flatMap(({ rollIds }) => rollIds));
		}
		const snapshot = (this.last = await takeSnapshot(this.context, [...this.watchedIds]));
		const changed = new Set(
			[...snapshot.urgent].flatMap(([mark, rollIds]) => (last?.urgent.has(mark) ? [] : rollIds)),
		);

		for (const waiter of tellsAll || changed.size > 0 ? this.waiters : newcomers) {
			// Whoever came during this reading may know something newer.
			if (this.newcomers.has(waiter)) continue;
			if (tellsAll || newcomers.has(waiter) || waiter.rollIds.some((id) => changed.has(id))) {
				waiter.tell(snapshot.readingFor(waiter.userId, waiter.rollIds));
			}
		}
	}
}
