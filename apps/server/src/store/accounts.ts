import type { IdentityStatus } from '@quorate/core';

/** A deleted account stays as a row with no phone or name, so that its elections keep their shape. */
export interface UserRecord {
	readonly id: string;
	readonly phone: string | null;
	readonly displayName: string;
	readonly identityStatus: IdentityStatus;
	readonly selfieId: string | null;
	readonly createdAt: Date;
}

/** A user who has not been deleted. */
export interface Account extends UserRecord {
	readonly phone: string;
}

export interface SelfieRecord {
	readonly userId: string;
	readonly id: string;
	readonly jpeg: Buffer;
}

export interface SignInCodeRecord {
	readonly id: string;
	readonly phoneHash: string;
	readonly codeHash: string;
	readonly wrongTries: number;
	readonly sentAt: Date;
	readonly expiresAt: Date;
}

export interface SessionRecord {
	readonly id: string;
	readonly userId: string;
}

export interface RefreshTokenRecord {
	readonly hash: string;
	readonly sessionId: string;
	readonly used: boolean;
	readonly expiresAt: Date;
}

export interface Counter {
	readonly key: string;
	readonly count: number;
	readonly expiresAt: Date;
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
		findAll(phoneHashes: readonly string[]): Promise<SignInCodeRecord[]>;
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
		findAll(keys: readonly string[]): Promise<Counter[]>;
		/** Adds to each count, and locks them in this order. One that has expired starts anew, for `windowMs`. */
		add(
			counters: readonly { key: string; windowMs: number }[],
			amount: number,
			now: Date,
		): Promise<Counter[]>;
	};
	readonly expired: {
		/** Removes expired codes, tokens and counters, and sessions left without a token. */
		remove(now: Date): Promise<void>;
	};
}
