import type { Page } from '../api/conventions';

export const PARTICIPANT_STATES = ['awaiting_review', 'admitted', 'rejected'] as const;
export type ParticipantState = (typeof PARTICIPANT_STATES)[number];

/** A row of the organizer's list. It never says whether the person has voted. */
export interface Participant {
	readonly id: string;
	readonly displayName: string;
	readonly maskedPhone: string | null;
	readonly selfieUrl: string | null;
	readonly state: ParticipantState;
	/** Whether their number was on the list when they joined, and under which name. */
	readonly isListed: boolean;
	readonly listedName: string | null;
	readonly isOrganizer: boolean;
	/** Set for organizers only. */
	readonly userId: string | null;
}

export interface ParticipantPage extends Page<Participant> {
	readonly totals: Readonly<Record<ParticipantState, number>>;
}

/** Someone who can be picked in open voting. */
export interface Candidate {
	readonly userId: string;
	readonly displayName: string;
}
