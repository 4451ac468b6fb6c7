import type { Change } from '@quorate/core';
import { useEffect } from 'react';
import { useObserved } from '../../session/observable';
import { resultPath } from '../../session/paths';
import { findElection, replaceCached } from '../../session/query-cache';
import { useServices, useSignedIn } from '../../session/services';
import type { SignedIn } from '../../session/session';
import { expectAlerts } from '../alerts';
import { cacheElection } from '../elections/elections';
import { useFollower } from './following';

async function applyChange({ queryClient }: SignedIn, { election, result }: Change): Promise<void> {
	const known = findElection(queryClient, election.id);
	if (result) await replaceCached(queryClient, resultPath(election.id), result);
	// News that left the server just before this phone's ballot arrived must not take the receipt away.
	await cacheElection(queryClient, known?.me?.hasVoted ? { ...election, me: known.me } : election);
	if (known?.status !== election.status) await expectAlerts(queryClient);
}

/** Has this phone hear from the chair, for as long as it is active and can reach the server. */
export function useFollowChair(isActive: boolean): void {
	const signedIn = useSignedIn();
	const follower = useFollower();
	const isReachable = useObserved(useServices().connection.reachable);
	useEffect(() => {
		if (!isActive || !isReachable) return;
		follower.start((change) => applyChange(signedIn, change));
		return () => follower.stop();
	}, [signedIn, follower, isActive, isReachable]);
}
