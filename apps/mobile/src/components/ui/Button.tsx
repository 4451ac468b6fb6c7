import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useLook } from '../../theme/useLook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
	readonly label: string;
	/** For screen readers, where the label alone is ambiguous. */
	readonly fullLabel?: string;
	readonly onPress: () => void;
	readonly kind?: 'filled' | 'outline' | 'plain';
	readonly tone?: 'primary' | 'error';
	readonly icon?: IconName;
	readonly busy?: boolean;
	readonly disabled?: boolean;
	/** Takes its share of a row of buttons. */
	readonly grow?: boolean;
}

/** Unlike Paper's button, it wraps a long or enlarged label instead of cutting it. */
export function Button({
	label,
	fullLabel = label,
	onPress,
	kind = 'outline',
	tone = 'primary',
	icon,
	busy,
	disabled,
	grow,
}: Props): ReactNode {
	const { tw, colors } = useLook();
	const activeColor = kind === 'filled' ? 'onPrimary' : tone;
	const color = disabled ? 'muted' : activeColor;
	return (
		<Tappable
			aria-label={fullLabel}
			aria-busy={busy}
			disabled={disabled}
			// Busy is not disabled, which would take the keyboard's focus away.
			onPress={() => !busy && onPress()}
			style={tw.style(
				'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-full py-2',
				grow ? 'grow px-2.5' : 'px-5',
				kind === 'filled' && (disabled ? 'bg-mutedTint' : `bg-${tone}`),
				kind === 'outline' && `border border-${disabled ? 'line' : tone}`,
				kind === 'plain' && 'px-3',
			)}
		>
			{busy ? (
				<ActivityIndicator aria-hidden size={16} color={colors[color]} />
			) : (
				icon && <Icon name={icon} color={color} />
			)}
			<AppText bold centered color={color} style={tw`shrink`}>
				{label}
			</AppText>
		</Tappable>
	);
}
