export const LIGHT = {
	primary: '#1769c9',
	onPrimary: '#ffffff',
	page: '#f5f6f8',
	card: '#ffffff',
	ink: '#000000',
	muted: '#5f6368',
	line: '#e5e5e5',
	/** An input's edge, which needs 3:1 against the card. */
	edge: '#8a8f96',
	success: '#096904',
	warning: '#806600',
	error: '#971d1d',
	primaryTint: '#e9f1fb',
	mutedTint: '#eceef1',
	successTint: '#e9f4e8',
	warningTint: '#fdf6d8',
	errorTint: '#fbebeb',
	banner: '#1769c9',
	onBanner: '#ffffff',
	scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Palette = Readonly<typeof LIGHT>;

export const DARK: Palette = {
	primary: '#4d9fe6',
	onPrimary: '#0d0d0d',
	page: '#0d0d0d',
	card: '#1e1e1e',
	ink: '#ebebeb',
	muted: '#9a9a9a',
	line: '#333333',
	edge: '#6e6e6e',
	success: '#51b269',
	warning: '#ece756',
	error: '#d07a7a',
	primaryTint: '#14283a',
	mutedTint: '#2a2a2a',
	successTint: '#16291b',
	warningTint: '#2e2c12',
	errorTint: '#321a1a',
	banner: '#14477f',
	onBanner: '#ffffff',
	scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The colours that have a tint to stand on. */
export type Tone = 'primary' | 'muted' | 'success' | 'warning' | 'error';
export type InkColor = Tone | 'ink' | 'onPrimary' | 'onBanner';
