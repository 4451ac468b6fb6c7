import { timeFormat, type TimeFormat } from '../i18n/time-format';
import { useServices } from '../session/services';

export function useTimeFormat(): TimeFormat {
	const { device, connection } = useServices();
	return timeFormat(device.locale, () => connection.now());
}
