import { lookKey, type Participant } from '@quorate/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/ui/AppText';
import { SelfieImage } from '../../components/ui/SelfieImage';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLook } from '../../theme/useLook';

interface Props extends PropsWithChildren {
	readonly participant: Participant;
	readonly selfieSize: number;
}

/** All that an organizer may know of someone, with `children` below the words. */
export function Identity({ participant, selfieSize, children }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const isStacked = useHasLargeText();
	const { displayName: name, maskedPhone, selfieUrl, isListed, listedName } = participant;
	const isListedOtherwise = listedName !== null && lookKey(listedName) !== lookKey(name);
	return (
		<View style={tw.style('shrink grow gap-3', !isStacked && 'flex-row')}>
			{selfieUrl !== null && (
				<SelfieImage
					url={selfieUrl}
					label={t('participants.selfieOf', { name })}
					size={selfieSize}
				/>
			)}
			<View style={!isStacked && tw`flex-1 justify-center`}>
				<AppText bold>{name}</AppText>
				{maskedPhone !== null && <Caption>{maskedPhone}</Caption>}
				{isListed && (
					<Caption>
						{isListedOtherwise
							? t('participants.listedAs', { name: listedName })
							: t('participants.listed')}
					</Caption>
				)}
				{children}
			</View>
		</View>
	);
}
