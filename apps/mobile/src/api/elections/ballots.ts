import {
	hasEnded,
	type BallotSubmission,
	type Candidate,
	type Election,
	type Receipt,
} from '@quorate/core';
import {
	keepPreviousData,
	skipToken,
	useMutation,
	useQuery,
	type UseMutationResult,
} from '@tanstack/react-query';
import { failedWith, leavesDoubt } from '../../session/failure';
import { electionPath } from '../../session/paths';
import { POLL_MS } from '../../session/polling';
import { findElection, IN_MEMORY_ONLY } from '../../session/query-cache';
import { keepSentBallots, sentBallotsKey } from '../../session/sent-ballots';
import { useServices, useSignedIn } from '../../session/services';
import { storeCacheNow } from '../../session/stored-cache';
import { usePaged, type Paged } from '../paged';
import { cacheElection } from './elections';

/**
 * What is known of this person's vote. With `earlier` and `elsewhere`, the ballot that counts
 * is not the last one that this phone sent.
 */
export type BallotFate =
	'not_cast' | 'unconfirmed' | 'cast' | 'earlier' | 'elsewhere' | 'withdrawn';

function fateOf(election: Election, sentIds: readonly string[]): BallotFate {
	const receipt = election.me?.receipt;
	if (!receipt) {
		// The first release kept a mark on the election, and no id.
		const wasSent = sentIds.length > 0 || 'hasUnconfirmedBallot' in election;
		return wasSent && !hasEnded(election.status) ? 'unconfirmed' : 'not_cast';
	}
	if (election.withdrawal) return 'withdrawn';
	const lastId = sentIds[sentIds.length - 1];
	if (!lastId || lastId === receipt.clientBallotId) return 'cast';
	return sentIds.includes(receipt.clientBallotId) ? 'earlier' : 'elsewhere';
}

export function useSentBallotIds(electionId: string): readonly string[] {
	return (
		useQuery<string[]>({ queryKey: sentBallotsKey(electionId), queryFn: skipToken }).data ?? []
	);
}

export function useBallotFate(election: Election): BallotFate {
	return fateOf(election, useSentBallotIds(election.id));
}

/** Gives the receipt of the ballot that counts, which may be another than the one sent. */
export function useCast(election: Election): UseMutationResult<Receipt, Error, BallotSubmission> {
	const signedIn = useSignedIn();
	const { session } = useServices();
	const { api, queryClient } = signedIn;
	const { id, me } = election;
	const learn = (news: Partial<Election>): Promise<void> =>
		cacheElection(queryClient, { ...(findElection(queryClient, id) ?? election), ...news });

	return useMutation({
		async onMutate({ clientBallotId }: BallotSubmission) {
			const unanswered = queryClient.getQueryData<string[]>(sentBallotsKey(id)) ?? [];
			const others = unanswered.filter((other) => other !== clientBallotId);
			await keepSentBallots(signedIn, id, [...others, clientBallotId]);
			return unanswered;
		},
		mutationFn: (ballot: BallotSubmission) =>
			api.post<Receipt>(`${electionPath(id)}/ballots`, ballot).catch((error: unknown) => {
				if (failedWith(error, 'already_voted') && error.receipt) return error.receipt;
				throw error;
			}),
		async onSuccess(receipt, { clientBallotId }, unanswered) {
			await learn({ me: me && { ...me, hasVoted: true, receipt } });
			await storeCacheNow(queryClient, signedIn.storage);
			// The id of a ballot that was taken stays, in case the cache could not be stored.
			if (receipt.clientBallotId !== clientBallotId && unanswered.length === 0) {
				await keepSentBallots(signedIn, id, []);
			}
		},
		async onError(error, _ballot, unanswered = []) {
			if (leavesDoubt(error)) return;
			if (failedWith(error, 'signed_out')) {
				session.explainExpiry(unanswered.length > 0 ? 'voteUnconfirmed' : 'voteNotCast');
			}
			if (failedWith(error, 'voting_closed')) await learn({ status: 'closed' });
			await keepSentBallots(signedIn, id, unanswered);
		},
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
