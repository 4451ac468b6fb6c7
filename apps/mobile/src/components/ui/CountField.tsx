import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { AppText, Caption } from './AppText';
import { IconButton } from './IconButton';

interface Props {
	readonly label: string;
	readonly value: number;
	readonly max: number;
	readonly onChange: (value: number) => void;
}

/** A count from 1 to `max`, shown as "N of M". */
export function CountField({ label, value, max, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View style={tw`items-start gap-1.5`}>
			<Caption bold color="ink">
				{label}
			</Caption>
			<View style={tw`flex-row items-center gap-2 rounded-xl border border-line bg-card`}>
				<IconButton
					icon="minus"
					color="primary"
					label={t('editor.fewer', { name: label })}
					disabled={value <= 1}
					onPress={() => onChange(value - 1)}
				/>
				<AppText bold aria-live="polite">
					{t('editor.outOf', { value, max })}
				</AppText>
				<IconButton
					icon="plus"
					color="primary"
					label={t('editor.more', { name: label })}
					disabled={value >= max}
					onPress={() => onChange(value + 1)}
				/>
			</View>
		</View>
	);
}
