import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';
import { AppText, Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

/** Its ballot takes this screen's place, so that a long meeting piles up no screens. */
export function NextVoteButton({ vote: { id, title } }: { readonly vote: Election }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const label = t('summary.actionOn', { action: t('group.nextVote'), title });
	useAnnouncement(label);
	return (
		<Tappable
			aria-label={label}
			onPress={() => navigation.replace('CastBallot', { electionId: id })}
			style={tw`flex-row items-center gap-3 rounded-xl bg-primary px-4 py-2.5`}
		>
			<Icon name="check-to-slot" color="onPrimary" size={20} />
			<View style={tw`flex-1`}>
				<Caption color="onPrimary">{t('group.nextVote')}</Caption>
				{/* In full, a long title would fill the screen from its footer. */}
				<AppText bold color="onPrimary" numberOfLines={2}>
					{title}
				</AppText>
			</View>
			<Icon name="chevron-right" color="onPrimary" size={14} />
		</Tappable>
	);
}
