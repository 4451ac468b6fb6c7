import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { MD3Theme } from 'react-native-paper';
import { create, type TailwindFn } from 'twrnc';
import { DARK, LIGHT, type Palette } from './palette';
import { paperTheme } from './paper-theme';

/** One palette, in the form that each library takes. */
export interface Look {
	readonly dark: boolean;
	readonly colors: Palette;
	readonly tw: TailwindFn;
	readonly paper: MD3Theme;
	readonly navigation: NavigationTheme;
}

const TYPE_SCALE: Record<string, [size: string, lineHeight: string]> = {
	title: ['24px', '32px'],
	section: ['20px', '28px'],
	body: ['16px', '24px'],
	caption: ['14px', '20px'],
	badge: ['12px', '16px'],
};

function lookOf(dark: boolean): Look {
	const [colors, inverse] = dark ? [DARK, LIGHT] : [LIGHT, DARK];
	const { primary, page, card, ink, line, error } = colors;
	return {
		dark,
		colors,
		tw: create({
			theme: { colors: { ...colors, transparent: 'transparent' }, fontSize: TYPE_SCALE },
		}),
		paper: paperTheme(colors, inverse, dark),
		navigation: {
			...DefaultTheme,
			dark,
			colors: { primary, card, background: page, text: ink, border: line, notification: error },
		},
	};
}

export const LIGHT_LOOK = lookOf(false);
export const DARK_LOOK = lookOf(true);
export const LookContext = createContext(LIGHT_LOOK);

export function useLook(): Look {
	return useContext(LookContext);
}
