import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View, type KeyboardEvent, type ViewProps } from 'react-native';
import { Observable, useObserved } from '../../session/observable';

// Kept for the whole app: `KeyboardAvoidingView` misses a keyboard that was up before it mounted.
const keyboardTop = new Observable(Infinity);

function moveKeyboard(event: KeyboardEvent, top: number): void {
	if (top === keyboardTop.get()) return;
	Keyboard.scheduleLayoutAnimation(event);
	keyboardTop.set(top);
}

// Only iOS says so beforehand.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${tense}Hide`, (event) => moveKeyboard(event, Infinity));
Keyboard.addListener(`keyboard${tense}Show`, (event) =>
	// With "Prefer Cross-Fade Transitions" iOS can report 0, which would leave no screen.
	moveKeyboard(event, event.endCoordinates.screenY || Infinity),
);

/**
 * Pads by however much the keyboard overlaps it. That is its whole height on iOS and on Android
 * when drawn edge to edge, and nothing where Android has resized the window.
 */
export function AboveKeyboard({
	style,
	children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
	const top = useObserved(keyboardTop);
	const [bottom, setBottom] = useState(0);
	return (
		<View
			style={[style, { paddingBottom: Math.max(bottom - top, 0) }]}
			onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
		>
			{children}
		</View>
	);
}
