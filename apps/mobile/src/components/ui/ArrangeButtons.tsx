import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { IconButton } from './IconButton';

interface Props {
	readonly name: string;
	readonly isFirst: boolean;
	readonly isLast: boolean;
	readonly onMove: (step: -1 | 1) => void;
	readonly onRemove: () => void;
}

export function ArrangeButtons({ name, isFirst, isLast, onMove, onRemove }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View style={tw`ml-auto flex-row`}>
			<IconButton
				icon="arrow-up"
				label={t('common.moveUp', { name })}
				disabled={isFirst}
				onPress={() => onMove(-1)}
			/>
			<IconButton
				icon="arrow-down"
				label={t('common.moveDown', { name })}
				disabled={isLast}
				onPress={() => onMove(1)}
			/>
			<IconButton icon="xmark" label={t('common.remove', { name })} onPress={onRemove} />
		</View>
	);
}
