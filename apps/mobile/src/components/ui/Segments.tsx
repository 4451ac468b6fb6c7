import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value> {
	readonly values: readonly Value[];
	readonly selected: Value;
	readonly labelOf: (value: Value) => string;
	readonly countOf?: (value: Value) => number | undefined;
	readonly onSelect: (value: Value) => void;
	/** For a filter within a list, below other tabs. */
	readonly chips?: boolean;
}

// Of the tab after the selected one, to show that there are more.
const GLIMPSE = 48;

const LOOKS = {
	tabs: {
		bar: 'border-b border-line',
		segment: 'grow border-b-[3px] border-transparent px-1',
		selected: 'border-primary',
		size: 'body',
	},
	chips: {
		bar: '-mx-4',
		segment: 'rounded-lg border border-line bg-card px-3',
		selected: 'border-primary bg-primaryTint',
		size: 'caption',
	},
} as const;

/** Tabs within a screen. With large text they scroll sideways, to leave the list its room. */
export function Segments<Value extends string>({
	values,
	selected,
	labelOf,
	countOf,
	onSelect,
	chips,
}: Props<Value>): ReactNode {
	const { tw } = useLook();
	const look = LOOKS[chips ? 'chips' : 'tabs'];
	const bar = useRef<ScrollView>(null);
	const [ends, setEnds] = useState<Partial<Record<Value, number>>>({});
	const { width } = useWindowDimensions();
	const offset = Math.max((ends[selected] ?? 0) + GLIMPSE - width, 0);
	useEffect(() => {
		bar.current?.scrollTo({ x: offset });
	}, [offset]);
	return (
		<ScrollView
			ref={bar}
			horizontal
			role="tablist"
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={tw.style('shrink-0 grow-0', look.bar)}
			contentContainerStyle={tw`grow gap-1.5 px-4`}
		>
			{values.map((value) => {
				const count = countOf?.(value);
				const color = value === selected ? 'primary' : 'muted';
				return (
					<Tappable
						key={value}
						role="tab"
						aria-label={count === undefined ? undefined : `${labelOf(value)}, ${count}`}
						aria-selected={value === selected}
						onPress={() => onSelect(value)}
						onLayout={({ nativeEvent: { layout } }) =>
							setEnds((known) => ({ ...known, [value]: layout.x + layout.width }))
						}
						style={tw.style(
							'min-h-12 flex-row items-center justify-center gap-1.5',
							look.segment,
							value === selected && look.selected,
						)}
					>
						<AppText bold size={look.size} color={color}>
							{labelOf(value)}
						</AppText>
						{count !== undefined && (
							<AppText size="caption" color={color}>
								{count}
							</AppText>
						)}
					</Tappable>
				);
			})}
		</ScrollView>
	);
}
