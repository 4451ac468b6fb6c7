import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useElectionAction } from '../../api/elections';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { useStanding } from '../../hooks/useStanding';
import { useStack } from '../../routes';

interface Props {
	readonly election: Election;
	readonly action: 'close' | 'cancel';
	readonly onDismiss: () => void;
}

export function EndElectionSheet({ election, action, onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const request = useElectionAction(election.id);
	const { waitingCount, canVote } = useStanding(election);

	function onSuccess(): void {
		onDismiss();
		if (action === 'close') navigation.navigate('Results', { electionId: election.id });
	}

	return (
		<ConfirmSheet
			destructive
			title={t(`overview.${action}.title`)}
			confirmLabel={t(`overview.${action}.confirm`)}
			dismissLabel={t(`overview.${action}.keep`)}
			request={request}
			onConfirm={() => request.mutate(action, { onSuccess })}
			onDismiss={onDismiss}
		>
			{action === 'close' && (
				<AppText bold>{t('summary.turnout', { ...election.turnout })}</AppText>
			)}
			<AppText>{t(`overview.${action}.text`)}</AppText>
			{waitingCount > 0 && (
				<Callout tone="warning" text={t('overview.leftWaiting', { count: waitingCount })} />
			)}
			{canVote && <Callout tone="warning" text={t('overview.toVoteText')} />}
		</ConfirmSheet>
	);
}
