import type { Invitation, InviteRequest } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../session/api-client';
import { POLL_MS } from '../session/query-cache';
import { useSignedIn } from '../session/services';
import { electionPath } from './elections';
import { usePaged, type Paged } from './paged';

const listPath = (electionId: string): string => `${electionPath(electionId)}/invitations`;

export function useInvitations(electionId: string): Paged<Invitation> {
	return usePaged(listPath(electionId), {}, { refetchInterval: POLL_MS });
}

function useListChange<Answer, Variables>(
	electionId: string,
	change: (api: ApiClient, variables: Variables) => Promise<Answer>,
): UseMutationResult<Answer, Error, Variables> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (variables: Variables) => change(api, variables),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: [listPath(electionId)] }),
	});
}

export function useInvite(
	electionId: string,
): UseMutationResult<{ items: Invitation[] }, Error, InviteRequest> {
	return useListChange(electionId, (api, request: InviteRequest) =>
		api.post(listPath(electionId), request),
	);
}

export function useRetryInvitation({
	id,
	electionId,
	groupId,
}: Invitation): UseMutationResult<Invitation, Error, void> {
	return useListChange(electionId ?? groupId ?? '', (api) => api.post(`/invitations/${id}/retry`));
}
