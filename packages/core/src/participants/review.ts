import { isUnderway, statusAt, type Lifecycle } from '../elections/lifecycle';
import type { Instant } from '../time';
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

/** The time in which an organizer may see participants' selfies. */
export function isUnderReview(
	election: Lifecycle & { readonly requireReview: boolean },
	now: Instant,
): boolean {
	return election.requireReview && isUnderway(statusAt(election, now));
}
