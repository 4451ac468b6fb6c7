import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { Caption } from './AppText';
import { Tappable } from './Tappable';

interface Props {
	readonly label: string;
	readonly chips: readonly { label: string; checked: boolean; onPress: () => void }[];
	readonly hint?: string;
	/** Many short chips, six to a row. */
	readonly grid?: boolean;
}

export function ChipChoice({ label, chips, hint, grid }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<View style={tw`gap-1.5`}>
			<Caption bold color="ink">
				{label}
			</Caption>
			<View
				role="radiogroup"
				aria-label={label}
				style={tw.style('flex-row flex-wrap', !grid && 'gap-2')}
			>
				{chips.map((chip, index) => (
					<Tappable
						key={index}
						role="radio"
						aria-checked={chip.checked}
						onPress={() => !chip.checked && chip.onPress()}
						style={tw.style(
							'min-h-12 items-center justify-center rounded-lg',
							grid ? 'min-w-[16.6%]' : 'max-w-full border border-line bg-card px-3.5 py-1',
							chip.checked && 'border-primary bg-primary',
						)}
					>
						<Caption bold color={chip.checked ? 'onPrimary' : 'ink'}>
							{chip.label}
						</Caption>
					</Tappable>
				))}
			</View>
			{hint !== undefined && <Caption>{hint}</Caption>}
		</View>
	);
}
