import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Fact, type FactProps } from '../../components/ui/Fact';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { useLook } from '../../theme/useLook';

interface Props extends PropsWithChildren {
	readonly title: string;
	readonly fact: FactProps;
	readonly onPress: () => void;
}

/** A vote in two lines, with room for a button beside them. */
export function VoteRow({ title, fact, onPress, children }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<Card style={tw`flex-row flex-wrap items-center justify-end gap-0 p-0`}>
			<Tappable
				onPress={onPress}
				style={tw`min-w-44 flex-1 flex-row items-center gap-3 rounded-xl px-4 py-3`}
			>
				<View style={tw`flex-1 gap-1`}>
					<AppText bold>{title}</AppText>
					<Fact {...fact} />
				</View>
				{!children && <Icon name="chevron-right" size={12} />}
			</Tappable>
			{children && <View style={tw`pr-1`}>{children}</View>}
		</Card>
	);
}
