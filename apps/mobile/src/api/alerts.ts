import { SECOND, type Alert, type AlertPage, type IsoTime } from '@quorate/core';
import {
	useMutation,
	type InfiniteData,
	type QueryClient,
	type UseMutationResult,
} from '@tanstack/react-query';
import { useSignedIn } from '../session/services';
import { useFollowing } from './following/following';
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
				return !(isFollowing && state.data) && POLL_MS;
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

/** Has the alerts fetched soon, unless the phone has the one made at this time. */
export async function expectAlertOf(queryClient: QueryClient, createdAt: IsoTime): Promise<void> {
	const known = queryClient.getQueryData<InfiniteData<AlertPage>>([PATH, {}]);
	if (known?.pages[0]?.items[0]?.createdAt !== createdAt) await expectAlerts(queryClient);
}

/** Marks one alert read, or without an id all of them. */
export function useMarkRead(): UseMutationResult<unknown, Error, string | undefined> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (id?: string) => api.post(id ? `${PATH}/${id}/read` : `${PATH}/read`, {}),
		onSettled: () => queryClient.invalidateQueries({ queryKey: [PATH] }),
	});
}
