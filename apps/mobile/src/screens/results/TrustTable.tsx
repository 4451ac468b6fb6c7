import { scorePercent, type Election, type TrustResult } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { barTone, fateOf } from '../../components/election/fate';
import { AppText, Caption } from '../../components/ui/AppText';
import { Bar } from '../../components/ui/Bar';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { useLook } from '../../theme/useLook';
import { FatePill } from './TallyRow';

interface Props {
	readonly election: Election;
	readonly result: TrustResult;
}

export function TrustTable({ election, result }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { scores, moreLevel } = result.tallies;
	const highest = scores[0]?.score;
	if (highest === undefined) return null;

	const row = tw`flex-row flex-wrap items-center gap-x-2 gap-y-1.5`;
	return (
		<>
			<Card>
				<View role="table" aria-label={t('results.score')} style={tw`gap-4 pb-1`}>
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
								<FatePill fate={fateOf(userId, election, result)} />
							</View>
							<AppText role="cell" style={tw`ml-auto tabular-nums`}>
								{t('results.percent', { percent: scorePercent(score) })}
							</AppText>
							<Bar percent={highest && (score / highest) * 100} tone={barTone(userId, result)} />
						</View>
					))}
				</View>
				{moreLevel > 0 && (
					<Fact icon="equals" text={t('results.moreLevel', { count: moreLevel })} />
				)}
			</Card>
			<Caption>{t('results.roundedNote')}</Caption>
			<Caption>{t('results.trustNote')}</Caption>
		</>
	);
}
