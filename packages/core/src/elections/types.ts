import type { Receipt } from '../ballots/types';
import type { ParticipantState } from '../participants/types';
import type { IsoTime } from '../time';
import type { Rules } from './rules';
import type { Timing } from './schedule';

export const ELECTION_TYPES = ['single', 'multiple', 'ranked', 'open'] as const;
export type ElectionType = (typeof ELECTION_TYPES)[number];

export const RESULT_VISIBILITIES = ['after_close', 'live'] as const;
export type ResultVisibility = (typeof RESULT_VISIBILITIES)[number];

export const HOME_TABS = ['to_vote', 'organizing', 'finished'] as const;
export type HomeTab = (typeof HOME_TABS)[number];

export type ElectionStatus = 'draft' | 'scheduled' | 'open' | 'closed' | 'cancelled';

export interface Option {
	readonly id: string;
	readonly label: string;
	readonly position: number;
	readonly isAbstain: boolean;
}

export interface Turnout {
	readonly admitted: number;
	readonly voted: number;
	readonly percent: number;
	/** Listed people who are neither admitted nor rejected. */
	readonly notJoined: number;
	/** What a quorum is taken of. Editing the list while voting is open does not move it. */
	readonly eligible: number;
}

/** The times that the chair set, and when. */
export interface ScheduleChange {
	readonly at: IsoTime;
	readonly opensAt: IsoTime;
	readonly closesAt: IsoTime;
}

/** The caller's own place in an election. */
export interface Membership {
	readonly participantId: string;
	readonly state: ParticipantState;
	readonly hasVoted: boolean;
	readonly receipt: Receipt | null;
}

export interface Election {
	readonly id: string;
	/** Names the draft's last save. */
	readonly revision: string;
	readonly organizerId: string;
	readonly organizerName: string;
	readonly group: { readonly id: string; readonly name: string } | null;
	readonly title: string;
	readonly description: string;
	readonly type: ElectionType;
	readonly status: ElectionStatus;
	readonly opensAt: IsoTime;
	readonly closesAt: IsoTime;
	readonly timing: Timing;
	readonly scheduleChanges: readonly ScheduleChange[];
	/** When voting really opened. */
	readonly openedAt: IsoTime | null;
	/** When it closed or was cancelled. */
	readonly closedAt: IsoTime | null;
	/** Set on a closed vote that the chair withdrew, which decides nothing. */
	readonly withdrawal: { readonly reason: string } | null;
	readonly isMotion: boolean;
	readonly rules: Rules;
	readonly maxSelections: number | null;
	readonly votesPerVoter: number | null;
	readonly resultVisibility: ResultVisibility;
	/** In a group, these two and the code are the group's. */
	readonly listedOnly: boolean;
	readonly requireReview: boolean;
	/** The code and its link are null for all but the organizer and admitted voters. */
	readonly inviteCode: string | null;
	readonly inviteLink: string | null;
	readonly createdAt: IsoTime;
	readonly options: readonly Option[];
	readonly turnout: Turnout;
	/** How many people wait to be admitted; null for all but the organizer. */
	readonly awaitingReview: number | null;
	/** Whether the caller organizes it. */
	readonly canManage: boolean;
	readonly me: Membership | null;
}
