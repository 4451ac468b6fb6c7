import { hasMotionShape } from '@quorate/core';
import { t } from 'i18next';
import type { FormValues } from './form-values';
import { filledRows, type OptionRow } from './option-rows';
import { wordKey } from './option-text';

function readsAsMotion(rows: readonly OptionRow[]): boolean {
	const typed = filledRows(rows)
		.slice(0, 2)
		.map(({ label }) => wordKey(label));
	return t('editor.motionWords', { returnObjects: true }).some((pair) =>
		pair.every((word, index) => wordKey(word) === typed[index]),
	);
}

export function canBeMotion({ type, options }: Pick<FormValues, 'type' | 'options'>): boolean {
	const rows = filledRows(options);
	return type === 'single' && rows.length >= 2 && hasMotionShape(rows);
}

export function isMotion(values: Pick<FormValues, 'type' | 'options' | 'motionChoice'>): boolean {
	return canBeMotion(values) && (values.motionChoice ?? readsAsMotion(values.options));
}

/** A choice is kept only where it differs from what the labels say. */
export function motionChoiceFor(rows: readonly OptionRow[], wanted: boolean): boolean | null {
	return wanted === (hasMotionShape(filledRows(rows)) && readsAsMotion(rows)) ? null : wanted;
}
