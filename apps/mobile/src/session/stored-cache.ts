import {
	decide,
	INVITATION_STATES,
	PARTICIPANT_STATES,
	type Election,
	type Page,
	type Result,
} from '@quorate/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
	dehydrate,
	type InfiniteData,
	type QueryClient,
	type QueryKey,
} from '@tanstack/react-query';
import {
	persistQueryClientSave,
	type PersistedClient,
	type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import * as v from 'valibot';
import type { KeyValueStorage } from '../device/device';
import {
	CachedAlert,
	CachedElection,
	CachedGroup,
	CachedInvitation,
	CachedParticipant,
	CachedPendingInvitation,
	CachedResult,
} from './cached-shapes';
import { GROUPS_PATH } from './paths';
import { createQueryClient, findElection, listsElections } from './query-cache';
import { readStored } from './stored';

// Android cannot read back one stored value of much over 2 MB.
const MAX_STORED_QUERIES = 100;

const pageOf = <Item>(item: v.GenericSchema<unknown, Item>): v.GenericSchema<unknown, Page<Item>> =>
	v.looseObject({ items: v.array(item), nextCursor: v.nullable(v.string()) });

const pagesOf = (page: v.GenericSchema): v.GenericSchema =>
	v.object({ pages: v.array(page), pageParams: v.array(v.unknown()) });

const listOf = (item: v.GenericSchema): v.GenericSchema => pagesOf(pageOf(item));

/** The first release stored no totals, so the rows that it kept are counted. */
function totalledListOf(
	item: v.GenericSchema<unknown, { state: string }>,
	states: readonly string[],
): v.GenericSchema {
	function withTotals(page: Page<{ state: string }>): object {
		const totals = states.map(
			(one) => [one, page.items.filter(({ state }) => state === one).length] as const,
		);
		return { totals: Object.fromEntries(totals), ...page };
	}
	return pagesOf(v.pipe(pageOf(item), v.transform(withTotals)));
}

const INVITATIONS = totalledListOf(CachedInvitation, [...INVITATION_STATES, 'sending']);
const PARTICIPANTS = totalledListOf(CachedParticipant, PARTICIPANT_STATES);

/** Only these routes' answers reach the phone's storage. */
const STORED_ROUTES: Readonly<Record<string, v.GenericSchema>> = {
	'/alerts': listOf(CachedAlert),
	'/elections': listOf(CachedElection),
	'/elections/:id': CachedElection,
	'/elections/:id/invitations': INVITATIONS,
	'/elections/:id/participants': PARTICIPANTS,
	'/elections/:id/results': CachedResult,
	'/groups': listOf(CachedGroup),
	'/groups/:id': CachedGroup,
	'/groups/:id/elections': listOf(CachedElection),
	'/groups/:id/invitations': INVITATIONS,
	'/groups/:id/participants': PARTICIPANTS,
	'/invitations': listOf(CachedPendingInvitation),
};

const routeOf = ([path]: QueryKey): string => String(path).replace(/[\da-f-]{36}/g, ':id');

const CacheSchema = v.object({
	clientState: v.object({
		queries: v.array(
			v.object({
				queryKey: v.array(v.unknown()),
				state: v.object({ data: v.unknown(), dataUpdatedAt: v.number() }),
			}),
		),
	}),
});

/** The first release stored final results without a verdict. */
function withVerdict(result: Result, election: Election | undefined): Result {
	if (!result.final || result.verdict || !election || election.withdrawal) return result;
	const lead = 'options' in result.tallies ? result.tallies : { leaderIds: result.winnerIds };
	return {
		...result,
		...decide(election, { ...result, eligible: election.turnout.eligible, lead }),
	};
}

/** An answer that fails its schema is left out, and the rest still open. */
function deserialize(json: string): PersistedClient {
	const client = createQueryClient();
	for (const { queryKey, state } of readStored(CacheSchema, json)?.clientState.queries ?? []) {
		const parsed = v.safeParse(STORED_ROUTES[routeOf(queryKey)] ?? v.never(), state.data);
		if (parsed.success) {
			client.setQueryData(queryKey, parsed.output, { updatedAt: state.dataUpdatedAt });
		}
	}
	for (const { queryKey, state } of client.getQueryCache().getAll()) {
		if (routeOf(queryKey) !== '/elections/:id/results') continue;
		const result = state.data as Result;
		const judged = withVerdict(result, findElection(client, result.electionId));
		client.setQueryData(queryKey, judged, { updatedAt: state.dataUpdatedAt });
	}
	return { buster: '', timestamp: Date.now(), clientState: dehydrate(client) };
}

function firstPageOnly(data: unknown): unknown {
	const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
	return pages && pageParams
		? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
		: data;
}

function serialize({ clientState }: PersistedClient): string {
	const queries = clientState.queries
		.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
		// These lists are the way to everything else, however old they are.
		.filter(
			(query, age) =>
				age < MAX_STORED_QUERIES || listsElections(query) || query.queryKey[0] === GROUPS_PATH,
		)
		.map(({ queryKey, state: { data, dataUpdatedAt } }) => ({
			queryKey,
			state: { data: firstPageOnly(data), dataUpdatedAt },
		}));
	return JSON.stringify({ clientState: { queries } });
}

export function persistOptions(
	storage: Omit<KeyValueStorage, 'clear'>,
): Omit<PersistQueryClientOptions, 'queryClient'> {
	return {
		persister: createAsyncStoragePersister({ storage, key: 'cache', serialize, deserialize }),
		maxAge: Infinity,
		dehydrateOptions: {
			// Also those whose last refetch failed: that is when the stored copy is needed.
			shouldDehydrateQuery: ({ queryKey, state, meta }) =>
				state.data !== undefined && !meta?.inMemoryOnly && routeOf(queryKey) in STORED_ROUTES,
		},
	};
}

/** The cache is otherwise stored up to a second late. A full disk leaves it in memory. */
export function storeCacheNow(
	queryClient: QueryClient,
	storage: Omit<KeyValueStorage, 'clear'>,
): Promise<void> {
	return persistQueryClientSave({ queryClient, ...persistOptions(storage) });
}
