import type { Election } from '@quorate/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useBallotFate } from '../../api/elections/ballots';
import { ElectionFrame } from '../../components/election/ElectionFrame';
import { NextVoteButton } from '../../components/election/NextVoteButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { EmptyState } from '../../components/layout/EmptyState';
import { ScreenBody } from '../../components/layout/Screen';
import { AppText, Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { GroupedCode } from '../../components/ui/GroupedCode';
import { useCopy } from '../../hooks/useCopy';
import { useNextVote } from '../../hooks/useNextVote';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStack, type ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';

interface Props extends PropsWithChildren {
	readonly election: Election;
	/** The ballot that was on screen is not the one that counts. */
	readonly votedBefore: boolean | undefined;
}

function Outcome({ election, votedBefore, children }: Props): ReactNode {
	const { t } = useTranslation();
	const known = useBallotFate(election);
	const fate = known === 'cast' && votedBefore ? 'earlier' : known;
	return fate === 'cast' ? (
		<EmptyState icon="check" tone="success" title={t('receipt.cast')} text={t('receipt.text')}>
			{children}
		</EmptyState>
	) : (
		<EmptyState
			icon="circle-info"
			title={t(fate === 'withdrawn' ? 'summary.voted' : 'receipt.votedBefore')}
			text={t(`fate.${fate}`)}
		>
			{children}
		</EmptyState>
	);
}

function Receipt({ election, votedBefore }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { dayAndClock } = useTimeFormat();
	const navigation = useStack();
	const copy = useCopy();
	const nextVote = useNextVote(election);
	const { id: electionId, title, status, me } = election;
	if (!me?.receipt) return null;
	const { receiptCode, castAt } = me.receipt;
	const onward = nextVote ? (
		<NextVoteButton vote={nextVote} />
	) : (
		status === 'closed' && (
			<Button
				kind="filled"
				icon="chart-simple"
				label={t('receipt.seeResults')}
				onPress={() => navigation.replace('Results', { electionId })}
			/>
		)
	);
	return (
		<>
			<ScreenBody>
				<Outcome election={election} votedBefore={votedBefore}>
					<Card style={tw`gap-1`}>
						<AppText bold centered>
							{title}
						</AppText>
						<Divider style={tw`my-2`} />
						<Caption centered>{t('receipt.code')}</Caption>
						<GroupedCode code={receiptCode} />
						<Caption centered>{dayAndClock(castAt)}</Caption>
					</Card>
				</Outcome>
			</ScreenBody>
			<ActionBar above={onward}>
				<Button
					grow
					icon="copy"
					label={t('receipt.copy')}
					onPress={() => copy(receiptCode, t('receipt.copied'))}
				/>
				<Button
					grow
					kind={onward ? 'outline' : 'filled'}
					label={t('common.done')}
					onPress={() => navigation.popTo('Overview', { electionId })}
				/>
			</ActionBar>
		</>
	);
}

export function ReceiptScreen({ route: { params } }: ScreenProps<'Receipt'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionFrame title={t('receipt.title')} electionId={params.electionId}>
			{(election) => <Receipt election={election} votedBefore={params.votedBefore} />}
		</ElectionFrame>
	);
}
