import { hasEnded, type Election, type ElectionStatus } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { plannedTimes } from '../../i18n/planned-times';
import { reasonText } from '../../i18n/verdict-text';
import { useLook } from '../../theme/useLook';
import { AppText } from '../ui/AppText';
import { Fact } from '../ui/Fact';
import { ElectionLabels, WITHDRAWN_LOOK } from './ElectionLabels';

/** An election's status, type, title, group and times, at a glance. */
export function ElectionSummary({
	election,
	status,
	inGroup,
}: {
	readonly election: Election;
	readonly status: ElectionStatus;
	/** It stands on its group's screen. */
	readonly inGroup?: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { dayAndClock } = useTimeFormat();
	const { withdrawal, closedAt, group } = election;
	const ending = hasEnded(status) ? status : 'closes';
	return (
		<View style={tw`gap-2`}>
			<ElectionLabels election={election} status={status} />
			<AppText size="section" bold>
				{election.title}
			</AppText>
			{group && !inGroup && <Fact icon="people-group" text={group.name} />}
			{status === 'scheduled' && (
				<Fact icon="calendar" text={t('summary.opens', { time: dayAndClock(election.opensAt) })} />
			)}
			<Fact
				icon="clock"
				text={t(`summary.${withdrawal ? 'withdrawn' : ending}`, {
					time: closedAt ? dayAndClock(closedAt) : plannedTimes(election, dayAndClock).closes,
				})}
			/>
			{withdrawal && <Fact icon={WITHDRAWN_LOOK.icon} text={reasonText(withdrawal)} />}
		</View>
	);
}
