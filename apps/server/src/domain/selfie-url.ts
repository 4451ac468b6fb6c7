import type { UserRecord } from '../store/accounts';
import type { ParticipantRecord } from '../store/participants';
import type { Roll } from './roll/roll';

/** Each retake has a new id, so no cache can show the old photo. */
export function selfieUrl({ selfieId }: UserRecord): string | null {
	return selfieId && `/selfies/${selfieId}`;
}

/** Whether a roll's organizers may see this person's selfie. A group never ends, so there it is only while they wait. */
export function showsSelfie(roll: Roll, { rollId, state }: ParticipantRecord): boolean {
	if (!roll.requireReview || roll.phase !== 'underway' || rollId !== roll.id) return false;
	return roll.kind === 'election' || state === 'awaiting_review';
}
