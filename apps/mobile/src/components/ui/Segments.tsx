import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value> {
	readonly values: readonly Value[];
	readonly selected: Value;
	readonly labelOf: (value: Value) => string;
	readonly onSelect: (value: Value) => void;
}

/** Tabs within a screen. With large text they scroll sideways, to leave the list its room. */
export function Segments<Value extends string>({
	values,
	selected,
	labelOf,
	onSelect,
}: Props<Value>): ReactNode {
	const { tw } = useLook();
	return (
		<ScrollView
			horizontal
			role="tablist"
			showsHorizontalScrollIndicator={false}
			style={tw`shrink-0 grow-0 border-b border-line`}
			contentContainerStyle={tw`grow px-4`}
		>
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
		</ScrollView>
	);
}
