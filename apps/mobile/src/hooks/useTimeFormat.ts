import type { Instant } from '@quorate/core';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useServices } from '../session/services';

type Format = (instant: Instant) => string;

export interface TimeFormat {
	readonly day: Format;
	readonly clock: Format;
	readonly clockWithSeconds: Format;
	readonly dayAndClock: Format;
	/** The phone's time zone, in which all of these are given. */
	readonly zone: () => string;
}

export function useTimeFormat(): TimeFormat {
	const { t } = useTranslation();
	const { device, connection } = useServices();
	const hours = (): 'h24' | 'h12' => (device.locale.uses24HourClock() ? 'h24' : 'h12');

	const clock: Format = (instant) => moment(instant).format(t(`time.clock.${hours()}`));
	const day: Format = (instant) => {
		const time = moment(instant);
		return time.format(t(time.isSame(connection.now(), 'year') ? 'time.day' : 'time.dayWithYear'));
	};
	return {
		day,
		clock,
		clockWithSeconds: (instant) => moment(instant).format(t(`time.clockWithSeconds.${hours()}`)),
		dayAndClock: (instant) => t('time.dayAndClock', { day: day(instant), clock: clock(instant) }),
		zone: () => device.locale.timeZone().replace(/_/g, ' '),
	};
}
