import { isUnderway, type Election, type ElectionAction } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ElectionLabels } from '../../components/election/ElectionLabels';
import { ElectionScreen } from '../../components/election/ElectionScreen';
import { TurnoutCard } from '../../components/election/TurnoutCard';
import { ScreenBody } from '../../components/layout/Screen';
import { AppText, Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Fact } from '../../components/ui/Fact';
import { useStanding } from '../../hooks/useStanding';
import { useStack, type ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';
import { BallotOutline } from './BallotOutline';
import { EndElectionSheet } from './EndElectionSheet';
import { InviteCodeCard } from './InviteCodeCard';
import { NextStepBar, OverviewMenu } from './OverviewActions';
import { OwnStatus } from './OwnStatus';
import { PublishDraftSheet } from './PublishDraftSheet';
import { TimeLeft } from './TimeLeft';
import { Timeline } from './Timeline';

function Overview({
	election,
	editRefused,
}: {
	readonly election: Election;
	readonly editRefused?: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const standing = useStanding(election);
	const [asking, ask] = useState<ElectionAction | null>(null);
	const { status, isOrganizer, waitingCount } = standing;
	const { id: electionId, inviteCode } = election;
	const menu = <OverviewMenu election={election} standing={standing} ask={ask} />;
	const inviteCard = isUnderway(status) && inviteCode !== null && (
		<InviteCodeCard electionId={electionId} code={inviteCode} />
	);

	return (
		<>
			<ScreenBody>
				{editRefused && (
					<Callout tone="error" title={t('editor.notSaved')} text={t('editor.alreadyPublished')} />
				)}
				<View style={tw`gap-2 pb-1`}>
					<ElectionLabels status={status} type={election.type} />
					<Heading size="title">{election.title}</Heading>
					<Fact icon="gavel" text={t('summary.organizer', { name: election.organizerName })} />
					{isUnderway(status) && <TimeLeft election={election} isOpen={status === 'open'} />}
				</View>
				<OwnStatus election={election} status={status} />
				{waitingCount > 0 && (
					<Callout
						tone="warning"
						icon="hourglass-half"
						title={t('summary.waiting', { count: waitingCount })}
					>
						<Button
							label={t('summary.review')}
							onPress={() => navigation.navigate('Participants', { electionId })}
						/>
					</Callout>
				)}
				{isOrganizer && inviteCard}
				{election.description !== '' && <AppText style={tw`py-1`}>{election.description}</AppText>}
				{status !== 'draft' && status !== 'cancelled' && <TurnoutCard turnout={election.turnout} />}
				{status !== 'draft' && menu}
				<BallotOutline election={election} />
				<Timeline election={election} status={status} />
				{status === 'draft' && menu}
				{!isOrganizer && inviteCard}
			</ScreenBody>
			<NextStepBar election={election} standing={standing} ask={ask} />
			{asking === 'open' && <PublishDraftSheet draft={election} onDismiss={() => ask(null)} />}
			{asking && asking !== 'open' && (
				<EndElectionSheet election={election} action={asking} onDismiss={() => ask(null)} />
			)}
		</>
	);
}

export function ElectionOverviewScreen({ route: { params } }: ScreenProps<'Overview'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionScreen title={t('overview.title')} electionId={params.electionId}>
			{(election) => <Overview election={election} editRefused={params.editRefused} />}
		</ElectionScreen>
	);
}
