export interface FaceCheck {
	/** Starts the download, which is as large as the rest of the app. */
	readonly prepare: () => void;
	count(picture: HTMLCanvasElement): Promise<number>;
}

let loading: Promise<FaceCheck['count']> | undefined;

function load(): Promise<FaceCheck['count']> {
	loading ??= import('./face-detector').then(({ loadFaceCounter }) => loadFaceCounter());
	// The next photo tries again.
	loading.catch(() => (loading = undefined));
	return loading;
}

export const faceCheck: FaceCheck = {
	prepare: () => void load(),
	count: async (picture) => (await load())(picture),
};
