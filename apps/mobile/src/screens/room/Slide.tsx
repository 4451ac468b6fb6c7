import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';
import { JoinPanel, type Door } from './JoinPanel';
import { RoomText } from './RoomText';
import { fitted, useScale, type Size } from './scale';

export type Phase = 'joining' | 'voting' | 'decided';

const TITLE_SIZES: Record<Phase, Size> = {
	joining: [76, 28],
	voting: [76, 28],
	decided: [54, 24],
};

interface Props extends PropsWithChildren {
	readonly phase: Phase;
	/** The top line, such as the group's name and the state of its vote. */
	readonly caption: string;
	readonly title: string;
	/** What it takes to pass. */
	readonly rule?: string;
	readonly door: Door | null;
}

/** Side by side on a projector. On a phone that is held up, the code comes before all but a verdict. */
export function Slide({ phase, caption, title, rule, door, children }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const { bottom } = useSafeAreaInsets();
	const { isWide, px } = useScale();
	const gap = px(phase === 'decided' ? 12 : 24, 12);
	const panel = door && <JoinPanel door={door} large={phase === 'joining'} />;
	const isPanelInside = !isWide && phase !== 'decided';
	return (
		<Screen top="none">
			<View style={[tw`flex-row items-center pr-12`, { minHeight: px(64, 48) }]}>
				<View style={[tw`items-center`, { minWidth: px(48, 0) }]}>
					<IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
				</View>
				<RoomText bold color="muted" size={[24, 15]} style={tw`flex-1`}>
					{caption}
				</RoomText>
			</View>
			<ScreenBody
				contentContainerStyle={[
					tw.style('justify-center pt-0', isWide && 'flex-row'),
					{
						gap: px(40, 12),
						paddingLeft: px(48, 16),
						paddingRight: px(48, 16),
						paddingBottom: px(28, 16) + bottom,
					},
				]}
			>
				<View style={[tw.style('justify-center', isWide && 'flex-1'), { gap }]}>
					<View style={{ gap: px(4, 4) }}>
						<RoomText role="heading" bold size={fitted(title, 28, TITLE_SIZES[phase])}>
							{title}
						</RoomText>
						{rule !== undefined && <RoomText size={[24, 16]}>{rule}</RoomText>}
					</View>
					{isPanelInside && panel}
					{children}
				</View>
				{!isPanelInside && panel}
			</ScreenBody>
		</Screen>
	);
}
