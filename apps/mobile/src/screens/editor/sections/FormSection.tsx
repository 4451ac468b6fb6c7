import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from '../../../components/ui/AppText';
import { useLook } from '../../../theme/useLook';

interface Props extends PropsWithChildren {
	readonly title: string;
	readonly action?: ReactNode;
}

export function FormSection({ title, action, children }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<View style={tw`gap-3`}>
			{/* As high as a button, so that the fields stay put when the action comes and goes. */}
			<View
				style={tw`-mb-1 -mt-3 min-h-12 flex-row flex-wrap content-center items-center justify-between`}
			>
				<Heading>{title}</Heading>
				{action}
			</View>
			{children}
		</View>
	);
}
