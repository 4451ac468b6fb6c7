import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../../theme/mark';
import type { InkColor } from '../../theme/palette';
import { useLook } from '../../theme/useLook';

export function Mark({
	size,
	color,
}: {
	readonly size: number;
	readonly color: InkColor;
}): ReactNode {
	const { colors } = useLook();
	return (
		<Svg aria-hidden width={size} height={size} viewBox={MARK.viewBox}>
			<Path
				d={MARK.paths.join('')}
				fill="none"
				stroke={colors[color]}
				strokeWidth={MARK.strokeWidth}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Svg>
	);
}
