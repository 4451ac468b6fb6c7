import { createIconSet } from '@react-native-vector-icons/common';
import glyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { InkColor } from '../../theme/palette';
import { useLook } from '../../theme/useLook';

export type IconName = keyof typeof glyphs;

// Font Awesome's own component also brings the names of two styles that the app never draws.
const SolidIcon = createIconSet(glyphs, {
	postScriptName: 'FontAwesome6Free-Solid',
	fontFileName: 'FontAwesome6_Solid.ttf',
	fontStyle: Platform.OS === 'ios' ? { fontWeight: '900' } : {},
});

interface Props {
	readonly name: IconName;
	readonly color?: InkColor;
	readonly size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, color = 'muted', size = 16 }: Props): ReactNode {
	const { colors } = useLook();
	return <SolidIcon aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Draws Paper's icons, which in this app are the calendar's chevrons, in the same font. */
export const PAPER_SETTINGS = {
	icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
		<SolidIcon
			aria-hidden
			name={name.replace('menu', 'caret') as IconName}
			size={size * 0.65}
			color={color}
		/>
	),
};
