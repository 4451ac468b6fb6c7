import { useEffect, useMemo, useState } from 'react';
import { useSignedIn } from '../session/services';

type FormName = 'new' | `${'edit' | 'duplicate' | 'invite'}:${string}`;

export interface StoredInput<Input> {
	/** What the form held when it was last left unsaved. */
	readonly restored: Input | null;
	readonly keep: (input: Input) => void;
	readonly forget: () => void;
	/** Forgets, and raises `discards` so that the form can start afresh. */
	readonly discard: () => void;
	readonly discards: number;
}

/** A form's unsaved input on this phone. Null until it has been read. */
export function useStoredInput<Input>(formName: FormName): StoredInput<Input> | null {
	const { storage } = useSignedIn();
	const key = `form:${formName}`;
	const [restored, setRestored] = useState<Input | null>();
	const [discards, setDiscards] = useState(0);

	useEffect(() => {
		storage
			.getItem(key)
			.then((json) => setRestored(JSON.parse(json ?? 'null') as Input | null))
			.catch(() => setRestored(null));
	}, [storage, key]);

	return useMemo(() => {
		if (restored === undefined) return null;
		const forget = (): void => void storage.removeItem(key);
		return {
			restored,
			discards,
			forget,
			keep: (input) => void storage.setItem(key, JSON.stringify(input)),
			discard() {
				forget();
				setRestored(null);
				setDiscards(discards + 1);
			},
		};
	}, [storage, key, restored, discards]);
}
