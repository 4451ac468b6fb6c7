import {
	FORMER_MEMBER,
	maskPhone,
	type Participant,
	type ParticipantPage,
	type ParticipantState,
} from '@quorate/core';
import type { Context } from '../../context';
import { ownRoll } from '../../domain/access';
import { isOftenSearched, type Roll } from '../../domain/roll/roll';
import { isUnderReview, selfieUrl, showsSelfie } from '../../domain/selfie-url';
import { toPage } from '../../http/paging';
import type { Account, UserRecord } from '../../store/accounts';
import { byId } from '../../store/by-id';
import type { ParticipantFilter, ParticipantRecord } from '../../store/participants';
import type { Slice } from '../../store/slice';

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

export async function listParticipants(
	context: Context,
	organizer: Account,
	filter: Omit<ParticipantFilter, 'oftenSearched'>,
	slice: Slice,
): Promise<ParticipantPage> {
	const { store } = context;
	const { roll, own } = await ownRoll(context, organizer, filter.rollId);
	const oftenSearched = !('type' in own) || isOftenSearched(own);
	const rows = await store.participants.list({ ...filter, oftenSearched }, slice);
	const users = byId(await store.users.findAll(rows.map(({ userId }) => userId)));
	const count = (state: ParticipantState): Promise<number> =>
		store.participants.count(own.id, state);
	// In a group's election, the headcount also holds people who are only in the group.
	const headcount = own.id === roll.id ? own.headcount : null;
	return {
		...toPage(
			rows,
			(row) => [row.joinedAt.getTime(), row.id],
			(row) => presentParticipant(roll, row, users.get(row.userId)),
		),
		totals: {
			admitted: headcount
				? headcount.admitted - (await store.participants.countKeptPlaces(own.id))
				: await count('admitted'),
			awaiting_review: headcount?.waiting ?? (await count('awaiting_review')),
			rejected: await count('rejected'),
		},
	};
}
