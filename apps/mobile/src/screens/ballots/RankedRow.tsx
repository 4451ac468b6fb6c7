import type { BallotEntry } from '@quorate/core';
import { memo, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../components/ui/AppText';
import { ArrangeButtons } from '../../components/ui/ArrangeButtons';
import { Icon } from '../../components/ui/Icon';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLook } from '../../theme/useLook';
import type { Marks } from './useMarks';

// Longer than a tap: a row that lifts after the finger has left moves with the next scroll.
const LIFT_MS = 150;

interface Props extends Pick<Marks, 'move' | 'toggle'> {
	readonly entry: BallotEntry;
	readonly index: number;
	readonly isLast: boolean;
}

export const RankedRow = memo(function RankedRow({
	entry: { id, label },
	index,
	isLast,
	move,
	toggle,
}: Props): ReactNode {
	const { tw } = useLook();
	const hasLargeText = useHasLargeText();
	const drag = useReorderableDrag();
	return (
		// The list measures rows to move them, so the space between rows is their own padding.
		<View style={tw`pt-3`}>
			<View style={tw`flex-row rounded-xl border-2 border-success bg-successTint`}>
				{/* The arrows do its job for screen readers and keyboards. */}
				<Pressable
					aria-hidden
					tabIndex={-1}
					testID={`drag-handle-${index + 1}`}
					onLongPress={drag}
					delayLongPress={LIFT_MS}
					// In a browser no scroll starts on the handle, so a move need not wait.
					onPressMove={Platform.OS === 'web' ? drag : undefined}
					// A browser would otherwise take the drag for a scroll.
					style={tw.style('w-12 items-center justify-center', { touchAction: 'none' })}
				>
					<Icon name="grip-vertical" size={18} />
				</Pressable>
				<View style={tw`flex-1 flex-row flex-wrap items-center`}>
					{/* A set width, so that the buttons wrap in every row or in none. */}
					<View
						accessible
						style={tw.style('grow flex-row gap-2 py-[15px] pr-3', hasLargeText ? 'w-full' : 'w-36')}
					>
						<AppText bold color="success" style={tw`shrink-0`}>
							{index + 1}.
						</AppText>
						<AppText bold style={tw`shrink`}>
							{label}
						</AppText>
					</View>
					<ArrangeButtons
						name={label}
						isFirst={index === 0}
						isLast={isLast}
						onMove={(step) => move(index, index + step)}
						onRemove={() => toggle(id, label)}
					/>
				</View>
			</View>
		</View>
	);
});
