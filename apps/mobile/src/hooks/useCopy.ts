import { useServices } from '../session/services';
import { useFlash } from './useFlash';

export function useCopy(): (text: string, confirmation: string) => void {
	const { device } = useServices();
	const flash = useFlash();
	return (text, confirmation) => void device.copy(text).then(() => flash(confirmation));
}
