import {
	SECOND,
	TIMING,
	toMillis,
	type Election,
	type Participant,
	type Result,
} from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { failedWith } from '../../session/failure';
import { electionPath, resultPath } from '../../session/paths';
import { pollEvery } from '../../session/polling';
import { useServices, useSignedIn } from '../../session/services';
import { everyItem } from '../paged';

// Each phone's own, so that a hall does not ask all at once.
const STAGGER_MS = Math.random() * 2 * SECOND;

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

export function useAdmittedNames(electionId: string): () => Promise<string[]> {
	const { api } = useSignedIn();
	const url = `${electionPath(electionId)}/participants`;
	return async () => {
		const admitted = await everyItem<Participant>(api, url, { state: 'admitted' });
		return admitted.map(({ displayName }) => displayName);
	};
}
