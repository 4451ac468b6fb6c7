import type { Page } from '../api/conventions';
import type { IsoTime } from '../time';

export const INVITATION_STATES = ['listed', 'sent', 'failed', 'accepted'] as const;
export type InvitationState = (typeof INVITATION_STATES)[number];

/** One of the two is set. */
export interface RollIds {
	readonly electionId: string | null;
	readonly groupId: string | null;
}

export interface Invitation extends RollIds {
	readonly id: string;
	readonly phone: string | null;
	readonly name: string | null;
	readonly channel: 'link' | 'sms';
	readonly state: InvitationState;
	/** When it was last texted, or else listed. */
	readonly sentAt: IsoTime;
	/** Its text is still under way, and may yet fail. */
	readonly sending: boolean;
	/** The gateway never said whether it took the text. */
	readonly unconfirmed: boolean;
}

/** Those `sending` are among the `sent`. */
export type InvitationTotals = Readonly<Record<InvitationState | 'sending', number>>;

export interface InvitationPage extends Page<Invitation> {
	readonly totals: InvitationTotals;
}

export interface TextingReport {
	/** How many texts were queued. */
	readonly texting: number;
	/** How many still need one. */
	readonly notTexted: number;
}

export interface ListReport extends TextingReport {
	readonly added: number;
	readonly alreadyListed: number;
	/** Among the two above. */
	readonly alreadyJoined: number;
}

/** An invitation as its person sees it, until they accept or dismiss it. */
export interface PendingInvitation extends RollIds {
	readonly id: string;
	/** The election's title or the group's name. */
	readonly title: string;
	readonly inviteCode: string;
}
