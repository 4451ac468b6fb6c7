import { hasEnded, statusAt, type ElectionStatus } from '@quorate/core';
import type { ElectionRecord, NewJob } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { fixElectorate } from '../roll/headcount';
import { timedJobs } from './schedule';

function followUps(election: ElectionRecord, status: ElectionStatus, now: Date): NewJob[] {
	const { id: electionId, opensAt, closesAt } = election;
	if (election.status === 'draft') {
		if (status === 'cancelled') return [];
		// Outside a group, nobody has joined yet.
		const announcement =
			election.groupId && status === 'open'
				? [{ electionId, kind: 'announce_opening', dueAt: now } as const]
				: [];
		return [...timedJobs({ ...election, status }), ...announcement];
	}
	if (status === 'open') return [{ electionId, kind: 'announce_opening', dueAt: opensAt }];
	if (status === 'cancelled') return [{ electionId, kind: 'announce_cancellation', dueAt: now }];
	// A room is waiting for a close by hand, so its count goes before whatever else is due.
	return [{ electionId, kind: 'count', dueAt: now < closesAt ? new Date(0) : closesAt }];
}

/**
 * Every change of status goes through here, under the election's exclusive lock. Ballots wait on
 * that lock, so whatever grows with the number of voters is left to a job.
 */
export async function recordStatus(
	tx: Transaction,
	election: ElectionRecord,
	status: ElectionStatus,
	now: Date,
): Promise<void> {
	const { id, opensAt, closesAt, organizerId } = election;
	const hasOpened = status === 'open' || status === 'closed';
	const openedAt = election.openedAt ?? (election.status === 'draft' ? now : opensAt);
	const endedAt = status === 'closed' && closesAt < now ? closesAt : now;
	await tx.elections.update(id, {
		status,
		openedAt: hasOpened ? openedAt : null,
		closedAt: hasEnded(status) ? endedAt : null,
	});
	await fixElectorate(tx, election, status);
	await tx.jobs.add(followUps(election, status, now));
	if (status === 'open') {
		await tx.alerts.add([{ userId: organizerId, rollId: id, kind: 'opened', createdAt: now }]);
	}
	if (hasEnded(status)) await tx.participants.clearReturnHashes(id);
}

/** Records an opening or a close that the clock has brought, under the election's exclusive lock. */
export async function catchUp(tx: Transaction, election: ElectionRecord, now: Date): Promise<void> {
	const status = statusAt(election, now);
	if (status !== election.status) await recordStatus(tx, election, status, now);
}
