import type { Turnout } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { AppText, Caption, Heading } from '../ui/AppText';
import { Bar } from '../ui/Bar';
import { Card } from '../ui/Card';

export function TurnoutCard({ turnout }: { readonly turnout: Turnout }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { admitted, voted, percent } = turnout;
	const spread = tw`flex-row flex-wrap items-baseline justify-between gap-x-3`;
	return (
		<Card style={tw`gap-2`}>
			<View style={spread}>
				<Heading size="body">{t('overview.turnout')}</Heading>
				<Caption>{t('overview.participants', { count: admitted })}</Caption>
			</View>
			<Bar percent={percent} />
			<View style={spread}>
				<AppText>{t('summary.turnout', { voted, admitted })}</AppText>
				<AppText bold>{t('results.percent', { percent })}</AppText>
			</View>
		</Card>
	);
}
