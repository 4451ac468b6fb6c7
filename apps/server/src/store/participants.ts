import type { ParticipantState } from '@quorate/core';
import type { Slice } from './slice';

/** The name fields are null once the person has deleted their account. */
export interface ParticipantName {
	readonly displayName: string | null;
	readonly searchName: string | null;
	readonly nameKey: string | null;
	readonly nameNumber: number | null;
}

/** The voter's half of a ballot: that they voted, never how. */
export interface BallotStub {
	readonly hasVoted: boolean;
	readonly clientBallotId: string | null;
	readonly receiptCode: string | null;
	readonly castAt: Date | null;
}

export interface ParticipantRecord extends ParticipantName, BallotStub {
	readonly id: string;
	readonly electionId: string;
	readonly userId: string;
	readonly state: ParticipantState;
	readonly joinedAt: Date;
	/** Left by a deleted account until the election ends, so that its phone gets this row back. */
	readonly returnHash: string | null;
}

export interface Headcount {
	readonly admitted: number;
	readonly waiting: number;
	readonly voted: number;
	readonly notJoined: number;
}

export interface ParticipantTables {
	readonly participants: {
		findAll(ids: readonly string[]): Promise<ParticipantRecord[]>;
		findByUsers(electionId: string, userIds: readonly string[]): Promise<ParticipantRecord[]>;
		findByReturnHash(returnHash: string): Promise<ParticipantRecord | null>;
		allOfUser(userId: string): Promise<ParticipantRecord[]>;
		/** In order of `joinedAt`. */
		list(
			electionId: string,
			state: ParticipantState | undefined,
			slice: Slice,
		): Promise<ParticipantRecord[]>;
		/** In order of `joinedAt`. */
		admittedIds(electionId: string): Promise<string[]>;
		/** Other admitted people whose `searchName` contains the text, in order of it. */
		search(
			electionId: string,
			exceptUserId: string,
			text: string,
			slice: Slice<string>,
		): Promise<ParticipantRecord[]>;
		/** The highest number that this name has in the election, and whether `wanted` is in use. */
		nameNumbers(
			electionId: string,
			nameKey: string,
			wanted: number,
		): Promise<{ highest: number; taken: boolean }>;
		insert(participant: ParticipantRecord): Promise<void>;
		update(id: string, changes: Partial<ParticipantRecord>): Promise<void>;
		/** In every election recorded as closed or cancelled. */
		clearReturnHashes(): Promise<void>;
	};
	readonly headcounts: {
		add(electionId: string, change: Pick<Headcount, 'admitted' | 'waiting'>): Promise<void>;
	};
}
