import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { BallotTables } from './ballots';
import type { ElectionTables } from './elections';
import type { FollowingTables } from './following';
import type { GroupTables } from './groups';
import type { InvitationTables } from './invitations';
import type { ParticipantTables } from './participants';

export type Tables = AccountTables &
	ElectionTables &
	GroupTables &
	FollowingTables &
	ParticipantTables &
	BallotTables &
	InvitationTables &
	AlertTables;

/** A transaction that needs several locks takes them in this order. */
export type LockScope = 'phone' | 'roll' | 'election' | 'count';
export type LockMode = 'shared' | 'exclusive';

export interface Transaction extends Tables {
	/** Held until the transaction ends, across all server processes. */
	lock(scope: LockScope, ids: string | readonly string[], mode?: LockMode): Promise<void>;
}

export interface Store extends Tables {
	transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
	ping(): Promise<void>;
	/** Whether an error means that the store is away, rather than that a call was wrong. */
	isOutage(error: unknown): boolean;
}
