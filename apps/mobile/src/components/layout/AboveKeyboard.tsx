import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/**
 * Pads by however much the keyboard overlaps it. That is its whole height on iOS and on Android
 * when drawn edge to edge, and nothing where Android has resized the window.
 */
export function AboveKeyboard(props: ViewProps): ReactNode {
	return <KeyboardAvoidingView behavior="padding" {...props} />;
}
