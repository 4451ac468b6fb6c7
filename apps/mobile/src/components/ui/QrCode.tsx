import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT_LOOK } from '../../theme/useLook';

/** In modules. Scanners find a code by this margin, and read only dark on light. */
const QUIET_ZONE = 4;
const { tw, colors } = LIGHT_LOOK;

function draw(link: string): { readonly side: number; readonly path: string } {
	const { size, data } = encode(link, { ecc: 'M', border: QUIET_ZONE });
	const modules = data.flatMap((row, y) =>
		row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
	);
	return { side: size, path: modules.join('') };
}

interface Props {
	readonly link: string;
	/** In points, with the margin. */
	readonly size: number;
}

export function QrCode({ link, size }: Props): ReactNode {
	const { t } = useTranslation();
	const { side, path } = useMemo(() => draw(link), [link]);
	return (
		<View
			accessible
			accessibilityIgnoresInvertColors
			role="img"
			aria-label={t('common.qrCode')}
			style={tw`self-center rounded-xl bg-card`}
		>
			<Svg aria-hidden width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
				<Path d={path} fill={colors.ink} />
			</Svg>
		</View>
	);
}
