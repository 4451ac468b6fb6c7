import { cleanText, codePointCount } from '@quorate/core';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useNoteTyping } from '../../hooks/useNoteTyping';
import { useLook } from '../../theme/useLook';
import { Caption } from './AppText';
import { FieldError } from './FieldError';

const COUNTER_FROM = 0.8;

interface Props extends TextInputProps {
	readonly label: string;
	readonly value: string;
	/** Shows the label inside the empty field, instead of above it. */
	readonly compact?: boolean;
	readonly hint?: string;
	readonly error?: string;
	/** Shows a counter near this length. Longer text is kept, so that a paste loses nothing. */
	readonly limit?: number;
	readonly ref?: Ref<TextInput>;
}

export function TextField({
	label,
	compact,
	hint,
	error,
	limit,
	style,
	onBlur,
	...input
}: Props): ReactNode {
	const { t } = useTranslation();
	const { tw, colors } = useLook();
	const noteTyping = useNoteTyping();
	const [focused, setFocused] = useState(false);
	const [isFull, setFull] = useState(false);
	const maxHeight = StyleSheet.flatten(style)?.maxHeight;
	const used = limit ? codePointCount(cleanText(input.value)) : 0;
	return (
		<View style={tw`gap-1.5`}>
			{!compact && (
				<Caption aria-hidden bold color="ink">
					{label}
				</Caption>
			)}
			<TextInput
				onChange={() => noteTyping()}
				aria-label={label}
				placeholder={compact ? label : undefined}
				placeholderTextColor={colors.muted}
				cursorColor={colors.primary}
				onFocus={() => setFocused(true)}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				// iOS lifts a multiline field above the keyboard only if the field itself does not scroll:
				// https://github.com/react/react-native/issues/16826
				scrollEnabled={isFull}
				onLayout={
					typeof maxHeight === 'number'
						? ({ nativeEvent }) => setFull(Math.ceil(nativeEvent.layout.height) >= maxHeight)
						: undefined
				}
				{...input}
				style={[
					tw.style(
						'min-h-12 rounded-xl bg-card text-[16px] text-ink',
						focused
							? 'border-2 border-primary px-[13px] py-3'
							: 'border border-edge px-3.5 py-[13px]',
						Boolean(error) && 'border-error',
					),
					input.multiline && { textAlignVertical: 'top' },
					style,
				]}
			/>
			<FieldError message={error} />
			{!error && hint !== undefined && <Caption>{hint}</Caption>}
			{limit !== undefined && used >= limit * COUNTER_FROM && (
				<Caption color={used > limit ? 'error' : 'muted'} style={tw`self-end`}>
					{t('common.characterCount', { used, max: limit })}
				</Caption>
			)}
		</View>
	);
}
