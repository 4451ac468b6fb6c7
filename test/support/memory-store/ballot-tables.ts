import { randomUUID } from 'node:crypto';
import { statusAt } from '@quorate/core';
import { sliceOf } from './data';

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
				const voter = { electionId, userId, state: 'admitted', hasVoted: false };
				const isOpen = statusAt(elections.find({ id: electionId }), stub.castAt) === 'open';
				if (!isOpen || !sessions.find({ id: sessionId }) || !participants.find(voter)) return false;
				participants.update(voter, { hasVoted: true, ...stub });
				sealedBallots.insert({ id: randomUUID(), electionId, sealed });
				headcounts.insert({ electionId, voted: 1 });
				return true;
			},
			listSealed: (electionId, afterId, limit) =>
				sliceOf(sealedBallots.where({ electionId }), () => 0, {
					after: afterId && [0, afterId],
					limit,
				}),
			replaceSealedWith(electionId, counted) {
				piles.insert(...counted.map((pile) => ({ electionId, ...pile })));
				sealedBallots.remove({ electionId });
			},
		},
		results: {
			find: (electionId) => results.find({ electionId }),
			save: (result) => results.replace({ electionId: result.electionId }, result),
		},
	};
}
