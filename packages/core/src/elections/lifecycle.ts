import { toMillis, type Instant } from '../time';
import type { Election, ElectionStatus, ResultVisibility } from './types';

export interface Schedule<Time extends Instant = Instant> {
	readonly opensAt: Time;
	readonly closesAt: Time;
}

export interface Lifecycle extends Schedule {
	/** The status last recorded, which the clock may have overtaken. */
	readonly status: ElectionStatus;
}

/** The clock decides, whether or not the scheduler has recorded the change yet. */
export function statusAt(election: Lifecycle, now: Instant): ElectionStatus {
	const { status, opensAt, closesAt } = election;
	if (!isUnderway(status)) return status;
	if (toMillis(now) >= toMillis(closesAt)) return 'closed';
	return toMillis(now) >= toMillis(opensAt) ? 'open' : status;
}

/** Published and not over: the time in which an invite code works. */
export function isUnderway(status: ElectionStatus): boolean {
	return status === 'scheduled' || status === 'open';
}

export function hasEnded(status: ElectionStatus): status is 'closed' | 'cancelled' {
	return status === 'closed' || status === 'cancelled';
}

export function showsResults(status: ElectionStatus, visibility: ResultVisibility): boolean {
	return status === 'closed' || (status === 'open' && visibility === 'live');
}

/** A hidden count is destroyed with the vote's withdrawal. */
export function hasCount(
	status: ElectionStatus,
	{ withdrawal, resultVisibility }: Pick<Election, 'withdrawal' | 'resultVisibility'>,
): boolean {
	return withdrawal ? resultVisibility === 'live' : showsResults(status, resultVisibility);
}

export type ElectionAction = 'open' | 'close' | 'cancel';

export type Transition =
	| { readonly kind: 'move'; readonly to: ElectionStatus }
	| { readonly kind: 'already_done' }
	| { readonly kind: 'wrong_state' }
	| { readonly kind: 'closing_passed' };

/** What an organizer's action does to an election at a moment. */
export function transition(election: Lifecycle, action: ElectionAction, now: Instant): Transition {
	const status = statusAt(election, now);
	switch (action) {
		case 'open': {
			if (status !== 'draft') return { kind: isUnderway(status) ? 'already_done' : 'wrong_state' };
			const to = statusAt({ ...election, status: 'scheduled' }, now);
			return to === 'closed' ? { kind: 'closing_passed' } : { kind: 'move', to };
		}
		case 'close':
			if (status === 'open') return { kind: 'move', to: 'closed' };
			return { kind: status === 'closed' ? 'already_done' : 'wrong_state' };
		case 'cancel':
			if (status === 'draft' || status === 'scheduled') return { kind: 'move', to: 'cancelled' };
			return { kind: status === 'cancelled' ? 'already_done' : 'wrong_state' };
	}
}
