import { toMillis, type Election, type Instant } from '@quorate/core';
import { t } from 'i18next';
import { durationText } from './duration-text';

/** A draft that opens "now" has no times yet, apart from a closing time that was picked. */
export function plannedTimes(
	{ status, timing, opensAt, closesAt }: Election,
	format: (instant: Instant) => string,
): Record<'opens' | 'closes', string> {
	const times = { opens: format(opensAt), closes: format(closesAt) };
	if (status !== 'draft' || timing.opens === 'picked') return times;
	const length = durationText(toMillis(closesAt) - toMillis(opensAt));
	return {
		opens: t('schedule.onPublishing'),
		closes: timing.closes === 'picked' ? times.closes : t('schedule.afterPublishing', { length }),
	};
}
