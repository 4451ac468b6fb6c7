import { isUnderway, statusAt } from '@quorate/core';
import type { Context } from '../../context';
import type { JobRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { countBallots } from '../ballot-box/count';
import { knownElection, lockElection, recordStatus } from './status';

/** A job may find its election closed early or cancelled since, and then does nothing. */
export async function runJob(
	context: Context,
	tx: Transaction,
	{ electionId, kind }: JobRecord,
): Promise<void> {
	const changesStatus = kind === 'open' || kind === 'close';
	const election = await (changesStatus ? lockElection : knownElection)(tx, electionId);
	const now = context.clock.now();
	const isOpen = statusAt(election, now) === 'open';
	const alert = { electionId, createdAt: now };

	switch (kind) {
		case 'open':
			if (isOpen) await recordStatus(tx, election, 'open', now);
			return;
		case 'announce_opening':
			if (isOpen) await tx.alerts.addForAdmitted({ ...alert, kind: 'opened' }, 'all');
			return;
		case 'remind':
			if (isOpen) await tx.alerts.addForAdmitted({ ...alert, kind: 'closing_soon' }, 'not_voted');
			return;
		case 'close':
			if (isUnderway(election.status)) await recordStatus(tx, election, 'closed', now);
			return;
		case 'count':
			await tx.lock('count', electionId);
			await countBallots(context, tx, election, 'final');
			await tx.jobs.add([{ electionId, kind: 'announce_results', dueAt: now }]);
			return;
		case 'announce_results': {
			// The close may have come from the organizer deleting their account.
			const [organizer] = await tx.users.findAll([election.organizerId]);
			if (organizer?.phone) {
				await tx.alerts.add([{ ...alert, kind: 'results', userId: organizer.id }]);
			}
			await tx.alerts.addForAdmitted({ ...alert, kind: 'results' }, 'all');
			return;
		}
	}
}
