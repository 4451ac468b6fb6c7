import type { AlertKind } from '@quorate/core';
import type { Slice } from './slice';

export interface AlertRecord {
	readonly id: string;
	readonly userId: string;
	readonly electionId: string;
	readonly kind: AlertKind;
	readonly read: boolean;
	readonly createdAt: Date;
}

export type NewAlert = Omit<AlertRecord, 'id' | 'read'>;

/** Which participants hear of something. */
export type Audience = 'admitted' | 'not_voted' | 'not_rejected';

export interface AlertTables {
	readonly alerts: {
		/** Both ways of adding keep one alert per user, election and kind. */
		add(alerts: readonly NewAlert[]): Promise<void>;
		/** One that a user has from before `renewBefore` becomes new again. */
		addForAll(alert: Omit<NewAlert, 'userId'>, who: Audience, renewBefore?: Date): Promise<void>;
		/** Newest first. */
		list(userId: string, slice: Slice): Promise<AlertRecord[]>;
		countUnread(userId: string): Promise<number>;
		/** False if the user has no such alert. */
		markRead(id: string, userId: string): Promise<boolean>;
		removeOf(userId: string): Promise<void>;
	};
}
