import {
	FontAwesome6,
	type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactNode } from 'react';
import type { InkColor } from '../../theme/palette';
import { useLook } from '../../theme/useLook';

export type IconName = FontAwesome6SolidIconName;

interface Props {
	readonly name: IconName;
	readonly color?: InkColor;
	readonly size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, color = 'muted', size = 16 }: Props): ReactNode {
	const { colors } = useLook();
	return (
		<FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={colors[color]} />
	);
}

/** Draws Paper's icons, which in this app are the calendar's chevrons, in the same font. */
export const PAPER_SETTINGS = {
	icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
		<FontAwesome6
			aria-hidden
			iconStyle="solid"
			name={name.replace('menu', 'caret') as IconName}
			size={size * 0.65}
			color={color}
		/>
	),
};
