import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The part of `react-native config`'s output that Gradle and CocoaPods link from. */
export interface Autolinking {
	readonly dependencies: Readonly<
		Record<string, { readonly platforms: Readonly<Record<Platform, object | null>> }>
	>;
}

const UNSHIPPED_FOLDER = /^(dev|test|(apps|packages)\/[^/]+\/test)\//;

/** Those of a bundle's source files that must never ship, as paths from the repository's root. */
export function unshippedSources(sources: readonly string[], root: string): string[] {
	return sources
		.map((source) => path.relative(root, source).replaceAll(path.sep, '/'))
		.filter((source) => UNSHIPPED_FOLDER.test(source));
}

/** The folders of the npm packages that a bundle's source files come from. */
export function packageFolders(sources: readonly string[]): string[] {
	const folders = sources.flatMap(
		(source) => /^.*node_modules[\\/](?:@[^\\/]+[\\/])?[^\\/]+/.exec(source)?.[0] ?? [],
	);
	return [...new Set(folders)];
}

/** Libraries whose native half would be missing, which crashes the app at their first use. */
export function unlinkedLibraries(
	nativeLibraries: readonly string[],
	autolinking: Autolinking,
	platform: Platform,
): string[] {
	return nativeLibraries.filter((name) => !autolinking.dependencies[name]?.platforms[platform]);
}
