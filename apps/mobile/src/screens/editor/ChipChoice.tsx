import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useLook } from '../../theme/useLook';

interface Chip {
	readonly label: string;
	readonly checked: boolean;
	readonly onPress: () => void;
}

export function ChipChoice({
	label,
	chips,
}: {
	readonly label: string;
	readonly chips: readonly Chip[];
}): ReactNode {
	const { tw } = useLook();
	return (
		<View style={tw`gap-1.5`}>
			<Caption bold color="ink">
				{label}
			</Caption>
			<View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
				{chips.map((chip, index) => (
					<Tappable
						key={index}
						role="radio"
						aria-label={chip.label}
						aria-checked={chip.checked}
						onPress={() => !chip.checked && chip.onPress()}
						style={tw.style(
							'min-h-12 flex-row items-center gap-2 rounded-lg border px-3.5',
							chip.checked ? 'border-primary bg-primaryTint' : 'border-line bg-card',
						)}
					>
						{chip.checked && <Icon name="check" color="primary" size={12} />}
						<Caption bold color={chip.checked ? 'primary' : 'ink'}>
							{chip.label}
						</Caption>
					</Tappable>
				))}
			</View>
		</View>
	);
}
