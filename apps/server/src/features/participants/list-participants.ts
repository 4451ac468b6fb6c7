import type { ParticipantPage, ParticipantState } from '@quorate/core';
import type { Context } from '../../context';
import { ownRoll } from '../../domain/access';
import { isOftenSearched } from '../../domain/roll/roll';
import { toPage } from '../../http/paging';
import type { Account } from '../../store/accounts';
import { byId } from '../../store/by-id';
import type { ParticipantFilter } from '../../store/participants';
import type { Slice } from '../../store/slice';
import { presentParticipant } from './present-participant';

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
