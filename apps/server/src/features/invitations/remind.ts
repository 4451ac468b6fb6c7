import { statusAt } from '@quorate/core';
import type { Context } from '../../context';
import { ownElection } from '../../domain/access';
import { asAccount } from '../../domain/account';
import { entriesIn, queueTexts, textQuotas } from '../../domain/outbox/queue';
import { QUOTAS, spend } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import { lockRoll } from '../../domain/roll/lock';
import type { Account } from '../../store/accounts';

/** Texts the admitted who have not voted, and the listed who have neither joined nor dismissed it. */
export async function remind(
	context: Context,
	organizer: Account,
	electionId: string,
): Promise<void> {
	await ownElection(context.store, organizer, electionId);
	await asAccount(context, organizer, async (tx) => {
		const roll = await lockRoll(context, tx, electionId);
		const election = await ownElection(tx, organizer, electionId);
		if (statusAt(election, roll.now) !== 'open') throw new Refusal('wrong_state');

		// Charged by figures that the organizer already has, so the day's count tells them nothing.
		const { admitted, voted, notJoined } = election.headcount;
		await spend(context, tx, QUOTAS.reminders(roll.id));
		await spend(context, tx, textQuotas(context, organizer), admitted - voted + notJoined);

		const voters = await tx.participants.phonesYetToVote(electionId);
		const listed = (await entriesIn(tx, roll.id)).filter(
			({ state, isDismissed }) => state !== 'accepted' && !isDismissed,
		);
		await queueTexts(tx, organizer, [
			...voters.map((phone) => ({
				kind: 'reminder_to_vote' as const,
				rollId: electionId,
				invitationId: null,
				phone,
			})),
			...listed.map(({ id, phone }) => ({
				kind: 'reminder_to_join' as const,
				rollId: electionId,
				invitationId: id,
				phone,
			})),
		]);
	});
}
