import { MINUTE, statusAt } from '@quorate/core';
import type { Context } from '../../context';
import type { ElectionPulse } from '../../store/following';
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

export interface Reading {
	readonly elections: readonly Marks[];
	/** Those that concern the waiting user. */
	readonly groups: readonly GroupMark[];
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

/** How some rolls stood at one moment. */
export interface Snapshot {
	/** For each mark that cannot wait, the rolls that it is about. */
	readonly urgent: ReadonlyMap<string, readonly string[]>;
	readingFor(userId: string, rollIds: readonly string[]): Reading;
}

export async function takeSnapshot(
	context: Context,
	watchedIds: readonly string[],
): Promise<Snapshot> {
	const { store, clock } = context;
	const [pulses, facts] = await Promise.all([
		store.following.pulses(watchedIds, new Date(clock.now().getTime() - RECENT_MS)),
		store.following.groupFacts(watchedIds),
	]);
	const urgent = new Map<string, string[]>();
	const byRoll = new Map(watchedIds.map((id): [string, Marks[]] => [id, []]));
	for (const pulse of pulses) {
		const marks = marksOf(context, pulse);
		const rollIds = pulse.groupId ? [pulse.id, pulse.groupId] : [pulse.id];
		urgent.set(marks.stage, rollIds);
		for (const id of rollIds) byRoll.get(id)?.push(marks);
	}
	const byGroupAndUser = new Map<string, GroupMark>();
	for (const { groupId, userId, fact } of facts) {
		const mark = digestOf(context, groupId, userId, fact);
		urgent.set(mark, [groupId]);
		byGroupAndUser.set(groupId + (userId ?? ''), { groupId, mark });
	}

	return {
		urgent,
		readingFor: (userId, rollIds) => ({
			elections: rollIds.flatMap((id) => byRoll.get(id) ?? []),
			groups: rollIds.flatMap((id) =>
				[id, id + userId].flatMap((key) => byGroupAndUser.get(key) ?? []),
			),
		}),
	};
}
