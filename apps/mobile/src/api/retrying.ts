import { failedWith } from '../session/failure';

/** For a change that is harmless twice, where a second try tells what became of a lost reply. */
export const ONCE_MORE_IF_LOST = {
	retry: (failures: number, error: Error): boolean =>
		failures === 0 && failedWith(error, 'unreachable'),
	retryDelay: 0,
};

/** For a removal, which an earlier try or another phone may have made. */
export function ignoreIfGone(error: unknown): void {
	if (!failedWith(error, 'not_found')) throw error;
}
