/** The theme's colours, for the pictures that show before any JavaScript runs. */
export const BRAND = {
	light: { primary: '#1769c9', onPrimary: '#ffffff', page: '#f5f6f8' },
	dark: { primary: '#4d9fe6', page: '#0d0d0d' },
} as const;
