// Everything in a release build that needs neither Xcode nor the Android SDK.
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { packageFolders, PLATFORMS, unlinkedLibraries, unshippedSources } from './release-checks';
import {
	APP_FOLDER,
	type Bundle,
	compileWithHermes,
	makeReleaseBundle,
	readAutolinking,
	ROOT,
	runCodegen,
} from './toolchain';

const OUTPUT = path.join(APP_FOLDER, 'dist');

function packageName(folder: string): string {
	const manifest = readFileSync(path.join(folder, 'package.json'), 'utf8');
	return (JSON.parse(manifest) as { name: string }).name;
}

function nativeLibrariesIn({ sources }: Bundle): string[] {
	return packageFolders(sources)
		.filter((folder) => readdirSync(folder).some((entry) => entry.endsWith('.podspec')))
		.map(packageName)
		.filter((name) => name !== 'react-native');
}

function refuseAny(findings: readonly string[], problem: string): void {
	if (findings.length > 0) throw new Error(`${problem}:\n  ${findings.join('\n  ')}`);
}

rmSync(OUTPUT, { recursive: true, force: true });
const autolinking = readAutolinking();
runCodegen(path.join(OUTPUT, 'codegen'));
console.log('Codegen passed. Bundling, which takes a few minutes the first time.');

for (const platform of PLATFORMS) {
	const bundle = makeReleaseBundle(platform, path.join(OUTPUT, platform));
	const libraries = nativeLibrariesIn(bundle);
	refuseAny(
		unshippedSources(bundle.sources, ROOT),
		`The ${platform} bundle holds dev or test code`,
	);
	refuseAny(
		unlinkedLibraries(libraries, autolinking, platform),
		`Not linked on ${platform}; list each in apps/mobile/package.json`,
	);

	const bytecode = compileWithHermes(bundle);
	const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
	console.log(
		`${path.relative(ROOT, bytecode)}: ${megabytes} MB, ${bundle.sources.length} modules, ${libraries.length} native libraries linked`,
	);
}
