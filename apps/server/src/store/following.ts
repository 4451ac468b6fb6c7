import type { ElectionView } from './elections';

/** As much of an election as tells whether its followers need to hear of it. */
export interface ElectionPulse extends Pick<
	ElectionView,
	'id' | 'groupId' | 'status' | 'opensAt' | 'closesAt' | 'headcount'
> {
	readonly isCounted: boolean;
}

/** Something about a group that an organizer can change while its members are not asking. */
export interface GroupFact {
	readonly groupId: string;
	/** Whom it concerns, or null for everyone. */
	readonly userId: string | null;
	/** That they organize it or were removed, or for everyone its settings. Only ever compared. */
	readonly fact: string;
}

export interface FollowingTables {
	readonly following: {
		/** A user's groups, then their other elections under way, those closing soonest first. */
		rollIdsOf(userId: string, limit: number): Promise<string[]>;
		/** The published elections that these ids name or hold, unless they ended before a time. */
		pulses(rollIds: readonly string[], endedBefore: Date): Promise<ElectionPulse[]>;
		groupFacts(rollIds: readonly string[]): Promise<GroupFact[]>;
		/** The time of the newest alert of a session's user. Null also once the session has ended. */
		lastAlertAt(sessionId: string): Promise<Date | null>;
	};
}
