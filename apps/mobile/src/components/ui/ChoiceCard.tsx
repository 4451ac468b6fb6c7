import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
	readonly id: string;
	readonly role: 'radio' | 'checkbox';
	readonly label: string;
	readonly detail?: string;
	readonly checked: boolean;
	readonly disabled?: boolean;
	readonly onChoose: (id: string, label: string) => void;
}

export const ChoiceCard = memo(function ChoiceCard({
	id,
	role,
	label,
	detail,
	checked,
	disabled,
	onChoose,
}: Props): ReactNode {
	const { tw } = useLook();
	return (
		<Tappable
			role={role}
			aria-checked={checked}
			aria-label={detail ? `${label}, ${detail}` : label}
			disabled={disabled}
			onPress={() => onChoose(id, label)}
			style={tw.style(
				'flex-row items-center gap-4 rounded-xl',
				checked
					? 'border-2 border-success bg-successTint p-[15px]'
					: 'border border-line bg-card p-4',
				disabled && 'opacity-50',
			)}
		>
			<View style={tw`flex-1`}>
				<AppText bold>{label}</AppText>
				{detail !== undefined && <Caption>{detail}</Caption>}
			</View>
			<View
				style={tw.style(
					'h-6 w-6 items-center justify-center',
					role === 'radio' ? 'rounded-full' : 'rounded-md',
					checked ? 'bg-success' : 'border-2 border-edge',
				)}
			>
				{checked && <Icon name="check" color="onPrimary" size={14} />}
			</View>
		</Tappable>
	);
});
