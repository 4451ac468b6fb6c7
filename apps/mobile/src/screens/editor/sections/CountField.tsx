import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { useServices } from '../../../session/services';
import { useLook } from '../../../theme/useLook';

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
	const { device } = useServices();
	function step(to: number): void {
		onChange(to);
		device.announce(t('editor.outOf', { value: to, max }));
	}

	return (
		<View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1.5`}>
			<Caption bold color="ink" style={tw`grow basis-28`}>
				{label}
			</Caption>
			<View style={tw`flex-row items-center rounded-xl border border-line bg-card`}>
				<IconButton
					icon="minus"
					color="primary"
					label={t('editor.fewer', { name: label })}
					disabled={value <= 1}
					onPress={() => step(value - 1)}
				/>
				<AppText bold centered style={tw`min-w-12`}>
					{t('editor.outOf', { value, max })}
				</AppText>
				<IconButton
					icon="plus"
					color="primary"
					label={t('editor.more', { name: label })}
					disabled={value >= max}
					onPress={() => step(value + 1)}
				/>
			</View>
		</View>
	);
}
