import {
	hasEnded,
	SECOND,
	type Election,
	type ElectionAction,
	type ElectionInput,
	type HomeTab,
	type IsoTime,
	type Page,
	type Schedule,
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
import { failedWith } from '../session/failure';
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

type ElectionChange<Variables> = UseMutationResult<Election, Error, Variables>;

function useElectionChange<Variables>(
	change: (api: ApiClient, variables: Variables) => Promise<Election>,
): ElectionChange<Variables> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (variables: Variables) => change(api, variables),
		onSuccess: (election) => cacheElection(queryClient, election),
	});
}

export interface SaveRequest {
	readonly input: ElectionInput & { readonly id: string };
	readonly publish: boolean;
}

/** The form names the id, so that saving again after a lost reply makes no second draft. */
export function useSaveElection(): ElectionChange<SaveRequest> {
	return useElectionChange(async (api, { input, publish }: SaveRequest) => {
		const path = electionPath(input.id);
		const created = await api.send<Election>({ method: 'post', url: LIST_PATH, data: input });
		const draft = created.status === 201 ? created.data : await api.patch<Election>(path, input);
		return publish ? api.post(`${path}/open`) : draft;
	});
}

/** Publishes a saved draft, first moving it to a new schedule if one is given. */
export function usePublishDraft(id: string): ElectionChange<Schedule<IsoTime> | null> {
	return useElectionChange(async (api, schedule: Schedule<IsoTime> | null) => {
		try {
			if (schedule) await api.patch(electionPath(id), schedule);
		} catch (error) {
			// An earlier try, whose reply was lost, may have published it.
			if (!failedWith(error, 'not_a_draft')) throw error;
		}
		return api.post(`${electionPath(id)}/open`);
	});
}

export function useElectionAction(id: string): ElectionChange<ElectionAction> {
	return useElectionChange((api, action: ElectionAction) =>
		api.post(`${electionPath(id)}/${action}`),
	);
}
