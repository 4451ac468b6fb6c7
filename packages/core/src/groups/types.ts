import type { Election, Membership } from '../elections/types';
import type { IsoTime } from '../time';

export interface Group {
	readonly id: string;
	readonly name: string;
	readonly listedOnly: boolean;
	readonly requireReview: boolean;
	readonly closedAt: IsoTime | null;
	/** The code and its link are null for all but organizers and admitted members, and once closed. */
	readonly inviteCode: string | null;
	readonly inviteLink: string | null;
	readonly admitted: number;
	readonly notJoined: number;
	/** Null for all but organizers. */
	readonly awaitingReview: number | null;
	/** The longest-serving first. */
	readonly organizers: readonly Organizer[];
	readonly canManage: boolean;
	readonly me: Pick<Membership, 'participantId' | 'state'> | null;
}

export interface Organizer {
	readonly userId: string;
	readonly displayName: string;
}

/** What an invite code leads to. */
export type Joinable =
	(Election & { readonly kind: 'election' }) | (Group & { readonly kind: 'group' });
