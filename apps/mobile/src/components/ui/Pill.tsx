import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillLook {
	readonly tone: Tone;
	readonly icon: IconName;
}

export function Pill({ tone, icon, label }: PillLook & { readonly label: string }): ReactNode {
	const { tw } = useLook();
	return (
		<View
			style={tw`max-w-full flex-row items-center gap-1.5 self-start rounded-lg bg-${tone}Tint px-2 py-1`}
		>
			<Icon name={icon} color={tone} size={11} />
			<AppText size="badge" bold color={tone} style={tw`shrink`}>
				{label}
			</AppText>
		</View>
	);
}
