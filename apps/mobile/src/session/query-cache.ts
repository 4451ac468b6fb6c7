import type { Election, Page } from '@quorate/core';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { electionPath, ELECTIONS_PATH } from './paths';
import { pollEvery } from './polling';

/** Home's lists and each group's. */
export const listsElections = ({ queryKey }: { readonly queryKey: QueryKey }): boolean =>
	String(queryKey[0]).endsWith(ELECTIONS_PATH);

/** For queries that must never reach the phone's storage. */
export const IN_MEMORY_ONLY = { meta: { inMemoryOnly: true }, gcTime: 0 };

export function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			// By default React Query would hold calls back while offline, and send them later.
			mutations: { networkMode: 'always', gcTime: 0 },
			queries: {
				networkMode: 'always',
				refetchOnReconnect: true,
				retry: false,
				refetchInterval: pollEvery(false),
				gcTime: Infinity,
			},
		},
	});
}

/** An election as the phone last saw it, on its own or in a list. */
export function findElection(queryClient: QueryClient, id: string): Election | undefined {
	return (
		queryClient.getQueryData<Election>([electionPath(id)]) ??
		queryClient
			.getQueryCache()
			.findAll({ predicate: listsElections })
			.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
			.flatMap(({ state }) => (state.data as InfiniteData<Page<Election>> | undefined)?.pages ?? [])
			.flatMap((page) => page.items)
			.find((election) => election.id === id)
	);
}

/** Caches what a change answered. A poll that left before it would bring the old state back. */
export async function replaceCached(
	queryClient: QueryClient,
	path: string,
	answer: object,
): Promise<void> {
	await queryClient.cancelQueries({ queryKey: [path] });
	queryClient.setQueryData([path], answer);
}
