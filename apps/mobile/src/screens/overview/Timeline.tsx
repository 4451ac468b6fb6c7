import { isUnderway, type Election, type ElectionStatus } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption, Heading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { timelineWords, type TimelineStop } from '../../i18n/timeline-text';
import { useLook } from '../../theme/useLook';

export function Timeline({
	election,
	status,
}: {
	readonly election: Election;
	readonly status: ElectionStatus;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { dayAndClock, zone } = useTimeFormat();
	const { past, ahead } = timelineWords(election, status, dayAndClock);
	const now = isUnderway(status) ? [{ label: t('overview.timeline.now') }] : [];
	const stops: Partial<TimelineStop>[] = [...past, ...now, ...ahead];
	return (
		<Card style={tw`gap-2`}>
			<Heading size="body">{t('overview.schedule')}</Heading>
			<View>
				{stops.map(({ label, time, detail }, index) => {
					const isNow = time === undefined;
					return (
						<View key={index} accessible style={tw`flex-row gap-3`}>
							<View style={tw`w-4 items-center`}>
								<View style={tw.style('w-0.5', isNow ? 'h-2.5' : 'h-3', index > 0 && 'bg-line')} />
								<View
									style={tw.style(
										'h-3 w-3 rounded-full border-2 border-edge',
										index < past.length && 'bg-edge',
										isNow && 'h-4 w-4 border-primary bg-primary',
									)}
								/>
								<View style={tw.style('w-0.5 flex-1', index < stops.length - 1 && 'bg-line')} />
							</View>
							<View style={tw`flex-1 flex-row flex-wrap justify-between gap-x-3 py-1.5`}>
								<AppText bold={isNow} color={isNow ? 'primary' : 'muted'}>
									{label}
								</AppText>
								{!isNow && <AppText>{time}</AppText>}
								{detail !== undefined && <Caption style={tw`w-full`}>{detail}</Caption>}
							</View>
						</View>
					);
				})}
			</View>
			<Caption>{t('overview.zone', { zone: zone() })}</Caption>
		</Card>
	);
}
