import {
	isUnderway,
	toMillis,
	votingObstacle,
	type Election,
	type ElectionStatus,
} from '@quorate/core';
import { useEffect } from 'react';
import { electionQuery } from '../api/elections/elections';
import { useSignedIn } from '../session/services';
import { useServerTime } from './useServerTime';

/** Where the signed-in person stands in an election at this moment. */
export interface Standing {
	/** Opens by the clock. Only the server closes it, since the chair may have added time. */
	readonly status: ElectionStatus;
	/** An organizer, an admitted voter or a member of its group, who may see the results. */
	readonly isInsider: boolean;
	readonly canVote: boolean;
	/** How many people this person could admit now. */
	readonly waitingCount: number;
}

/** Asks the server the moment the closing time passes, without waiting for a poll. */
function useClosingCheck({ id, status, closesAt }: Election): void {
	const signedIn = useSignedIn();
	const isDue = useServerTime((now) => isUnderway(status) && now >= toMillis(closesAt));
	useEffect(() => {
		if (isDue) void signedIn.queryClient.prefetchQuery(electionQuery(signedIn, id));
	}, [signedIn, id, closesAt, isDue]);
}

export function shownStatus({ status, opensAt }: Election, now: number): Standing['status'] {
	return status === 'scheduled' && now >= toMillis(opensAt) ? 'open' : status;
}

export function useStanding(election: Election): Standing {
	useClosingCheck(election);
	const status = useServerTime((now) => shownStatus(election, now));
	return {
		status,
		isInsider: election.inviteCode !== null || election.me?.state === 'admitted',
		canVote: votingObstacle(status, election.me) === null,
		waitingCount: isUnderway(status) ? (election.awaitingReview ?? 0) : 0,
	};
}
