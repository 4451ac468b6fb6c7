import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';
import { DARK, LIGHT, type Palette } from '../../mobile/src/theme/palette';

const require = createRequire(import.meta.url);
const APP_SOURCE = new URL('../../mobile/src/', import.meta.url);
const GENERATED = new URL('../generated/', import.meta.url);
const ICONS = '@react-native-vector-icons/fontawesome6';
/** The calendar asks for these itself, so the app's source may not name them. */
const CALENDAR_ICONS = ['chevron-left', 'chevron-right', 'caret-down', 'caret-up'];

/** The icon font, cut down to the glyphs whose names stand in quotes in the app's source. */
async function iconFont(): Promise<Buffer> {
	const glyphs = require(`${ICONS}/glyphmaps/FontAwesome6_solid.json`) as Record<string, number>;
	const files = (await readdir(APP_SOURCE, { recursive: true })).filter((name) =>
		/\.tsx?$/.test(name),
	);
	const sources = await Promise.all(
		files.map((name) => readFile(new URL(name, APP_SOURCE), 'utf8')),
	);
	const quoted = new Set(
		CALENDAR_ICONS.concat(sources.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []),
	);
	const used = Object.entries(glyphs).flatMap(([name, point]) => (quoted.has(name) ? point : []));
	const font = await readFile(require.resolve(`${ICONS}/fonts/FontAwesome6_Solid.ttf`));
	return subsetFont(font, String.fromCodePoint(...used), { targetFormat: 'woff2' });
}

function variables(palette: Palette): string {
	const declarations = Object.entries(palette).map(([name, colour]) => `--${name}: ${colour};`);
	return `:root { ${declarations.join(' ')} }`;
}

/** Writes the app's icons and colours where the page's style sheet takes them from. */
export const lookFiles: Plugin = {
	name: 'look-files',
	async buildStart() {
		await mkdir(GENERATED, { recursive: true });
		await writeFile(new URL('icons.woff2', GENERATED), await iconFont());
		await writeFile(
			new URL('palette.css', GENERATED),
			`${variables(LIGHT)}\n@media (prefers-color-scheme: dark) { ${variables(DARK)} }\n`,
		);
	},
};
