import type { Page } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import {
	useInfiniteQuery,
	type InfiniteData,
	type QueryClient,
	type QueryKey,
	type UseInfiniteQueryOptions,
	type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSignedIn } from '../session/services';

export interface Paged<Item, P extends Page<Item> = Page<Item>> {
	readonly items: readonly Item[];
	readonly query: UseInfiniteQueryResult<InfiniteData<P>>;
}

type Options<P> = Partial<
	UseInfiniteQueryOptions<P, Error, InfiniteData<P>, QueryKey, string | null>
> & { readonly onPage?: (page: P, askedAt: number) => void };

/** A list route, keyed by its path and parameters. It refetches whenever its screen comes to the front. */
export function usePaged<Item, P extends Page<Item> = Page<Item>>(
	path: string,
	params: object,
	{ onPage, ...options }: Options<P> = {},
): Paged<Item, P> {
	const { api } = useSignedIn();
	const query = useInfiniteQuery<P, Error, InfiniteData<P>, QueryKey, string | null>({
		queryKey: [path, params],
		async queryFn({ pageParam }) {
			const askedAt = Date.now();
			const page = await api.get<P>(path, { ...params, cursor: pageParam });
			onPage?.(page, askedAt);
			return page;
		},
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		subscribed: useIsFocused(),
		...options,
	});
	const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
	return { items, query };
}

/** Changes every cached page of a list route. */
export function changeCachedLists<Item>(
	queryClient: QueryClient,
	path: string,
	change: (items: readonly Item[]) => Item[],
): void {
	for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: [path] })) {
		queryClient.setQueryData<InfiniteData<Page<Item>>>(
			queryKey,
			(list) =>
				list && {
					...list,
					pages: list.pages.map((page) => ({ ...page, items: change(page.items) })),
				},
			// Its other rows are as old as before.
			{ updatedAt: state.dataUpdatedAt },
		);
	}
}
