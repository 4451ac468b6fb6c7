import type { Group, GroupChange, NewGroup } from '@quorate/core';
import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../session/api-client';
import { groupPath, GROUPS_PATH } from '../../session/paths';
import { IN_MEMORY_ONLY } from '../../session/query-cache';
import { useSignedIn } from '../../session/services';
import { ONCE_MORE_IF_LOST } from '../retrying';
import { cacheGroup } from './groups';

interface GroupRequest extends NewGroup {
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
	let group = await api.post<Group>(GROUPS_PATH, { ...settings, id, fromElectionId });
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
