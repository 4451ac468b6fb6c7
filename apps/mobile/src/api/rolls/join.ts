import type { Joinable } from '@quorate/core';
import {
	useMutation,
	useQuery,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import { failedWith } from '../../session/failure';
import { IN_MEMORY_ONLY } from '../../session/query-cache';
import { useSignedIn } from '../../session/services';
import { cacheElection } from '../elections/elections';
import { cacheGroup, expireElections } from '../groups/groups';
import { ONCE_MORE_IF_LOST } from '../retrying';
import { dropInvitation } from './pending-invitations';

export function useJoin(): UseMutationResult<Joinable, Error, string> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (code: string) => api.post<Joinable>('/join', { code }),
		...ONCE_MORE_IF_LOST,
		async onSuccess(joined) {
			dropInvitation(queryClient, joined.id);
			if (joined.kind === 'election') return cacheElection(queryClient, joined);
			await cacheGroup(queryClient, joined);
			// A new member enters the group's votes, and one of them may be on screen.
			await expireElections(queryClient);
		},
	});
}

export function useJoinPreview(code: string | null): UseQueryResult<Joinable> {
	const { api } = useSignedIn();
	return useQuery({
		...IN_MEMORY_ONLY,
		queryKey: ['/join', code],
		queryFn: () => api.get<Joinable>(`/join/${code}`),
		enabled: code !== null,
		// Each look at a wrong code counts against the hourly limit.
		refetchOnWindowFocus: ({ state }) => !failedWith(state.error, 'invite_unknown'),
	});
}
