import type { BallotPile, OptionCount, Round, Verdict } from '@quorate/core';

export interface Cast {
	readonly electionId: string;
	readonly sessionId: string;
	readonly userId: string;
	readonly clientBallotId: string;
	readonly receiptCode: string;
	readonly castAt: Date;
	/** The box's half of the ballot. */
	readonly sealed: Buffer;
}

export interface ParticipantScore {
	readonly participantId: string;
	readonly score: number;
	readonly rank: number;
}

export interface ResultRecord {
	readonly electionId: string;
	readonly final: boolean;
	readonly ballotCount: number;
	readonly unreadable: number;
	readonly verdict: Verdict | null;
	readonly tallies:
		| { readonly options: readonly OptionCount[] }
		| { readonly rounds: readonly Round[] }
		| { readonly scores: readonly ParticipantScore[]; readonly moreLevel: number };
	/** Option ids, or participant ids in open voting. */
	readonly winnerIds: readonly string[];
	readonly computedAt: Date;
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
		addPiles(electionId: string, piles: readonly BallotPile[]): Promise<void>;
		removeSealed(electionId: string, except: readonly Buffer[]): Promise<void>;
	};
	readonly results: {
		find(electionId: string): Promise<ResultRecord | null>;
		save(result: ResultRecord): Promise<void>;
	};
}
