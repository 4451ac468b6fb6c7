import { hasEnded, type Election, type ElectionStatus } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useLook } from '../../theme/useLook';
import { AppText } from '../ui/AppText';
import { Fact } from '../ui/Fact';
import { ElectionLabels } from './ElectionLabels';

/** An election's status, type, title and times, at a glance. */
export function ElectionSummary({
	election,
	status,
}: {
	readonly election: Election;
	readonly status: ElectionStatus;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { dayAndClock } = useTimeFormat();
	const ending = hasEnded(status) ? status : 'closes';
	return (
		<View style={tw`gap-2`}>
			<ElectionLabels status={status} type={election.type} />
			<AppText size="section" bold>
				{election.title}
			</AppText>
			{status === 'scheduled' && (
				<Fact icon="calendar" text={t('summary.opens', { time: dayAndClock(election.opensAt) })} />
			)}
			<Fact
				icon="clock"
				text={t(`summary.${ending}`, { time: dayAndClock(election.closedAt ?? election.closesAt) })}
			/>
		</View>
	);
}
