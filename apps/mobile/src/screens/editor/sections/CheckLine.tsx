import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { useLook } from '../../../theme/useLook';

interface Props {
	readonly label: string;
	/** For screen readers, where the label alone is ambiguous. */
	readonly fullLabel?: string;
	readonly checked: boolean;
	readonly onChange: (checked: boolean) => void;
}

/** A checkbox that is quiet enough to stand among the options without looking like one. */
export function CheckLine({ label, fullLabel = label, checked, onChange }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<Tappable
			role="checkbox"
			aria-checked={checked}
			aria-label={fullLabel}
			onPress={() => onChange(!checked)}
			style={tw`min-h-12 flex-row items-center gap-2.5 rounded-xl py-1 pl-1`}
		>
			<View
				style={tw.style(
					'h-5 w-5 items-center justify-center rounded',
					checked ? 'bg-primary' : 'border-2 border-edge',
				)}
			>
				{checked && <Icon name="check" color="onPrimary" size={12} />}
			</View>
			<Caption color={checked ? 'ink' : 'muted'} style={tw`shrink`}>
				{label}
			</Caption>
		</Tappable>
	);
}
