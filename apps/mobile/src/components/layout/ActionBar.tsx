import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../theme/useLook';

/** Buttons side by side, or stacked when they do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
	const { tw } = useLook();
	return <View style={tw`flex-row flex-wrap gap-2 self-stretch`}>{children}</View>;
}

/** A screen's footer, with its one filled button. `above` is for what the user must see before pressing it. */
export function ActionBar({
	above,
	children,
}: PropsWithChildren<{ readonly above?: ReactNode }>): ReactNode {
	const { tw } = useLook();
	const { bottom } = useSafeAreaInsets();
	const isOverTabBar = useContext(BottomTabBarHeightContext) !== undefined;
	return (
		<View
			style={[
				tw`gap-2 border-t border-line bg-card px-4 pt-3`,
				{ paddingBottom: 12 + (isOverTabBar ? 0 : bottom) },
			]}
		>
			{above}
			<ButtonRow>{children}</ButtonRow>
		</View>
	);
}
