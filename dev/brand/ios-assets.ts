import sharp, { type Sharp } from 'sharp';
import { DARK, LIGHT } from '../../apps/mobile/src/theme/palette';
import { type Drawing, type Files, markAsSvg } from './drawing';

const SPLASH_POINTS = 120;

// An entry that names no appearance is the light one.
const APPEARANCES = {
	light: {},
	dark: { appearances: [{ appearance: 'luminosity', value: 'dark' }] },
	tinted: { appearances: [{ appearance: 'luminosity', value: 'tinted' }] },
} as const;
const PALETTES = { light: LIGHT, dark: DARK };
const SCHEMES = ['light', 'dark'] as const;

function render(drawing: Drawing): Sharp {
	return sharp(Buffer.from(markAsSvg(drawing))).png({ compressionLevel: 9 });
}

function contentsJson(entries: object): string {
	return `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

async function appIcon(): Promise<Files> {
	const icon = (colour: string): Sharp => render({ size: 1024, share: 0.72, colour });
	return {
		// The App Store refuses an alpha channel in the main icon. iOS puts a ground under the dark one.
		'AppIcon.appiconset/light.png': await icon(LIGHT.onPrimary)
			.flatten({ background: LIGHT.primary })
			.toBuffer(),
		'AppIcon.appiconset/dark.png': await icon(DARK.primary).toBuffer(),
		'AppIcon.appiconset/tinted.png': await icon('white')
			.flatten({ background: 'black' })
			.toBuffer(),
		'AppIcon.appiconset/Contents.json': contentsJson({
			images: Object.entries(APPEARANCES).map(([name, appearance]) => ({
				...appearance,
				filename: `${name}.png`,
				idiom: 'universal',
				platform: 'ios',
				size: '1024x1024',
			})),
		}),
	};
}

async function splashMark(): Promise<Files> {
	const files: Record<string, Buffer> = {};
	const images: object[] = [];
	for (const scheme of SCHEMES) {
		for (const scale of [2, 3]) {
			const filename = `${scheme}@${scale}x.png`;
			const drawing = { size: SPLASH_POINTS * scale, share: 1, colour: PALETTES[scheme].primary };
			files[`SplashMark.imageset/${filename}`] = await render(drawing).toBuffer();
			images.push({ ...APPEARANCES[scheme], filename, idiom: 'universal', scale: `${scale}x` });
		}
	}
	return { ...files, 'SplashMark.imageset/Contents.json': contentsJson({ images }) };
}

function pageColour(): Files {
	const colors = SCHEMES.map((scheme) => {
		const hex = PALETTES[scheme].page.toUpperCase();
		const [red, green, blue] = [1, 3, 5].map((start) => `0x${hex.slice(start, start + 2)}`);
		return {
			...APPEARANCES[scheme],
			color: { 'color-space': 'srgb', components: { alpha: '1.000', red, green, blue } },
			idiom: 'universal',
		};
	});
	return { 'Page.colorset/Contents.json': contentsJson({ colors }) };
}

/** Files for `Images.xcassets/`. */
export async function iosAssets(): Promise<Files> {
	return { ...(await appIcon()), ...(await splashMark()), ...pageColour() };
}
