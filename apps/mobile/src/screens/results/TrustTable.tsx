import { SCORE_DECIMALS, type TrustResult } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/ui/AppText';
import { Bar } from '../../components/ui/Bar';
import { Card } from '../../components/ui/Card';
import { useLook } from '../../theme/useLook';
import { FatePill } from './TallyRow';

export function TrustTable({ result }: { readonly result: TrustResult }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { scores } = result.tallies;
	const highest = scores[0]?.score;
	if (highest === undefined) return null;

	const row = tw`flex-row flex-wrap items-center gap-x-2 gap-y-1.5`;
	return (
		<>
			<Card role="table" aria-label={t('results.score')} style={tw`gap-4`}>
				<View role="row" style={row}>
					<Caption role="columnheader" bold style={tw`min-w-9`}>
						{t('results.rank')}
					</Caption>
					<Caption role="columnheader" bold>
						{t('results.member')}
					</Caption>
					<Caption role="columnheader" bold style={tw`ml-auto`}>
						{t('results.score')}
					</Caption>
				</View>
				{scores.map(({ userId, displayName, score, rank }) => (
					<View key={userId} accessible role="row" style={row}>
						<AppText role="cell" color="muted" style={tw`min-w-9`}>
							{rank}
						</AppText>
						<View role="cell" style={[row, tw`max-w-full`]}>
							<AppText bold>{displayName}</AppText>
							{result.final && rank === 1 && (
								<FatePill fate={result.winnerIds.length > 1 ? 'tied' : 'winner'} />
							)}
						</View>
						<AppText role="cell" style={tw`ml-auto tabular-nums`}>
							{score.toFixed(SCORE_DECIMALS)}
						</AppText>
						<Bar
							percent={(score / highest) * 100}
							tone={result.final && rank === 1 ? 'success' : 'primary'}
						/>
					</View>
				))}
			</Card>
			<Caption>{t('results.trustNote')}</Caption>
		</>
	);
}
