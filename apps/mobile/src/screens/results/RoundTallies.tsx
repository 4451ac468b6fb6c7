import { nameFinder, type Election, type RankedResult, type Round } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { barTone, fateOf, type Fate } from '../../components/election/fate';
import { AppText, Caption, Heading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { toldRounds } from '../../i18n/round-text';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { TallyRow } from './TallyRow';

export function RoundTallies({
	election,
	result,
}: {
	readonly election: Election;
	readonly result: RankedResult;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { final, ballotCount } = result;
	const nameOf = nameFinder(election, result);
	const { opening, rounds } = toldRounds(election, result);

	function lookIn(round: Round, id: string): { fate: Fate | null; tone: Tone } {
		if (id === round.eliminatedId) {
			return { fate: final ? 'eliminated' : 'lastSoFar', tone: 'muted' };
		}
		// Nobody has won before the last round.
		const soFar = round === rounds.at(-1) ? result : { ...result, winnerIds: [] };
		return { fate: fateOf(id, election, soFar), tone: barTone(id, soFar) };
	}

	return (
		<>
			{opening && (
				<Card>
					<Heading>{opening.title}</Heading>
					<AppText>{opening.text}</AppText>
				</Card>
			)}
			{rounds.map((round) => {
				const title = t('results.round', { number: round.number });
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
										outOf={ballotCount - round.exhausted}
										{...lookIn(round, optionId)}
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
