import type { BrowserTab, ShownScreens } from '@quorate/mobile/src/device/browser-tab';
import { PLACE_KEY } from './stored-keys';

/** Undefined in an entry that the app has not been in: a link just opened, or a typed address. */
const entryDepth = (): number | undefined => (history.state as { depth?: number } | null)?.depth;

/**
 * Keeps one history entry for each screen and sheet that can be closed, so that Back works as
 * Android's does. One spare entry, put back after each use, would not do: browsers skip those.
 */
export function browserTab(): BrowserTab {
	const sheets = new Set<() => void>();
	let screens: ShownScreens | undefined;
	const wasReloaded = entryDepth() !== undefined;
	let depth = entryDepth() ?? 0;
	let isRewinding = false;

	function matchHistory(): void {
		if (!screens || isRewinding) return;
		const wanted = screens.depth + sheets.size;
		if (depth > wanted) {
			isRewinding = true;
			history.go(wanted - depth);
			return;
		}
		const address = document.baseURI + screens.path;
		// Browsers limit how often a page may write to its history.
		if (entryDepth() !== depth || location.href !== address) {
			history.replaceState({ depth }, '', address);
		}
		while (depth < wanted) history.pushState({ depth: ++depth }, '', address);
	}
	// A sheet often closes in the same moment as a screen opens, which needs no change at all.
	const matchHistorySoon = (): void => void setTimeout(matchHistory);

	function goBack(steps: number): void {
		const openSheets = [...sheets];
		for (let step = 0; step < steps; step += 1) (openSheets.pop() ?? screens?.goBack)?.();
		matchHistorySoon();
	}

	window.addEventListener('popstate', () => {
		const stepsBack = isRewinding ? 0 : depth - (entryDepth() ?? 0);
		depth = entryDepth() ?? 0;
		isRewinding = false;
		goBack(stepsBack);
	});

	return {
		placeBeforeReload: wasReloaded ? sessionStorage.getItem(PLACE_KEY) : null,
		showScreens(shown) {
			// Back may have been pressed while the page was loading.
			const missedSteps = wasReloaded && !screens ? shown.depth - depth : 0;
			screens = shown;
			sessionStorage.setItem(PLACE_KEY, shown.place);
			goBack(missedSteps);
		},
		showSheet(dismiss) {
			sheets.add(dismiss);
			matchHistorySoon();
			return () => {
				sheets.delete(dismiss);
				matchHistorySoon();
			};
		},
		watchOtherTabs(listener) {
			window.addEventListener('storage', listener);
			return () => window.removeEventListener('storage', listener);
		},
		reload: () => location.reload(),
	};
}
