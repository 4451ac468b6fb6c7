import type { Group, GroupChange } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../session/api-client';
import { groupPath } from '../../session/paths';
import { useSignedIn } from '../../session/services';
import { ignoreIfGone, ONCE_MORE_IF_LOST } from '../retrying';
import { cacheGroup, expireElections, forgetGroup } from './groups';

type GroupUpdate<Variables = void> = UseMutationResult<Group, Error, Variables>;

function useGroupUpdate<Variables = void>(
	id: string,
	update: (api: ApiClient, variables: Variables) => Promise<Group>,
): GroupUpdate<Variables> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (variables: Variables) => update(api, variables),
		async onSuccess(group) {
			await cacheGroup(queryClient, group);
			// They carry its name, its code and its rules.
			void expireElections(queryClient);
		},
		// The change may have been made all the same.
		onError: () => queryClient.invalidateQueries({ queryKey: [groupPath(id)] }),
	});
}

export function useEditGroup(id: string): GroupUpdate<GroupChange> {
	return useGroupUpdate(id, (api, change: GroupChange) => api.patch(groupPath(id), change));
}

export function useGroupAction(id: string, action: 'new-code' | 'close'): GroupUpdate {
	return useGroupUpdate(id, (api) => api.post(`${groupPath(id)}/${action}`));
}

export function useLeaveGroup(id: string): UseMutationResult<void, Error, void> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		...ONCE_MORE_IF_LOST,
		mutationFn: () => api.post<void>(`${groupPath(id)}/leave`).catch(ignoreIfGone),
		onSuccess() {
			forgetGroup(queryClient, id);
			void expireElections(queryClient);
		},
	});
}
