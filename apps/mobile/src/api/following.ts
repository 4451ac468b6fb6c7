import { isUnderway, MINUTE, type Election } from '@quorate/core';
import { useEffect, useSyncExternalStore } from 'react';
import { useSignedIn } from '../session/services';
import type { SignedIn } from '../session/session';
import { Follower } from './follower';

/** For what following does not bring, such as a vote joined on another phone. */
export const RARE_POLL_MS = 10 * MINUTE;

const followers = new WeakMap<SignedIn, Follower>();

export function useFollower(): Follower {
	const signedIn = useSignedIn();
	const follower = followers.get(signedIn) ?? new Follower(signedIn.api);
	followers.set(signedIn, follower);
	return follower;
}

/** Follows these rolls too, and says whether news of them all is arriving, so that polling can rest. */
export function useFollowing(rollIds: readonly string[]): boolean {
	const follower = useFollower();
	useEffect(() => follower.add(rollIds));
	return useSyncExternalStore(follower.rollIds.subscribe, () => {
		const followed = follower.rollIds.get();
		return followed.length > 0 && rollIds.every((id) => followed.includes(id));
	});
}

/** The rolls to follow for news of these elections. */
export function rollIdsOf(elections: readonly Election[]): string[] {
	return elections
		.filter(({ status }) => isUnderway(status))
		.map(({ id, group }) => group?.id ?? id);
}
