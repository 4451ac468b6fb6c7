import { statusAt, toIso, wholePercent, type Election, type Receipt } from '@quorate/core';
import type { Context } from '../context';
import type { Account } from '../store/accounts';
import type { ElectionView } from '../store/elections';
import type { BallotStub } from '../store/participants';
import { isInsider, organizes } from './access';

export function inviteLink({ settings }: Context, code: string): string {
	return `${settings.PUBLIC_URL}/i/${code}`;
}

export function receiptOf({ receiptCode, castAt }: BallotStub): Receipt | null {
	return receiptCode && castAt ? { receiptCode, castAt: toIso(castAt) } : null;
}

export function presentElection(
	context: Context,
	account: Account,
	election: ElectionView,
): Election {
	const { me, headcount } = election;
	const status = statusAt(election, context.clock.now());
	const closedAt = election.closedAt ?? (status === 'closed' ? election.closesAt : null);
	const inviteCode = isInsider(account, election) ? election.inviteCode : null;
	return {
		id: election.id,
		organizerId: election.organizerId,
		organizerName: election.organizerName,
		title: election.title,
		description: election.description,
		type: election.type,
		status,
		opensAt: toIso(election.opensAt),
		closesAt: toIso(election.closesAt),
		closedAt: closedAt && toIso(closedAt),
		maxSelections: election.maxSelections,
		votesPerVoter: election.votesPerVoter,
		resultVisibility: election.resultVisibility,
		requireReview: election.requireReview,
		inviteCode,
		inviteLink: inviteCode && inviteLink(context, inviteCode),
		createdAt: toIso(election.createdAt),
		options: election.options,
		turnout: {
			admitted: headcount.admitted,
			voted: headcount.voted,
			percent: wholePercent(headcount.voted, headcount.admitted),
		},
		awaitingReview: organizes(account, election) ? headcount.waiting : null,
		me: me && {
			participantId: me.id,
			state: me.state,
			hasVoted: me.hasVoted,
			receipt: receiptOf(me),
		},
	};
}
