import { hasSelfie, type Group } from '@quorate/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/account';
import { useGroups } from '../../api/groups/groups';
import { EmptyState } from '../../components/layout/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { GroupFacts } from '../../components/roll/GroupFacts';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Pill, type PillLook } from '../../components/ui/Pill';
import { Tappable } from '../../components/ui/Tappable';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';

interface TileProps {
	readonly group: Group;
	readonly hasLeft: boolean;
}

const WAITING: PillLook = { tone: 'warning', icon: 'hourglass-half' };

function markOf({ group, hasLeft }: TileProps): (PillLook & { label: string }) | null {
	const { closedAt, me, awaitingReview: count } = group;
	if (hasLeft) return { tone: 'muted', icon: 'ban', label: t('group.goneTitle') };
	if (closedAt) return { tone: 'muted', icon: 'lock', label: t('status.closed') };
	if (me?.state === 'awaiting_review') return { ...WAITING, label: t('summary.awaitingReview') };
	return count ? { ...WAITING, label: t('summary.waiting', { count }) } : null;
}

function GroupTile(props: TileProps): ReactNode {
	const { tw } = useLook();
	const navigation = useStack();
	const { group } = props;
	const mark = markOf(props);
	return (
		<Tappable
			onPress={() => navigation.navigate('Group', { groupId: group.id })}
			style={tw`flex-row items-center gap-3 rounded-xl border border-line bg-card p-4`}
		>
			<View style={tw`flex-1 gap-2`}>
				<AppText size="section" bold>
					{group.name}
				</AppText>
				<GroupFacts group={group} />
				{mark && <Pill {...mark} />}
			</View>
			<Icon name="chevron-right" size={12} />
		</Tappable>
	);
}

export function MyGroupsScreen(): ReactNode {
	const navigation = useStack();
	const list = useGroups();
	const isBlocked = !hasSelfie(useMe().identityStatus);
	const create = {
		kind: 'filled',
		label: t('groups.create'),
		onPress: () => navigation.navigate(isBlocked ? 'Selfie' : 'NewGroup'),
	} as const;
	const enterCode = { label: t('home.enterCode'), onPress: () => navigation.navigate('Join') };

	return (
		<Screen top="banner" title={t('tabs.Groups')}>
			<PagedList
				list={list}
				shape="rows"
				row={(group, hasLeft) => <GroupTile group={group} hasLeft={hasLeft} />}
				empty={
					<EmptyState
						icon="people-group"
						title={t('groups.emptyTitle')}
						text={t('groups.emptyText')}
					>
						<Button {...create} />
						<Button {...enterCode} />
					</EmptyState>
				}
				actions={(isEmpty) =>
					!isEmpty && (
						<>
							<Button grow {...enterCode} />
							<Button grow {...create} />
						</>
					)
				}
			/>
		</Screen>
	);
}
