import type { ComponentProps, ReactNode } from 'react';
import { useLook } from '../../theme/useLook';
import { MONOSPACE } from './AppText';
import { TextField } from './TextField';

export function CodeField(props: ComponentProps<typeof TextField>): ReactNode {
	const { tw } = useLook();
	return (
		<TextField
			autoCorrect={false}
			{...props}
			style={[tw`px-1 text-center text-[24px] font-semibold`, MONOSPACE, { letterSpacing: 2 }]}
		/>
	);
}
