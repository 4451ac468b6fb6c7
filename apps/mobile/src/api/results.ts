import { SECOND, TIMING, type Result } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { failedWith } from '../session/failure';
import { useSignedIn } from '../session/services';
import { electionPath } from './elections';

/** Null while the final count runs. */
export function useResult(electionId: string, isClosed: boolean): UseQueryResult<Result | null> {
	const { api } = useSignedIn();
	const url = `${electionPath(electionId)}/results`;
	return useQuery({
		queryKey: [url],
		async queryFn() {
			try {
				const { status, data } = await api.send<Result>({ url });
				return status === 202 ? null : data;
			} catch (error) {
				// This phone's clock can reach the closing time a moment before the server's.
				if (failedWith(error, 'results_hidden')) return null;
				throw error;
			}
		},
		subscribed: useIsFocused(),
		refetchInterval({ state }) {
			if (state.data?.final) return false;
			return isClosed && !state.error ? SECOND : TIMING.liveResultsMs;
		},
	});
}
