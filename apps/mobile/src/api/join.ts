import type { Joinable } from '@quorate/core';
import {
	useMutation,
	useQuery,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import { failedWith } from '../session/failure';
import { IN_MEMORY_ONLY } from '../session/query-cache';
import { useSignedIn } from '../session/services';
import { cacheElection } from './elections';
import { cacheGroup } from './groups';

export function useJoin(): UseMutationResult<Joinable, Error, string> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (code: string) => api.post<Joinable>('/join', { code }),
		// Joining twice is joining once, so a second try tells what became of a lost reply.
		retry: (failures, error) => failures === 0 && failedWith(error, 'unreachable'),
		retryDelay: 0,
		async onSuccess(joined) {
			if (joined.kind === 'election') return cacheElection(queryClient, joined);
			await cacheGroup(queryClient, joined);
			// A new member enters the group's votes, and one of them may be on screen.
			await queryClient.invalidateQueries({
				predicate: ({ queryKey }) => String(queryKey[0]).includes('/elections'),
			});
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
