import { SECOND, type PendingInvitation } from '@quorate/core';
import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useSignedIn } from '../../session/services';
import { expectAlerts } from '../alerts';
import { untilRarePoll, useFollowing } from '../following/following';
import { changeCachedLists, usePaged, type Paged } from '../paged';
import { ONCE_MORE_IF_LOST } from '../retrying';

const PATH = '/invitations';

export function usePendingInvitations(enabled: boolean): Paged<PendingInvitation> {
	const refetchInterval = useFollowing([]) ? untilRarePoll : 30 * SECOND;
	return usePaged<PendingInvitation>(PATH, {}, { enabled, refetchInterval });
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
