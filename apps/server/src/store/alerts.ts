import type { AlertKind } from '@quorate/core';
import type { Slice } from './slice';

export interface AlertRecord {
	readonly id: string;
	readonly userId: string;
	/** The election or group that it is about. */
	readonly rollId: string;
	readonly kind: AlertKind;
	readonly read: boolean;
	readonly createdAt: Date;
}

export type NewAlert = Omit<AlertRecord, 'id' | 'read'>;

/** Who on a roll hears of something. `listed` are the accounts on its list that have not joined. */
export type Audience = 'admitted' | 'not_voted' | 'awaiting_review' | 'listed';

export interface AlertTables {
	readonly alerts: {
		/** A user has one alert per roll and kind. Adding it again makes it new. */
		add(alerts: readonly NewAlert[]): Promise<void>;
		/** Leaves one that a user already has, unless it is from before `renewBefore`. */
		addForAll(alert: Omit<NewAlert, 'userId'>, who: Audience, renewBefore?: Date): Promise<void>;
		/** Newest first. */
		list(userId: string, slice: Slice): Promise<AlertRecord[]>;
		countUnread(userId: string): Promise<number>;
		/** Answers how many of these the user has. */
		markRead(userId: string, ids: readonly string[]): Promise<number>;
		/** All of these users' alerts, or those about one roll. */
		markAllRead(userIds: readonly string[], rollId?: string): Promise<void>;
		remove(
			where:
				{ userId: string; rollId?: string } | { userId?: string; rollId: string; kind: AlertKind },
		): Promise<void>;
	};
}
