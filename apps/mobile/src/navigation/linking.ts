import { APP_LINK_PREFIX, parseInviteCode } from '@quorate/core';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../routes';
import type { Session } from '../session/session';

/** Invite links are the only links. */
export function linkingFor(session: Session): LinkingOptions<StackRoutes> {
	return {
		prefixes: [APP_LINK_PREFIX],
		config: { initialRouteName: 'Tabs', screens: { Join: 'i/:code' } },
		getStateFromPath(path, config) {
			const code = parseInviteCode(`/${path}`);
			if (code && session.current.get()) return getStateFromPath(`i/${code}`, config);
			if (code) session.holdInvite(code);
			return undefined;
		},
		getPathFromState: () => '/',
	};
}
