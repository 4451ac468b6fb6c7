import { toMillis } from '../time';
import { hasEnded } from './lifecycle';
import type { Election, HomeTab } from './types';

// Larger than any time in milliseconds, so adding it sorts last.
const FAR = 1e15;

export function isOnTab({ status, canManage, me }: Election, tab: HomeTab): boolean {
	if (hasEnded(status)) return tab === 'finished' && (canManage || me !== null);
	if (tab === 'organizing') return canManage;
	return me !== null && tab === (me.state === 'rejected' ? 'finished' : 'to_vote');
}

/** A tab lists the lowest first: the nearest deadline not yet voted on, or else the newest. */
export function placeOnTab(election: Election, tab: HomeTab): number {
	switch (tab) {
		case 'to_vote':
			return (election.me?.hasVoted ? FAR : 0) + toMillis(election.closesAt);
		case 'organizing':
			return FAR - toMillis(election.createdAt);
		case 'finished':
			return FAR - toMillis(election.closedAt ?? election.closesAt);
	}
}

/** A group lists the votes under way by their opening, its drafts as they were written, then the latest ended. */
export function placeInGroup(election: Election): number {
	const { status, createdAt, openedAt, opensAt } = election;
	if (hasEnded(status)) return placeOnTab(election, 'finished');
	return status === 'draft' ? FAR / 4 + toMillis(createdAt) : toMillis(openedAt ?? opensAt);
}
