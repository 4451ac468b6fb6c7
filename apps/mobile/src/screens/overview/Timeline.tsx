import { hasEnded, type Election, type ElectionStatus, type IsoTime } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption, Heading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useLook } from '../../theme/useLook';

type Stop = readonly [
	name: 'opens' | 'opened' | 'now' | 'closes' | 'closed' | 'cancelled',
	time?: IsoTime,
];

function stopsOf({ opensAt, closesAt, closedAt }: Election, status: ElectionStatus): Stop[] {
	switch (status) {
		case 'draft':
			return [
				['opens', opensAt],
				['closes', closesAt],
			];
		case 'scheduled':
			return [['now'], ['opens', opensAt], ['closes', closesAt]];
		case 'open':
			return [['opened', opensAt], ['now'], ['closes', closesAt]];
		case 'closed':
			return [
				['opened', opensAt],
				['closed', closedAt ?? closesAt],
			];
		case 'cancelled':
			return [['cancelled', closedAt ?? closesAt]];
	}
}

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
	const stops = stopsOf(election, status);
	return (
		<Card style={tw`gap-2`}>
			<Heading size="body">{t('overview.schedule')}</Heading>
			<View>
				{stops.map(([name, time], index) => {
					const isNow = name === 'now';
					const isPast = name === 'opened' || hasEnded(status);
					return (
						<View key={name} style={tw`flex-row gap-3`}>
							<View style={tw`w-4 items-center`}>
								<View style={tw.style('w-0.5 flex-1', index > 0 && 'bg-line')} />
								<View
									style={tw.style(
										'h-3 w-3 rounded-full border-2 border-edge',
										isPast && 'bg-edge',
										isNow && 'h-4 w-4 border-primary bg-primary',
									)}
								/>
								<View style={tw.style('w-0.5 flex-1', index < stops.length - 1 && 'bg-line')} />
							</View>
							<View style={tw`flex-1 flex-row flex-wrap justify-between gap-x-3 py-1.5`}>
								<AppText bold={isNow} color={isNow ? 'primary' : 'muted'}>
									{t(`overview.timeline.${name}`)}
								</AppText>
								{time !== undefined && <AppText>{dayAndClock(time)}</AppText>}
							</View>
						</View>
					);
				})}
			</View>
			<Caption>{t('overview.zone', { zone: zone() })}</Caption>
		</Card>
	);
}
