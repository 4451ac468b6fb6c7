import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGroup } from '../../api/groups/group-settings';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Fact } from '../../components/ui/Fact';
import { useFlash } from '../../hooks/useFlash';
import { useStack } from '../../routes';
import type { GroupSheetProps } from './GroupSheets';

export function LeaveGroupSheet({ group, onDismiss }: GroupSheetProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const flash = useFlash();
	const request = useLeaveGroup(group.id);

	function onSuccess(): void {
		flash(t('groupSettings.leave.done', { name: group.name }));
		navigation.popTo('Tabs', { screen: 'Groups' });
	}

	function showMembers(): void {
		onDismiss();
		navigation.navigate('Participants', { groupId: group.id });
	}

	const sheet = { title: t('groupSettings.leave.title'), onDismiss };
	if (group.canManage && group.organizers.length === 1) {
		return (
			<ConfirmSheet {...sheet} confirmLabel={t('group.members')} onConfirm={showMembers}>
				<AppText>{t('refusal.last_organizer.message')}</AppText>
			</ConfirmSheet>
		);
	}
	return (
		<ConfirmSheet
			{...sheet}
			destructive
			confirmLabel={t('groupSettings.leave.action')}
			request={request}
			onConfirm={() => request.mutate(undefined, { onSuccess })}
		>
			<Fact large icon="check-to-slot" text={t('groupSettings.leave.votes')} />
			<Fact large icon="chart-simple" text={t('groupSettings.leave.keeps')} />
			<Fact large icon="list-ul" text={t('groupSettings.leave.list')} />
		</ConfirmSheet>
	);
}
