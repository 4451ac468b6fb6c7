import type { ComponentProps, ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { useScale, type Size } from './scale';

const SMALLEST_ON_PHONE = 14;

type Props = Omit<ComponentProps<typeof AppText>, 'size'> & { readonly size: Size };

export function RoomText({ size, style, ...props }: Props): ReactNode {
	const { isWide, px } = useScale();
	const fontSize = Math.max(px(...size), isWide ? 0 : SMALLEST_ON_PHONE);
	return (
		<AppText
			allowFontScaling={!isWide}
			centered={!isWide}
			style={[{ fontSize, lineHeight: fontSize * 1.22, fontVariant: ['tabular-nums'] }, style]}
			{...props}
		/>
	);
}
