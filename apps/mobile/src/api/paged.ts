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
import type { ApiClient } from '../session/api-client';
import { pollEvery } from '../session/polling';
import { useSignedIn } from '../session/services';

export interface Paged<Item, P extends Page<Item> = Page<Item>> {
	readonly items: readonly Item[];
	readonly query: UseInfiniteQueryResult<InfiniteData<P>>;
}

type PagedQuery<P> = UseInfiniteQueryOptions<P, Error, InfiniteData<P>, QueryKey, string | null>;
/** Sees each page as it arrives, and gives the page to keep. */
type OnPage<P> = (page: P, askedAt: number) => P;

/** What a list starts from when rows are filed into it before its first load. */
export const NO_PAGES: InfiniteData<Page<never>> = {
	pages: [{ items: [], nextCursor: null }],
	pageParams: [null],
};

/** A list route, keyed by its path and parameters. */
export function pagedQuery<P extends Page<unknown>>(
	api: ApiClient,
	path: string,
	params: object,
	onPage: OnPage<P> = (page) => page,
): PagedQuery<P> {
	return {
		queryKey: [path, params],
		async queryFn({ pageParam }) {
			const askedAt = Date.now();
			return onPage(await api.get<P>(path, { ...params, cursor: pageParam }), askedAt);
		},
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
	};
}

/** It refetches whenever its screen comes to the front. */
export function usePaged<Item, P extends Page<Item> = Page<Item>>(
	path: string,
	params: object,
	{ onPage, ...options }: Partial<PagedQuery<P>> & { readonly onPage?: OnPage<P> } = {},
): Paged<Item, P> {
	const { api } = useSignedIn();
	const query = useInfiniteQuery<P, Error, InfiniteData<P>, QueryKey, string | null>({
		...pagedQuery(api, path, params, onPage),
		subscribed: useIsFocused(),
		...options,
		refetchInterval: pollEvery(options.refetchInterval),
	});
	const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
	return { items, query };
}

/** Loads all the pages of a list route, and caches none. */
export async function everyItem<Item>(
	api: ApiClient,
	path: string,
	params?: object,
): Promise<Item[]> {
	const items: Item[] = [];
	let cursor: string | null = null;
	do {
		const page: Page<Item> = await api.get(path, { ...params, cursor });
		items.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return items;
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
