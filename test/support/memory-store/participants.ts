import { randomUUID } from 'node:crypto';
import { holdsEach, sliceOf } from './data';

const NO_STUB = {
	hasVoted: false,
	clientBallotId: null,
	receiptCode: null,
	castAt: null,
	keepsPlace: false,
};

export function participantTables({ participants, users, headcounts }) {
	function list({ rollId, state, words }, slice) {
		const rows = participants.where({ rollId, ...(state && { state }) });
		return sliceOf(
			rows.filter((row) => holdsEach(row.searchName, words)),
			(row) => +row.joinedAt,
			slice,
		);
	}

	return {
		participants: {
			findAll: (id) => participants.where({ id }),
			findByUsers: (rollId, userId) => participants.where({ rollId, userId }),
			findByReturnHashes: (rollId, returnHash) => participants.where({ rollId, returnHash }),
			allOfUser: (userId) => participants.where({ userId }),
			list,
			admittedIds: (rollId) =>
				list({ rollId, state: 'admitted', words: [] }, {}).map(({ id }) => id),
			candidates(rollId, exceptUserId, words, slice) {
				const found = participants
					.where({ rollId, state: 'admitted', oftenSearched: true })
					.filter(
						(row) =>
							row.userId !== exceptUserId &&
							row.searchName !== null &&
							holdsEach(row.searchName, words),
					);
				return sliceOf(found, (row) => row.searchName, slice);
			},
			phonesYetToVote: (rollId) =>
				participants
					.where({ rollId, state: 'admitted', hasVoted: false })
					.flatMap(({ userId }) => users.find({ id: userId }).phone ?? []),
			count: (rollId, state) => participants.where({ rollId, state }).length,
			countKeptPlaces: (rollId) =>
				participants.where({ rollId, keepsPlace: true }).filter(({ state }) => state !== 'admitted')
					.length,
			nameNumbers: (rollId, claims) =>
				claims.map(({ key, number }) => {
					const numbers = participants.where({ rollId, nameKey: key }).map((row) => row.nameNumber);
					return { highest: Math.max(0, ...numbers), taken: numbers.includes(number) };
				}),
			insert: (added) => participants.insert(...added),
			copy(rollId, state, to) {
				const living = participants
					.where({ rollId, state })
					.filter((row) => row.displayName !== null);
				participants.insert(
					...living.map((row) => ({ ...row, ...NO_STUB, ...to, id: randomUUID() })),
				);
				return living.length;
			},
			update: (id, changes) => participants.update({ id }, changes),
			remove: (id) => participants.remove({ id }),
			clearReturnHashes: (rollId) => participants.update({ rollId }, { returnHash: null }),
		},
		headcounts: {
			add: (rollId, change) => headcounts.insert({ rollId, ...change }),
		},
	};
}
