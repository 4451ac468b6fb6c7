import { sliceOf } from './data';

export function invitationTables({ invitations }) {
	return {
		invitations: {
			find: (where) => invitations.find(where),
			findByPhones: (phone, electionId) =>
				invitations.where({ phone, ...(electionId && { electionId }) }),
			list: (electionId, slice) =>
				sliceOf(invitations.where({ electionId }), (row) => +row.sentAt, slice, -1),
			insert: (added) =>
				invitations.insertNew(added, ({ electionId, channel, phone }) => ({
					electionId,
					channel,
					phone,
				})),
			update: (where, changes) => invitations.update(where, changes),
		},
	};
}
