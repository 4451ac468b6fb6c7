import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

export function GroupLink({ group }: Pick<Election, 'group'>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	if (!group) return null;
	return (
		<Tappable
			aria-label={t('group.open', { name: group.name })}
			onPress={() => navigation.navigate('Group', { groupId: group.id }, { pop: true })}
			style={tw`-my-2 min-h-12 max-w-full flex-row items-center gap-2 self-start rounded-lg`}
		>
			<Icon name="people-group" color="primary" size={14} />
			<AppText bold color="primary" style={tw`shrink`}>
				{group.name}
			</AppText>
			<Icon name="chevron-right" color="primary" size={12} />
		</Tappable>
	);
}
