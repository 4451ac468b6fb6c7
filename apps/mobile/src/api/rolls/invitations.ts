import {
	LIMITS,
	SECOND,
	type Invitation,
	type InvitationPage,
	type InvitationState,
	type ListedPerson,
	type ListReport,
	type TextingReport,
} from '@quorate/core';
import type { ApiClient } from '../../session/api-client';
import { failedWith } from '../../session/failure';
import { rollPath, type RollKey } from '../../session/paths';
import { POLL_MS } from '../../session/polling';
import type { Paged } from '../paged';
import { ignoreIfGone } from '../retrying';
import { useRollChange, useRollList, type RollChange, type RollFilter } from './rolls';

const SENDING_POLL_MS = 2 * SECOND;
const MOST_BYTES_PER_PERSON = 4 * LIMITS.listedName.max + 50;

export const PEOPLE_PER_REQUEST = Math.min(
	LIMITS.peoplePerList,
	Math.floor(LIMITS.jsonBytes / MOST_BYTES_PER_PERSON),
);

const listPath = (roll: RollKey): string => `${rollPath(roll)}/invitations`;

export function useInvitations(
	roll: RollKey,
	filter: RollFilter<InvitationState>,
): Paged<Invitation, InvitationPage> {
	return useRollList<Invitation, InvitationPage>(listPath(roll), filter, (page) =>
		page?.totals.sending ? SENDING_POLL_MS : POLL_MS,
	);
}

export interface AddReport extends ListReport {
	readonly refused: readonly (ListedPerson & { readonly reason: string })[];
}

/** Lists up to `PEOPLE_PER_REQUEST` people. A number that the server refuses holds up no other. */
export async function addPeople(
	api: ApiClient,
	roll: RollKey,
	people: readonly ListedPerson[],
	text: boolean,
): Promise<Partial<AddReport>> {
	const add = (some: readonly ListedPerson[]): Promise<ListReport> =>
		api.post(`${rollPath(roll)}/list`, { people: some, text });
	try {
		return await add(people);
	} catch (error) {
		const fields = failedWith(error, 'invalid') ? error.fields : {};
		const reasonAt = (index: number): string => fields[`people.${index}.phone`] ?? '';
		const taken = people.filter((_, index) => !reasonAt(index));
		if (taken.length === people.length) throw error;
		const refused = people
			.map((person, index) => ({ ...person, reason: reasonAt(index) }))
			.filter(({ reason }) => reason);
		return { ...(taken.length > 0 && (await add(taken))), refused };
	}
}

export function useRecordSharedLink(roll: RollKey): RollChange<unknown> {
	return useRollChange(roll, (api) => api.post(listPath(roll), { channel: 'link' }));
}

export function useTextAll(roll: RollKey): RollChange<TextingReport, 'listed' | 'failed'> {
	return useRollChange(roll, (api, state) => api.post(`${listPath(roll)}/send`, { state }));
}

export function useRetryInvitation(roll: RollKey): RollChange<Invitation, Invitation> {
	return useRollChange(roll, (api, { id, unconfirmed }) =>
		api.post(`/invitations/${id}/retry`, { evenIfUnconfirmed: unconfirmed }),
	);
}

export function useRemoveInvitation(roll: RollKey, id: string): RollChange<void> {
	return useRollChange(roll, (api) => api.delete(`/invitations/${id}`).catch(ignoreIfGone));
}
