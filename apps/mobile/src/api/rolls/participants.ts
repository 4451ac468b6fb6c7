import {
	SECOND,
	type Participant,
	type ParticipantPage,
	type ParticipantState,
	type ReviewDecision,
} from '@quorate/core';
import { rollPath, type RollKey } from '../../session/paths';
import type { Paged } from '../paged';
import { ONCE_MORE_IF_LOST } from '../retrying';
import { useRollChange, useRollList, type RollChange, type RollFilter } from './rolls';

export function useParticipants(
	roll: RollKey,
	filter: RollFilter<ParticipantState>,
): Paged<Participant, ParticipantPage> {
	return useRollList(`${rollPath(roll)}/participants`, filter, () => 5 * SECOND);
}

export interface Review {
	readonly decision: ReviewDecision;
	/** The entry under which the person is listed with another number. */
	readonly invitationId?: string;
}

/** Names the selfie on screen, so that the server refuses to admit on one that was retaken since. */
export function useReview(
	roll: RollKey,
	{ id, selfieUrl }: Participant,
): RollChange<Participant, Review> {
	return useRollChange(
		roll,
		(api, { decision, invitationId }) =>
			api.post(`/participants/${id}/${decision}`, { selfieUrl, invitationId }),
		ONCE_MORE_IF_LOST,
	);
}

/** Makes a group's member an organizer, or ends that role. */
export function useSetOrganizer(
	group: RollKey,
	{ id, userId }: Participant,
): RollChange<unknown, boolean> {
	const path = `${rollPath(group)}/organizers`;
	return useRollChange<unknown, boolean>(group, (api, organizes) =>
		organizes ? api.post(path, { participantId: id }) : api.delete(`${path}/${userId}`),
	);
}
