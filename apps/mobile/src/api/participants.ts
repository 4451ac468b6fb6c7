import {
	SECOND,
	type Participant,
	type ParticipantState,
	type ReviewDecision,
} from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSignedIn } from '../session/services';
import { electionPath } from './elections';
import { changeCachedLists, usePaged, type Paged } from './paged';

const listPath = (electionId: string): string => `${electionPath(electionId)}/participants`;

export function useParticipants(electionId: string, state: ParticipantState): Paged<Participant> {
	return usePaged(listPath(electionId), { state }, { refetchInterval: 5 * SECOND });
}

export function useReview(
	electionId: string,
	participantId: string,
): UseMutationResult<Participant, Error, ReviewDecision> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (decision: ReviewDecision) =>
			api.post<Participant>(`/participants/${participantId}/${decision}`),
		onSuccess() {
			changeCachedLists<Participant>(queryClient, listPath(electionId), (rows) =>
				rows.filter(({ id }) => id !== participantId),
			);
			void queryClient.invalidateQueries({ queryKey: [electionPath(electionId)] });
		},
	});
}
