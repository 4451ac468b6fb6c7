import { LIMITS } from '@quorate/core';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ArrangeButtons } from '../../../components/ui/ArrangeButtons';
import { IconButton } from '../../../components/ui/IconButton';
import { TextField } from '../../../components/ui/TextField';
import { useLook } from '../../../theme/useLook';
import type { Anchor } from '../useErrorAnchors';
import { readsAsAbstention, type OptionRow } from '../values/option-rows';
import { CheckLine } from './CheckLine';
import type { OptionActions } from './useOptionActions';

interface Props {
	readonly row: OptionRow;
	readonly index: number;
	readonly isLast: boolean;
	readonly canAbstain: boolean;
	/** Offers the abstention mark whatever the label says. */
	readonly offersMark: boolean;
	readonly isReordering: boolean;
	readonly error: string | undefined;
	readonly focus: object | null;
	readonly actions: OptionActions;
	readonly anchor: Anchor;
}

export const OptionField = memo(function OptionField({
	row,
	index,
	isLast,
	canAbstain,
	offersMark,
	isReordering,
	error,
	focus,
	actions,
	anchor,
}: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const input = useRef<TextInput>(null);
	useEffect(() => {
		if (focus) input.current?.focus();
	}, [focus]);

	const name = t('editor.option', { number: index + 1 });
	const remove = (): void => actions.remove(row, index);
	const showsMark = canAbstain && (offersMark || row.isAbstain || readsAsAbstention(row.label));
	return (
		<View ref={anchor(row.key)} style={tw`-mr-2 flex-row items-start`}>
			<View style={tw`flex-1`}>
				<TextField
					ref={input}
					compact
					// A one-line field would flatten a pasted list.
					multiline
					submitBehavior="submit"
					enterKeyHint="next"
					label={name}
					value={row.label}
					onChangeText={(text) => actions.type(index, text)}
					onSubmitEditing={() => actions.next(index)}
					onBlur={() => row.isTentative && actions.settleMark()}
					error={error}
					limit={LIMITS.optionLabel.max}
				/>
				{showsMark && (
					<CheckLine
						label={t(row.isAbstain ? 'editor.abstention.marked' : 'editor.abstention.mark')}
						fullLabel={t('editor.abstention.of', { name })}
						checked={row.isAbstain}
						onChange={(checked) => actions.mark(index, checked)}
					/>
				)}
			</View>
			{isReordering ? (
				<ArrangeButtons
					name={name}
					isFirst={index === 0}
					isLast={isLast}
					onMove={(step) => actions.move(row, index + step)}
					onRemove={remove}
				/>
			) : (
				<IconButton icon="xmark" label={t('common.remove', { name })} onPress={remove} />
			)}
		</View>
	);
});
