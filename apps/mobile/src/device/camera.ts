import type { ComponentType, Ref } from 'react';

/** An upright, square JPEG from the front camera. */
export interface Photo {
	/** What an `<Image>` can show. */
	readonly previewUri: string;
	/** What this platform's `FormData` takes as a file. */
	readonly formPart: Blob | { readonly uri: string; readonly name: string; readonly type: string };
	readonly faceCount: number;
	/** Removes the photo from the phone. Never rejects. */
	discard(): Promise<void>;
}

export interface Shutter {
	/** Null when the user backs out of a camera that opens outside the app. */
	capture(): Promise<Photo | null>;
}

export interface ViewfinderProps {
	readonly ref: Ref<Shutter>;
	/** False while the app is in the background or another screen is in front. */
	readonly active: boolean;
	readonly onReady: () => void;
	/** A call or another app has the camera for now. `onReady` follows when it is back. */
	readonly onInterrupted: () => void;
	/** There is no front camera, or it would not start. */
	readonly onUnavailable: () => void;
}

export interface SelfieCamera {
	/** Whether access is granted, without asking the user. */
	hasAccess(): Promise<boolean>;
	/** Asks the user where the system still allows it. */
	requestAccess(): Promise<boolean>;
	/** Fetches ahead whatever a photo will need, where that is not part of the app. */
	prepare?(): void;
	/** Fills its parent, which is square, with the front camera's picture. */
	readonly Viewfinder: ComponentType<ViewfinderProps>;
}
