import { hasCount, SECOND, type Election, type Result } from '@quorate/core';
import { ApiFailure } from '../../session/failure';
import { resultPath } from '../../session/paths';
import { POLL_MS } from '../../session/polling';
import { useSignedIn } from '../../session/services';
import type { SignedIn } from '../../session/session';
import { groupListing, reconcile } from '../elections/listings';
import { RARE_POLL_MS, useFollowing } from '../following/following';
import { usePaged, type Paged } from '../paged';

/** Asks nothing without a group. A `glance` makes do with what following has brought. */
export function useGroupVotes(
	groupId: string | undefined,
	{ glance = false } = {},
): Paged<Election> {
	const { queryClient } = useSignedIn();
	const isFollowed = useFollowing(groupId ? [groupId] : []);
	const listing = groupListing(groupId ?? '');
	return usePaged<Election>(listing.path, listing.params, {
		enabled: groupId !== undefined,
		staleTime: glance && isFollowed ? Infinity : 0,
		refetchInterval: ({ state }) =>
			isFollowed && (glance || state.dataUpdatedAt) ? RARE_POLL_MS : POLL_MS,
		onPage: (page, askedAt) => reconcile(queryClient, listing, page, askedAt),
	});
}

/** Null for a withdrawn vote that was never counted. Waits a little for a count that is running. */
async function finalResult(
	{ api, queryClient }: SignedIn,
	election: Election,
): Promise<Result | null> {
	if (!hasCount('closed', election)) return null;
	const url = resultPath(election.id);
	return queryClient.fetchQuery<Result | null>({
		queryKey: [url],
		async queryFn() {
			const { status, data } = await api.send<Result>({ url });
			if (status === 202 || !data.final) throw new Error('The count is still running.');
			return data;
		},
		staleTime: ({ state }) => (state.data?.final ? Infinity : 0),
		retry: (failures, error) => failures < 10 && !(error instanceof ApiFailure),
		retryDelay: SECOND,
	});
}

/** Gives the closed votes among those `wanted` with their results, the earliest first. */
export function useOutcomes(
	{ query }: Paged<Election>,
	wanted: (election: Election) => boolean,
): () => Promise<{ election: Election; result: Result | null }[]> {
	const signedIn = useSignedIn();
	return async () => {
		// Minutes must not miss a vote that this phone has yet to hear of.
		let { data } = query.dataUpdatedAt ? query : await query.refetch({ throwOnError: true });
		const votes = (): Election[] => data?.pages.flatMap(({ items }) => items) ?? [];
		while (data?.pages.at(-1)?.nextCursor && votes().slice(-1).some(wanted)) {
			({ data } = await query.fetchNextPage({ throwOnError: true }));
		}
		return Promise.all(
			votes()
				.filter((election) => election.status === 'closed' && wanted(election))
				.reverse()
				.map(async (election) => ({ election, result: await finalResult(signedIn, election) })),
		);
	};
}
