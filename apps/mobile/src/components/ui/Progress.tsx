import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { Caption } from './AppText';
import { Bar } from './Bar';

interface Props {
	readonly label: string;
	readonly percent: number;
}

export function Progress({ label, percent }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(percent)}
			style={tw`gap-1.5`}
		>
			<Caption>{label}</Caption>
			<Bar percent={percent} />
		</View>
	);
}
