import {
	checkElection,
	DAY,
	ELECTION_TYPES,
	HOUR,
	MINUTE,
	RESULT_VISIBILITIES,
	toIso,
	toMillis,
	type Election,
	type ElectionFields,
	type IsoTime,
	type Schedule,
} from '@quorate/core';
import { t } from 'i18next';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { filledRows, optionRow, paddedRows } from './option-rows';

export const WEEK = 7 * DAY;
export const USUAL_LENGTHS: readonly number[] = [15 * MINUTE, HOUR, DAY, WEEK];

/** Holds the fields of every type, so that switching type and back loses nothing. Stored on the phone. */
export const FormValuesSchema = v.object({
	id: v.string(),
	title: v.string(),
	description: v.string(),
	type: v.picklist(ELECTION_TYPES),
	options: v.pipe(
		v.array(v.object({ key: v.string(), label: v.string(), isAbstain: v.boolean() })),
		v.readonly(),
	),
	maxSelections: v.number(),
	votesPerVoter: v.number(),
	/** Null for "now". */
	opensAt: v.nullable(v.number()),
	/** Null while `lengthMs` decides. */
	closesAt: v.nullable(v.number()),
	lengthMs: v.number(),
	resultVisibility: v.picklist(RESULT_VISIBILITIES),
	requireReview: v.boolean(),
});
export type FormValues = Readonly<v.InferOutput<typeof FormValuesSchema>>;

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

/** A new election like `start`, with its length but not its times. */
export function copiedValues(start: Partial<Election>): FormValues {
	const { options = [], opensAt, closesAt } = start;
	const blank = blankValues();
	return {
		...blank,
		title: start.title ?? blank.title,
		description: start.description ?? blank.description,
		type: start.type ?? blank.type,
		resultVisibility: start.resultVisibility ?? blank.resultVisibility,
		requireReview: start.requireReview ?? blank.requireReview,
		options: paddedRows(
			options.map(({ id, label, isAbstain }) =>
				isAbstain ? { key: id, label, isAbstain } : optionRow(label),
			),
		),
		maxSelections: start.maxSelections ?? blank.maxSelections,
		votesPerVoter: start.votesPerVoter ?? blank.votesPerVoter,
		lengthMs: opensAt && closesAt ? toMillis(closesAt) - toMillis(opensAt) : blank.lengthMs,
	};
}

/** A draft stores only times, so "now" and a length chip are read back from them. */
export function draftValues(draft: Election, now: number): FormValues {
	const values = { ...copiedValues(draft), id: draft.id };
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

export function toFields(
	values: FormValues,
	now: number,
): Omit<ElectionFields, 'timing' | 'isMotion' | 'rules'> & { id: string } {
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
