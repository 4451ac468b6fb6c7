import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Autolinking, Platform } from './release-checks';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP_FOLDER = path.join(ROOT, 'apps/mobile');

// The same files that android/app/build.gradle names, so a change in hoisting fails here first.
const CLI = path.join(ROOT, 'node_modules/react-native/cli.js');
const HERMES_FOLDER = path.join(ROOT, 'node_modules/hermes-compiler/hermesc');
const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
	darwin: 'osx-bin',
	win32: 'win64-bin',
};
const HERMESC = path.join(
	HERMES_FOLDER,
	HERMES_BUILDS[process.platform] ?? 'linux64-bin',
	'hermesc',
);

function reactNative(command: string, options: Readonly<Record<string, string>> = {}): string {
	const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
	return execFileSync(process.execPath, [CLI, command, ...flags], {
		cwd: APP_FOLDER,
		encoding: 'utf8',
		stdio: ['ignore', 'pipe', 'inherit'],
	});
}

export function readAutolinking(): Autolinking {
	return JSON.parse(reactNative('config')) as Autolinking;
}

export function runCodegen(outputPath: string): void {
	reactNative('codegen', { platform: 'all', outputPath });
}

export interface Bundle {
	readonly file: string;
	/** The absolute path of every module in it. */
	readonly sources: readonly string[];
}

/** Unminified, as Gradle and Xcode make it for Hermes. */
export function makeReleaseBundle(platform: Platform, folder: string): Bundle {
	const file = path.join(folder, 'index.bundle');
	const sourceMap = `${file}.map`;
	mkdirSync(folder, { recursive: true });
	reactNative('bundle', {
		platform,
		dev: 'false',
		minify: 'false',
		'entry-file': 'index.js',
		'bundle-output': file,
		'sourcemap-output': sourceMap,
		'assets-dest': folder,
	});
	const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as Pick<Bundle, 'sources'>;
	return { file, sources };
}

/** Returns the path of the bytecode. */
export function compileWithHermes({ file }: Bundle): string {
	const bytecode = `${file}.hbc`;
	execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, file], { stdio: 'inherit' });
	return bytecode;
}
