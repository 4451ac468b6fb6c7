import type { ParticipantState } from '@quorate/core';
import type { Context } from '../../context';
import type { Account } from '../../store/accounts';
import type { Transaction } from '../../store/store';
import { stopAwaiting } from './list';
import type { LockedRoll } from './lock';
import type { Roll } from './roll';
import { addRows, formerRows, type Entrant } from './rows';
import { enterVotes } from './votes';

function stateOnJoining(
	roll: Roll,
	{ account, isListed, former }: Omit<Entrant, 'state'>,
): ParticipantState {
	// Deleting an account and signing up again undoes no rejection.
	if (former?.state === 'rejected') return 'rejected';
	if (roll.organizerIds.includes(account.id)) return 'admitted';
	return roll.requireReview || (roll.listedOnly && !isListed) ? 'awaiting_review' : 'admitted';
}

async function acceptLink(tx: Transaction, rollId: string): Promise<void> {
	const link = await tx.invitations.find({ rollId, channel: 'link' });
	if (link?.state === 'sent') await tx.invitations.update([link.id], { state: 'accepted' });
}

/** Puts on the roll those of these accounts that are not on it yet. */
export async function joinRoll(
	context: Context,
	tx: Transaction,
	roll: LockedRoll,
	accounts: readonly Account[],
): Promise<void> {
	const userIds = accounts.map(({ id }) => id);
	const joined = new Set(
		(await tx.participants.findByUsers([roll.id], userIds)).map(({ userId }) => userId),
	);
	const newcomers = accounts.filter(({ id }) => !joined.has(id));
	if (newcomers.length === 0) return;

	const entries = await tx.invitations.findByPhones(
		newcomers.map(({ phone }) => phone),
		roll.id,
	);
	const formers = await formerRows(context, tx, roll.id, newcomers);
	const entrants = newcomers.map((account, index) => {
		const entry = entries.find(({ phone }) => phone === account.phone);
		const entrant = {
			account,
			entry,
			name: account.displayName,
			former: formers[index],
			isListed: entry !== undefined,
			listedName: entry?.name ?? null,
			selfieId: roll.requireReview ? account.selfieId : null,
		};
		return { ...entrant, state: stateOnJoining(roll, entrant) };
	});

	await tx.alerts.markAllRead(userIds, roll.id);
	await tx.invitations.update(
		entries.map(({ id }) => id),
		{ state: 'accepted', unconfirmed: false },
	);
	if (entrants.some(({ entry, account }) => !entry && !roll.organizerIds.includes(account.id))) {
		await acceptLink(tx, roll.id);
	}
	await stopAwaiting(
		tx,
		roll,
		entrants.flatMap(({ entry, state }) => (entry && state !== 'awaiting_review' ? entry : [])),
	);
	await addRows(tx, roll, entrants, roll.now);
	const admitted = entrants
		.filter(({ state }) => state === 'admitted')
		.map(({ account }) => account);
	await enterVotes(context, tx, roll, admitted, { hadWaited: false });
}
