import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type * as v from 'valibot';
import type { ElectionFormName } from '../routes';
import { useSignedIn } from '../session/services';
import { readStored } from '../session/stored';

const KEY_PREFIX = 'form:';

type FormName = ElectionFormName | `invite:${string}` | 'new-group';

export interface StoredInput<Input> {
	/** What the form held when it was last left unsaved. */
	readonly restored: Input | null;
	/** Settles once written. A full disk must not stop the form, so it never rejects. */
	readonly keep: (input: Input) => Promise<void>;
	readonly forget: () => void;
	/** Forgets, and raises `discards` so that the form can start afresh. */
	readonly discard: () => void;
	readonly discards: number;
}

/** A form's unsaved input on this phone. Null until it has been read. */
export function useStoredInput<Input>(
	formName: FormName,
	schema: v.GenericSchema<unknown, Input>,
): StoredInput<Input> | null {
	const { storage } = useSignedIn();
	const key = KEY_PREFIX + formName;
	const [restored, setRestored] = useState<Input | null>();
	const [discards, setDiscards] = useState(0);

	useEffect(() => {
		storage
			.getItem(key)
			.then((json) => setRestored(readStored(schema, json)))
			.catch(() => setRestored(null));
	}, [storage, key, schema]);

	return useMemo(() => {
		if (restored === undefined) return null;
		const forget = (): void => void storage.removeItem(key);
		return {
			restored,
			discards,
			forget,
			keep: (input) => storage.setItem(key, JSON.stringify(input)).catch(() => undefined),
			discard() {
				forget();
				setRestored(null);
				setDiscards(discards + 1);
			},
		};
	}, [storage, key, restored, discards]);
}

export interface StoredForm<Input> {
	readonly name: ElectionFormName;
	readonly input: Input;
	/** Leaves alone whatever has been typed under that name since. */
	readonly forget: () => void;
}

/** The election forms that this phone keeps, read anew whenever the screen comes to the front. */
export function useStoredElectionForms<Input>(
	schema: v.GenericSchema<unknown, Input>,
): StoredForm<Input>[] {
	const { storage } = useSignedIn();
	const [entries, setEntries] = useState<readonly (readonly [string, string | null])[]>([]);

	useFocusEffect(
		useCallback(() => {
			storage
				.getAllKeys()
				.then((keys) => keys.filter((key) => key.startsWith(KEY_PREFIX)).sort())
				.then((keys) =>
					Promise.all(keys.map(async (key) => [key, await storage.getItem(key)] as const)),
				)
				.then(setEntries, () => setEntries([]));
		}, [storage]),
	);

	async function removeUnlessChanged(key: string, json: string | null): Promise<void> {
		if ((await storage.getItem(key)) === json) await storage.removeItem(key);
	}

	return entries.flatMap(([key, json]) => {
		const input = readStored(schema, json);
		const name = key.slice(KEY_PREFIX.length) as ElectionFormName;
		return input ? [{ name, input, forget: () => void removeUnlessChanged(key, json) }] : [];
	});
}
