import type {
	ElectionStatus,
	ElectionType,
	HomeTab,
	Option,
	ResultVisibility,
	Rules,
	ScheduleChange,
	Timing,
} from '@quorate/core';
import type { BallotStub, Headcount, ParticipantRecord } from './participants';
import type { Slice } from './slice';

export interface ElectionRecord {
	readonly id: string;
	readonly revision: string;
	readonly organizerId: string;
	readonly title: string;
	readonly description: string;
	readonly type: ElectionType;
	/** As last recorded. Read it through core's `statusAt`. */
	readonly status: ElectionStatus;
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
	readonly requireReview: boolean;
	readonly inviteCode: string;
	readonly createdAt: Date;
}

/** An election with all that one user's view of it needs. */
export interface ElectionView extends ElectionRecord {
	readonly organizerName: string;
	readonly headcount: Headcount;
	readonly me: (Pick<ParticipantRecord, 'id' | 'state'> & BallotStub) | null;
}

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
		/** In ascending order of `sortKey`. */
		listTab(
			userId: string,
			tab: HomeTab,
			now: Date,
			slice: Slice,
		): Promise<(ElectionView & { sortKey: number })[]>;
		/** Those not recorded as closed or cancelled. */
		unfinishedOf(organizerId: string): Promise<ElectionRecord[]>;
		/** False if its id or invite code is taken. */
		insert(election: ElectionRecord): Promise<boolean>;
		update(id: string, changes: Partial<ElectionRecord>): Promise<void>;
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
