import type { Group, GroupChange, NewGroup } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import {
	useMutation,
	useQuery,
	type QueryClient,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../session/api-client';
import { pollEvery } from '../session/polling';
import { POLL_MS } from '../session/query-cache';
import { useSignedIn } from '../session/services';
import { usePaged, type Paged } from './paged';

export const groupPath = (id: string): string => `/groups/${id}`;

export function useGroups(): Paged<Group> {
	return usePaged<Group>('/groups', {});
}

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

export interface GroupRequest extends NewGroup {
	/** Named by the phone, so that another try makes no second group. */
	readonly id: string;
	/** Whether the creator becomes a member too. */
	readonly joins?: boolean;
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
	return joins && !group.me ? api.post('/join', { code: group.inviteCode }) : group;
}

export function useCreateGroup(): UseMutationResult<Group, Error, GroupRequest> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (request: GroupRequest) => create(api, request),
		onSuccess: (group) => cacheGroup(queryClient, group),
	});
}
