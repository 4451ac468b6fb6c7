import type { Page } from '../api/conventions';
import type { IsoTime } from '../time';

export type AlertKind = 'invite' | 'opened' | 'closing_soon' | 'results' | 'cancelled';

export interface Alert {
	readonly id: string;
	readonly userId: string;
	readonly kind: AlertKind;
	readonly electionId: string;
	readonly electionTitle: string;
	/** Set on an invite. */
	readonly inviteCode: string | null;
	/** Whether the user is a participant of the election. */
	readonly hasJoined: boolean;
	readonly read: boolean;
	readonly createdAt: IsoTime;
}

export interface AlertPage extends Page<Alert> {
	readonly unreadCount: number;
}
