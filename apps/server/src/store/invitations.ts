import type { Invitation } from '@quorate/core';
import type { Slice } from './slice';

export interface InvitationRecord extends Omit<Invitation, 'sentAt'> {
	readonly sentAt: Date;
	/** Until then a text is on its way, and no retry may send another. */
	readonly sendingUntil: Date | null;
}

export interface InvitationTables {
	readonly invitations: {
		find(
			where: { id: string } | { electionId: string; channel: 'link' },
		): Promise<InvitationRecord | null>;
		findByPhones(phones: readonly string[], electionId?: string): Promise<InvitationRecord[]>;
		/** Latest `sentAt` first. */
		list(electionId: string, slice: Slice): Promise<InvitationRecord[]>;
		/** Skips a phone, or a link, that its election already has. */
		insert(invitations: readonly InvitationRecord[]): Promise<void>;
		update(
			where: { id: string; state?: 'failed' } | { phone: string },
			changes: Partial<InvitationRecord>,
		): Promise<void>;
	};
}
