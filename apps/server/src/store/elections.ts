import type {
	ElectionStatus,
	ElectionType,
	HomeTab,
	Option,
	ResultVisibility,
} from '@quorate/core';
import type { BallotStub, Headcount, ParticipantRecord } from './participants';
import type { Slice } from './slice';

export interface ElectionRecord {
	readonly id: string;
	readonly organizerId: string;
	readonly title: string;
	readonly description: string;
	readonly type: ElectionType;
	/** As last recorded. Read it through core's `statusAt`. */
	readonly status: ElectionStatus;
	readonly opensAt: Date;
	readonly closesAt: Date;
	readonly closedAt: Date | null;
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
	'open' | 'announce_opening' | 'remind' | 'close' | 'count' | 'announce_results';

export interface JobRecord {
	readonly electionId: string;
	readonly kind: JobKind;
	readonly dueAt: Date;
}

export interface ElectionTables {
	readonly elections: {
		find(where: { id: string } | { inviteCode: string }): Promise<ElectionRecord | null>;
		findAll(ids: readonly string[]): Promise<ElectionRecord[]>;
		view(id: string, userId: string): Promise<ElectionView | null>;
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
		/** Skips a kind that its election already has. */
		add(jobs: readonly JobRecord[]): Promise<void>;
		/** Takes a due job that nobody else holds. It comes back if the transaction fails. */
		takeDue(now: Date): Promise<JobRecord | null>;
		postpone(job: JobRecord, dueAt: Date): Promise<void>;
	};
}
