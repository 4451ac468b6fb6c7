import type { ScheduleRequest } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { electionPath } from '../../session/paths';
import { useSignedIn } from '../../session/services';
import { useElectionChange, type ElectionChange } from './elections';

/** Each names the state that it wants, never a step, so sending it twice is harmless. */
interface Bodies {
	close: void;
	cancel: void;
	schedule: ScheduleRequest;
	withdraw: { readonly reason: string };
}

export function useChairAction<Action extends keyof Bodies>(
	id: string,
	action: Action,
): ElectionChange<Bodies[Action]> {
	return useElectionChange((api, body: Bodies[Action]) =>
		api.post(`${electionPath(id)}/${action}`, body),
	);
}

/** The server takes one in 12 hours, so sending it twice texts nobody twice. */
export function useRemind(id: string): UseMutationResult<unknown, Error, void> {
	const { api } = useSignedIn();
	return useMutation({ mutationFn: () => api.post(`${electionPath(id)}/reminders`) });
}
