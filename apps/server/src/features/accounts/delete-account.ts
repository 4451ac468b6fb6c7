import { FORMER_MEMBER, statusAt } from '@quorate/core';
import type { Context } from '../../context';
import { organizedIds } from '../../domain/access';
import { asAccount } from '../../domain/account';
import { recordStatus } from '../../domain/lifecycle/status';
import { closeGroup, dropMember, endRole } from '../../domain/roll/leave';
import { unlist } from '../../domain/roll/list';
import { lockRoll, type LockedRoll } from '../../domain/roll/lock';
import { NO_NAME } from '../../domain/roll/names';
import { findRolls } from '../../domain/roll/roll';
import { returnHash } from '../../domain/roll/rows';
import type { Account } from '../../store/accounts';
import { byId } from '../../store/by-id';
import type { Transaction } from '../../store/store';

/** Ends a roll whose only organizer is going, with its votes. */
async function windUp(tx: Transaction, roll: LockedRoll, organizerId: string): Promise<void> {
	const { id, kind, phase, votes, now } = roll;
	for (const vote of votes) {
		await recordStatus(tx, vote, statusAt(vote, now) === 'open' ? 'closed' : 'cancelled', now);
	}
	if (phase === 'draft') await tx.elections.remove(id);
	if (kind === 'election') return;
	if (phase === 'underway') await closeGroup(tx, roll);
	await tx.organizers.remove(id, organizerId);
}

async function leaveRoll(tx: Transaction, roll: LockedRoll, account: Account): Promise<void> {
	const isOnlyOrganizer = roll.organizerIds.join() === account.id;
	if (roll.kind === 'election') {
		await unlist(tx, roll, account.phone);
	} else {
		if (!isOnlyOrganizer) await endRole(tx, roll, account.id);
		await dropMember(tx, roll, account);
	}
	if (isOnlyOrganizer) await windUp(tx, roll, account.id);
}

/** The rolls that list an account, and the groups and unfinished elections that it organizes or has joined. */
async function lockRollsOf(
	context: Context,
	tx: Transaction,
	{ id, phone }: Account,
): Promise<LockedRoll[]> {
	const joinedIds = (await tx.participants.allOfUser(id)).map(({ rollId }) => rollId);
	const listedIds = (await tx.invitations.findByPhones([phone])).map(({ rollId }) => rollId);
	const ids = [...joinedIds, ...(await organizedIds(tx, id))];
	const currentIds = (await findRolls(tx, ids, context.clock.now()))
		.filter(({ kind, phase }) => kind === 'group' || phase === 'draft' || phase === 'underway')
		.map((roll) => roll.id);
	const rollIds = [...new Set([...currentIds, ...listedIds])];
	const rolls: LockedRoll[] = [];
	for (const rollId of rollIds.sort()) rolls.push(await lockRoll(context, tx, rollId, 'exclusive'));
	return rolls;
}

/** What stays does so without a name, so that no count or turnout changes. */
async function leaveRolls(context: Context, tx: Transaction, account: Account): Promise<void> {
	const rolls = await lockRollsOf(context, tx, account);
	const underway = byId(
		rolls.flatMap((roll) => (roll.phase === 'underway' ? [roll, ...roll.votes] : [])),
	);
	for (const { id, rollId } of await tx.participants.allOfUser(account.id)) {
		await tx.participants.update(id, {
			...NO_NAME,
			listedName: null,
			selfieId: null,
			returnHash: underway.has(rollId) ? returnHash(context, rollId, account.phone) : null,
		});
	}
	for (const roll of rolls) await leaveRoll(tx, roll, account);
}

export function deleteAccount(context: Context, account: Account): Promise<void> {
	const { id, phone } = account;
	return asAccount(context, account, async (tx) => {
		await leaveRolls(context, tx, account);
		await tx.texts.remove({ phone });
		await tx.alerts.remove({ userId: id });
		await tx.selfies.removeOf(id);
		await tx.sessions.remove({ userId: id });
		await tx.signInCodes.remove({ phoneHash: context.keys.hash('phone', phone) });
		await tx.users.update(id, {
			phone: null,
			displayName: FORMER_MEMBER,
			identityStatus: 'unverified',
			selfieId: null,
		});
	});
}
