import type { Group, Page } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import {
	useQuery,
	type InfiniteData,
	type QueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { ELECTIONS_PATH, groupPath, GROUPS_PATH, queriesUnder } from '../../session/paths';
import { pollEvery } from '../../session/polling';
import { replaceCached } from '../../session/query-cache';
import { useSignedIn } from '../../session/services';
import { rollPollMs, useFollowing } from '../following/following';
import { NO_PAGES, usePaged, type Paged } from '../paged';

type GroupPages = InfiniteData<Page<Group>>;

const LIST_KEY = [GROUPS_PATH, {}];

export function useGroups(): Paged<Group> {
	return usePaged<Group>(GROUPS_PATH, {});
}

/** A group as the list of them has it. */
export function findGroup(queryClient: QueryClient, id: string): Group | undefined {
	const pages = queryClient.getQueryData<GroupPages>(LIST_KEY)?.pages;
	return pages?.flatMap(({ items }) => items).find((group) => group.id === id);
}

/** Puts a group in its place in the list, or without one takes it out. */
function fileGroup(queryClient: QueryClient, id: string, group?: Group): void {
	const { data = NO_PAGES, dataUpdatedAt = 0 } =
		queryClient.getQueryState<GroupPages>(LIST_KEY) ?? {};
	const pages = data.pages.map((page: Page<Group>, index) => ({
		...page,
		items: page.items
			.filter((other) => other.id !== id)
			.concat(index === 0 && group && group.me?.state !== 'rejected' ? group : [])
			.sort((a, b) => a.name.localeCompare(b.name)),
	}));
	queryClient.setQueryData(LIST_KEY, { ...data, pages }, { updatedAt: dataUpdatedAt });
}

export function useGroup(id: string): UseQueryResult<Group> {
	const { api, queryClient } = useSignedIn();
	const isFollowed = useFollowing([id]);
	return useQuery<Group>({
		queryKey: [groupPath(id)],
		async queryFn(fetch) {
			const group = await api.get<Group>(groupPath(id));
			if (!fetch.signal.aborted) fileGroup(queryClient, id, group);
			return group;
		},
		initialData: () => findGroup(queryClient, id),
		initialDataUpdatedAt: 0,
		subscribed: useIsFocused(),
		refetchInterval: pollEvery(({ state }) => rollPollMs(state.data, isFollowed)),
	});
}

export async function cacheGroup(queryClient: QueryClient, group: Group): Promise<void> {
	await replaceCached(queryClient, groupPath(group.id), group);
	fileGroup(queryClient, group.id, group);
}

/** Also erases the members and the list that an organizer's phone has kept. */
export function forgetGroup(queryClient: QueryClient, id: string): void {
	fileGroup(queryClient, id);
	queryClient.removeQueries(queriesUnder(groupPath(id)));
}

export function expireElections(queryClient: QueryClient): Promise<void> {
	return queryClient.invalidateQueries({
		predicate: ({ queryKey }) => String(queryKey[0]).includes(ELECTIONS_PATH),
	});
}
