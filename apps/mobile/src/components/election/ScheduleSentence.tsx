import { toMillis, type Schedule } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Fact } from '../ui/Fact';

interface Props {
	/** A function, because a schedule that starts "now" moves with the clock. */
	readonly scheduleAt: (now: number) => Schedule;
	readonly large?: boolean;
}

export function ScheduleSentence({ scheduleAt, large }: Props): ReactNode {
	const { t } = useTranslation();
	const { dayAndClock, zone } = useTimeFormat();
	const sentence = useServerTime((now) => {
		const { opensAt, closesAt } = scheduleAt(now);
		const times = { opens: dayAndClock(opensAt), closes: dayAndClock(closesAt), zone: zone() };
		return toMillis(opensAt) > now ? t('schedule.later', times) : t('schedule.fromNow', times);
	});
	return <Fact icon="clock" text={sentence} large={large} />;
}
