import { hasEnded, type Election, type ElectionStatus } from '@quorate/core';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBallotFate, type BallotFate } from '../../api/elections/ballots';
import { useElection } from '../../api/elections/elections';
import { useStanding, type Standing } from '../../hooks/useStanding';
import { turnoutText } from '../../i18n/turnout-text';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact, type FactProps } from '../ui/Fact';
import { Tappable } from '../ui/Tappable';
import { ElectionSummary } from './ElectionSummary';

function ownMark(election: Election, status: ElectionStatus, fate: BallotFate): FactProps {
	const { me, turnout } = election;
	if (fate === 'unconfirmed') {
		return { icon: 'circle-question', color: 'warning', text: t('summary.unconfirmed') };
	}
	if (status === 'draft') return { icon: 'eye-slash', text: t('summary.notPublished') };
	if (!me) return { icon: 'users', text: turnoutText(turnout) };
	if (me.hasVoted) return { icon: 'circle-check', color: 'success', text: t('summary.voted') };
	if (me.state === 'admitted') return { icon: 'circle-minus', text: t('summary.notVoted') };
	return me.state === 'rejected' || hasEnded(status)
		? { icon: 'ban', color: 'error', text: t('summary.notAdmitted') }
		: { icon: 'hourglass-half', color: 'warning', text: t('summary.awaitingReview') };
}

function shortcut({
	canVote,
	waitingCount,
	status,
	isInsider,
}: Standing): { label: string; screen: 'CastBallot' | 'Participants' | 'Results' } | null {
	if (canVote) return { label: t('summary.voteNow'), screen: 'CastBallot' };
	if (waitingCount > 0) return { label: t('summary.review'), screen: 'Participants' };
	return status === 'closed' && isInsider
		? { label: t('summary.seeResults'), screen: 'Results' }
		: null;
}

export const ElectionTile = memo(function ElectionTile({
	election,
	inGroup,
}: {
	readonly election: Election;
	/** It stands on its group's screen, which gives the name and tells who is waiting. */
	readonly inGroup?: boolean;
}): ReactNode {
	const { tw } = useLook();
	const navigation = useStack();
	const standing = { ...useStanding(election), ...(inGroup && { waitingCount: 0 }) };
	const { status, waitingCount } = standing;
	const fate = useBallotFate(election);
	const action = shortcut(standing);
	// An organizer who is no voter has it as their mark.
	const addsTurnout = inGroup && election.canManage && election.me !== null;
	const params = { electionId: election.id };
	return (
		<Card style={tw`gap-0 p-0`}>
			<Tappable
				onPress={() => navigation.navigate('Overview', params)}
				style={tw`gap-2 rounded-xl p-4`}
			>
				<ElectionSummary election={election} status={status} inGroup={inGroup} />
				{addsTurnout && <Fact icon="users" text={turnoutText(election.turnout)} />}
			</Tappable>
			{status !== 'cancelled' && (
				<View
					style={tw`min-h-12 flex-row flex-wrap content-center items-center justify-between border-t border-line pl-4 pr-1`}
				>
					<View style={tw`max-w-full gap-1 py-2`}>
						<Fact bold {...ownMark(election, status, fate)} />
						{waitingCount > 0 && (
							<Fact
								bold
								icon="hourglass-half"
								color="warning"
								text={t('summary.waiting', { count: waitingCount })}
							/>
						)}
					</View>
					{action && (
						<Button
							kind="plain"
							label={action.label}
							fullLabel={t('summary.actionOn', { action: action.label, title: election.title })}
							onPress={() => navigation.navigate(action.screen, params)}
						/>
					)}
				</View>
			)}
		</Card>
	);
});

/** The tile of an election that its list no longer reports on, such as one that has just closed. */
export function UnlistedElectionTile({ election }: { readonly election: Election }): ReactNode {
	return <ElectionTile election={useElection(election.id).data ?? election} />;
}
