import type { Instant } from '@quorate/core';
import { t } from 'i18next';
import moment from 'moment';
import type { Locale } from '../device/device';

type Format = (instant: Instant) => string;

export interface TimeFormat {
	readonly day: Format;
	readonly clock: Format;
	readonly clockWithSeconds: Format;
	readonly dayAndClock: Format;
	/** Always with the year, for a record that is read later. */
	readonly inFull: Format;
	readonly isToday: (instant: Instant) => boolean;
	/** The phone's time zone, in which all of these are given. */
	readonly zone: () => string;
}

export function timeFormat(locale: Omit<Locale, 'region'>, now: () => number): TimeFormat {
	const hours = (): 'h24' | 'h12' => (locale.uses24HourClock() ? 'h24' : 'h12');

	const clock: Format = (instant) => moment(instant).format(t(`time.clock.${hours()}`));
	const dayWithYear: Format = (instant) => moment(instant).format(t('time.dayWithYear'));
	const day: Format = (instant) => {
		const time = moment(instant);
		return time.isSame(now(), 'year') ? time.format(t('time.day')) : dayWithYear(instant);
	};
	function withClock(dayFormat: Format): Format {
		return (instant) => t('time.dayAndClock', { day: dayFormat(instant), clock: clock(instant) });
	}

	return {
		day,
		clock,
		clockWithSeconds: (instant) => moment(instant).format(t(`time.clockWithSeconds.${hours()}`)),
		dayAndClock: withClock(day),
		inFull: withClock(dayWithYear),
		isToday: (instant) => moment(instant).isSame(now(), 'day'),
		zone: () => locale.timeZone().replace(/_/g, ' '),
	};
}
