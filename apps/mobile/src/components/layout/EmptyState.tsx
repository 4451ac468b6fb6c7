import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { AppText, Heading } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface Props extends PropsWithChildren {
	readonly icon: IconName;
	readonly tone?: Tone;
	readonly title: string;
	readonly text: string;
}

/** A message that takes the place of a screen's content. */
export function EmptyState({ icon, tone = 'primary', title, text, children }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<View style={tw`grow items-center justify-center gap-2 py-4`}>
			<View style={tw`mb-2 h-18 w-18 items-center justify-center rounded-full bg-${tone}Tint`}>
				<Icon name={icon} color={tone} size={28} />
			</View>
			<Heading centered>{title}</Heading>
			<AppText centered color="muted" style={tw`px-2`}>
				{text}
			</AppText>
			{children && <View style={tw`mt-4 w-full max-w-80 gap-3`}>{children}</View>}
		</View>
	);
}
