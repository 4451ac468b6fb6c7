import { FORMER_MEMBER, maskPhone, type Participant } from '@quorate/core';
import type { Roll } from '../../domain/roll/roll';
import { isUnderReview, selfieUrl, showsSelfie } from '../../domain/selfie-url';
import type { UserRecord } from '../../store/accounts';
import type { ParticipantRecord } from '../../store/participants';

export function presentParticipant(
	roll: Roll,
	row: ParticipantRecord,
	user: UserRecord | undefined,
): Participant {
	const { id, state, isListed, listedName } = row;
	const isOrganizer = roll.organizerIds.includes(row.userId);
	return {
		id,
		displayName: row.displayName ?? FORMER_MEMBER,
		maskedPhone: isUnderReview(roll, row) && user?.phone ? maskPhone(user.phone) : null,
		selfieUrl: user && showsSelfie(roll, row) ? selfieUrl(user) : null,
		state,
		isListed,
		listedName,
		isOrganizer,
		userId: isOrganizer ? row.userId : null,
	};
}
