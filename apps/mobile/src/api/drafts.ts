import type { Election, ElectionInput, IsoTime, Schedule } from '@quorate/core';
import { failedWith } from '../session/failure';
import { electionPath, useElectionChange, type ElectionChange } from './elections';

export interface SaveRequest {
	readonly input: ElectionInput & { readonly id: string };
	readonly publish: boolean;
}

/** The form names the id, so that saving again after a lost reply makes no second draft. */
export function useSaveElection(): ElectionChange<SaveRequest> {
	return useElectionChange(async (api, { input, publish }: SaveRequest) => {
		const path = electionPath(input.id);
		const created = await api.send<Election>({ method: 'post', url: '/elections', data: input });
		const draft = created.status === 201 ? created.data : await api.patch<Election>(path, input);
		return publish ? api.post(`${path}/open`) : draft;
	});
}

/** Publishes a saved draft, first moving it to a new schedule if one is given. */
export function usePublishDraft(id: string): ElectionChange<Schedule<IsoTime> | null> {
	return useElectionChange(async (api, schedule: Schedule<IsoTime> | null) => {
		try {
			if (schedule) await api.patch(electionPath(id), schedule);
		} catch (error) {
			// An earlier try, whose reply was lost, may have published it.
			if (!failedWith(error, 'not_a_draft')) throw error;
		}
		return api.post(`${electionPath(id)}/open`);
	});
}
