import { MARK } from '../../apps/mobile/src/theme/mark';

/** Contents by path. */
export type Files = Readonly<Record<string, string | Buffer>>;

export interface Drawing {
	/** The side of the square canvas, in pixels or dp. */
	readonly size: number;
	/** How much of that side the mark's own square takes, from 0 to 1. */
	readonly share: number;
	readonly colour: string;
}

const MARK_SIDE = Number(MARK.viewBox.split(' ')[2]);

/** The canvas, in the mark's units. */
function canvasFor(share: number): { side: number; margin: number } {
	const margin = Math.round((MARK_SIDE / share - MARK_SIDE) / 2);
	return { side: MARK_SIDE + 2 * margin, margin };
}

export function markAsSvg({ size, share, colour }: Drawing): string {
	const { side, margin } = canvasFor(share);
	const paths = MARK.paths.map((path) => `\t\t<path d="${path}" />`);
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${side} ${side}">
	<title>Quorate</title>
	<g fill="none" stroke="${colour}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
${paths.join('\n')}
	</g>
</svg>
`;
}

export function markAsVectorDrawable({ size, share, colour }: Drawing): string {
	const { side, margin } = canvasFor(share);
	return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:pathData="${MARK.paths.join(' ')}"
            android:strokeColor="${colour}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${MARK.strokeWidth}" />
    </group>
</vector>
`;
}
