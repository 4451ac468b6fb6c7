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

export interface GroupMark {
	readonly groupId: string;
	readonly mark: string;
}

interface Reading {
	readonly elections: readonly Marks[];
	/** Those that concern the waiting user. */
	readonly groups: readonly GroupMark[];
}

interface Waiter {
	readonly userId: string;
	readonly rollIds: readonly string[];
	/** Null when there will be no more readings. */
	readonly tell: (reading: Reading | null) => void;
	toldAt: number;
}

const digestOf = ({ keys }: Context, ...parts: unknown[]): string =>
	keys.hash('mark', JSON.stringify(parts)).slice(0, 8);

function marksOf(context: Context, pulse: ElectionPulse): Marks {
	const { id, groupId, opensAt, closesAt, isCounted, headcount } = pulse;
	return {
		electionId: id,
		stage: digestOf(
			context,
			id,
			statusAt(pulse, context.clock.now()),
			groupId,
			opensAt,
			closesAt,
			isCounted,
		),
		turnout: digestOf(context, id, headcount),
		isCounted,
	};
}

/** Reads, for all of this process's waiting phones at once, how their elections and groups stand. */
export class Watcher {
	private readonly waiters = new Set<Waiter>();
	private lastStages = new Set<string>();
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
				toldAt: -Infinity,
				tell: (reading) => {
					if (reading && !isNews(reading)) return;
					this.waiters.delete(waiter);
					resolve(reading);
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
		const facts = await store.following.groupFacts([...watched]);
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
		const groupMarks = new Map<string, GroupMark>();
		for (const { groupId, userId, fact } of facts) {
			const mark = digestOf(this.context, groupId, userId, fact);
			groupMarks.set(groupId + (userId ?? ''), { groupId, mark });
			this.lastStages.add(mark);
			if (!lastStages.has(mark)) changed.add(groupId);
		}

		const now = performance.now();
		for (const waiter of waiters) {
			const hasChanged = changed.size > 0 && waiter.rollIds.some((id) => changed.has(id));
			if (!hasChanged && now - waiter.toldAt < UNCHANGED_EVERY_MS) continue;
			waiter.toldAt = now;
			const { userId, rollIds } = waiter;
			waiter.tell({
				elections: rollIds.flatMap((id) => byRoll.get(id) ?? []),
				groups: rollIds.flatMap((id) =>
					[id, id + userId].flatMap((key) => groupMarks.get(key) ?? []),
				),
			});
		}
	}
}
