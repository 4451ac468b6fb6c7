import { hasEnded } from '../elections/lifecycle';
import type { ElectionStatus, Membership } from '../elections/types';

export type VotingObstacle =
	'not_found' | 'already_voted' | 'voting_closed' | 'not_open_yet' | 'not_admitted';

/**
 * Why a person cannot cast a ballot now, in the order the API judges it, or null if they can.
 * Every participant has a selfie: joining needs one, and only deleting the account removes it.
 */
export function votingObstacle(
	status: ElectionStatus,
	membership: Pick<Membership, 'state' | 'hasVoted'> | null,
): VotingObstacle | null {
	if (!membership) return 'not_found';
	if (membership.hasVoted) return 'already_voted';
	if (hasEnded(status)) return 'voting_closed';
	if (status !== 'open') return 'not_open_yet';
	return membership.state === 'admitted' ? null : 'not_admitted';
}
