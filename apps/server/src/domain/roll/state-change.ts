import { statusAt, TIMING, type AlertKind, type ParticipantState } from '@quorate/core';
import type { ElectionRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';

interface StateChange {
	readonly userId: string;
	/** Null for someone who has just joined. */
	readonly from: ParticipantState | null;
	readonly to: ParticipantState;
}

/** What follows a participant's change of state: the alerts they missed, and the headcount. */
export async function followStateChange(
	tx: Transaction,
	election: ElectionRecord,
	{ userId, from, to }: StateChange,
	now: Date,
): Promise<void> {
	if (to === 'admitted' && statusAt(election, now) === 'open') {
		const kinds: AlertKind[] = [];
		if (from !== null) kinds.push('opened');
		if (election.closesAt.getTime() - now.getTime() <= TIMING.closingSoonMs) {
			kinds.push('closing_soon');
		}
		await tx.alerts.add(
			kinds.map((kind) => ({ userId, electionId: election.id, kind, createdAt: now })),
		);
	}
	const change = (state: ParticipantState): number => Number(to === state) - Number(from === state);
	await tx.headcounts.add(election.id, {
		admitted: change('admitted'),
		waiting: change('awaiting_review'),
	});
}
