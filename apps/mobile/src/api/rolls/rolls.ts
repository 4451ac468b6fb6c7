import type { Page } from '@quorate/core';
import { keepPreviousData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../session/api-client';
import { queriesUnder, rollPath, type RollKey } from '../../session/paths';
import { IN_MEMORY_ONLY } from '../../session/query-cache';
import { useSignedIn } from '../../session/services';
import { usePaged, type Paged } from '../paged';
import type { ONCE_MORE_IF_LOST } from '../retrying';

export interface RollFilter<State> {
	readonly state?: State;
	readonly q: string;
}

export type RollChange<Answer, Variables = void> = UseMutationResult<Answer, Error, Variables>;

export function useRollList<Item, P extends Page<Item>>(
	path: string,
	filter: RollFilter<string>,
	pollMs: (firstPage: P | undefined) => number,
): Paged<Item, P> {
	return usePaged<Item, P>(
		path,
		{ ...filter, q: filter.q || undefined },
		{
			...(filter.q !== '' && IN_MEMORY_ONLY),
			placeholderData: keepPreviousData,
			refetchInterval: ({ state }) => pollMs(state.data?.pages[0]),
		},
	);
}

/**
 * Settles only once the roll and its lists have been read again, also after a failure, so that a
 * change whose reply was lost shows as made.
 */
export function useRollChange<Answer, Variables = void>(
	roll: RollKey,
	change: (api: ApiClient, variables: Variables) => Promise<Answer>,
	retrying?: typeof ONCE_MORE_IF_LOST,
): RollChange<Answer, Variables> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		...retrying,
		mutationFn: (variables: Variables) => change(api, variables),
		onSettled: () => queryClient.invalidateQueries(queriesUnder(rollPath(roll))),
	});
}
