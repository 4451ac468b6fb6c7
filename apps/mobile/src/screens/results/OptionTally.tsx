import { wholePercent, withPlaces, type Election, type PluralityResult } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText, Caption } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useLook } from '../../theme/useLook';
import { TallyRow, type Fate } from './TallyRow';

interface Props {
	readonly options: Election['options'];
	readonly result: PluralityResult;
}

export function OptionTally({ options, result }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { final, winnerIds, tallies } = result;
	const isMultiple = result.type === 'multiple';

	const counted = options.map((option) => ({
		...option,
		count: tallies.options.find(({ optionId }) => optionId === option.id)?.count ?? 0,
	}));
	const abstention = counted.find(({ isAbstain }) => isAbstain);
	const decidedBallots = result.ballotCount - (abstention?.count ?? 0);
	const rows = withPlaces(
		counted.filter(({ isAbstain }) => !isAbstain),
		({ count }) => count,
	);
	if (!isMultiple) rows.sort((a, b) => a.position - b.position);

	function fateOf(id: string, count: number): Fate | null {
		if (final && winnerIds.includes(id)) return winnerIds.length > 1 ? 'tied' : 'winner';
		const isLevel = rows.some((other) => other.id !== id && other.count === count);
		return isMultiple && isLevel && decidedBallots > 0 ? 'tied' : null;
	}

	const plainNote = isMultiple ? 'results.percentNoteMultiple' : 'results.percentNote';
	return (
		<>
			<Card>
				<View role="list" style={tw`gap-4 pb-1`}>
					{rows.map(({ id, label, count, rank }) => (
						<TallyRow
							key={id}
							label={label}
							count={count}
							percent={wholePercent(count, decidedBallots)}
							place={isMultiple && decidedBallots > 0 ? rank : undefined}
							fate={fateOf(id, count)}
						/>
					))}
				</View>
				{abstention && (
					<>
						<Divider />
						<AppText>{t('results.abstentions', { count: abstention.count })}</AppText>
					</>
				)}
			</Card>
			<Caption>{t(abstention ? 'results.percentNoteAbstain' : plainNote)}</Caption>
		</>
	);
}
