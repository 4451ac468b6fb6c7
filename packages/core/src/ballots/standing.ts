import { hasSelfie, type IdentityStatus } from '../accounts/types';
import { hasEnded } from '../elections/lifecycle';
import type { ElectionStatus, Membership } from '../elections/types';

export type VotingObstacle =
	| 'not_found'
	| 'already_voted'
	| 'voting_closed'
	| 'not_open_yet'
	| 'not_admitted'
	| 'selfie_required';

/** Why a person cannot cast a ballot now, in the order the API judges it, or null if they can. */
export function votingObstacle(
	status: ElectionStatus,
	membership: Pick<Membership, 'state' | 'hasVoted'> | null,
	identity: IdentityStatus,
): VotingObstacle | null {
	if (!membership) return 'not_found';
	if (membership.hasVoted) return 'already_voted';
	if (hasEnded(status)) return 'voting_closed';
	if (status !== 'open') return 'not_open_yet';
	if (membership.state !== 'admitted') return 'not_admitted';
	return hasSelfie(identity) ? null : 'selfie_required';
}
