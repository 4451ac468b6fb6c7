import {
	countryOfPhone,
	formatPhone,
	readPeopleList,
	type CountryCode,
	type ListedPerson,
	type ListProblem,
} from '@quorate/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { addPeople, PEOPLE_PER_REQUEST, type AddReport } from '../../api/rolls/invitations';
import { useRollChange } from '../../api/rolls/rolls';
import { usePeopleList, type ListReading } from '../../hooks/usePeopleList';
import { useStoredInput } from '../../hooks/useStoredInput';
import type { RollKey } from '../../session/paths';
import { useSignedIn } from '../../session/services';

const TypedSchema = v.string();
const MOST_LINES_KEPT = 200;
const COUNTS = ['added', 'alreadyListed', 'alreadyJoined', 'texting', 'notTexted'] as const;

export interface AddOutcome extends AddReport {
	readonly withTexts: boolean;
	/** How many of the people the server has answered for. */
	readonly done: number;
	readonly skipped: number;
}

export interface AddingPeople {
	readonly typed: string;
	readonly reading: ListReading;
	readonly type: (text: string) => void;
	readonly add: (withTexts: boolean) => void;
	/** How far an attempt has come that is under way, or has failed. */
	readonly progress: AddOutcome | null;
	readonly isPending: boolean;
	readonly error: unknown;
	readonly outcome: AddOutcome | undefined;
}

function sum(soFar: AddOutcome, report: Partial<AddReport>, count: number): AddOutcome {
	return {
		...soFar,
		...Object.fromEntries(COUNTS.map((key) => [key, soFar[key] + (report[key] ?? 0)])),
		refused: [...soFar.refused, ...(report.refused ?? [])],
		done: soFar.done + count,
	};
}

const asLine = ({ name, phone }: ListedPerson): string =>
	`${name ?? ''} ${formatPhone(phone)}`.trim();

/** Away from its table, a row's id could pass for its phone, so such a row is not kept. */
function linesToKeep(problems: readonly ListProblem[], country?: CountryCode): string[] {
	return problems
		.slice(0, MOST_LINES_KEPT)
		.map(({ text }) => text)
		.filter((line) => readPeopleList(line, country).people.length === 0);
}

/** Adds the typed people in batches. The text stays until all are in, and then what was left out. */
export function useAddingPeople(roll: RollKey, onAdded: () => void): AddingPeople {
	const stored = useStoredInput(`invite:${roll.id}`, TypedSchema);
	const country = countryOfPhone(useSignedIn().user.phone);
	const [edited, setEdited] = useState<string>();
	const typed = edited ?? stored?.restored ?? '';
	const reading = usePeopleList(typed);
	const [progress, setProgress] = useState<AddOutcome | null>(null);

	function setTyped(text: string): void {
		setEdited(text);
		setProgress(null);
		if (text === '') stored?.forget();
		else void stored?.keep(text);
	}

	const request = useRollChange(roll, async (api, withTexts: boolean) => {
		const { people, problems } = reading;
		const none = { added: 0, alreadyListed: 0, alreadyJoined: 0, texting: 0, notTexted: 0 };
		let soFar: AddOutcome =
			progress?.withTexts === withTexts
				? progress
				: { ...none, refused: [], withTexts, done: 0, skipped: problems.length };
		while (soFar.done < people.length) {
			setProgress(soFar);
			// From the end, since the list shows the latest batch first.
			const batch = people.slice(0, people.length - soFar.done).slice(-PEOPLE_PER_REQUEST);
			soFar = sum(soFar, await addPeople(api, roll, batch, withTexts), batch.length);
		}
		setTyped([...linesToKeep(problems, country), ...soFar.refused.map(asLine)].join('\n'));
		return soFar;
	});

	return {
		typed,
		reading,
		progress,
		isPending: request.isPending,
		error: request.error,
		outcome: request.data,
		type(text) {
			setTyped(text);
			request.reset();
		},
		add(withTexts) {
			Keyboard.dismiss();
			request.mutate(withTexts, { onSuccess: onAdded });
		},
	};
}
