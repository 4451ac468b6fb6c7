import { useFlash } from '../providers/FlashProvider';
import { useServices } from '../providers/services';

export function useCopy(): (text: string, confirmation: string) => void {
	const { device } = useServices();
	const flash = useFlash();
	return (text, confirmation) => void device.copy(text).then(() => flash(confirmation));
}
