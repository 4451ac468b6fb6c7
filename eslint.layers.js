import { readdirSync } from 'node:fs';

const SERVER = 'apps/server/src';
const APP = 'apps/mobile/src';
const WEB = 'apps/web/src';

const foldersIn = (root, parent) =>
	readdirSync(new URL(`${root}/${parent}`, import.meta.url)).map((name) => `${parent}/${name}`);

// From the top down. A folder imports only from the rows below its own.
const LAYERS = {
	[SERVER]: [
		[...foldersIn(SERVER, 'features'), 'database'],
		['http'],
		['domain'],
		['messaging'],
		['crypto'],
		['store'],
	],
	[APP]: [
		['navigation'],
		foldersIn(APP, 'screens'),
		['components/election'],
		['components/roll'],
		['components/layout'],
		['components/ui'],
		['hooks'],
		['api'],
		['session'],
		['i18n'],
		['theme'],
		['device'],
	],
};

const downwardOnly = Object.entries(LAYERS).flatMap(([root, rows]) =>
	rows.flatMap((row, depth) =>
		row.flatMap((folder) =>
			rows
				.slice(0, depth + 1)
				.flat()
				.filter((other) => other !== folder)
				.map((other) => ({ target: `${root}/${folder}`, from: `${root}/${other}` })),
		),
	),
);

/** Zones for `no-restricted-paths`: code in `target` may not import from `from`. */
export const ZONES = [
	...downwardOnly,
	{ target: ['apps/*/src/**', 'apps/mobile/*.js', 'packages/*/src/**'], from: ['dev', 'test'] },
	{ target: 'packages/core/src', from: 'apps' },
	{ target: SERVER, from: 'apps', except: ['./server'] },
	{ target: 'apps/mobile', from: 'apps', except: ['./mobile'] },
	{ target: WEB, from: 'apps', except: ['./web/src', './mobile/src'] },
	{ target: `${SERVER}/database`, from: [`${SERVER}/http`, `${SERVER}/domain`] },
	// Only an entry point hands in the real parts.
	{ target: `${SERVER}/!(main).ts`, from: `${SERVER}/database` },
	{ target: [`${APP}/*.*`, `${APP}/!(device)/**`, `${WEB}/**`], from: `${APP}/device/native` },
].map((zone) => ({ ...zone, message: 'Imports run only downward: see docs/architecture.md.' }));
