import { useTranslation } from 'react-i18next';
import { useServices } from '../session/services';
import { useFlash } from './useFlash';

export function useCopy(): (text: string, confirmation: string) => void {
	const { t } = useTranslation();
	const { device } = useServices();
	const flash = useFlash();
	return function copy(text, confirmation) {
		device.copy(text).then(
			() => flash(confirmation),
			// A browser refuses once the tap is a moment old, so a second tap succeeds.
			() =>
				flash(t('common.notCopied'), {
					label: t('common.retry'),
					onPress: () => copy(text, confirmation),
				}),
		);
	};
}
