import type {
	ElectionStatus,
	ElectionType,
	HomeTab,
	Option,
	ParticipantState,
	ResultVisibility,
	Rules,
	ScheduleChange,
	Timing,
} from '@quorate/core';
import type { GroupRecord } from './groups';
import type { BallotStub, Headcount, ParticipantRecord } from './participants';
import type { Slice } from './slice';

export interface Electorate {
	/** The least that `eligible` can be. */
	readonly eligible: number;
	/** The list was empty at the opening, so people listed later count too. */
	readonly followsList: boolean;
}

export interface ElectionRecord {
	readonly id: string;
	readonly revision: string;
	readonly organizerId: string;
	readonly groupId: string | null;
	readonly title: string;
	readonly description: string;
	readonly type: ElectionType;
	/** As last recorded. Read it through core's `statusAt`. */
	readonly status: ElectionStatus;
	/** False for a draft, and for one cancelled as a draft. */
	readonly wasPublished: boolean;
	readonly opensAt: Date;
	readonly closesAt: Date;
	readonly timing: Timing;
	readonly scheduleChanges: readonly ScheduleChange[];
	readonly openedAt: Date | null;
	readonly closedAt: Date | null;
	readonly withdrawalReason: string | null;
	readonly isMotion: boolean;
	readonly rules: Rules;
	readonly options: readonly Option[];
	readonly maxSelections: number | null;
	readonly votesPerVoter: number | null;
	readonly resultVisibility: ResultVisibility;
	/** In a group, its own settings and code take the place of these three. */
	readonly listedOnly: boolean;
	readonly requireReview: boolean;
	readonly inviteCode: string;
	/** Fixed when voting opens. */
	readonly electorate: Electorate | null;
	readonly notJoinedAtEnd: number | null;
	readonly createdAt: Date;
}

/** An election with all that one user's view of it needs. */
export interface ElectionView extends ElectionRecord {
	readonly organizerName: string;
	readonly group: Omit<GroupRecord, 'closedAt'> | null;
	/** In a group, those waiting and not joined are the group's, as are a draft's admitted. */
	readonly headcount: Headcount;
	readonly canManage: boolean;
	readonly stateInGroup: ParticipantState | null;
	readonly me: (Pick<ParticipantRecord, 'id' | 'state'> & BallotStub) | null;
}

/** Lists are in ascending order of `sortKey`. */
export type SortedView = ElectionView & { readonly sortKey: number };

export type JobKind =
	| 'open'
	| 'announce_opening'
	| 'remind'
	| 'close'
	| 'count'
	| 'announce_results'
	| 'announce_cancellation';

export interface JobRecord {
	readonly electionId: string;
	readonly kind: JobKind;
	readonly dueAt: Date;
	readonly failures: number;
}

export type NewJob = Omit<JobRecord, 'failures'>;

export interface ElectionTables {
	readonly elections: {
		find(where: { id: string } | { inviteCode: string }): Promise<ElectionRecord | null>;
		findAll(ids: readonly string[]): Promise<ElectionRecord[]>;
		view(id: string, userId: string | null): Promise<ElectionView | null>;
		listTab(userId: string, tab: HomeTab, now: Date, slice: Slice): Promise<SortedView[]>;
		listGroup(
			userId: string,
			of: { groupId: string; withDrafts: boolean },
			now: Date,
			slice: Slice,
		): Promise<SortedView[]>;
		/** Those not recorded as closed or cancelled. */
		unfinished(where: { organizerId: string } | { groupId: string }): Promise<ElectionRecord[]>;
		/** False if its id is any roll's. */
		insert(election: ElectionRecord): Promise<boolean>;
		update(id: string, changes: Partial<ElectionRecord>): Promise<void>;
		/** Gives one organizer's elections in a group to another. */
		handOver(groupId: string, from: string, to: string): Promise<void>;
		/** Removes its list too. */
		remove(id: string): Promise<void>;
	};
	readonly jobs: {
		/** Skips one that is already planned for the same time. */
		add(jobs: readonly NewJob[]): Promise<void>;
		/** Takes a due job that nobody else holds. It comes back if the transaction fails. */
		takeDue(now: Date): Promise<JobRecord | null>;
		/** After a failure, which it counts. */
		postpone(job: JobRecord, dueAt: Date): Promise<void>;
	};
}
