import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChairAction } from '../../../api/elections/chair';
import { QuorumFact } from '../../../components/election/QuorumFact';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { useStanding } from '../../../hooks/useStanding';
import { turnoutText } from '../../../i18n/turnout-text';
import { useStack } from '../../../routes';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

export function CloseSheet(props: ChairSheetProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const { id: electionId, status, rules, turnout } = props.election;
	const request = useChairAction(electionId, 'close');
	const { waitingCount, canVote } = useStanding(props.election);
	return (
		<ChairSheet
			{...props}
			destructive
			until="open"
			title={t('chair.close.title')}
			confirmLabel={t('chair.close.confirm')}
			dismissLabel={t('chair.keepOpen')}
			request={request}
			onConfirm={() => request.mutate()}
			isDone={status === 'closed'}
			onDone={() => navigation.navigate('Results', { electionId })}
		>
			<AppText bold>{turnoutText(turnout)}</AppText>
			<QuorumFact rules={rules} turnout={turnout} />
			<AppText>{t('chair.close.text')}</AppText>
			{waitingCount > 0 && (
				<Callout tone="warning" text={t('chair.close.leftWaiting', { count: waitingCount })} />
			)}
			{canVote && <Callout tone="warning" text={t('overview.toVoteText')} />}
		</ChairSheet>
	);
}
