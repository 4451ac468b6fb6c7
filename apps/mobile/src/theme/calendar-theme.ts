import type { MD3Theme } from 'react-native-paper';

const BODY = { fontSize: 16, lineHeight: 24, letterSpacing: 0 };

/** The calendar sets its days in Paper's smallest type, and fades its month, which only ink can bear. */
export function calendarTheme({ colors, fonts, ...theme }: MD3Theme): MD3Theme {
	return {
		...theme,
		colors: { ...colors, onSurfaceVariant: colors.onSurface },
		fonts: {
			...fonts,
			bodySmall: { ...fonts.bodySmall, ...BODY },
			titleSmall: { ...fonts.titleSmall, ...BODY, fontWeight: '600' },
		},
	};
}
