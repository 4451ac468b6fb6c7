import type { ReactNode } from 'react';
import { TextField } from './TextField';

const LONGEST_SEARCH = 100;

interface Props {
	readonly label: string;
	readonly value: string;
	readonly onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactNode {
	return (
		<TextField
			compact
			autoCorrect={false}
			autoCapitalize="none"
			autoComplete="off"
			enterKeyHint="search"
			maxLength={LONGEST_SEARCH}
			{...props}
		/>
	);
}
