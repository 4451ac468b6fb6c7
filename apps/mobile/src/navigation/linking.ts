import { APP_LINK_PREFIX, parseInviteCode } from '@quorate/core';
import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { StackRoutes } from '../routes';
import type { Session } from '../session/session';

/** Invite links are the only links. The session holds each until `useArrival` can open it. */
export function linkingFor(session: Session): LinkingOptions<StackRoutes> {
	function hold(link: string | null): undefined {
		const code = link?.includes('/i/') && parseInviteCode(link);
		if (code) session.heldInvite.set(code);
	}

	return {
		prefixes: [APP_LINK_PREFIX],
		// React Navigation's own gives up after 150 ms, which a cold start can exceed.
		getInitialURL() {
			Linking.getInitialURL().then(hold, () => {});
			return null;
		},
		getStateFromPath: (path) => hold(`/${path}`),
		getPathFromState: () => '/',
	};
}
