import type { Organizer } from '@quorate/core';
import type { Headcount, ParticipantRecord } from './participants';
import type { Slice } from './slice';

export interface GroupRecord {
	readonly id: string;
	readonly name: string;
	readonly listedOnly: boolean;
	readonly requireReview: boolean;
	readonly inviteCode: string;
	readonly closedAt: Date | null;
}

export interface OrganizerRecord {
	readonly groupId: string;
	readonly userId: string;
	readonly since: Date;
}

/** A group with all that one user's view of it needs. */
export interface GroupView extends GroupRecord {
	readonly headcount: Headcount;
	/** The longest-serving first. */
	readonly organizers: readonly Organizer[];
	readonly me: Pick<ParticipantRecord, 'id' | 'state'> | null;
}

export interface GroupTables {
	readonly groups: {
		find(where: { inviteCode: string }): Promise<GroupRecord | null>;
		views(ids: readonly string[], userId: string | null): Promise<GroupView[]>;
		/** Those that a user organizes, or has joined without being rejected, in order of name. */
		listOf(userId: string, slice: Slice<string>): Promise<GroupView[]>;
		/** False if its id is any roll's. */
		insert(group: GroupRecord): Promise<boolean>;
		update(id: string, changes: Partial<GroupRecord>): Promise<void>;
	};
	readonly organizers: {
		groupIdsOf(userId: string): Promise<string[]>;
		/** Skips someone who already is one. */
		add(organizer: OrganizerRecord): Promise<void>;
		remove(groupId: string, userId: string): Promise<void>;
	};
}
