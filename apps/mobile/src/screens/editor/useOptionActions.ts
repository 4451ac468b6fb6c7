import { isBlank, LIMITS, splitLines } from '@quorate/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';
import { useFlash } from '../../hooks/useFlash';
import type { ChangeValues } from './form-values';
import { optionRow, paddedRows, withPastedLines, type OptionRow } from './option-rows';

// A list a little too long is kept for the organizer to trim; a whole document is refused.
const MAX_PASTED_LINES = 2 * LIMITS.options.max;

export interface OptionActions {
	type(index: number, text: string): void;
	/** Goes to the empty row after this one, adding it if needed. */
	next(index: number): void;
	move(index: number, step: number): void;
	remove(index: number): void;
}

/** `focus` names the row that should take the cursor, and is a new object each time it should. */
export function useOptionActions(change: ChangeValues): {
	actions: OptionActions;
	focus: { key: string } | null;
} {
	const { t } = useTranslation();
	const flash = useFlash();
	const [focus, setFocus] = useState<{ key: string } | null>(null);

	const actions = useMemo((): OptionActions => {
		type Rows = readonly OptionRow[];
		const edit = (update: (rows: Rows) => Rows): void =>
			change(({ options }) => ({ options: update(options) }));

		function withNextRow(rows: Rows, index: number): Rows {
			const following = rows[index + 1];
			if (rows.length >= LIMITS.options.max || (following && isBlank(following.label))) {
				if (following) setFocus({ key: following.key });
				return rows;
			}
			const added = optionRow();
			setFocus({ key: added.key });
			return [...rows.slice(0, index + 1), added, ...rows.slice(index + 1)];
		}

		function withText(rows: Rows, index: number, text: string): Rows {
			if (!/[\r\n\t]/.test(text)) {
				return rows.map((row, i) => (i === index ? optionRow(text, row.key) : row));
			}
			// Some keyboards type Return as a line break.
			if (text.replace('\n', '') === rows[index]?.label) return withNextRow(rows, index);
			const lines = splitLines(text);
			if (lines.length <= MAX_PASTED_LINES) return withPastedLines(rows, index, lines);
			flash(t('editor.pasteTooLong', { lines: lines.length, max: LIMITS.options.max }));
			return rows;
		}

		return {
			type: (index, text) => edit((rows) => withText(rows, index, text)),
			next: (index) => edit((rows) => withNextRow(rows, index)),
			move: (index, step) => edit((rows) => reorderItems([...rows], index, index + step)),
			remove: (index) => edit((rows) => paddedRows(rows.filter((_, i) => i !== index))),
		};
	}, [change, flash, t]);

	return { actions, focus };
}
