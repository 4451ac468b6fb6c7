import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';

const HEIGHT = 10;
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
}

/** Draws a share that the text beside it states. */
export function Bar({ percent, tone = 'primary', mark }: Props): ReactNode {
	const { tw, colors } = useLook();
	return (
		<View style={tw`w-full`}>
			<Svg aria-hidden width="100%" height={HEIGHT}>
				<Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.line} />
				<Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[tone]} />
			</Svg>
			{mark && (
				<View
					style={tw.style('items-end border-r-2 border-ink pr-1.5', {
						width: `${mark.percent}%`,
						marginTop: -HEIGHT - MARK_OVERHANG,
						paddingTop: HEIGHT + 2 * MARK_OVERHANG,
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
