import { statusAt, toIso, type Election, type Receipt } from '@quorate/core';
import type { Context } from '../context';
import type { ElectionView } from '../store/elections';
import type { BallotStub } from '../store/participants';
import { inviteLink } from './roll/codes';
import { turnoutOf } from './roll/headcount';

export function receiptOf({ clientBallotId, receiptCode, castAt }: BallotStub): Receipt | null {
	return clientBallotId && receiptCode && castAt
		? { clientBallotId, receiptCode, castAt: toIso(castAt) }
		: null;
}

export function presentElection(context: Context, election: ElectionView): Election {
	const { me, group, canManage, headcount, withdrawalReason } = election;
	const status = statusAt(election, context.clock.now());
	const closedAt = election.closedAt ?? (status === 'closed' ? election.closesAt : null);
	const openedAt =
		election.openedAt ?? (status === 'open' || status === 'closed' ? election.opensAt : null);
	const roll = group ?? election;
	const stateOnRoll = group ? election.stateInGroup : me?.state;
	const inviteCode = canManage || stateOnRoll === 'admitted' ? roll.inviteCode : null;
	return {
		id: election.id,
		revision: election.revision,
		organizerId: election.organizerId,
		organizerName: election.organizerName,
		group: group && { id: group.id, name: group.name },
		title: election.title,
		description: election.description,
		type: election.type,
		status,
		opensAt: toIso(election.opensAt),
		closesAt: toIso(election.closesAt),
		timing: election.timing,
		scheduleChanges: election.scheduleChanges,
		openedAt: openedAt && toIso(openedAt),
		closedAt: closedAt && toIso(closedAt),
		withdrawal: withdrawalReason === null ? null : { reason: withdrawalReason },
		isMotion: election.isMotion,
		rules: election.rules,
		maxSelections: election.maxSelections,
		votesPerVoter: election.votesPerVoter,
		resultVisibility: election.resultVisibility,
		listedOnly: roll.listedOnly,
		requireReview: roll.requireReview,
		inviteCode,
		inviteLink: inviteCode && inviteLink(context, inviteCode),
		createdAt: toIso(election.createdAt),
		options: election.options,
		turnout: turnoutOf(election),
		awaitingReview: canManage ? headcount.waiting : null,
		canManage,
		me: me && {
			participantId: me.id,
			state: me.state,
			hasVoted: me.hasVoted,
			receipt: receiptOf(me),
		},
	};
}
