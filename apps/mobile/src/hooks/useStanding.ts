import {
	isUnderway,
	statusAt,
	votingObstacle,
	type Election,
	type ElectionStatus,
} from '@quorate/core';
import { useSignedIn } from '../session/services';
import { useServerTime } from './useServerTime';

/** Where the signed-in person stands in an election at this moment. */
export interface Standing {
	/** Changes at the opening and closing times, without waiting for a refetch. */
	readonly status: ElectionStatus;
	readonly isOrganizer: boolean;
	/** The organizer or an admitted voter, who may see the invite code and the results. */
	readonly isInsider: boolean;
	readonly canVote: boolean;
	/** How many people this person could admit now. */
	readonly waitingCount: number;
}

export function useStanding(election: Election): Standing {
	const status = useServerTime((now) => statusAt(election, now));
	const isOrganizer = useSignedIn().user.id === election.organizerId;
	return {
		status,
		isOrganizer,
		isInsider: election.inviteCode !== null,
		canVote: votingObstacle(status, election.me) === null,
		waitingCount: isUnderway(status) ? (election.awaitingReview ?? 0) : 0,
	};
}
