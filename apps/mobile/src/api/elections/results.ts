import {
	SECOND,
	TIMING,
	toMillis,
	type Election,
	type Page,
	type Participant,
	type Result,
} from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { failedWith } from '../../session/failure';
import { pollEvery } from '../../session/polling';
import { useServices, useSignedIn } from '../../session/services';
import { electionPath } from './elections';

// Each phone's own, so that a hall does not ask all at once.
const STAGGER_MS = Math.random() * 2 * SECOND;

export const resultPath = (id: string): string => `${electionPath(id)}/results`;

/** How long until the server will count again. */
function snapshotLifeMs({ computedAt }: Result, now: number): number {
	const left = toMillis(computedAt) + TIMING.liveResultsMs - now;
	return Math.min(left, TIMING.liveResultsMs);
}

/** Null while the final count runs. */
export function useResult(
	{ id, status }: Election,
	enabled: boolean,
): UseQueryResult<Result | null> {
	const { api, queryClient } = useSignedIn();
	const { connection } = useServices();
	const url = resultPath(id);
	const isClosed = status === 'closed';
	return useQuery<Result | null>({
		queryKey: [url],
		async queryFn() {
			try {
				const answer = await api.send<Result>({ url });
				const result = answer.status === 202 ? null : answer.data;
				// The count can be the first to tell of the close.
				if (!isClosed && result?.final !== false) {
					void queryClient.invalidateQueries({ queryKey: [electionPath(id)] });
				}
				return result;
			} catch (error) {
				// This phone's clock can reach the opening time a moment before the server's.
				if (failedWith(error, 'results_hidden')) return null;
				throw error;
			}
		},
		enabled,
		subscribed: useIsFocused(),
		refetchInterval: pollEvery(({ state: { data, error } }) => {
			if (data?.final) return false;
			if (error) return TIMING.liveResultsMs;
			if (isClosed || !data) return SECOND;
			return Math.max(SECOND, snapshotLifeMs(data, connection.now()) + STAGGER_MS);
		}),
	});
}

/** Loads every page. */
export function useAdmittedNames(electionId: string): () => Promise<string[]> {
	const { api } = useSignedIn();
	const url = `${electionPath(electionId)}/participants`;
	return async () => {
		const names: string[] = [];
		let cursor: string | null = null;
		do {
			const page: Page<Participant> = await api.get(url, { state: 'admitted', cursor });
			names.push(...page.items.map(({ displayName }) => displayName));
			cursor = page.nextCursor;
		} while (cursor);
		return names;
	};
}
