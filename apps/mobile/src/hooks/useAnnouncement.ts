import { useEffect } from 'react';
import { useServices } from '../session/services';

/** Has a screen reader say the text when it appears. On phones the alert role alone does not. */
export function useAnnouncement(text: string | undefined): void {
	const { device } = useServices();
	useEffect(() => {
		if (text) device.announce(text);
	}, [device, text]);
}
