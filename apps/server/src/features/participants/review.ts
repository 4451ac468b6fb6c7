import {
	stateAfterReview,
	type AdmitRequest,
	type Participant,
	type ReviewDecision,
} from '@quorate/core';
import type { Context } from '../../context';
import { ownRoll, requireOwn } from '../../domain/access';
import { Refusal } from '../../domain/refusal';
import { endRole } from '../../domain/roll/leave';
import { eraseEntry, stopAwaiting } from '../../domain/roll/list';
import { lockRoll, type LockedRoll } from '../../domain/roll/lock';
import { setState } from '../../domain/roll/rows';
import { enterVotes, exitVotes } from '../../domain/roll/votes';
import { selfieUrl, showsSelfie } from '../../domain/selfie-url';
import type { Account } from '../../store/accounts';
import type { ParticipantRecord } from '../../store/participants';
import type { Tables, Transaction } from '../../store/store';
import { presentParticipant } from './present-participant';

async function knownParticipant(tables: Tables, id: string): Promise<ParticipantRecord> {
	const [participant] = await tables.participants.findAll([id]);
	if (!participant) throw new Refusal('not_found');
	return participant;
}

/** Erases the entry under which someone is listed with another phone, so that they have one vote. */
async function matchToEntry(
	tx: Transaction,
	roll: LockedRoll,
	row: ParticipantRecord,
	id: string,
): Promise<void> {
	const entry = await tx.invitations.find({ id });
	const isRepeat = !entry && row.state === 'admitted';
	if (isRepeat) return;
	if (entry?.rollId !== roll.id || !entry.phone) throw new Refusal('not_found');
	if (entry.state === 'accepted') throw new Refusal('already_joined');
	await eraseEntry(tx, roll, entry);
	await tx.participants.update(row.id, { isListed: true, listedName: entry.name });
}

/** Only the selfie that the organizer saw is verified: the one they name, or else the one from joining. */
async function verifySelfie(
	tx: Transaction,
	account: Account,
	row: ParticipantRecord,
	seenUrl?: string | null,
): Promise<void> {
	if (seenUrl && seenUrl !== selfieUrl(account)) throw new Refusal('selfie_changed');
	if (seenUrl || row.selfieId === account.selfieId) {
		await tx.users.update(account.id, { identityStatus: 'verified' });
	}
}

async function admit(
	context: Context,
	tx: Transaction,
	roll: LockedRoll,
	row: ParticipantRecord,
	account: Account,
	request: AdmitRequest,
): Promise<void> {
	if (showsSelfie(roll, row)) await verifySelfie(tx, account, row, request.selfieUrl);
	await setState(tx, row, 'admitted');
	await enterVotes(context, tx, roll, [account], { hadWaited: true });
}

async function reject(tx: Transaction, roll: LockedRoll, row: ParticipantRecord): Promise<void> {
	if (roll.kind === 'group') {
		await endRole(tx, roll, row.userId);
		await exitVotes(tx, roll, row.userId);
	}
	await setState(tx, row, 'rejected');
}

async function tell(
	tx: Transaction,
	roll: LockedRoll,
	account: Account,
	decision: ReviewDecision,
): Promise<void> {
	const [kind, opposite] =
		decision === 'admit'
			? (['admitted', 'rejected'] as const)
			: (['rejected', 'admitted'] as const);
	const about = { userId: account.id, rollId: roll.id };
	await tx.alerts.remove({ ...about, kind: opposite });
	await tx.alerts.add([{ ...about, kind, createdAt: roll.now }]);
}

export async function reviewParticipant(
	context: Context,
	organizer: Account,
	id: string,
	decision: ReviewDecision,
	request: AdmitRequest,
): Promise<Participant> {
	const { store } = context;
	const { rollId, userId } = await knownParticipant(store, id);
	const inGroup = (await ownRoll(context, organizer, rollId)).roll.kind === 'group';
	const phones = (await store.users.findAll([userId])).flatMap(({ phone }) => phone ?? []);

	return store.transaction(async (tx) => {
		// Keeps out the person's own retake or deletion.
		await tx.lock('phone', phones);
		const mode = inGroup && decision === 'reject' ? 'exclusive' : 'shared';
		const roll = requireOwn(organizer, rollId, await lockRoll(context, tx, rollId, mode));
		const row = await knownParticipant(tx, id);
		const account = (await tx.users.findByPhones(phones)).find((user) => user.id === userId);
		const state = stateAfterReview(row.state, decision, inGroup);
		// Also for someone already admitted, whose entry would otherwise stay as a second vote.
		if (state === 'admitted' && request.invitationId) {
			await matchToEntry(tx, roll, row, request.invitationId);
		}
		if (state !== row.state) {
			if (!state || roll.phase !== 'underway') throw new Refusal('wrong_state');
			await stopAwaiting(tx, roll, await tx.invitations.findByPhones(phones, rollId));
			if (account) await tell(tx, roll, account, decision);
			if (decision === 'reject') await reject(tx, roll, row);
			else if (account) await admit(context, tx, roll, row, account, request);
			else throw new Refusal('wrong_state');
		}
		return presentParticipant(
			{ ...roll, organizerIds: decision === 'reject' ? [] : roll.organizerIds },
			await knownParticipant(tx, id),
			account,
		);
	});
}
