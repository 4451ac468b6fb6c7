import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { RoomText } from './RoomText';
import { useScale, type Size } from './scale';

// A slide cannot scroll. It has room for this many characters, of which a chip's frame takes a few.
export const MOST_CHARACTERS = 440;
export const ROOMY_CHARACTERS = 130;
const FRAME_CHARACTERS = 6;

export interface Row {
	readonly id: string;
	readonly label: string;
	readonly count?: number;
}

export const lengthOf = (rows: readonly Row[]): number =>
	rows.reduce((sum, { label }) => sum + label.length + FRAME_CHARACTERS, 0);

export function Note({ text }: { readonly text: string }): ReactNode {
	return (
		text !== '' && (
			<RoomText color="muted" size={[24, 16]}>
				{text}
			</RoomText>
		)
	);
}

export function Chips({ rows }: { readonly rows: readonly Row[] }): ReactNode {
	const { tw } = useLook();
	const { isWide, px } = useScale();
	const size: Size = lengthOf(rows) > ROOMY_CHARACTERS ? [19, 15] : [32, 18];
	const em = px(...size);
	return (
		<View
			role="list"
			style={[tw.style('flex-row flex-wrap', !isWide && 'justify-center'), { gap: em * 0.4 }]}
		>
			{rows.map(({ id, label, count }) => (
				<View
					key={id}
					accessible
					role="listitem"
					style={[
						tw`max-w-full flex-row items-center rounded-lg border border-line bg-card`,
						{ gap: em * 0.4, paddingHorizontal: em * 0.6, paddingVertical: em * 0.25 },
					]}
				>
					<RoomText size={size} style={tw`shrink`}>
						{label}
					</RoomText>
					{count !== undefined && (
						<RoomText bold size={size} style={tw`shrink-0`}>
							{count}
						</RoomText>
					)}
				</View>
			))}
		</View>
	);
}
