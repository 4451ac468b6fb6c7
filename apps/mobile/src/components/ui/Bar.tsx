import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';

const HEIGHT = 10;

/** Draws a share that the text beside it states. */
export function Bar({
	percent,
	tone = 'primary',
}: {
	readonly percent: number;
	readonly tone?: Tone;
}): ReactNode {
	const { colors } = useLook();
	return (
		<Svg aria-hidden width="100%" height={HEIGHT}>
			<Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.line} />
			<Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[tone]} />
		</Svg>
	);
}
