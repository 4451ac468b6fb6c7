import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
	readonly onPress: () => void;
	readonly style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
	readonly nativeEvent: { readonly key: string };
	preventDefault(): void;
}

const PRESSED = { opacity: 0.6 };

/** Anything that can be tapped: it has a role, and shows that it is pressed. */
export function Tappable({ role = 'button', style, onPress, ...props }: Props): ReactNode {
	// On a keyboard, Space presses only buttons by itself.
	const keys = role !== 'button' && {
		onKeyDown(event: KeyEvent) {
			if (event.nativeEvent.key !== ' ') return;
			event.preventDefault();
			onPress();
		},
	};
	return (
		<Pressable
			role={role}
			onPress={() => onPress()}
			style={({ pressed }) => [style, pressed && PRESSED]}
			{...keys}
			{...props}
		/>
	);
}
