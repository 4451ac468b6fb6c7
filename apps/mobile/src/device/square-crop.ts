export const SELFIE_JPEG = { maxSide: 1024, quality: 85 };

export interface Size {
	readonly width: number;
	readonly height: number;
}

/** Scale the picture to `scaled`, then cut the square at `left`, `top`. All in whole pixels. */
export interface SquareCrop {
	readonly scaled: Size;
	readonly left: number;
	readonly top: number;
	readonly side: number;
}

/** The middle of a picture, as a square viewfinder shows it. It is never enlarged. */
export function centredSquare({ width, height }: Size, maxSide: number): SquareCrop {
	const shortEdge = Math.min(width, height);
	const side = Math.min(shortEdge, maxSide);
	const scaled = {
		width: Math.round((width * side) / shortEdge),
		height: Math.round((height * side) / shortEdge),
	};
	return {
		scaled,
		left: Math.floor((scaled.width - side) / 2),
		top: Math.floor((scaled.height - side) / 2),
		side,
	};
}
