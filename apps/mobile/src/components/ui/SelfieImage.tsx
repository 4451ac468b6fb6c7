import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSelfie } from '../../api/account';
import { useLook } from '../../theme/useLook';
import { Icon } from './Icon';

interface Props {
	readonly url: string | null;
	readonly label: string;
	readonly size: number;
}

export function SelfieImage({ url, label, size }: Props): ReactNode {
	const { tw } = useLook();
	const { data: uri } = useSelfie(url);
	const square = { width: size, height: size };
	return (
		<View style={[tw`items-center justify-center overflow-hidden rounded-xl bg-mutedTint`, square]}>
			{uri ? (
				<Image accessible aria-label={label} source={{ uri }} style={square} />
			) : (
				<Icon name="user" size={size / 3} />
			)}
		</View>
	);
}
