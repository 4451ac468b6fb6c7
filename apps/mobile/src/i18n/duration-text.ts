import { DAY, HOUR, MINUTE, SECOND } from '@quorate/core';
import { t } from 'i18next';

const UNITS = [
	['days', DAY],
	['hours', HOUR],
	['minutes', MINUTE],
] as const;

/** The two largest units, such as "1 day 3 hours". Seconds show only under a minute. */
export function durationText(ms: number): string {
	if (ms < MINUTE) return t('time.seconds', { count: Math.max(1, Math.floor(ms / SECOND)) });
	let rest = ms;
	return UNITS.filter(([, size]) => size <= ms)
		.slice(0, 2)
		.flatMap(([unit, size]) => {
			const count = Math.floor(rest / size);
			rest %= size;
			return count > 0 ? [t(`time.${unit}`, { count })] : [];
		})
		.join(' ');
}
