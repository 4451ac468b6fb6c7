import type { Group } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { pollEvery } from '../session/polling';
import { POLL_MS } from '../session/query-cache';
import { useSignedIn } from '../session/services';

export const groupPath = (id: string): string => `/groups/${id}`;

export function useGroup(id: string): UseQueryResult<Group> {
	const { api } = useSignedIn();
	return useQuery<Group>({
		queryKey: [groupPath(id)],
		queryFn: () => api.get<Group>(groupPath(id)),
		subscribed: useIsFocused(),
		refetchInterval: pollEvery(POLL_MS),
	});
}

export async function cacheGroup(queryClient: QueryClient, group: Group): Promise<void> {
	const queryKey = [groupPath(group.id)];
	// A poll that left before the change would bring the old state back.
	await queryClient.cancelQueries({ queryKey });
	queryClient.setQueryData(queryKey, group);
}
