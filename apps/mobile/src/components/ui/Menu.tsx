import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface MenuItem {
	readonly icon: IconName;
	readonly label: string;
	readonly onPress: () => void;
	readonly destructive?: boolean;
}

/** A card of rows that each lead somewhere. An item that is `false` is left out. */
export function Menu({ items }: { readonly items: readonly (MenuItem | false)[] }): ReactNode {
	const { tw } = useLook();
	const shown = items.filter((item) => item !== false);
	if (shown.length === 0) return null;
	return (
		<Card style={tw`gap-0 p-0`}>
			{shown.map(({ icon, label, onPress, destructive }, index) => (
				<Fragment key={label}>
					{index > 0 && <Divider />}
					<Tappable
						aria-label={label}
						onPress={onPress}
						style={tw`min-h-13 flex-row items-center gap-3 rounded-xl px-4 py-2`}
					>
						<View style={tw`w-5 items-center`}>
							<Icon name={icon} color={destructive ? 'error' : 'primary'} />
						</View>
						<AppText color={destructive ? 'error' : 'ink'} style={tw`flex-1`}>
							{label}
						</AppText>
						<Icon name="chevron-right" size={12} />
					</Tappable>
				</Fragment>
			))}
		</Card>
	);
}
