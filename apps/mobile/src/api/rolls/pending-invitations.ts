import { SECOND, type PendingInvitation } from '@quorate/core';
import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useSignedIn } from '../../session/services';
import { expectAlerts } from '../alerts';
import { useFollowing } from '../following/following';
import { changeCachedLists, usePaged, type Paged } from '../paged';
import { ONCE_MORE_IF_LOST } from '../retrying';

const PATH = '/invitations';

export function usePendingInvitations(enabled: boolean): Paged<PendingInvitation> {
	const isFollowing = useFollowing([]);
	return usePaged<PendingInvitation>(
		PATH,
		{},
		{ enabled, refetchInterval: ({ state }) => !(isFollowing && state.data) && 30 * SECOND },
	);
}

/** While a phone follows, it learns of a new invitation from the alert that comes with it. */
export function expectInvitation(queryClient: QueryClient): void {
	void queryClient.invalidateQueries({ queryKey: [PATH] }, { cancelRefetch: false });
}

/** Drops the invitation to an election or group that has been answered. */
export function dropInvitation(queryClient: QueryClient, rollId: string | null): void {
	changeCachedLists<PendingInvitation>(queryClient, PATH, (items) =>
		items.filter(({ electionId, groupId }) => (groupId ?? electionId) !== rollId),
	);
}

export function useDismissInvitation({
	id,
	electionId,
	groupId,
}: PendingInvitation): UseMutationResult<unknown, Error, void> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		...ONCE_MORE_IF_LOST,
		mutationFn: () => api.post(`${PATH}/${id}/dismiss`),
		onSuccess() {
			dropInvitation(queryClient, groupId ?? electionId);
			return expectAlerts(queryClient);
		},
	});
}
