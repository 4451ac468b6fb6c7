import { hasEnded, SECOND, statusAt, type InviteRequest } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { ownElection } from '../../domain/access';
import { asAccount } from '../../domain/account';
import { QUOTAS, spend } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import { sendText } from '../../messaging/send-text';
import type { Account } from '../../store/accounts';
import type { ElectionView } from '../../store/elections';
import type { InvitationRecord } from '../../store/invitations';
import type { Tables, Transaction } from '../../store/store';
import { invitationText } from './invitation-text';

const SENDING_MS = 30 * SECOND;

export interface Inviter {
	readonly organizer: Account;
	readonly election: ElectionView;
}

function requireUnderway({ clock }: Context, election: ElectionView): void {
	const status = statusAt(election, clock.now());
	if (status === 'draft') throw new Refusal('wrong_state');
	if (hasEnded(status)) throw new Refusal('voting_closed');
}

// An invitation reads as failed until its text is out, so a crash in between leaves it to retry.
function whileSending(now: Date): Pick<InvitationRecord, 'state' | 'sentAt' | 'sendingUntil'> {
	return { state: 'failed', sentAt: now, sendingUntil: new Date(now.getTime() + SENDING_MS) };
}

function spendTexts(
	context: Context,
	tx: Transaction,
	organizer: Account,
	count: number,
): Promise<void> {
	return spend(
		context,
		tx,
		QUOTAS.invitationsSent(organizer.phone, context.settings.SMS_DAILY_LIMIT),
		count,
	);
}

async function deliver(
	context: Context,
	{ organizer, election }: Inviter,
	invitations: readonly InvitationRecord[],
): Promise<void> {
	const { store } = context;
	const text = invitationText(context, election);
	const outcomes = await Promise.all(
		invitations.map(async ({ id, phone }) => {
			const state =
				phone && (await sendText(context, phone, text, 'queued')) !== 'refused' ? 'sent' : 'failed';
			await store.invitations.update({ id, state: 'failed' }, { state, sendingUntil: null });
			return state;
		}),
	);
	const failures = outcomes.filter((state) => state === 'failed').length;
	if (failures > 0) await store.transaction((tx) => spendTexts(context, tx, organizer, -failures));
}

/** Returns the invitations that need a text: not a phone invited before, nor one that has joined. */
async function recordSmsInvitations(
	context: Context,
	tx: Transaction,
	{ organizer, election }: Inviter,
	phones: readonly string[],
): Promise<InvitationRecord[]> {
	const electionId = election.id;
	const now = context.clock.now();
	const earlier = await tx.invitations.findByPhones(phones, electionId);
	const newPhones = phones.filter((phone) => !earlier.some((row) => row.phone === phone));
	const accounts = await tx.users.findByPhones(newPhones);
	const joined = await tx.participants.findByUsers(
		electionId,
		accounts.map(({ id }) => id),
	);
	const hasJoined = ({ id }: Account): boolean => joined.some(({ userId }) => userId === id);

	const invitations = newPhones.map((phone): InvitationRecord => {
		const row = {
			id: randomUUID(),
			electionId,
			phone,
			channel: 'sms',
			...whileSending(now),
		} as const;
		const isIn = accounts.some((account) => account.phone === phone && hasJoined(account));
		return isIn ? { ...row, state: 'accepted', sendingUntil: null } : row;
	});
	await tx.invitations.insert(invitations);
	await tx.alerts.add(
		accounts
			.filter((account) => !hasJoined(account))
			.map(({ id }) => ({ userId: id, electionId, kind: 'invite', createdAt: now })),
	);
	const toText = invitations.filter(({ state }) => state !== 'accepted');
	await spendTexts(context, tx, organizer, toText.length);
	return toText;
}

async function recordLinkInvitation(
	{ clock }: Context,
	tx: Transaction,
	electionId: string,
): Promise<InvitationRecord> {
	const link = { electionId, channel: 'link' } as const;
	const earlier = await tx.invitations.find(link);
	if (earlier) return earlier;
	const invitation: InvitationRecord = {
		...link,
		id: randomUUID(),
		phone: null,
		state: 'sent',
		sentAt: clock.now(),
		sendingUntil: null,
	};
	await tx.invitations.insert([invitation]);
	return invitation;
}

export async function invite(
	context: Context,
	inviter: Inviter,
	request: InviteRequest,
): Promise<InvitationRecord[]> {
	const { organizer, election } = inviter;
	requireUnderway(context, election);
	if (request.channel === 'link') {
		return [
			await asAccount(context, organizer, (tx) => recordLinkInvitation(context, tx, election.id)),
		];
	}
	const phones = [...new Set(request.phones)];
	const toText = await asAccount(context, organizer, (tx) =>
		recordSmsInvitations(context, tx, inviter, phones),
	);
	await deliver(context, inviter, toText);
	const rows = await context.store.invitations.findByPhones(phones, election.id);
	return phones.flatMap((phone) => rows.filter((row) => row.phone === phone));
}

async function knownInvitation(tables: Tables, id: string): Promise<InvitationRecord> {
	const invitation = await tables.invitations.find({ id });
	if (!invitation) throw new Refusal('not_found');
	return invitation;
}

export async function retryInvitation(
	context: Context,
	organizer: Account,
	id: string,
): Promise<InvitationRecord> {
	const { store, clock } = context;
	const election = await ownElection(
		store,
		organizer,
		(await knownInvitation(store, id)).electionId,
	);
	const invitation = await asAccount(context, organizer, async (tx) => {
		const row = await knownInvitation(tx, id);
		const isSending = row.sendingUntil !== null && row.sendingUntil > clock.now();
		if (row.state !== 'failed' || isSending || !row.phone) throw new Refusal('wrong_state');
		requireUnderway(context, election);
		await tx.invitations.update({ id, state: 'failed' }, whileSending(clock.now()));
		await spendTexts(context, tx, organizer, 1);
		return row;
	});
	await deliver(context, { organizer, election }, [invitation]);
	return knownInvitation(store, id);
}
