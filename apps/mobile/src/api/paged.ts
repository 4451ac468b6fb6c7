import type { Page } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import {
	useInfiniteQuery,
	type InfiniteData,
	type QueryKey,
	type UseInfiniteQueryOptions,
	type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSignedIn } from '../providers/services';

export interface Paged<Item, P extends Page<Item> = Page<Item>> {
	readonly items: readonly Item[];
	readonly query: UseInfiniteQueryResult<InfiniteData<P>>;
}

type Options<P> = Partial<
	UseInfiniteQueryOptions<P, Error, InfiniteData<P>, QueryKey, string | null>
>;

/** A list route, keyed by its path and parameters. It refetches whenever its screen comes to the front. */
export function usePaged<Item, P extends Page<Item> = Page<Item>>(
	path: string,
	params: object,
	options: Options<P> = {},
): Paged<Item, P> {
	const { api } = useSignedIn();
	const query = useInfiniteQuery<P, Error, InfiniteData<P>, QueryKey, string | null>({
		queryKey: [path, params],
		queryFn: ({ pageParam }) => api.get<P>(path, { ...params, cursor: pageParam }),
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		subscribed: useIsFocused(),
		...options,
	});
	const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
	return { items, query };
}
