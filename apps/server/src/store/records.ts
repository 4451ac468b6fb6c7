import type {
	AlertKind,
	ElectionStatus,
	ElectionType,
	IdentityStatus,
	Invitation,
	Option,
	OptionCount,
	ParticipantState,
	ResultVisibility,
	Round,
} from '@quorate/core';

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
	readonly count: number;
	readonly expiresAt: Date;
}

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
}

/** An election with all that one user's view of it needs. */
export interface ElectionView extends ElectionRecord {
	readonly organizerName: string;
	readonly headcount: Headcount;
	readonly me: (Pick<ParticipantRecord, 'id' | 'state'> & BallotStub) | null;
}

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
	readonly tallies:
		| { readonly options: readonly OptionCount[] }
		| { readonly rounds: readonly Round[] }
		| { readonly scores: readonly ParticipantScore[] };
	/** Option ids, or participant ids in open voting. */
	readonly winnerIds: readonly string[];
	readonly computedAt: Date;
}

export interface InvitationRecord extends Omit<Invitation, 'sentAt'> {
	readonly sentAt: Date;
	/** Until then a text is on its way, and no retry may send another. */
	readonly sendingUntil: Date | null;
}

export interface AlertRecord {
	readonly id: string;
	readonly userId: string;
	readonly electionId: string;
	readonly kind: AlertKind;
	readonly read: boolean;
	readonly createdAt: Date;
}

export type JobKind =
	'open' | 'announce_opening' | 'remind' | 'close' | 'count' | 'announce_results';

export interface JobRecord {
	readonly electionId: string;
	readonly kind: JobKind;
	readonly dueAt: Date;
}
