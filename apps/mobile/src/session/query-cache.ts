import { SECOND } from '@quorate/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type {
	PersistedClient,
	PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../device/device';

export const POLL_MS = 10 * SECOND;
// Android cannot read back one stored value of much over 2 MB.
const MAX_STORED_QUERIES = 100;
/** Change it when a cached shape changes, and phones drop their copy. */
const CACHE_VERSION = '1';

/** For queries that must never reach the phone's storage. */
export const IN_MEMORY_ONLY = { meta: { inMemoryOnly: true }, gcTime: 0 };

export function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			// By default React Query would hold calls back while offline, and send them later.
			mutations: { networkMode: 'always', gcTime: 0 },
			queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
		},
	});
}

function firstPageOnly(data: unknown): unknown {
	const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
	return pages && pageParams
		? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
		: data;
}

function serialize({ clientState, ...rest }: PersistedClient): string {
	const queries = clientState.queries
		.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
		.slice(0, MAX_STORED_QUERIES)
		.map(({ state, ...query }) => ({
			...query,
			state: {
				...state,
				data: firstPageOnly(state.data),
				status: 'success',
				error: null,
				fetchFailureReason: null,
			},
		}));
	return JSON.stringify({ ...rest, clientState: { mutations: [], queries } });
}

export function persistOptions(
	storage: Omit<KeyValueStorage, 'clear'>,
): Omit<PersistQueryClientOptions, 'queryClient'> {
	return {
		persister: createAsyncStoragePersister({ storage, key: 'cache', serialize }),
		buster: CACHE_VERSION,
		maxAge: Infinity,
		dehydrateOptions: {
			// Also those whose last refetch failed: that is when the stored copy is needed.
			shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.inMemoryOnly,
		},
	};
}
