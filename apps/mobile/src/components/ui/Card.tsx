import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLook } from '../../theme/useLook';

export function Card({ style, ...props }: ViewProps): ReactNode {
	const { tw } = useLook();
	return <View style={[tw`gap-3 rounded-xl border border-line bg-card p-4`, style]} {...props} />;
}
