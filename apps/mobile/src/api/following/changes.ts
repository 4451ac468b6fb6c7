import type { Change, Group } from '@quorate/core';
import { useEffect } from 'react';
import { useObserved } from '../../session/observable';
import { groupPath, resultPath } from '../../session/paths';
import { findElection, replaceCached } from '../../session/query-cache';
import { useServices, useSignedIn } from '../../session/services';
import type { SignedIn } from '../../session/session';
import { expectAlertOf, expectAlerts } from '../alerts';
import { cacheElection } from '../elections/elections';
import { cacheGroup, expireElections } from '../groups/groups';
import { useFollower } from './following';

async function applyChange({ queryClient }: SignedIn, { election, result }: Change): Promise<void> {
	const known = findElection(queryClient, election.id);
	if (result) await replaceCached(queryClient, resultPath(election.id), result);
	// News that left the server just before this phone's ballot arrived must not take the receipt away.
	await cacheElection(queryClient, known?.me?.hasVoted ? { ...election, me: known.me } : election);
	if (known?.status !== election.status) await expectAlerts(queryClient);
}

async function applyRole({ queryClient }: SignedIn, group: Group): Promise<void> {
	const known = queryClient.getQueryData<Group>([groupPath(group.id)]);
	await cacheGroup(queryClient, group);
	// An organizer is told so at each start, which is no news.
	if (group.canManage && known?.canManage !== false) return;
	void expireElections(queryClient);
	await expectAlerts(queryClient);
}

/** Has this phone hear from the chair, for as long as it is active and can reach the server. */
export function useFollowChair(isActive: boolean): void {
	const signedIn = useSignedIn();
	const follower = useFollower();
	const isReachable = useObserved(useServices().connection.reachable);
	useEffect(() => {
		if (!isActive || !isReachable) return;
		follower.start(async ({ items, groups, lastAlertAt }) => {
			if (lastAlertAt) await expectAlertOf(signedIn.queryClient, lastAlertAt);
			await Promise.all([
				...items.map((change) => applyChange(signedIn, change)),
				...groups.map((group) => applyRole(signedIn, group)),
			]);
		});
		return () => follower.stop();
	}, [signedIn, follower, isActive, isReachable]);
}
