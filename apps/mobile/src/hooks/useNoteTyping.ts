import { createContext, useContext } from 'react';

export const NoteTypingContext = createContext((): void => {});

/** Lets a field tell the sheet around it that it now holds typed text. */
export function useNoteTyping(): () => void {
	return useContext(NoteTypingContext);
}
