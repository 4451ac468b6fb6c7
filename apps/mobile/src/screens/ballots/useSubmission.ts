import { hasEnded, toChoices, type Election } from '@quorate/core';
import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { hasUnconfirmedBallot, leavesDoubt, useCast } from '../../api/ballots';
import { useStanding } from '../../hooks/useStanding';
import { useStack } from '../../routes';
import { failedWith } from '../../session/failure';
import { useServices } from '../../session/services';

export interface Submission {
	readonly isPending: boolean;
	/** Why the choices now on screen failed to be cast. */
	readonly error: unknown;
	/** A ballot sent earlier may or may not have been cast. */
	readonly isInDoubt: boolean;
	readonly send: () => void;
}

/** Sends a ballot, and leaves the screen once the vote is known to be in or voting has closed. */
export function useSubmission(election: Election, pickedIds: readonly string[]): Submission {
	const { device } = useServices();
	const navigation = useStack();
	const cast = useCast(election);
	const { status } = useStanding(election);
	// The same choices keep their id, so that a retry is no second ballot. Other choices get a new one.
	const [ballotIds] = useState(() => new Map<string, string>());
	const isSending = useRef(false);

	const choicesKey = (election.type === 'ranked' ? pickedIds : [...pickedIds].sort()).join();
	const electionId = election.id;
	const hasVoted = election.me?.hasVoted;
	const isOver = hasEnded(status) || failedWith(cast.error, 'voting_closed');
	// A refetch can also bring the news. It is of the ballot on screen only if nothing else was sent.
	const votedBefore =
		cast.data?.votedBefore ?? !(ballotIds.size === 1 && ballotIds.has(choicesKey));

	useEffect(() => {
		if (cast.isPending) return;
		if (hasVoted) navigation.replace('Receipt', { electionId, votedBefore });
		else if (isOver) navigation.replace('Results', { electionId, closedOnBallot: true });
	}, [navigation, electionId, cast.isPending, hasVoted, isOver, votedBefore]);

	function send(): void {
		if (isSending.current) return;
		isSending.current = true;
		const clientBallotId = ballotIds.get(choicesKey) ?? uuid();
		ballotIds.set(choicesKey, clientBallotId);
		cast.mutate(
			{ clientBallotId, choices: toChoices(election.type, pickedIds) },
			{
				onSettled(outcome) {
					isSending.current = false;
					device.haptic(outcome && !outcome.votedBefore ? 'success' : 'refusal');
				},
			},
		);
	}

	return {
		send,
		isPending: cast.isPending,
		error: cast.variables?.clientBallotId === ballotIds.get(choicesKey) ? cast.error : null,
		isInDoubt: leavesDoubt(cast.error) || hasUnconfirmedBallot(election),
	};
}
