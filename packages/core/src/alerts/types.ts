import type { Page } from '../api/conventions';
import type { IsoTime } from '../time';

export type AlertKind =
	'invite' | 'opened' | 'closing_soon' | 'results' | 'cancelled' | 'admitted' | 'rejected';

export interface Alert {
	readonly id: string;
	readonly userId: string;
	readonly kind: AlertKind;
	/** Null, with its title, when the alert is about a group itself. */
	readonly electionId: string | null;
	readonly electionTitle: string | null;
	readonly groupId: string | null;
	readonly groupName: string | null;
	/** Set on an invite. */
	readonly inviteCode: string | null;
	/** Whether the user is a participant of the election or group. */
	readonly hasJoined: boolean;
	readonly read: boolean;
	readonly createdAt: IsoTime;
}

export interface AlertPage extends Page<Alert> {
	readonly unreadCount: number;
}
