import * as v from 'valibot';
import { IdSchema } from '../api/conventions';
import type { ParticipantState } from './types';

export type ReviewDecision = 'admit' | 'reject';

export const AdmitSchema = v.object({
	/** The entry under which this person is listed with another phone. */
	invitationId: v.nullish(IdSchema),
	/** The selfie that the organizer looked at. */
	selfieUrl: v.nullish(v.string()),
});

export type AdmitRequest = v.InferOutput<typeof AdmitSchema>;

/** The state after a decision, or null where it is refused: only a group can remove someone admitted. */
export function stateAfterReview(
	state: ParticipantState,
	decision: ReviewDecision,
	inGroup: boolean = false,
): ParticipantState | null {
	if (decision === 'admit') return 'admitted';
	return state === 'admitted' && !inGroup ? null : 'rejected';
}
