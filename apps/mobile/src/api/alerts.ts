import { SECOND, type Alert, type AlertPage } from '@quorate/core';
import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useSignedIn } from '../session/services';
import { RARE_POLL_MS, useFollowing } from './following/following';
import { usePaged, type Paged } from './paged';
import { expectInvitation } from './rolls/pending-invitations';

const PATH = '/alerts';
const POLL_MS = 30 * SECOND;
// Each phone's own, so that a room which heard the same news does not ask all at once.
const SOON_MS = POLL_MS * (0.1 + 0.9 * Math.random());

export interface Alerts extends Paged<Alert, AlertPage> {
	readonly unreadCount: number;
}

export function useAlerts(): Alerts {
	const { queryClient } = useSignedIn();
	const isFollowing = useFollowing([]);
	const { items, query } = usePaged<Alert, AlertPage>(
		PATH,
		{},
		{
			refetchInterval: ({ state }) => {
				if (state.isInvalidated) return SOON_MS;
				return isFollowing && state.data ? RARE_POLL_MS : POLL_MS;
			},
			onPage(page) {
				if (page.items.some(({ kind, read }) => kind === 'invite' && !read)) {
					expectInvitation(queryClient);
				}
				return page;
			},
		},
	);
	return { items, query, unreadCount: query.data?.pages[0]?.unreadCount ?? 0 };
}

export function expectAlerts(queryClient: QueryClient): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: [PATH], refetchType: 'none' });
}

/** Marks one alert read, or without an id all of them. */
export function useMarkRead(): UseMutationResult<unknown, Error, string | undefined> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (id?: string) => api.post(id ? `${PATH}/${id}/read` : `${PATH}/read`, {}),
		onSettled: () => queryClient.invalidateQueries({ queryKey: [PATH] }),
	});
}
