import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from './palette';

/** Sets every role, because any left out would show Paper's purple. */
export function paperTheme(colors: Palette, inverse: Palette, dark: boolean): MD3Theme {
	const { primary, onPrimary, primaryTint, card, ink, muted } = colors;
	return {
		...(dark ? MD3DarkTheme : MD3LightTheme),
		colors: {
			primary,
			onPrimary,
			primaryContainer: primaryTint,
			onPrimaryContainer: ink,
			secondary: primary,
			onSecondary: onPrimary,
			secondaryContainer: primaryTint,
			onSecondaryContainer: ink,
			tertiary: primary,
			onTertiary: onPrimary,
			tertiaryContainer: primaryTint,
			onTertiaryContainer: ink,
			error: colors.error,
			onError: onPrimary,
			errorContainer: colors.errorTint,
			onErrorContainer: ink,
			background: colors.page,
			onBackground: ink,
			surface: card,
			onSurface: ink,
			surfaceVariant: colors.mutedTint,
			onSurfaceVariant: muted,
			surfaceDisabled: colors.line,
			onSurfaceDisabled: colors.edge,
			outline: colors.edge,
			outlineVariant: colors.line,
			inverseSurface: inverse.card,
			inverseOnSurface: inverse.ink,
			inversePrimary: inverse.primary,
			shadow: colors.scrim,
			scrim: colors.scrim,
			backdrop: colors.scrim,
			elevation: {
				level0: 'transparent',
				level1: card,
				level2: card,
				level3: card,
				level4: card,
				level5: card,
			},
		},
	};
}
