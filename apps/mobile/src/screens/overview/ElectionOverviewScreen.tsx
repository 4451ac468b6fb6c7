import { isUnderway, type Election } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ElectionFrame } from '../../components/election/ElectionFrame';
import { ElectionLabels, WITHDRAWN_LOOK } from '../../components/election/ElectionLabels';
import { GroupLink } from '../../components/election/GroupLink';
import { PublishDraftSheet } from '../../components/election/PublishDraftSheet';
import { TurnoutCard } from '../../components/election/TurnoutCard';
import { useFollowUp } from '../../components/election/useFollowUp';
import { ScreenBody } from '../../components/layout/Screen';
import { WaitingCallout } from '../../components/roll/WaitingCallout';
import { AppText, Heading } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Fact } from '../../components/ui/Fact';
import { useStanding } from '../../hooks/useStanding';
import { reasonText } from '../../i18n/verdict-text';
import type { ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';
import { BallotOutline } from './BallotOutline';
import { CHAIR_SHEETS, type Ask } from './chair/sheets';
import { WithdrawSheet } from './chair/WithdrawSheet';
import { InviteCodeCard } from './InviteCodeCard';
import { NextStepBar } from './NextStepBar';
import { OverviewMenu } from './OverviewMenu';
import { OwnStatus } from './OwnStatus';
import { TimeLeft } from './TimeLeft';
import { Timeline } from './Timeline';

function Overview({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const standing = useStanding(election);
	const [asking, ask] = useState<Ask | null>(null);
	// Settled once, so that the first person to join moves nothing under the chair's finger.
	const [leadsWithCode] = useState(election.turnout.admitted === 0);
	const { status, waitingCount } = standing;
	const { id: electionId, inviteCode, withdrawal, group, canManage } = election;
	const AskedSheet =
		asking && asking !== 'publish' && asking !== 'withdraw' && CHAIR_SHEETS[asking];
	const followUp = useFollowUp(election);
	const actions = { election, standing, followUp, ask };
	const menu = <OverviewMenu {...actions} />;
	const turnoutCard = status !== 'draft' && status !== 'cancelled' && (
		<TurnoutCard election={election} />
	);
	const inviteCard = isUnderway(status) && inviteCode !== null && (
		<InviteCodeCard electionId={electionId} code={inviteCode} />
	);

	return (
		<>
			<ScreenBody>
				<View style={tw`gap-2 pb-1`}>
					<ElectionLabels election={election} status={status} />
					<Heading size="title">{election.title}</Heading>
					<GroupLink group={group} />
					<Fact icon="gavel" text={t('summary.organizer', { name: election.organizerName })} />
					{isUnderway(status) && (
						<TimeLeft election={election} isOpen={status === 'open'} ask={ask} />
					)}
				</View>
				{withdrawal && (
					<Callout
						{...WITHDRAWN_LOOK}
						title={t('overview.withdrawnTitle')}
						text={reasonText(withdrawal)}
					/>
				)}
				<OwnStatus election={election} status={status} />
				{waitingCount > 0 && (
					<WaitingCallout
						of={group ? { groupId: group.id } : { electionId }}
						count={waitingCount}
					/>
				)}
				{canManage && leadsWithCode && inviteCard}
				{canManage && turnoutCard}
				{canManage && !leadsWithCode && inviteCard}
				{election.description !== '' && <AppText style={tw`py-1`}>{election.description}</AppText>}
				{!canManage && turnoutCard}
				{status !== 'draft' && menu}
				<BallotOutline election={election} />
				<Timeline election={election} status={status} />
				{status === 'draft' && menu}
				{!canManage && inviteCard}
			</ScreenBody>
			<NextStepBar {...actions} />
			{asking === 'publish' && <PublishDraftSheet draft={election} onDismiss={() => ask(null)} />}
			{asking === 'withdraw' && (
				<WithdrawSheet
					election={election}
					onDone={followUp.redo.onPress}
					onDismiss={() => ask(null)}
				/>
			)}
			{followUp.sheet}
			{AskedSheet && <AskedSheet election={election} onDismiss={() => ask(null)} />}
		</>
	);
}

export function ElectionOverviewScreen({ route: { params } }: ScreenProps<'Overview'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionFrame title={t('overview.title')} electionId={params.electionId}>
			{(election) => <Overview election={election} />}
		</ElectionFrame>
	);
}
