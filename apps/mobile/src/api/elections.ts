import {
	hasEnded,
	SECOND,
	type Election,
	type ElectionAction,
	type HomeTab,
	type Page,
} from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import {
	useMutation,
	useQuery,
	type InfiniteData,
	type QueryClient,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../session/api-client';
import { POLL_MS } from '../session/query-cache';
import { useSignedIn } from '../session/services';
import { changeCachedLists, usePaged, type Paged } from './paged';

const LIST_PATH = '/elections';
// There is one organizer to a hall of voters, and they act on what they see.
const ORGANIZER_POLL_MS = 3 * SECOND;

export const electionPath = (id: string): string => `${LIST_PATH}/${id}`;

export function useElectionList(tab: HomeTab): Paged<Election> {
	const { queryClient } = useSignedIn();
	// So that a detail opened offline is never older than its card.
	function refreshDetails({ items }: Page<Election>, askedAt: number): void {
		for (const election of items) {
			const queryKey = [electionPath(election.id)];
			const detail = queryClient.getQueryState(queryKey);
			if (detail && detail.dataUpdatedAt < askedAt) queryClient.setQueryData(queryKey, election);
		}
	}
	return usePaged(LIST_PATH, { tab }, { refetchInterval: POLL_MS, onPage: refreshDetails });
}

function findInLists(queryClient: QueryClient, id: string): Election | undefined {
	return queryClient
		.getQueryCache()
		.findAll({ queryKey: [LIST_PATH] })
		.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
		.flatMap(({ state }) => (state.data as InfiniteData<Page<Election>> | undefined)?.pages ?? [])
		.flatMap((page) => page.items)
		.find((election) => election.id === id);
}

export function useElection(id: string): UseQueryResult<Election> {
	const { api, queryClient, user } = useSignedIn();
	return useQuery({
		queryKey: [electionPath(id)],
		queryFn: () => api.get<Election>(electionPath(id)),
		initialData: () => findInLists(queryClient, id),
		subscribed: useIsFocused(),
		refetchInterval({ state: { data } }) {
			if (data && hasEnded(data.status)) return false;
			return data?.organizerId === user.id ? ORGANIZER_POLL_MS : POLL_MS;
		},
	});
}

/** Shows a change everywhere at once, even if the connection drops before the next refetch. */
export async function cacheElection(queryClient: QueryClient, election: Election): Promise<void> {
	const queryKey = [electionPath(election.id)];
	// A poll that left before the change would bring the old state back.
	await queryClient.cancelQueries({ queryKey });
	queryClient.setQueryData(queryKey, election);
	changeCachedLists<Election>(queryClient, LIST_PATH, (items) =>
		items.map((item) => (item.id === election.id ? election : item)),
	);
}

export type ElectionChange<Variables> = UseMutationResult<Election, Error, Variables>;

export function useElectionChange<Variables>(
	change: (api: ApiClient, variables: Variables) => Promise<Election>,
): ElectionChange<Variables> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (variables: Variables) => change(api, variables),
		onSuccess: (election) => cacheElection(queryClient, election),
	});
}

export function useElectionAction(id: string): ElectionChange<ElectionAction> {
	return useElectionChange((api, action: ElectionAction) =>
		api.post(`${electionPath(id)}/${action}`),
	);
}
