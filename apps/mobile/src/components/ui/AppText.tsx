import type { ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import type { InkColor } from '../../theme/palette';
import { useLook } from '../../theme/useLook';

export const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

interface Props extends TextProps {
	readonly size?: 'title' | 'section' | 'body' | 'caption' | 'badge';
	readonly color?: InkColor;
	readonly bold?: boolean;
	readonly centered?: boolean;
}

export function AppText({
	size = 'body',
	color = 'ink',
	bold,
	centered,
	style,
	...props
}: Props): ReactNode {
	const { tw } = useLook();
	const look = tw.style(
		`min-w-0 max-w-full text-${size} text-${color}`,
		bold && 'font-semibold',
		centered && 'text-center',
	);
	return <Text style={[look, style]} {...props} />;
}

export function Heading(props: Props): ReactNode {
	return <AppText role="heading" size="section" bold {...props} />;
}

export function Caption(props: Props): ReactNode {
	return <AppText size="caption" color="muted" {...props} />;
}
