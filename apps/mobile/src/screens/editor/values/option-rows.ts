import { isBlank, LIMITS, lookKey } from '@quorate/core';
import { t } from 'i18next';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { wordKey } from './option-text';

export const OptionRowSchema = v.object({
	key: v.string(),
	label: v.string(),
	isAbstain: v.boolean(),
	/** While the word that set the mark is being typed, since "Blank" may go on to "Blanket ban". */
	isTentative: v.optional(v.boolean()),
});
export type OptionRow = Readonly<v.InferOutput<typeof OptionRowSchema>>;
export type Rows = readonly OptionRow[];

export function optionRow(label: string = '', key: string = uuid()): OptionRow {
	return { key, label, isAbstain: false };
}

export function readsAsAbstention(label: string): boolean {
	return t('editor.abstentionWords', { returnObjects: true }).map(wordKey).includes(wordKey(label));
}

/** Moves the mark to the row at `index`, or clears it for -1. */
export function withAbstentionAt(rows: Rows, index: number): Rows {
	return rows.map((row, i) =>
		row.isAbstain === (i === index) ? row : { ...row, isAbstain: i === index, isTentative: false },
	);
}

/** Unless a row has the mark, the first of `candidates` with one of the usual words gets it. */
export function withAbstentionMarked(rows: Rows, candidates: Rows = rows): Rows {
	const found = candidates.find(({ label }) => readsAsAbstention(label));
	if (!found || rows.some(({ isAbstain }) => isAbstain)) return rows;
	return withAbstentionAt(rows, rows.indexOf(found));
}

export function withLabel(rows: Rows, index: number, label: string): Rows {
	const isMarkFree = !rows.some(({ isAbstain }) => isAbstain);
	return rows.map((row, i) => {
		if (i !== index) return row;
		// A word without the mark has had it cleared.
		const followsWord = row.isTentative || (isMarkFree && !readsAsAbstention(row.label));
		if (!followsWord) return { ...row, label };
		const isAbstain = readsAsAbstention(label);
		return { ...row, label, isAbstain, isTentative: isAbstain };
	});
}

function presetLabels(): string[] {
	return (['yes', 'no', 'abstain'] as const).map((name) => t(`editor.presetLabels.${name}`));
}

export function presetRows(): Rows {
	return withAbstentionMarked(presetLabels().map((label) => optionRow(label)));
}

export function filledRows(rows: Rows): Rows {
	return rows.filter(({ label }) => !isBlank(label));
}

/** Whether the preset would add something, and replace nothing that was typed. */
export function suitsPreset(rows: Rows): boolean {
	const preset = presetLabels().map(lookKey);
	const filled = filledRows(rows);
	return (
		filled.length < preset.length && filled.every(({ label }) => preset.includes(lookKey(label)))
	);
}

export function paddedRows(rows: Rows): Rows {
	const missing = Math.max(0, LIMITS.options.min - rows.length);
	return [...rows, ...Array.from({ length: missing }, () => optionRow())];
}

/** Puts the row at `index`, whether it is new or from elsewhere in the list. */
export function withRowAt(rows: Rows, index: number, row: OptionRow): Rows {
	const others = rows.filter(({ key }) => key !== row.key);
	return [...others.slice(0, index), row, ...others.slice(index)];
}

/** Undoes a removal, and drops the blank row that stood in for it. */
export function withRowRestored(rows: Rows, index: number, row: OptionRow): Rows {
	const restored = withRowAt(rows, index, row);
	const marked = row.isAbstain ? withAbstentionAt(restored, restored.indexOf(row)) : restored;
	return paddedRows(filledRows(marked));
}

/** The first label goes into the row at `index`, and the others take the place of empty rows after it. */
export function withPastedLabels(rows: Rows, index: number, labels: readonly string[]): Rows {
	const pasted = labels.map((label, offset) =>
		optionRow(label, offset === 0 ? rows[index]?.key : undefined),
	);
	const all = [...rows.slice(0, index), ...pasted, ...filledRows(rows.slice(index + 1))];
	return paddedRows(withAbstentionMarked(all, pasted));
}
