import { hasSelfie } from '@quorate/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkRead, type Alerts } from '../api/alerts';
import { useFlash } from '../hooks/useFlash';
import { useIsForeground } from '../hooks/useIsForeground';
import { alertText } from '../i18n/alert-text';
import { useStack } from '../routes';
import { useServices, useSignedIn } from '../session/services';

/** What greets someone who opens the app: the invite that brought them, or else their new alerts. */
export function useArrival({ items, unreadCount, query }: Alerts): void {
	const { t } = useTranslation();
	const { session } = useServices();
	const { user } = useSignedIn();
	const navigation = useStack();
	const flash = useFlash();
	const markRead = useMarkRead().mutate;
	const isForeground = useIsForeground();
	// A newcomer's link is lost in the app store, so their invite alert stands in for it.
	const followsInvite = useRef(!hasSelfie(user.identityStatus));
	const openedAt = useRef<number | null>(null);
	const announcedId = useRef<string | null>(null);
	const hideNews = useRef<() => void>(undefined);

	// It would otherwise lie over the ballot, form or tab that was opened next.
	useEffect(() => navigation.addListener('state', () => hideNews.current?.()), [navigation]);

	useEffect(() => {
		function openHeldInvite(): void {
			const code = session.heldInvite.get();
			if (!code) return;
			followsInvite.current = false;
			// A reloaded page has it open already, perhaps under the selfie screen.
			const isOpen = navigation
				.getState()
				.routes.some(({ params }) => params && 'code' in params && params.code === code);
			if (!isOpen) navigation.navigate('Join', { code });
		}
		let stopWatching: (() => void) | undefined;
		// A navigator that mounts along with this screen drops actions until it has stored its state.
		const timer = setTimeout(() => {
			openHeldInvite();
			stopWatching = session.heldInvite.subscribe(openHeldInvite);
		});
		return () => {
			clearTimeout(timer);
			stopWatching?.();
		};
	}, [session, navigation]);

	useEffect(() => {
		if (isForeground) openedAt.current = Date.now();
	}, [isForeground]);

	useEffect(() => {
		// Under another screen the list is not fetched, and by the return its news has been seen.
		if (!navigation.isFocused()) openedAt.current = null;
		// Once for each opening, and only on a list fetched since.
		if (openedAt.current === null || query.dataUpdatedAt < openedAt.current) return;
		openedAt.current = null;
		const unread = items.filter((alert) => !alert.read);
		const invite = followsInvite.current ? unread.find((alert) => alert.inviteCode) : undefined;
		followsInvite.current = false;
		const [newest] = unread;
		if (!newest || newest.id === announcedId.current) return;
		announcedId.current = newest.id;

		if (invite?.inviteCode) {
			session.heldInvite.set(invite.inviteCode);
			markRead(invite.id);
			return;
		}
		hideNews.current = flash(
			unreadCount > 1
				? t('alerts.announceMany', { count: unreadCount })
				: t('alerts.announceOne', { kind: alertText(newest) }),
			{ label: t('alerts.view'), onPress: () => navigation.popTo('Tabs', { screen: 'Alerts' }) },
		).hide;
	});
}
