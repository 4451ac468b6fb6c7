import type { UserRecord } from '../store/accounts';
import type { ParticipantRecord } from '../store/participants';
import type { Roll } from './roll/roll';

/** Each retake has a new id, so no cache can show the old photo. */
export function selfieUrl({ selfieId }: UserRecord): string | null {
	return selfieId && `/selfies/${selfieId}`;
}

/** Someone who joined with review off was promised that organizers see only a name, also once it is on. */
export const isUnderReview = (roll: Roll, row: ParticipantRecord): boolean =>
	roll.requireReview && row.selfieId !== null;

/** Whether a roll's organizers may see this person's selfie. A group never ends, so there it is only while they wait. */
export function showsSelfie(roll: Roll, row: ParticipantRecord): boolean {
	if (!isUnderReview(roll, row) || roll.phase !== 'underway' || row.rollId !== roll.id) {
		return false;
	}
	return roll.kind === 'election' || row.state === 'awaiting_review';
}
