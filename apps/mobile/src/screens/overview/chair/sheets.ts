import { AddTimeSheet } from './AddTimeSheet';
import { CancelSheet } from './CancelSheet';
import { ChangeTimesSheet } from './ChangeTimesSheet';
import { CloseSheet } from './CloseSheet';
import { OpenNowSheet } from './OpenNowSheet';
import { RemindSheet } from './RemindSheet';

export const CHAIR_SHEETS = {
	openNow: OpenNowSheet,
	changeTimes: ChangeTimesSheet,
	cancel: CancelSheet,
	addTime: AddTimeSheet,
	remind: RemindSheet,
	close: CloseSheet,
};

/** What the overview can ask its organizer to confirm. */
export type Ask = keyof typeof CHAIR_SHEETS | 'publish' | 'withdraw';
