import { isBlank, LIMITS, lookKey } from '@quorate/core';
import { t } from 'i18next';
import { v4 as uuid } from 'uuid';

export interface OptionRow {
	readonly key: string;
	readonly label: string;
	readonly isAbstain: boolean;
}

/** The mark follows the word, so that a row renamed from "Abstain" to a real option can win. */
export function optionRow(label: string = '', key: string = uuid()): OptionRow {
	return { key, label, isAbstain: lookKey(label) === lookKey(t('editor.presetLabels.abstain')) };
}

function presetLabels(): string[] {
	return (['yes', 'no', 'abstain'] as const).map((name) => t(`editor.presetLabels.${name}`));
}

export function presetRows(): OptionRow[] {
	return presetLabels().map((label) => optionRow(label));
}

export function filledRows(rows: readonly OptionRow[]): OptionRow[] {
	return rows.filter(({ label }) => !isBlank(label));
}

/** Whether the preset would add something, and replace nothing that was typed. */
export function suitsPreset(rows: readonly OptionRow[]): boolean {
	const preset = presetLabels().map(lookKey);
	const filled = filledRows(rows);
	return (
		filled.length < preset.length && filled.every(({ label }) => preset.includes(lookKey(label)))
	);
}

export function paddedRows(rows: readonly OptionRow[]): OptionRow[] {
	const missing = Math.max(0, LIMITS.options.min - rows.length);
	return [...rows, ...Array.from({ length: missing }, () => optionRow())];
}

/** The first line goes into the row at `index`, and the others take the place of empty rows after it. */
export function withPastedLines(
	rows: readonly OptionRow[],
	index: number,
	lines: readonly string[],
): OptionRow[] {
	const pasted = lines.map((line, offset) =>
		optionRow(line, offset === 0 ? rows[index]?.key : undefined),
	);
	return paddedRows([...rows.slice(0, index), ...pasted, ...filledRows(rows.slice(index + 1))]);
}
