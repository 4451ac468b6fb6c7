import type { ComponentProps, ReactNode } from 'react';
import { onOneLine } from './one-line';
import { TextField } from './TextField';

/** It grows so that long text can be read whole, but holds no line break. */
export function WrappingField({
	onChangeText,
	...field
}: ComponentProps<typeof TextField>): ReactNode {
	return (
		<TextField
			multiline
			submitBehavior="blurAndSubmit"
			enterKeyHint="done"
			onChangeText={(text) => onChangeText?.(onOneLine(text))}
			{...field}
		/>
	);
}
