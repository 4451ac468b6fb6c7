import { wholePercent, type RankedResult, type Round } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Heading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { useLook } from '../../theme/useLook';
import { TallyRow, type Fate } from './TallyRow';

export function RoundTallies({
	result,
	nameOf,
}: {
	readonly result: RankedResult;
	readonly nameOf: (id: string) => string;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { final, winnerIds, ballotCount } = result;
	const { rounds } = result.tallies;

	function fateOf(id: string, round: Round): Fate | null {
		if (id === round.eliminatedId) return final ? 'eliminated' : 'lastSoFar';
		return final && round === rounds.at(-1) && winnerIds.includes(id) ? 'winner' : null;
	}

	return (
		<>
			{rounds.map((round, index) => {
				const title = t('results.round', { number: index + 1 });
				return (
					<Card key={title}>
						<Heading>{title}</Heading>
						<View role="list" aria-label={title} style={tw`gap-4 pb-1`}>
							{[...round.counts]
								.sort((a, b) => b.count - a.count)
								.map(({ optionId, count }) => (
									<TallyRow
										key={optionId}
										label={nameOf(optionId)}
										count={count}
										percent={wholePercent(count, ballotCount - round.exhausted)}
										fate={fateOf(optionId, round)}
									/>
								))}
						</View>
						{round.tieBreak && (
							<Fact
								icon="scale-balanced"
								color="warning"
								text={t(`results.tieBreak.${round.tieBreak}`)}
							/>
						)}
						{round.exhausted > 0 && (
							<Fact icon="circle-minus" text={t('results.exhausted', { count: round.exhausted })} />
						)}
					</Card>
				);
			})}
			{rounds.length > 0 && <Caption>{t('results.percentNoteRanked')}</Caption>}
		</>
	);
}
