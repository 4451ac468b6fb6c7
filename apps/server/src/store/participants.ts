import type { NameClaim, ParticipantState } from '@quorate/core';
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

/** Someone on a roll. A group's member has one in the group, and one in each vote that they are in. */
export interface ParticipantRecord extends ParticipantName, BallotStub {
	readonly id: string;
	/** An election's id or a group's. */
	readonly rollId: string;
	readonly userId: string;
	readonly state: ParticipantState;
	readonly joinedAt: Date;
	/** Puts the row in the search indexes, which slow down writing it. */
	readonly oftenSearched: boolean;
	/** These two are as they were on joining. */
	readonly isListed: boolean;
	readonly listedName: string | null;
	/** The selfie that they joined with, if review was on. */
	readonly selfieId: string | null;
	/** Left by a deleted account until the roll ends, so that its phone is known when it returns. */
	readonly returnHash: string | null;
	/** Counts as admitted whatever its state, because the deleted account before it did. */
	readonly keepsPlace: boolean;
}

export interface ParticipantFilter {
	readonly rollId: string;
	readonly state?: ParticipantState;
	/** Each must be in `searchName`. */
	readonly words: readonly string[];
	/** As the roll's rows have it. */
	readonly oftenSearched: boolean;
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
		findByUsers(
			rollIds: readonly string[],
			userIds: readonly string[],
		): Promise<ParticipantRecord[]>;
		findByReturnHashes(rollId: string, hashes: readonly string[]): Promise<ParticipantRecord[]>;
		allOfUser(userId: string): Promise<ParticipantRecord[]>;
		/** In order of `joinedAt`. */
		list(filter: ParticipantFilter, slice: Slice): Promise<ParticipantRecord[]>;
		/** Those admitted and `oftenSearched`, in order of `searchName`. */
		candidates(
			rollId: string,
			exceptUserId: string,
			words: readonly string[],
			slice: Slice<string>,
		): Promise<ParticipantRecord[]>;
		/** In order of `joinedAt`. */
		admittedIds(rollId: string): Promise<string[]>;
		phonesYetToVote(electionId: string): Promise<string[]>;
		count(rollId: string, state: ParticipantState): Promise<number>;
		/** Those in the headcount's `admitted` only by `keepsPlace`. */
		countKeptPlaces(rollId: string): Promise<number>;
		/** For each claim, the highest number that its name has on the roll, and whether its own is in use. */
		nameNumbers(
			rollId: string,
			claims: readonly NameClaim[],
		): Promise<{ highest: number; taken: boolean }[]>;
		insert(participants: readonly ParticipantRecord[]): Promise<void>;
		/** Copies the living accounts in a state to another roll, without their stubs. Answers how many. */
		copy(
			from: string,
			state: ParticipantState,
			to: Pick<ParticipantRecord, 'rollId' | 'oftenSearched'>,
		): Promise<number>;
		update(id: string, changes: Partial<ParticipantRecord>): Promise<void>;
		remove(id: string): Promise<void>;
		clearReturnHashes(rollId: string): Promise<void>;
	};
	readonly headcounts: {
		add(rollId: string, change: Partial<Omit<Headcount, 'voted'>>): Promise<void>;
	};
}
