import { hasEnded, toChoices, type Election } from '@quorate/core';
import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useBallotFate, useCast, useSentBallotIds } from '../../api/elections/ballots';
import { useStanding } from '../../hooks/useStanding';
import { useStack } from '../../routes';
import { useServices } from '../../session/services';

export interface Submission {
	readonly isPending: boolean;
	/** Why the choices now on screen failed to be cast. */
	readonly error: unknown;
	/** A ballot sent earlier may or may not have been cast. */
	readonly isInDoubt: boolean;
	/** One of those sent earlier may hold other choices than these. */
	readonly hasSentAnother: boolean;
	readonly send: () => void;
}

/** Sends a ballot, and leaves the screen once the vote is known to be in or voting has closed. */
export function useSubmission(election: Election, pickedIds: readonly string[]): Submission {
	const { device } = useServices();
	const navigation = useStack();
	const cast = useCast(election);
	const fate = useBallotFate(election);
	const sentIds = useSentBallotIds(election.id);
	const { status } = useStanding(election);
	// The same choices keep their id, so that a retry is no second ballot. Other choices get a new one.
	const [ballotIds] = useState(() => new Map<string, string>());
	const isSending = useRef(false);

	const choicesKey = (election.type === 'ranked' ? pickedIds : [...pickedIds].sort()).join();
	const electionId = election.id;
	const ballotId = ballotIds.get(choicesKey);
	const countedId = election.me?.receipt?.clientBallotId;
	const hasVoted = countedId !== undefined;
	const votedBefore = countedId !== ballotId;
	const isOver = hasEnded(status);
	// The try that is under way is not yet one to be in doubt about.
	const [isInDoubt, setInDoubt] = useState(false);
	if (!cast.isPending && isInDoubt !== (fate === 'unconfirmed')) setInDoubt(!isInDoubt);

	useEffect(() => {
		if (cast.isPending) return;
		if (hasVoted) navigation.replace('Receipt', { electionId, votedBefore });
		else if (isOver) navigation.replace('Results', { electionId, closedOnBallot: true });
	}, [navigation, electionId, cast.isPending, hasVoted, isOver, votedBefore]);

	function send(): void {
		if (isSending.current) return;
		isSending.current = true;
		const clientBallotId = ballotId ?? uuid();
		ballotIds.set(choicesKey, clientBallotId);
		cast.mutate(
			{ clientBallotId, choices: toChoices(election.type, pickedIds) },
			{
				onSettled(receipt) {
					isSending.current = false;
					device.haptic(receipt?.clientBallotId === clientBallotId ? 'success' : 'refusal');
				},
			},
		);
	}

	return {
		send,
		isPending: cast.isPending,
		error: cast.variables?.clientBallotId === ballotId ? cast.error : null,
		isInDoubt,
		hasSentAnother: sentIds.some((id) => id !== ballotId),
	};
}
