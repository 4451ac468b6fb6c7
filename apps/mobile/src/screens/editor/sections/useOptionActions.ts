import { isBlank, LIMITS } from '@quorate/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlash } from '../../../hooks/useFlash';
import type { ChangeValues } from '../values/form-values';
import {
	optionRow,
	paddedRows,
	withAbstentionAt,
	withLabel,
	withPastedLabels,
	withRowAt,
	withRowRestored,
	type OptionRow,
	type Rows,
} from '../values/option-rows';
import { isList, readPastedOptions } from '../values/option-text';

// A list a little too long is kept for the organizer to trim; a whole document is refused.
const MAX_PASTED_LINES = 2 * LIMITS.options.max;

export interface OptionActions {
	type(index: number, text: string): void;
	/** Makes a mark that a word set outlast the label. */
	settleMark(): void;
	mark(index: number, isAbstain: boolean): void;
	/** Goes to the empty row after this one, adding it if needed. */
	next(index: number): void;
	move(row: OptionRow, to: number): void;
	remove(row: OptionRow, index: number): void;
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
			return withRowAt(rows, index + 1, added);
		}

		function withText(rows: Rows, index: number, text: string): Rows {
			if (!isList(text)) return withLabel(rows, index, text);
			// Some keyboards type Return as a line break.
			if (text.replace('\n', '') === rows[index]?.label) return withNextRow(rows, index);
			const labels = readPastedOptions(text);
			if (labels.length <= MAX_PASTED_LINES) return withPastedLabels(rows, index, labels);
			flash(t('editor.pasteTooLong', { lines: labels.length, max: LIMITS.options.max }));
			return rows;
		}

		function remove(row: OptionRow, index: number): void {
			edit((rows) => paddedRows(rows.filter(({ key }) => key !== row.key)));
			if (isBlank(row.label)) return;
			flash(t('editor.removed', { label: row.label.trim() }), {
				label: t('editor.undo'),
				onPress: () => edit((rows) => withRowRestored(rows, index, row)),
			});
		}

		return {
			remove,
			type: (index, text) => edit((rows) => withText(rows, index, text)),
			settleMark: () =>
				edit((rows) => rows.map((row) => (row.isTentative ? { ...row, isTentative: false } : row))),
			mark: (index, isAbstain) => edit((rows) => withAbstentionAt(rows, isAbstain ? index : -1)),
			next: (index) => edit((rows) => withNextRow(rows, index)),
			move: (row, to) => edit((rows) => withRowAt(rows, to, row)),
		};
	}, [change, flash, t]);

	return { actions, focus };
}
