import type { Group, GroupChange, NewGroup, Page } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import {
	skipToken,
	useMutation,
	useQuery,
	type InfiniteData,
	type QueryClient,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../../session/api-client';
import { pollEvery } from '../../session/polling';
import {
	GROUPS_PATH,
	HOME_PATH,
	IN_MEMORY_ONLY,
	ORGANIZER_POLL_MS,
	POLL_MS,
} from '../../session/query-cache';
import { useSignedIn } from '../../session/services';
import { RARE_POLL_MS, useFollowing } from '../following/following';
import { NO_PAGES, usePaged, type Paged } from '../paged';
import { ONCE_MORE_IF_LOST } from '../retrying';

type GroupPages = InfiniteData<Page<Group>>;

const LIST_KEY = [GROUPS_PATH, {}];

export const groupPath = (id: string): string => `${GROUPS_PATH}/${id}`;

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
		// Following tells of votes, and not of who joins or is admitted.
		refetchInterval: pollEvery(({ state: { data } }) => {
			if (data?.canManage) return ORGANIZER_POLL_MS;
			return isFollowed && data?.me?.state === 'admitted' ? RARE_POLL_MS : POLL_MS;
		}),
	});
}

export async function cacheGroup(queryClient: QueryClient, group: Group): Promise<void> {
	const queryKey = [groupPath(group.id)];
	// A poll that left before the change would bring the old state back.
	await queryClient.cancelQueries({ queryKey });
	queryClient.setQueryData(queryKey, group);
	fileGroup(queryClient, group.id, group);
}

/** Also erases the members and the list that an organizer's phone has kept. */
export function forgetGroup(queryClient: QueryClient, id: string): void {
	fileGroup(queryClient, id);
	queryClient.removeQueries({
		predicate: ({ queryKey }) => String(queryKey[0]).startsWith(groupPath(id)),
	});
}

export function expireElections(queryClient: QueryClient): Promise<void> {
	return queryClient.invalidateQueries({
		predicate: ({ queryKey }) => String(queryKey[0]).includes(HOME_PATH),
	});
}

export interface GroupRequest extends NewGroup {
	/** Named by the phone, so that another try makes no second group. */
	readonly id: string;
	/** Whether the creator becomes a member too. */
	readonly joins?: boolean;
}

async function joined(api: ApiClient, group: Group): Promise<Group> {
	return group.me || group.closedAt ? group : api.post('/join', { code: group.inviteCode });
}

async function create(
	api: ApiClient,
	{ id, fromElectionId, joins, ...settings }: GroupRequest,
): Promise<Group> {
	// An id that is taken gives the group as an earlier try made it.
	let group = await api.post<Group>('/groups', { ...settings, id, fromElectionId });
	const fields = Object.keys(settings) as (keyof GroupChange)[];
	if (fields.some((field) => settings[field] !== group[field])) {
		group = await api.patch(groupPath(id), settings);
	}
	return joins ? joined(api, group) : group;
}

export function useCreateGroup(): UseMutationResult<Group, Error, GroupRequest> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		...ONCE_MORE_IF_LOST,
		mutationFn: (request: GroupRequest) => create(api, request),
		onSuccess: (group) => cacheGroup(queryClient, group),
	});
}

/** Whether a try that got no answer made its group. Joins it, if that was asked for and is missing. */
export function useGroupAfterTry(request: Pick<GroupRequest, 'id' | 'joins'> | null): boolean {
	const { api, queryClient } = useSignedIn();
	return useQuery({
		...IN_MEMORY_ONLY,
		queryKey: ['attempt', request],
		queryFn: request
			? async () => {
					const made = await api.get<Group>(groupPath(request.id));
					await cacheGroup(queryClient, request.joins ? await joined(api, made) : made);
					return made;
				}
			: skipToken,
	}).isSuccess;
}
