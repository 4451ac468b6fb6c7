import type { ScheduleRequest } from '@quorate/core';
import { electionPath, useElectionChange, type ElectionChange } from './elections';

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
