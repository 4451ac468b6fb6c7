import {
	statusAt,
	toIso,
	wholePercent,
	type Election,
	type Receipt,
	type Turnout,
} from '@quorate/core';
import type { Context } from '../context';
import type { Account } from '../store/accounts';
import type { ElectionView } from '../store/elections';
import type { BallotStub } from '../store/participants';
import { isInsider, organizes } from './access';

export function inviteLink({ settings }: Context, code: string): string {
	return `${settings.PUBLIC_URL}/i/${code}`;
}

export function receiptOf({ clientBallotId, receiptCode, castAt }: BallotStub): Receipt | null {
	return clientBallotId && receiptCode && castAt
		? { clientBallotId, receiptCode, castAt: toIso(castAt) }
		: null;
}

export function turnoutOf({ headcount }: ElectionView): Turnout {
	const { admitted, voted, notJoined } = headcount;
	return {
		admitted,
		voted,
		percent: wholePercent(voted, admitted),
		notJoined,
		eligible: admitted + notJoined,
	};
}

export function presentElection(
	context: Context,
	account: Account,
	election: ElectionView,
): Election {
	const { me, headcount, withdrawalReason } = election;
	const status = statusAt(election, context.clock.now());
	const closedAt = election.closedAt ?? (status === 'closed' ? election.closesAt : null);
	const openedAt =
		election.openedAt ?? (status === 'open' || status === 'closed' ? election.opensAt : null);
	const inviteCode = isInsider(account, election) ? election.inviteCode : null;
	return {
		id: election.id,
		revision: election.revision,
		organizerId: election.organizerId,
		organizerName: election.organizerName,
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
		requireReview: election.requireReview,
		inviteCode,
		inviteLink: inviteCode && inviteLink(context, inviteCode),
		createdAt: toIso(election.createdAt),
		options: election.options,
		turnout: turnoutOf(election),
		awaitingReview: organizes(account, election) ? headcount.waiting : null,
		canManage: organizes(account, election),
		me: me && {
			participantId: me.id,
			state: me.state,
			hasVoted: me.hasVoted,
			receipt: receiptOf(me),
		},
	};
}
