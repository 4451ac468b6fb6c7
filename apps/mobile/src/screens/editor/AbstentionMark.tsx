import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { useLook } from '../../theme/useLook';

interface Props {
	/** The option's field, for screen readers. */
	readonly name: string;
	readonly checked: boolean;
	readonly onChange: (checked: boolean) => void;
}

export function AbstentionMark({ name, checked, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<Tappable
			role="checkbox"
			aria-checked={checked}
			aria-label={t('editor.abstention.of', { name })}
			onPress={() => onChange(!checked)}
			style={tw`min-h-12 flex-row items-center gap-2.5 rounded-xl py-1 pl-3.5`}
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
				{t(checked ? 'editor.abstention.marked' : 'editor.abstention.mark')}
			</Caption>
		</Tappable>
	);
}
