export interface ShownScreens {
	/** Whatever the app needs to open the same screens again. */
	readonly place: string;
	/** What the address bar shows after the server's address. */
	readonly path: string;
	/** How many times `goBack` would do something. */
	readonly depth: number;
	readonly goBack: () => void;
}

/** What only a browser has: a Back button outside the app, reloading, and other tabs. */
export interface BrowserTab {
	/** Null when the page was opened afresh. */
	readonly placeBeforeReload: string | null;
	showScreens(screens: ShownScreens): void;
	/** Back calls `dismiss`, until the returned function is called. */
	showSheet(dismiss: () => void): () => void;
	/** Reports that another tab changed what is stored, until the returned function is called. */
	watchOtherTabs(listener: () => void): () => void;
	readonly reload: () => void;
}
