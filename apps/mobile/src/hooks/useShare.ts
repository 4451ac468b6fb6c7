import { useMutation } from '@tanstack/react-query';
import { failureText } from '../api/failure-text';
import { useServices } from '../session/services';
import { useFlash } from './useFlash';

/** The props of a button that opens the share sheet with a text. */
export function useShare(write: () => string | Promise<string>): {
	readonly busy: boolean;
	readonly onPress: () => void;
} {
	const { device } = useServices();
	const flash = useFlash();
	const { isPending, mutate } = useMutation({
		mutationFn: async () => device.share(await write()),
		onError: (error) => flash(failureText(error)),
	});
	return { busy: isPending, onPress: () => mutate() };
}
