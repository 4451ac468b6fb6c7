import { hasEnded, type Election } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { pollEvery } from '../../session/polling';
import { POLL_MS } from '../../session/query-cache';
import { useSignedIn } from '../../session/services';
import { electionQuery, useElection } from './elections';

/** Also polls for what following does not bring: the turnout, and a group made after the close. */
export function useElectionOnShow(id: string): UseQueryResult<Election> {
	const query = useElection(id);
	useQuery<Election>({
		...electionQuery(useSignedIn(), id),
		subscribed: useIsFocused(),
		refetchInterval: pollEvery(({ state: { data } }) =>
			data?.group && hasEnded(data.status) ? false : POLL_MS,
		),
	});
	return query;
}
