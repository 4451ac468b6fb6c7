import { useSyncExternalStore } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Observable } from '../session/observable';

const DOUBLE_TAP_MS = 400;
const styles = StyleSheet.create({ paused: { pointerEvents: 'none' } });
const pauses = new Observable(0);

/** For when another button is about to appear under the finger, which a double tap must not press. */
export function pauseTaps(): void {
	pauses.set(pauses.get() + 1);
	setTimeout(() => pauses.set(pauses.get() - 1), DOUBLE_TAP_MS);
}

/** The style for buttons that take no taps during a pause. */
export function useTapPause(): StyleProp<ViewStyle> {
	return useSyncExternalStore(pauses.subscribe, pauses.get) > 0 && styles.paused;
}
