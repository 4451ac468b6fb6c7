import type { ElectionView } from './elections';

/** As much of an election as tells whether its followers need to hear of it. */
export interface ElectionPulse extends Pick<
	ElectionView,
	'id' | 'groupId' | 'status' | 'opensAt' | 'closesAt' | 'headcount'
> {
	readonly isCounted: boolean;
}

/** A place in a group that someone else can give a member, who is not waiting to hear of it. */
export interface GroupRole {
	readonly groupId: string;
	readonly userId: string;
	readonly role: 'organizer' | 'removed';
}

export interface FollowingTables {
	readonly following: {
		/** A user's groups, then their other elections under way, those closing soonest first. */
		rollIdsOf(userId: string, limit: number): Promise<string[]>;
		/** The published elections that these ids name or hold, unless they ended before a time. */
		pulses(rollIds: readonly string[], endedBefore: Date): Promise<ElectionPulse[]>;
		roles(rollIds: readonly string[]): Promise<GroupRole[]>;
	};
}
