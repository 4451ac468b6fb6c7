import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Sooner than anyone can read a new control, and nearer than its neighbour. */
const DOUBLE_TAP = { ms: 400, points: 24 };

interface Tap {
	readonly x: number;
	readonly y: number;
	readonly at: number;
}

/** The latest tap anywhere in the app, and the control that its run of taps began on. */
let latest: { readonly tap: Tap; readonly control: string } | null = null;

/** Null for a keyboard or a screen reader, which press a control and not a place. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
	// For Enter, react-native-web passes the browser's own event, which has no `nativeEvent`.
	if (!event?.nativeEvent?.pageY) return null;
	const { pageX, pageY, timestamp } = event.nativeEvent;
	// The event's own time, because drawing the next screen can hold a second tap up.
	return { x: pageX, y: pageY, at: timestamp || event.timeStamp };
}

function isDoubleTap(first: Tap, second: Tap): boolean {
	const distance = Math.hypot(second.x - first.x, second.y - first.y);
	return second.at - first.at < DOUBLE_TAP.ms && distance < DOUBLE_TAP.points;
}

/**
 * Drops the second half of a double tap whose first half pressed something else.
 * A control whose `label` has changed counts as another.
 */
export function useTapGuard(
	onPress: () => void,
	label = '',
): (event?: GestureResponderEvent) => void {
	const control = useId() + label;
	return (event) => {
		const tap = tapOf(event);
		if (!tap) return onPress();
		latest = { tap, control: latest && isDoubleTap(latest.tap, tap) ? latest.control : control };
		if (latest.control === control) onPress();
	};
}

interface LibraryTapGuard {
	/** Whether the tap is deliberate. */
	readonly judge: (event: GestureResponderEvent) => boolean;
	/** Acts unless the tap just judged was a stray one. */
	readonly unlessStray: (act: () => void) => void;
}

/** The same guard for a library's buttons, whose callbacks do not carry the tap. */
export function useLibraryTapGuard(): LibraryTapGuard {
	const isStray = useRef(false);
	const allow = useTapGuard(() => (isStray.current = false));
	return {
		judge(event) {
			isStray.current = true;
			allow(event);
			return !isStray.current;
		},
		unlessStray(act) {
			if (!isStray.current) act();
			isStray.current = false;
		},
	};
}
