import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { InkColor } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface FactProps {
	readonly icon: IconName;
	readonly text: string;
	readonly color?: InkColor;
	readonly bold?: boolean;
	readonly large?: boolean;
}

/** A short statement with an icon beside its first line. */
export function Fact({
	icon,
	text,
	large,
	color = large ? 'ink' : 'muted',
	bold,
}: FactProps): ReactNode {
	const { tw } = useLook();
	return (
		<View style={tw.style('max-w-full flex-row', large ? 'gap-3' : 'gap-2')}>
			<View style={tw.style('items-center justify-center', large ? 'h-6 w-5' : 'h-5 w-4')}>
				<Icon name={icon} color={color === 'ink' ? 'muted' : color} size={large ? 16 : 14} />
			</View>
			<AppText size={large ? 'body' : 'caption'} color={color} bold={bold} style={tw`shrink`}>
				{text}
			</AppText>
		</View>
	);
}
