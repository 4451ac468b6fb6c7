import type { Group } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nameList } from '../../i18n/name-text';
import { Fact } from '../ui/Fact';

/** How large a group is, and who runs it. */
export function GroupFacts({ group }: { readonly group: Group }): ReactNode {
	const { t } = useTranslation();
	const { admitted, notJoined, organizers, canManage } = group;
	const members = t('join.group.members', { count: admitted });
	const name = nameList(organizers.map(({ displayName }) => displayName));
	return (
		<>
			<Fact
				icon="users"
				text={
					canManage && notJoined > 0 ? t('groups.listed', { members, more: notJoined }) : members
				}
			/>
			{name !== '' && <Fact icon="gavel" text={t('summary.organizer', { name })} />}
		</>
	);
}
