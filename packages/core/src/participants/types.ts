export const PARTICIPANT_STATES = ['awaiting_review', 'admitted', 'rejected'] as const;
export type ParticipantState = (typeof PARTICIPANT_STATES)[number];

/** A row of the organizer's list. It never says whether the person has voted. */
export interface Participant {
	readonly id: string;
	readonly displayName: string;
	readonly maskedPhone: string | null;
	readonly selfieUrl: string | null;
	readonly state: ParticipantState;
}

/** Someone who can be picked in open voting. */
export interface Candidate {
	readonly userId: string;
	readonly displayName: string;
}
