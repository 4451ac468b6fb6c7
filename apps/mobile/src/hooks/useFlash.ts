import { createContext } from 'react';
import { useProvided } from '../session/services';

export interface FlashAction {
	readonly label: string;
	readonly onPress: () => void;
}

/** Returns a way to take the message away early. */
export type Flash = (text: string, action?: FlashAction) => { readonly hide: () => void };

export const FlashContext = createContext<Flash | null>(null);

/** Shows a short message that goes away by itself. */
export const useFlash = (): Flash => useProvided(FlashContext);
