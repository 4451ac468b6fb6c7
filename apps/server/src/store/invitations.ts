import type { Invitation, InvitationState, InvitationTotals } from '@quorate/core';
import type { Slice } from './slice';

/** An entry on a roll's list, or the roll's one shared link. */
export interface InvitationRecord extends Omit<Invitation, 'electionId' | 'groupId' | 'sentAt'> {
	readonly rollId: string;
	readonly listedAt: Date;
	readonly sentAt: Date;
	readonly searchText: string | null;
	/** Counts towards `notJoined`: its person is neither admitted nor rejected. */
	readonly isAwaited: boolean;
	readonly isDismissed: boolean;
}

export interface InvitationFilter {
	readonly rollId: string;
	readonly state?: InvitationState;
	/** Each must be in `searchText`. */
	readonly words: readonly string[];
}

/** A text that waits its turn. Its words are chosen when it is sent. */
export interface QueuedText {
	readonly id: string;
	readonly kind: 'invitation' | 'reminder_to_join' | 'reminder_to_vote';
	/** The roll that invites, or the election to remind of. */
	readonly rollId: string;
	/** Erasing this entry takes the text out of the queue. */
	readonly invitationId: string | null;
	readonly phone: string;
	readonly senderId: string;
	/** Its place among those queued with it, so that a long list holds up no short one. */
	readonly turn: number;
	readonly takenAt: Date | null;
}

export interface InvitationTables {
	readonly invitations: {
		find(
			where: { id: string } | { rollId: string; channel: 'link' },
		): Promise<InvitationRecord | null>;
		findByPhones(phones: readonly string[], rollId?: string): Promise<InvitationRecord[]>;
		/** Latest `listedAt` first. */
		list(filter: InvitationFilter, slice: Slice): Promise<InvitationRecord[]>;
		/** Of the entries that have a phone. */
		totals(rollId: string): Promise<InvitationTotals>;
		/** Skips a phone, or a link, that its roll already has. */
		insert(invitations: readonly InvitationRecord[]): Promise<void>;
		update(
			ids: readonly string[],
			changes: Partial<InvitationRecord>,
			onlyIn?: InvitationState,
		): Promise<void>;
		moveAll(fromRollId: string, toRollId: string): Promise<void>;
		remove(id: string): Promise<void>;
		/** Removes the numbers of those who never joined, and answers how many. */
		removeUnaccepted(rollId: string): Promise<number>;
	};
	readonly texts: {
		add(texts: readonly QueuedText[]): Promise<void>;
		/** Marks as taken the next text that is not, or was before `lostBefore`. Answers with it as it was. */
		take(now: Date, lostBefore: Date): Promise<QueuedText | null>;
		remove(where: { id: string } | { phone: string }): Promise<void>;
	};
}
