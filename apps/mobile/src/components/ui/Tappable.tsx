import type { ReactNode } from 'react';
import {
	Platform,
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from 'react-native';
import { useTapGuard } from '../../hooks/useTapGuard';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
	readonly onPress: () => void;
	readonly style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
	readonly nativeEvent: { readonly key: string };
	preventDefault(): void;
}

const PRESSED = { opacity: 0.6 };

/** Anything that can be tapped: it has a role, shows that it is pressed, and takes no stray second tap. */
export function Tappable({
	role = 'button',
	style,
	onPress,
	disabled,
	...props
}: Props): ReactNode {
	const press = useTapGuard(onPress, props['aria-label']);
	// On a keyboard, Space presses only buttons by itself.
	const keys = role !== 'button' && {
		onKeyDown(event: KeyEvent) {
			if (disabled || event.nativeEvent.key !== ' ') return;
			event.preventDefault();
			onPress();
		},
	};
	return (
		<Pressable
			// iOS has no trait for a tab, and its own tabs are buttons.
			role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
			// Android leaves a view disabled when the value goes from true to undefined.
			disabled={Boolean(disabled)}
			onPress={press}
			style={({ pressed }) => [style, pressed && PRESSED]}
			{...keys}
			{...props}
		/>
	);
}
