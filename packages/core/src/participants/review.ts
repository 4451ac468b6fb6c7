import type { ParticipantState } from './types';

export type ReviewDecision = 'admit' | 'reject';

/** The state after a decision, or null where it is refused: an admitted voter stays admitted. */
export function stateAfterReview(
	state: ParticipantState,
	decision: ReviewDecision,
): ParticipantState | null {
	if (decision === 'admit') return 'admitted';
	return state === 'admitted' ? null : 'rejected';
}
