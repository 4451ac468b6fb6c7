import {
	useEffect,
	useEffectEvent,
	useReducer,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoteTypingContext } from '../../hooks/useNoteTyping';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { Heading } from '../ui/AppText';
import { AboveKeyboard } from './AboveKeyboard';

interface Props extends PropsWithChildren {
	readonly title: string;
	readonly onDismiss: () => void;
	/** As high as the screen allows, for a list. */
	readonly tall?: boolean;
}

/** Shown for as long as it is rendered. */
export function Sheet({ title, onDismiss, tall, children }: Props): ReactNode {
	const { tw } = useLook();
	const insets = useSafeAreaInsets();
	const [holdsText, noteTyping] = useReducer(() => true, false);
	// People tap outside to put the keyboard away, which must not cost them their text.
	const pressScrim = useTapGuard(() => (holdsText ? Keyboard.dismiss() : onDismiss()));
	const { tab } = useServices().device;
	const dismiss = useEffectEvent(onDismiss);
	useEffect(() => Keyboard.dismiss(), []);
	useEffect(() => tab?.showSheet(() => dismiss()), [tab]);
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			aria-label={title}
			onRequestClose={onDismiss}
		>
			{/* Reversed, so that focus starts in the sheet and not on the scrim. */}
			<AboveKeyboard style={tw`flex-1 flex-col-reverse bg-scrim`}>
				<View
					onAccessibilityEscape={onDismiss}
					style={[
						tw.style('shrink rounded-t-2xl bg-card', tall && 'flex-1'),
						{ paddingBottom: insets.bottom },
					]}
				>
					<View style={tw`px-4 pb-3 pt-5`}>
						<Heading>{title}</Heading>
					</View>
					<NoteTypingContext value={noteTyping}>{children}</NoteTypingContext>
				</View>
				<Pressable
					aria-hidden
					tabIndex={-1}
					onPress={pressScrim}
					style={[!tall && tw`grow`, { height: insets.top + 24 }]}
				/>
			</AboveKeyboard>
		</Modal>
	);
}
