import { useWindowDimensions } from 'react-native';

const SLIDE = { width: 1280, height: 720 };
const PHONE = { width: 390, height: 780 };
const SMALLEST_UPRIGHT = 0.82;

/** A length on a 1280 × 720 slide, and on an upright phone. */
export type Size = readonly [slide: number, phone: number];

export interface Scale {
	readonly isWide: boolean;
	readonly px: (...size: Size) => number;
}

/** The room screen is drawn at two sizes, and grows to fill whatever shows it. */
export function useScale(): Scale {
	const { width, height } = useWindowDimensions();
	const isWide = width > height;
	const drawn = isWide ? SLIDE : PHONE;
	const fit = Math.min(width / drawn.width, height / drawn.height);
	const unit = isWide ? fit : Math.max(fit, SMALLEST_UPRIGHT);
	return { isWide, px: (slide, phone) => Math.round(unit * (isWide ? slide : phone)) };
}

/** Shrinks type as its text outgrows `roomy` characters, so that it covers about the same area. */
export function fitted(text: string, roomy: number, [slide, phone]: Size): Size {
	const shrink = Math.min(1, Math.sqrt(roomy / text.length));
	return [Math.max(20, slide * shrink), Math.max(18, phone * shrink)];
}
