import { useWindowDimensions } from 'react-native';

const LARGE_FROM_FONT_SCALE = 1.5;

/** Whether words need the screen's whole width. */
export function useHasLargeText(): boolean {
	return useWindowDimensions().fontScale >= LARGE_FROM_FONT_SCALE;
}
