import {
	checkElection,
	DAY,
	HOUR,
	MINUTE,
	toIso,
	toMillis,
	type Election,
	type ElectionFields,
	type ElectionType,
	type IsoTime,
	type ResultVisibility,
	type Schedule,
} from '@quorate/core';
import { t } from 'i18next';
import { v4 as uuid } from 'uuid';
import { filledRows, optionRow, paddedRows, type OptionRow } from './option-rows';

export const WEEK = 7 * DAY;
export const USUAL_LENGTHS: readonly number[] = [15 * MINUTE, HOUR, DAY, WEEK];

/** Holds the fields of every type, so that switching type and back loses nothing. Stored on the phone as JSON. */
export interface FormValues {
	readonly id: string;
	readonly title: string;
	readonly description: string;
	readonly type: ElectionType;
	readonly options: readonly OptionRow[];
	readonly maxSelections: number;
	readonly votesPerVoter: number;
	/** Null for "now". */
	readonly opensAt: number | null;
	/** Null while `lengthMs` decides. */
	readonly closesAt: number | null;
	readonly lengthMs: number;
	readonly resultVisibility: ResultVisibility;
	readonly requireReview: boolean;
}

export type ChangeValues = (
	change: Partial<FormValues> | ((values: FormValues) => Partial<FormValues>),
) => void;

/** Messages keyed by field, or by an option row's key. */
export type FormErrors = Readonly<Record<string, string | undefined>>;

export function blankValues(): FormValues {
	return {
		id: uuid(),
		title: '',
		description: '',
		type: 'single',
		options: paddedRows([]),
		maxSelections: 2,
		votesPerVoter: 3,
		opensAt: null,
		closesAt: null,
		lengthMs: DAY,
		resultVisibility: 'after_close',
		requireReview: false,
	};
}

/** A new election like this one, with its length but not its times. */
export function duplicateValues(election: Election): FormValues {
	const { title, description, type, resultVisibility, requireReview } = election;
	const blank = blankValues();
	return {
		...blank,
		title,
		description,
		type,
		resultVisibility,
		requireReview,
		options: paddedRows(
			election.options.map(({ id, label, isAbstain }) =>
				isAbstain ? { key: id, label, isAbstain } : optionRow(label),
			),
		),
		maxSelections: election.maxSelections ?? blank.maxSelections,
		votesPerVoter: election.votesPerVoter ?? blank.votesPerVoter,
		lengthMs: toMillis(election.closesAt) - toMillis(election.opensAt),
	};
}

/** A draft stores only times, so "now" and a length chip are read back from them. */
export function draftValues(draft: Election, now: number): FormValues {
	const values = { ...duplicateValues(draft), id: draft.id };
	const opensAt = toMillis(draft.opensAt) > now ? toMillis(draft.opensAt) : null;
	if (USUAL_LENGTHS.includes(values.lengthMs)) return { ...values, opensAt };
	return { ...values, opensAt, closesAt: toMillis(draft.closesAt), lengthMs: DAY };
}

export function scheduleOf(
	values: Pick<FormValues, 'opensAt' | 'closesAt' | 'lengthMs'>,
	now: number,
): Schedule<IsoTime> {
	// A picked time that has passed means now, so that voting still gets its full length.
	const opensAt = Math.max(values.opensAt ?? now, now);
	return { opensAt: toIso(opensAt), closesAt: toIso(values.closesAt ?? opensAt + values.lengthMs) };
}

export function toFields(values: FormValues, now: number): ElectionFields & { id: string } {
	const { id, title, description, type, resultVisibility, requireReview } = values;
	const rows = type === 'open' ? [] : filledRows(values.options);
	return {
		id,
		title,
		description,
		type,
		resultVisibility,
		requireReview,
		...scheduleOf(values, now),
		options: rows.map(({ label, isAbstain }) => ({
			label,
			isAbstain: isAbstain && type === 'single',
		})),
		maxSelections:
			type === 'multiple' ? Math.min(values.maxSelections, Math.max(1, rows.length)) : null,
		votesPerVoter: type === 'open' ? values.votesPerVoter : null,
	};
}

/** Moves messages from the API's paths, which count only filled options, to the form's rows. */
export function toFormErrors(
	values: FormValues,
	messages: Readonly<Record<string, string>>,
): FormErrors {
	const rows = filledRows(values.options);
	return Object.fromEntries(
		Object.entries(messages).map(([path, message]) => {
			const [field = path, index] = path.split('.');
			return [rows[Number(index)]?.key ?? field, message];
		}),
	);
}

export function errorsOf(values: FormValues, now: number): FormErrors {
	const fields = toFields(values, now);
	const checked = checkElection(fields);
	const problems = checked.ok ? {} : { ...checked.problems };
	if (toMillis(fields.closesAt) <= now) problems.closesAt = 'closingPassed';
	const messages = Object.entries(problems).map(
		([path, key]) => [path, t(`problem.${key}`)] as const,
	);
	return toFormErrors(values, Object.fromEntries(messages));
}
