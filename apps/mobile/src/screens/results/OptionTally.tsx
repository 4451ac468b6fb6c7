import { optionTotals, type Election, type PluralityResult } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { barTone, fateOf } from '../../components/election/fate';
import { AppText, Caption } from '../../components/ui/AppText';
import type { BarMark } from '../../components/ui/Bar';
import { Card } from '../../components/ui/Card';
import { useLook } from '../../theme/useLook';
import { TallyRow } from './TallyRow';

interface Props {
	readonly election: Election;
	readonly result: PluralityResult;
}

export function OptionTally({ election, result }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { contenders, abstentions, base } = optionTotals(election, result);
	const { isMotion, rules } = election;
	const isMultiple = result.type === 'multiple';
	// Without a quorum, no number of votes would have been enough.
	const needed = result.verdict?.outcome !== 'no_quorum' && result.verdict?.needed;

	function markOn(row: number): BarMark | undefined {
		if (!needed || base === 0 || (isMotion && row > 0)) return undefined;
		const label = row === 0 ? t('results.needed', { needed }) : '';
		return { percent: (needed * 100) / base, label };
	}

	const percentOf = rules.of === 'votes' && abstentions === null ? 'ballots' : rules.of;
	return (
		<>
			<Card>
				<View role="list" style={tw`gap-4 pb-1`}>
					{contenders.map(({ id, label, count, rank }, row) => (
						<TallyRow
							key={id}
							label={label}
							count={count}
							outOf={base}
							place={isMultiple && result.ballotCount > 0 ? rank : undefined}
							fate={fateOf(id, election, result)}
							tone={barTone(id, result)}
							mark={markOn(row)}
						/>
					))}
				</View>
				{abstentions !== null && (
					<>
						<Divider />
						<AppText>{t('results.abstentions', { count: abstentions })}</AppText>
					</>
				)}
			</Card>
			<Caption>
				{t(`results.percentOf.${percentOf}`)}
				{isMultiple && ` ${t('results.severalPicks')}`}
			</Caption>
		</>
	);
}
