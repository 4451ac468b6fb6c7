import type { BallotEntry, Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { leavesDoubt } from '../../session/failure';
import { useLook } from '../../theme/useLook';
import type { Submission } from './useSubmission';

interface Props {
	readonly election: Election;
	readonly picked: readonly BallotEntry[];
	readonly submission: Submission;
	readonly onDismiss: () => void;
}

export function ConfirmVoteSheet({ election, picked, submission, onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const needsRetry = leavesDoubt(submission.error);
	return (
		<ConfirmSheet
			title={t('ballot.confirmTitle')}
			confirmLabel={t(needsRetry ? 'common.retry' : 'ballot.cast')}
			dismissLabel={t('common.goBack')}
			request={submission}
			failure={
				needsRetry && (
					<Callout
						tone="error"
						title={t('ballot.unconfirmedTitle')}
						text={t(submission.hasSentAnother ? 'ballot.unconfirmedAgain' : 'ballot.unconfirmed')}
					/>
				)
			}
			onConfirm={submission.send}
			onDismiss={onDismiss}
		>
			<AppText color="muted">{election.title}</AppText>
			<Card style={tw`gap-2 bg-page`}>
				{picked.map(({ id, label }, index) => (
					<View key={id} style={tw`flex-row gap-2`}>
						{election.type === 'ranked' && (
							<AppText size="section" color="muted" style={tw`shrink-0`}>
								{index + 1}.
							</AppText>
						)}
						<AppText size="section" bold style={tw`flex-1`}>
							{label}
						</AppText>
					</View>
				))}
			</Card>
			{!needsRetry &&
				(submission.isInDoubt ? (
					<Callout
						tone="warning"
						title={t('ballot.unconfirmedTitle')}
						text={t('ballot.earlierTry')}
					/>
				) : (
					<Fact
						large
						icon="hourglass-half"
						text={t(submission.isPending ? 'ballot.sending' : 'ballot.notCastYet')}
					/>
				))}
			<Fact large icon="lock" text={t('ballot.final')} />
		</ConfirmSheet>
	);
}
