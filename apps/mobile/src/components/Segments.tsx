import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../theme/useLook';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value> {
	readonly values: readonly Value[];
	readonly selected: Value;
	readonly labelOf: (value: Value) => string;
	readonly onSelect: (value: Value) => void;
}

/** Tabs within a screen. */
export function Segments<Value extends string>({
	values,
	selected,
	labelOf,
	onSelect,
}: Props<Value>): ReactNode {
	const { tw } = useLook();
	return (
		<View role="tablist" style={tw`flex-row flex-wrap border-b border-line px-4`}>
			{values.map((value) => (
				<Tappable
					key={value}
					role="tab"
					aria-selected={value === selected}
					onPress={() => onSelect(value)}
					style={tw.style(
						'min-h-12 grow items-center justify-center border-b-[3px] px-2',
						value === selected ? 'border-primary' : 'border-transparent',
					)}
				>
					<AppText bold color={value === selected ? 'primary' : 'muted'}>
						{labelOf(value)}
					</AppText>
				</Tappable>
			))}
		</View>
	);
}
