import { isUnderway, MINUTE, SECOND, type Election, type Group } from '@quorate/core';
import type { QueryState } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { POLL_MS } from '../../session/polling';
import { useSignedIn } from '../../session/services';
import type { SignedIn } from '../../session/session';
import { Follower } from './follower';

/** For what following does not bring, such as a vote joined on another phone. */
export const RARE_POLL_MS = 10 * MINUTE;
// There is one organizer to a hall of voters, and they act on what they see.
const ORGANIZER_POLL_MS = 3 * SECOND;

/** Following tells of votes and of one's own removal, and not of who joins or is admitted. */
export function rollPollMs(roll: Election | Group | undefined, isFollowed: boolean): number {
	if (roll?.canManage) return ORGANIZER_POLL_MS;
	return isFollowed && roll?.me?.state === 'admitted' ? RARE_POLL_MS : POLL_MS;
}

/** React Query starts its timer anew at each piece of news or reconnection, so count from the last load. */
export function untilRarePoll({
	state,
}: {
	readonly state: Pick<QueryState, 'dataUpdatedAt' | 'errorUpdatedAt'>;
}): number {
	const age = Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
	return Math.max(RARE_POLL_MS - Math.max(age, 0), SECOND);
}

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
