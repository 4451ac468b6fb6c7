import type { Group } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../api/groups/groups';
import { EmptyState } from '../../components/layout/EmptyState';
import { PendingContent } from '../../components/layout/PendingContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { failedWith } from '../../session/failure';

interface Props {
	readonly title: string;
	readonly groupId: string;
	readonly children: (group: Group) => ReactNode;
}

/** A screen about one group, which it loads and keeps fresh. */
export function GroupFrame({ title, groupId, children }: Props): ReactNode {
	const { t } = useTranslation();
	const query = useGroup(groupId);
	const isOutside = failedWith(query.error, 'not_found');
	return (
		<Screen title={title}>
			{query.data && !isOutside ? (
				children(query.data)
			) : (
				<ScreenBody>
					{isOutside ? (
						<EmptyState
							icon="people-group"
							tone="muted"
							title={t('group.goneTitle')}
							text={t('group.goneText')}
						/>
					) : (
						<PendingContent query={query} shape="page" />
					)}
				</ScreenBody>
			)}
		</Screen>
	);
}
