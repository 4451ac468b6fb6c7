import { lengthProblem, toIso, toMillis } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChairAction } from '../../../api/elections/chair';
import { MomentField } from '../../../components/election/MomentField';
import { Caption } from '../../../components/ui/AppText';
import { FieldError } from '../../../components/ui/FieldError';
import { useFlash } from '../../../hooks/useFlash';
import { useServerTime } from '../../../hooks/useServerTime';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useLook } from '../../../theme/useLook';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

const FIELDS = [
	['opensAt', 'opens'],
	['closesAt', 'closes'],
] as const;

export function ChangeTimesSheet(props: ChairSheetProps): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { zone } = useTimeFormat();
	const flash = useFlash();
	const { id, opensAt, closesAt } = props.election;
	const request = useChairAction(id, 'schedule');
	const [times, setTimes] = useState({ opensAt, closesAt });
	const [lastPicked, setLastPicked] = useState<keyof typeof times>('closesAt');

	function pick(field: keyof typeof times, value: number): void {
		setTimes({ ...times, [field]: toIso(value) });
		setLastPicked(field);
	}

	// The server would take a past opening for "Open now".
	const hasPassed = useServerTime((now) => toMillis(times.opensAt) <= now);
	const problem = lengthProblem(times);
	const errors: Partial<Record<keyof typeof times, string>> = {
		...(problem && { [lastPicked]: t(`problem.${problem}`) }),
		...(hasPassed && { opensAt: t('chair.changeTimes.passed') }),
	};
	const isStored = times.opensAt === opensAt && times.closesAt === closesAt;
	return (
		<ChairSheet
			{...props}
			until="scheduled"
			title={t('chair.changeTimes.action')}
			confirmLabel={t('chair.changeTimes.confirm')}
			request={request}
			onConfirm={() => !hasPassed && !problem && request.mutate(times)}
			isDone={request.isSuccess || (!request.isIdle && isStored)}
			onDone={() => flash(t('overview.timeline.moved'))}
		>
			{FIELDS.map(([field, name]) => (
				<View key={field} style={tw`gap-1.5`}>
					<Caption bold color="ink">
						{t(`overview.timeline.${name}`)}
					</Caption>
					<MomentField
						field={field}
						value={toMillis(times[field])}
						earliest={field === 'closesAt' ? toMillis(times.opensAt) : null}
						onChange={(value) => pick(field, value)}
					/>
					<FieldError message={errors[field]} />
				</View>
			))}
			<Caption>{t('overview.zone', { zone: zone() })}</Caption>
		</ChairSheet>
	);
}
