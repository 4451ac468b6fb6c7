import type { Alert, AlertKind } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlerts, useMarkRead } from '../../api/alerts';
import { EmptyState } from '../../components/layout/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { AppText, Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { alertText } from '../../i18n/alert-text';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';

const ICONS: Record<AlertKind, IconName> = {
	invite: 'envelope',
	opened: 'lock-open',
	closing_soon: 'hourglass-end',
	results: 'chart-simple',
	cancelled: 'ban',
	admitted: 'user-check',
	rejected: 'user-xmark',
};

function AlertRow({ alert }: { readonly alert: Alert }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { dayAndClock } = useTimeFormat();
	const navigation = useStack();
	const markRead = useMarkRead().mutate;
	const { id, kind, read, electionId, groupId, inviteCode } = alert;

	function open(): void {
		if (!read) markRead(id);
		if (inviteCode && !alert.hasJoined) navigation.navigate('Join', { code: inviteCode });
		else if (electionId) navigation.navigate('Overview', { electionId });
		else if (groupId) navigation.navigate('Group', { groupId });
	}

	return (
		<Tappable onPress={open} style={tw`flex-row gap-3 rounded-xl border border-line bg-card p-3`}>
			<View
				style={tw.style(
					'h-10 w-10 items-center justify-center rounded-full',
					read ? 'bg-mutedTint' : 'bg-primaryTint',
				)}
			>
				<Icon name={ICONS[kind]} color={read ? 'muted' : 'primary'} />
			</View>
			<View style={tw`flex-1`}>
				<AppText bold={!read}>{alertText(alert)}</AppText>
				<Caption color="ink">
					{[alert.electionTitle, alert.groupName].filter(Boolean).join(' · ')}
				</Caption>
				<Caption>{dayAndClock(alert.createdAt)}</Caption>
			</View>
			{!read && (
				<View
					role="img"
					aria-label={t('alerts.unread')}
					style={tw`m-1.5 h-2.5 w-2.5 rounded-full bg-primary`}
				/>
			)}
		</Tappable>
	);
}

function UnreadBar({ count }: { readonly count: number }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const markRead = useMarkRead();
	return (
		<View style={tw`-my-2`}>
			<View style={tw`-mr-3 flex-row flex-wrap items-center justify-between`}>
				<Caption>{count > 0 ? t('alerts.unreadCount', { count }) : t('alerts.noneUnread')}</Caption>
				<Button
					kind="plain"
					label={t('alerts.markAllRead')}
					busy={markRead.isPending}
					disabled={count === 0}
					onPress={() => markRead.mutate(undefined)}
				/>
			</View>
			{markRead.error && (
				<View style={tw`pb-2`}>
					<FailureCallout error={markRead.error} />
				</View>
			)}
		</View>
	);
}

export function AlertsScreen(): ReactNode {
	const { t } = useTranslation();
	const alerts = useAlerts();
	return (
		<Screen top="banner" title={t('tabs.Alerts')}>
			<PagedList
				list={alerts}
				shape="rows"
				header={
					alerts.items.length > 0 ? (
						<UnreadBar key={alerts.unreadCount} count={alerts.unreadCount} />
					) : null
				}
				row={(alert) => <AlertRow alert={alert} />}
				empty={<EmptyState icon="bell" title={t('alerts.emptyTitle')} text={t('alerts.empty')} />}
			/>
		</Screen>
	);
}
