import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from '../../components/AppText';
import { useLook } from '../../theme/useLook';

export function FormSection({
	title,
	children,
}: PropsWithChildren<{ readonly title: string }>): ReactNode {
	const { tw } = useLook();
	return (
		<View style={tw`gap-3`}>
			<Heading>{title}</Heading>
			{children}
		</View>
	);
}
