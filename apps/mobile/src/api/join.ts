import type { Election } from '@quorate/core';
import {
	useMutation,
	useQuery,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import { IN_MEMORY_ONLY } from '../session/query-cache';
import { useSignedIn } from '../session/services';
import { cacheElection } from './elections';

export function useJoin(): UseMutationResult<Election, Error, string> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (code: string) => api.post<Election>('/join', { code }),
		onSuccess: (election) => cacheElection(queryClient, election),
	});
}

export function useJoinPreview(code: string | null): UseQueryResult<Election> {
	const { api } = useSignedIn();
	return useQuery({
		...IN_MEMORY_ONLY,
		queryKey: ['/join', code],
		queryFn: () => api.get<Election>(`/join/${code}`),
		enabled: code !== null,
		// Each look at a wrong code counts against the hourly limit.
		refetchOnWindowFocus: false,
	});
}
