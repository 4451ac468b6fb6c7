import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureText } from '../api/failure-text';
import { useServices } from '../session/services';
import { useCopy } from './useCopy';
import { useFlash } from './useFlash';

/** The props of a button that opens the share sheet with a text, or copies it where no sheet opens. */
export function useShare(
	write: () => string | Promise<string>,
	onShared?: () => void,
): {
	readonly busy: boolean;
	readonly onPress: () => void;
} {
	const { t } = useTranslation();
	const { device } = useServices();
	const copy = useCopy();
	const flash = useFlash();
	const { isPending, mutate } = useMutation({
		async mutationFn() {
			const text = await write();
			return device.share(text).catch(() => {
				copy(text, t('common.copiedToShare'));
				return true;
			});
		},
		onSuccess: (shared) => shared && onShared?.(),
		onError: (error) => flash(failureText(error)),
	});
	return { busy: isPending, onPress: () => mutate() };
}
