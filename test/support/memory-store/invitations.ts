import { INVITATION_STATES } from '@quorate/core';
import { holdsEach, sliceOf } from './data';

export function invitationTables({ invitations, texts }) {
	const people = (where) => invitations.where(where).filter(({ phone }) => phone);
	function remove(ids) {
		texts.remove({ invitationId: ids });
		return invitations.remove({ id: ids });
	}

	return {
		invitations: {
			find: (where) => invitations.find(where),
			findByPhones: (phone, rollId) => invitations.where({ phone, ...(rollId && { rollId }) }),
			list({ rollId, state, words }, slice) {
				const rows = invitations.where({ rollId, ...(state && { state }) });
				return sliceOf(
					rows.filter((row) => holdsEach(row.searchText, words)),
					(row) => +row.listedAt,
					slice,
					-1,
				);
			},
			totals: (rollId) => ({
				...Object.fromEntries(
					INVITATION_STATES.map((state) => [state, people({ rollId, state }).length]),
				),
				sending: people({ rollId, sending: true }).length,
			}),
			insert: (added) =>
				invitations.insertNew(added, ({ rollId, channel, phone }) => ({ rollId, channel, phone })),
			update: (id, changes, state) => invitations.update({ id, ...(state && { state }) }, changes),
			moveAll: (from, to) => invitations.update({ rollId: from }, { rollId: to }),
			remove,
			removeUnaccepted: (rollId) =>
				remove(people({ rollId, state: ['listed', 'sent', 'failed'] }).map(({ id }) => id)),
		},
		texts: {
			add: (added) => texts.insert(...added),
			take(now, lostBefore) {
				const [next = null] = texts
					.where(({ takenAt }) => !takenAt || takenAt < lostBefore)
					.sort((a, b) => a.turn - b.turn);
				if (next) texts.update({ id: next.id }, { takenAt: now });
				return next;
			},
			remove: (where) => texts.remove(where),
		},
	};
}
