import { createContext } from 'react';
import { useProvided } from '../session/services';

export interface FlashAction {
	readonly label: string;
	readonly onPress: () => void;
}

export type Flash = (text: string, action?: FlashAction) => void;

export const FlashContext = createContext<Flash | null>(null);

/** Shows a short message that goes away by itself. */
export const useFlash = (): Flash => useProvided(FlashContext);
