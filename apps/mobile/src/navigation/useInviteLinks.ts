import { APP_LINK_PREFIX, parseInviteCode } from '@quorate/core';
import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Linking } from 'react-native';
import type { StackRoutes } from '../routes';
import { useServices } from '../session/services';
import type { Session } from '../session/session';

function holdInvite(session: Session, link: string | null): undefined {
	const code = link?.includes('/i/') && parseInviteCode(link);
	if (code) session.heldInvite.set(code);
}

/** Invite links are the only links. The session holds each until `useArrival` can open it. */
export function useInviteLinks(): LinkingOptions<StackRoutes> {
	const { connection, session } = useServices();

	useEffect(() => {
		Linking.getInitialURL().then(
			(link) => holdInvite(session, link),
			() => {},
		);
	}, [session]);

	return useMemo(
		() => ({
			prefixes: [APP_LINK_PREFIX, connection.serverUrl],
			// React Navigation's own gives up after 150 ms, which a cold start can exceed.
			getInitialURL: () => null,
			getStateFromPath: (path) => holdInvite(session, `/${path}`),
		}),
		[connection, session],
	);
}
