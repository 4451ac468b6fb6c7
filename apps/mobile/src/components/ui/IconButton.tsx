import type { ReactNode } from 'react';
import type { InkColor } from '../../theme/palette';
import { useLook } from '../../theme/useLook';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
	readonly icon: IconName;
	readonly label: string;
	readonly onPress: () => void;
	readonly color?: InkColor;
	readonly disabled?: boolean;
	readonly expanded?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled, expanded }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<Tappable
			aria-label={label}
			aria-expanded={expanded}
			disabled={disabled}
			onPress={onPress}
			style={tw.style(
				'h-12 w-12 items-center justify-center rounded-full',
				disabled && 'opacity-30',
			)}
		>
			<Icon name={icon} color={color} size={18} />
		</Tappable>
	);
}
