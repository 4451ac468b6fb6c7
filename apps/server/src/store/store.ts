import type { BallotPile, HomeTab, ParticipantState } from '@quorate/core';
import type {
	Account,
	AlertRecord,
	Cast,
	Counter,
	ElectionRecord,
	ElectionView,
	Headcount,
	InvitationRecord,
	JobRecord,
	ParticipantRecord,
	RefreshTokenRecord,
	ResultRecord,
	SelfieRecord,
	SessionRecord,
	SignInCodeRecord,
	UserRecord,
} from './records';

/** A row's place in a list, which is ordered by a key and then by id. */
export type Cursor<Key> = readonly [key: Key, id: string];

export interface Slice<Key = number> {
	readonly after: Cursor<Key> | null;
	readonly limit: number;
}

export interface AccountTables {
	readonly users: {
		findAll(ids: readonly string[]): Promise<UserRecord[]>;
		findByPhones(phones: readonly string[]): Promise<Account[]>;
		insert(user: UserRecord): Promise<void>;
		update(id: string, changes: Partial<UserRecord>): Promise<void>;
	};
	readonly selfies: {
		find(id: string): Promise<SelfieRecord | null>;
		/** Replaces the user's earlier one. */
		save(selfie: SelfieRecord): Promise<void>;
		removeOf(userId: string): Promise<void>;
	};
	readonly signInCodes: {
		newest(phoneHash: string, limit: number): Promise<SignInCodeRecord[]>;
		insert(code: SignInCodeRecord): Promise<void>;
		setWrongTries(id: string, wrongTries: number): Promise<void>;
		remove(where: { id: string } | { phoneHash: string }): Promise<void>;
	};
	readonly sessions: {
		findAccount(sessionId: string): Promise<Account | null>;
		insert(session: SessionRecord): Promise<void>;
		/** Removes their refresh tokens too. */
		remove(where: { id: string } | { userId: string }): Promise<void>;
	};
	readonly refreshTokens: {
		find(hash: string): Promise<RefreshTokenRecord | null>;
		insert(token: RefreshTokenRecord): Promise<void>;
		markUsed(hash: string): Promise<void>;
	};
	readonly counters: {
		/** Adds to a count, which starts anew, for `windowMs`, once it has expired. */
		add(key: string, amount: number, now: Date, windowMs: number): Promise<Counter>;
	};
	readonly expired: {
		/** Removes expired codes, tokens and counters, and sessions left without a token. */
		remove(now: Date): Promise<void>;
	};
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
		add(jobs: readonly JobRecord[]): Promise<void>;
		/** Takes a due job that nobody else holds. It comes back if the transaction fails. */
		takeDue(now: Date): Promise<JobRecord | null>;
		postpone(job: JobRecord, dueAt: Date): Promise<void>;
	};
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
		add(electionId: string, change: Omit<Headcount, 'voted'>): Promise<void>;
	};
}

export interface BallotTables {
	readonly ballots: {
		/**
		 * In a transaction of its own, under the election's shared lock: writes the stub and the
		 * sealed ballot if the session is live, voting is open at `castAt`, and the user is admitted
		 * and has not voted. Answers only whether it did.
		 */
		cast(cast: Cast): Promise<boolean>;
		/** Within a transaction. Reads in batches, between which other requests are served. */
		forEachSealed(electionId: string, visit: (sealed: Buffer) => void): Promise<void>;
		replaceSealedWith(electionId: string, piles: readonly BallotPile[]): Promise<void>;
	};
	readonly results: {
		find(electionId: string): Promise<ResultRecord | null>;
		save(result: ResultRecord): Promise<void>;
	};
}

export type NewAlert = Omit<AlertRecord, 'id' | 'read'>;

export interface MessageTables {
	readonly invitations: {
		find(
			where: { id: string } | { electionId: string; channel: 'link' },
		): Promise<InvitationRecord | null>;
		findByPhones(phones: readonly string[], electionId?: string): Promise<InvitationRecord[]>;
		/** Latest `sentAt` first. */
		list(electionId: string, slice: Slice): Promise<InvitationRecord[]>;
		insert(invitations: readonly InvitationRecord[]): Promise<void>;
		update(
			where: { id: string; state?: 'failed' } | { phone: string },
			changes: Partial<InvitationRecord>,
		): Promise<void>;
	};
	readonly alerts: {
		/** Both ways of adding keep one alert per user, election and kind. */
		add(alerts: readonly NewAlert[]): Promise<void>;
		addForAdmitted(alert: Omit<NewAlert, 'userId'>, who: 'all' | 'not_voted'): Promise<void>;
		/** Newest first. */
		list(userId: string, slice: Slice): Promise<AlertRecord[]>;
		countUnread(userId: string): Promise<number>;
		/** False if the user has no such alert. */
		markRead(id: string, userId: string): Promise<boolean>;
		removeOf(userId: string): Promise<void>;
	};
}

export type Tables = AccountTables &
	ElectionTables &
	ParticipantTables &
	BallotTables &
	MessageTables;

/** A transaction that needs several locks takes them in this order. */
export type LockScope = 'phone' | 'election' | 'name' | 'count';
export type LockMode = 'shared' | 'exclusive';

export interface Transaction extends Tables {
	/** Held until the transaction ends, across all server processes. */
	lock(scope: LockScope, id: string, mode?: LockMode): Promise<void>;
}

export interface Store extends Tables {
	transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
	ping(): Promise<void>;
	/** Whether an error means that the store is away, rather than that a call was wrong. */
	isOutage(error: unknown): boolean;
}
