interface Mark {
	readonly viewBox: string;
	readonly strokeWidth: number;
	readonly paths: readonly string[];
}

/**
 * A Q whose tail is a tick. Stroke it in one colour, with round caps and joins and no fill.
 * After a change, `npm run icons` redraws the icons and splash images.
 */
export const MARK: Mark = {
	viewBox: '0 0 100 100',
	strokeWidth: 11,
	paths: ['M58.8 74.4A31 31 0 1 1 71.5 54.6', 'M49.2 64.8L66.2 81.8L91.6 56.4'],
};
