import { hasEnded } from '@quorate/core';
import { sliceOf } from './data';

export function participantTables({ participants, elections, headcounts }) {
	const list = (electionId, state, slice) =>
		sliceOf(
			participants.where({ electionId, ...(state && { state }) }),
			(row) => +row.joinedAt,
			slice,
		);

	return {
		participants: {
			findAll: (id) => participants.where({ id }),
			findByUsers: (electionId, userId) => participants.where({ electionId, userId }),
			findByReturnHash: (returnHash) => participants.find({ returnHash }),
			allOfUser: (userId) => participants.where({ userId }),
			list,
			admittedIds: (electionId) => list(electionId, 'admitted', {}).map(({ id }) => id),
			search(electionId, exceptUserId, text, slice) {
				const found = participants
					.where({ electionId, state: 'admitted' })
					.filter((row) => row.userId !== exceptUserId && row.searchName?.includes(text));
				return sliceOf(found, (row) => row.searchName, slice);
			},
			nameNumbers(electionId, nameKey, wanted) {
				const numbers = participants.where({ electionId, nameKey }).map((row) => row.nameNumber);
				return { highest: Math.max(0, ...numbers), taken: numbers.includes(wanted) };
			},
			insert: (participant) => participants.insert(participant),
			update: (id, changes) => participants.update({ id }, changes),
			clearReturnHashes: () =>
				participants.update(
					(row) => row.returnHash && hasEnded(elections.find({ id: row.electionId }).status),
					{ returnHash: null },
				),
		},
		headcounts: {
			add: (electionId, change) => headcounts.insert({ electionId, ...change }),
		},
	};
}
