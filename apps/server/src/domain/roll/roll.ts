import { hasEnded, statusAt, type RollIds } from '@quorate/core';
import { byId } from '../../store/by-id';
import type { ElectionRecord } from '../../store/elections';
import type { GroupView } from '../../store/groups';
import type { Tables } from '../../store/store';
import { Refusal } from '../refusal';

/** Who may vote: a group, or an election outside any group. */
export interface Roll {
	readonly id: string;
	readonly kind: 'election' | 'group';
	readonly title: string;
	readonly inviteCode: string;
	readonly listedOnly: boolean;
	readonly requireReview: boolean;
	readonly oftenSearched: boolean;
	/** People can join only while it is under way. */
	readonly phase: 'draft' | 'underway' | 'closed' | 'cancelled';
	/** The longest-serving first. */
	readonly organizerIds: readonly string[];
}

/** Voters search an open vote for candidates, and organizers a group for members. */
export const isOftenSearched = (election: ElectionRecord): boolean => election.type === 'open';

export function rollOfElection(election: ElectionRecord, now: Date): Roll {
	const status = statusAt(election, now);
	return {
		...election,
		kind: 'election',
		oftenSearched: isOftenSearched(election),
		phase: status === 'draft' || hasEnded(status) ? status : 'underway',
		organizerIds: [election.organizerId],
	};
}

export function rollOfGroup(group: GroupView): Roll {
	return {
		...group,
		kind: 'group',
		title: group.name,
		oftenSearched: true,
		phase: group.closedAt ? 'closed' : 'underway',
		organizerIds: group.organizers.map(({ userId }) => userId),
	};
}

export function idsOfRoll({ id, kind }: Roll): RollIds {
	return kind === 'group' ? { electionId: null, groupId: id } : { electionId: id, groupId: null };
}

/** The groups that these ids name, themselves or through one of these elections. */
export function groupIdsAmong(
	ids: readonly string[],
	elections: ReadonlyMap<string, ElectionRecord>,
): string[] {
	return ids.flatMap((id) => (elections.has(id) ? (elections.get(id)?.groupId ?? []) : id));
}

/** The rolls that serve these elections and groups, each once. */
export async function findRolls(
	tables: Tables,
	ids: readonly string[],
	now: Date,
): Promise<Roll[]> {
	const elections = byId(await tables.elections.findAll(ids));
	const groupIds = groupIdsAmong(ids, elections);
	const own = [...elections.values()].filter(({ groupId }) => !groupId);
	return [
		...own.map((election) => rollOfElection(election, now)),
		...(await tables.groups.views(groupIds, null)).map(rollOfGroup),
	];
}

/** Refuses a change to a roll that is over. */
export function requireUnfinished({ kind, phase }: Roll): void {
	if (phase === 'draft' || phase === 'underway') return;
	throw new Refusal(kind === 'group' ? 'group_closed' : 'voting_closed');
}
