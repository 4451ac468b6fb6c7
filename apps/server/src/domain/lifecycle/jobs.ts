import { statusAt } from '@quorate/core';
import type { Context } from '../../context';
import type { JobRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { countFinal } from '../ballot-box/count';
import { knownView } from '../known-view';
import { lastHourAt } from './schedule';
import { catchUp } from './status';

/** A job may find its election ended or moved since, and then does nothing. */
export async function runJob(
	context: Context,
	tx: Transaction,
	{ electionId, kind }: JobRecord,
	now: Date,
): Promise<void> {
	if (kind === 'open' || kind === 'close') await tx.lock('election', electionId);
	const election = await knownView(tx, electionId);
	const isOpen = statusAt(election, now) === 'open';
	const alert = { rollId: electionId, createdAt: now };

	switch (kind) {
		case 'open':
		case 'close':
			return catchUp(tx, election, now);
		case 'announce_opening':
			if (isOpen) await tx.alerts.addForAll({ ...alert, kind: 'opened' }, 'admitted');
			return;
		case 'remind': {
			const since = lastHourAt(election);
			if (!isOpen || since > now) return;
			return tx.alerts.addForAll({ ...alert, kind: 'closing_soon' }, 'not_voted', since);
		}
		case 'count': {
			await countFinal(context, tx, election);
			const next = election.withdrawalReason ? 'announce_cancellation' : 'announce_results';
			return tx.jobs.add([{ electionId, kind: next, dueAt: now }]);
		}
		case 'announce_results': {
			// The close may have come from the organizer deleting their account.
			const [organizer] = await tx.users.findAll([election.organizerId]);
			if (organizer?.phone) {
				await tx.alerts.add([{ ...alert, kind: 'results', userId: organizer.id }]);
			}
			return tx.alerts.addForAll({ ...alert, kind: 'results' }, 'admitted');
		}
		case 'announce_cancellation':
			await tx.alerts.addForAll({ ...alert, kind: 'cancelled' }, 'admitted');
			return tx.alerts.addForAll({ ...alert, kind: 'cancelled' }, 'awaiting_review');
	}
}
