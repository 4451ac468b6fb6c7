import { statusAt } from '@quorate/core';

export function ballotTables({
	elections,
	sessions,
	participants,
	headcounts,
	sealedBallots,
	piles,
	results,
}) {
	return {
		ballots: {
			cast({ electionId, sessionId, userId, sealed, ...stub }) {
				const voter = { rollId: electionId, userId, state: 'admitted', hasVoted: false };
				const isOpen = statusAt(elections.find({ id: electionId }), stub.castAt) === 'open';
				if (!isOpen || !sessions.find({ id: sessionId }) || !participants.find(voter)) return false;
				participants.update(voter, { hasVoted: true, ...stub });
				sealedBallots.insert({ electionId, sealed });
				headcounts.insert({ rollId: electionId, voted: 1 });
				return true;
			},
			forEachSealed: (electionId, visit) =>
				sealedBallots.where({ electionId }).forEach(({ sealed }) => visit(sealed)),
			addPiles: (electionId, counted) =>
				piles.insert(...counted.map((pile) => ({ electionId, ...pile }))),
			removeSealed: (electionId, except) =>
				sealedBallots.remove(
					(row) => row.electionId === electionId && !except.includes(row.sealed),
				),
		},
		results: {
			find: (electionId) => results.find({ electionId }),
			save: (result) => results.replace({ electionId: result.electionId }, result),
		},
	};
}
