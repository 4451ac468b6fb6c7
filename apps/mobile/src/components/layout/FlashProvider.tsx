import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { FlashContext, type Flash, type FlashAction } from '../../hooks/useFlash';
import { useLibraryTapGuard } from '../../hooks/useTapGuard';
import { useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { AboveKeyboard } from './AboveKeyboard';

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
export function FlashProvider({ children }: PropsWithChildren): ReactNode {
	const { tw } = useLook();
	const { device } = useServices();
	const [shown, setShown] = useState<{ text: string; action?: FlashAction } | null>(null);
	const { judge, unlessStray } = useLibraryTapGuard();
	const flash = useCallback<Flash>(
		(text, action) => {
			const message = { text, action };
			setShown(message);
			device.announce(text);
			return { hide: () => setShown((current) => (current === message ? null : current)) };
		},
		[device],
	);

	return (
		<FlashContext value={flash}>
			{children}
			<AboveKeyboard style={[StyleSheet.absoluteFill, styles.layer]}>
				<View style={styles.layer}>
					{shown && (
						<Snackbar
							key={shown.text}
							visible
							duration={shown.action ? 6000 : 3000}
							action={
								shown.action && {
									label: shown.action.label,
									onPress: (event) => judge(event) && shown.action?.onPress(),
								}
							}
							onDismiss={() => unlessStray(() => setShown(null))}
							// Clear of a screen's footer and the tab bar.
							wrapperStyle={tw`bottom-32 px-2`}
							style={tw.style('rounded-xl', { pointerEvents: shown.action ? 'auto' : 'none' })}
						>
							{shown.text}
						</Snackbar>
					)}
				</View>
			</AboveKeyboard>
		</FlashContext>
	);
}
