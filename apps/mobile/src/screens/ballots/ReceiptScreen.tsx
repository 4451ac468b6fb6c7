import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { ElectionScreen } from '../../components/election/ElectionScreen';
import { ActionBar } from '../../components/layout/ActionBar';
import { EmptyState } from '../../components/layout/EmptyState';
import { ScreenBody } from '../../components/layout/Screen';
import { AppText, Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { GroupedCode } from '../../components/ui/GroupedCode';
import { useCopy } from '../../hooks/useCopy';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { dayAndClock } = useTimeFormat();
	const copy = useCopy();
	const { electionId, votedBefore } = route.params;
	const message = votedBefore
		? ({
				icon: 'circle-info',
				title: t('receipt.votedBefore'),
				text: t('receipt.votedBeforeText'),
			} as const)
		: ({
				icon: 'check',
				tone: 'success',
				title: t('receipt.cast'),
				text: t('receipt.text'),
			} as const);

	return (
		<ElectionScreen title={t('receipt.title')} electionId={electionId}>
			{({ title, me }) => {
				if (!me?.receipt) return null;
				const { receiptCode, castAt } = me.receipt;
				return (
					<>
						<ScreenBody>
							<EmptyState {...message}>
								<Card style={tw`gap-1`}>
									<AppText bold centered>
										{title}
									</AppText>
									<Divider style={tw`my-2`} />
									<Caption centered>{t('receipt.code')}</Caption>
									<GroupedCode code={receiptCode} />
									<Caption centered>{dayAndClock(castAt)}</Caption>
								</Card>
							</EmptyState>
						</ScreenBody>
						<ActionBar>
							<Button
								grow
								icon="copy"
								label={t('receipt.copy')}
								onPress={() => copy(receiptCode, t('receipt.copied'))}
							/>
							<Button
								grow
								kind="filled"
								label={t('common.done')}
								onPress={() => navigation.popTo('Overview', { electionId })}
							/>
						</ActionBar>
					</>
				);
			}}
		</ElectionScreen>
	);
}
