import { countryOfPhone, readingPeopleList, type PeopleList } from '@quorate/core';
import { useEffect, useState } from 'react';
import { useSignedIn } from '../session/services';
import { useSettled } from './useSettled';

const SLICE_MS = 25;
const NOBODY: PeopleList = { people: [], problems: [], repeats: 0 };

export interface ListReading extends PeopleList {
	/** False while the people and problems are still those of an earlier text. */
	readonly isCurrent: boolean;
	/** Set while a long text is being read. */
	readonly percent: number | null;
}

/** Reads typed or pasted people between frames. A number without a calling code is of the user's own country. */
export function usePeopleList(typed: string): ListReading {
	const { phone } = useSignedIn().user;
	const text = useSettled(typed);
	const [read, setRead] = useState({ text: '', list: NOBODY });
	const [percent, setPercent] = useState<number | null>(null);

	useEffect(() => {
		const reading = readingPeopleList(text, countryOfPhone(phone));
		function readOn(): void {
			const until = Date.now() + SLICE_MS;
			let step = reading.next();
			while (!step.done && Date.now() < until) step = reading.next();
			setPercent(step.done ? null : 5 * Math.floor(step.value * 20));
			if (step.done) setRead({ text, list: step.value });
			else timer = setTimeout(readOn);
		}
		let timer = setTimeout(readOn);
		return () => clearTimeout(timer);
	}, [text, phone]);

	if (typed === '') return { ...NOBODY, isCurrent: true, percent: null };
	return { ...read.list, isCurrent: read.text === typed, percent };
}
