import { hasEnded, PROBLEMS, statusAt, type Problem } from '@quorate/core';
import type { Context } from '../../context';
import { QUOTAS, refusalsOf, spend, type Quota } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import { findByCode } from '../../domain/roll/codes';
import { joinRoll } from '../../domain/roll/join';
import { lockRoll } from '../../domain/roll/lock';
import type { Roll } from '../../domain/roll/roll';
import type { Account } from '../../store/accounts';
import { batchedByKey } from '../../store/batched';
import type { Transaction } from '../../store/store';

interface Arrival {
	readonly account: Account;
	/** False for one who only looks. */
	readonly joins: boolean;
	readonly hasLeft: () => boolean;
}

/** The election or group that a code names, or why it lets nobody in. */
async function holderOf(
	tx: Transaction,
	inviteCode: string,
	now: Date,
): Promise<{ id: string; groupId: string | null } | Refusal> {
	const expired = (problem: Problem): Refusal =>
		new Refusal('invite_expired', { problems: { code: problem } }, PROBLEMS[problem]);
	const holder = await findByCode(tx, inviteCode);
	if (!holder) return new Refusal('invite_unknown');
	if (!('status' in holder)) {
		return holder.closedAt ? expired('groupClosed') : { id: holder.id, groupId: holder.id };
	}
	const status = statusAt(holder, now);
	if (status === 'draft') return new Refusal('invite_unknown');
	if (!hasEnded(status)) return holder;
	return expired(status === 'closed' ? 'electionClosed' : 'electionCancelled');
}

/** Where a code leads. */
export interface Destination {
	readonly id: string;
	readonly kind: Roll['kind'];
}

async function letIn(
	context: Context,
	tx: Transaction,
	inviteCode: string,
	arrivals: readonly Arrival[],
): Promise<Destination | Refusal> {
	const holder = await holderOf(tx, inviteCode, context.clock.now());
	if (holder instanceof Refusal) return holder;
	const joinerIds = arrivals
		.filter(({ joins, hasLeft }) => joins && !hasLeft())
		.map(({ account }) => account.id);
	if (joinerIds.length === 0) {
		return { id: holder.groupId ?? holder.id, kind: holder.groupId ? 'group' : 'election' };
	}

	const roll = await lockRoll(context, tx, holder.id);
	if (roll.phase !== 'underway' || roll.inviteCode !== inviteCode) {
		// It may have ended, or its code been replaced, during the wait for the lock.
		const current = await holderOf(tx, inviteCode, roll.now);
		if (current instanceof Refusal) return current;
	}
	// Read again under their locks, since an account may have been deleted meanwhile.
	const accounts = (await tx.users.findAll(joinerIds)).filter(
		(user): user is Account => user.phone !== null,
	);
	await joinRoll(context, tx, roll, accounts);
	return roll;
}

/** One person's refusal must not fail the others' transaction. */
function keepRefusal(error: unknown): Refusal {
	if (error instanceof Refusal) return error;
	throw error;
}

/** Those who arrive with the same code at the same moment share one transaction, as a hall does. */
export function openDoor(
	context: Context,
): (inviteCode: string, arrival: Arrival) => Promise<Destination> {
	const guessesOf = ({ account }: Arrival): Quota[] => QUOTAS.wrongInviteCodes(account.phone);

	async function answer(
		tx: Transaction,
		inviteCode: string,
		arrivals: readonly Arrival[],
	): Promise<(Destination | Error)[]> {
		// Under these locks, guesses that are sent together cannot outrun their count.
		await tx.lock(
			'phone',
			arrivals.map(({ account }) => account.phone),
		);
		const refusals = await refusalsOf(context, tx, arrivals.flatMap(guessesOf));
		const allowed = arrivals.filter((_, turn) => !refusals[turn]);
		const outcome = await letIn(context, tx, inviteCode, allowed);
		if (outcome instanceof Refusal && outcome.code === 'invite_unknown') {
			for (const [turn, arrival] of arrivals.entries()) {
				refusals[turn] ??= await spend(context, tx, guessesOf(arrival)).then(
					() => null,
					keepRefusal,
				);
			}
		}
		return refusals.map((refusal) => refusal ?? outcome);
	}

	return batchedByKey(
		(inviteCode, arrivals) => context.store.transaction((tx) => answer(tx, inviteCode, arrivals)),
		{ inTurn: true },
	);
}
