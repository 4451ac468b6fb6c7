import type { BallotSubmission, Candidate, Election, Receipt } from '@quorate/core';
import { keepPreviousData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { failedWith } from '../session/failure';
import { IN_MEMORY_ONLY, POLL_MS } from '../session/query-cache';
import { useSignedIn } from '../session/services';
import { cacheElection, electionPath } from './elections';
import { usePaged, type Paged } from './paged';

export interface CastOutcome {
	readonly receipt: Receipt;
	/** The server refused this ballot, because another of this voter's had been cast. */
	readonly votedBefore: boolean;
}

/** Whether a ballot that failed like this may have been cast all the same. */
export function leavesDoubt(error: unknown): boolean {
	return failedWith(error, 'unreachable', 'unavailable', 'internal');
}

// Put on the cached election, so that every screen sees it until the server's own copy replaces it.
const UNCONFIRMED = 'hasUnconfirmedBallot';

export function hasUnconfirmedBallot(election: Election): boolean {
	return UNCONFIRMED in election && !election.me?.hasVoted;
}

export function useCast(
	election: Election,
): UseMutationResult<CastOutcome, Error, BallotSubmission> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		async mutationFn(ballot: BallotSubmission): Promise<CastOutcome> {
			try {
				return {
					receipt: await api.post(`${electionPath(election.id)}/ballots`, ballot),
					votedBefore: false,
				};
			} catch (error) {
				if (!failedWith(error, 'already_voted') || !error.receipt) throw error;
				return { receipt: error.receipt, votedBefore: true };
			}
		},
		async onError(error) {
			const marked = { ...election, [UNCONFIRMED]: true };
			if (leavesDoubt(error)) await cacheElection(queryClient, marked);
		},
		onSuccess: ({ receipt }) =>
			cacheElection(queryClient, {
				...election,
				me: election.me && { ...election.me, hasVoted: true, receipt },
			}),
	});
}

export function useCandidates(electionId: string, q: string): Paged<Candidate> {
	// What a voter searched for would hint at their picks.
	return usePaged(
		`${electionPath(electionId)}/candidates`,
		{ q },
		{ ...IN_MEMORY_ONLY, placeholderData: keepPreviousData, refetchInterval: POLL_MS },
	);
}
