import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';

const MARK_OVERHANG = 3;

/** A line across the bar. Its label stands to its left, so it belongs at the middle or beyond. */
export interface BarMark {
	readonly percent: number;
	readonly label: string;
}

interface Props {
	readonly percent: number;
	readonly tone?: Tone;
	readonly mark?: BarMark;
	readonly height?: number;
}

/** Draws a share that the text beside it states. */
export function Bar({ percent, tone = 'primary', mark, height = 10 }: Props): ReactNode {
	const { tw, colors } = useLook();
	return (
		<View style={tw`w-full`}>
			<Svg aria-hidden width="100%" height={height}>
				<Rect width="100%" height={height} rx={height / 2} fill={colors.line} />
				<Rect width={`${percent}%`} height={height} rx={height / 2} fill={colors[tone]} />
			</Svg>
			{mark && (
				<View
					style={tw.style('items-end border-r-2 border-ink pr-1.5', {
						width: `${mark.percent}%`,
						marginTop: -height - MARK_OVERHANG,
						paddingTop: height + 2 * MARK_OVERHANG,
					})}
				>
					{mark.label !== '' && (
						<AppText size="badge" bold>
							{mark.label}
						</AppText>
					)}
				</View>
			)}
		</View>
	);
}
