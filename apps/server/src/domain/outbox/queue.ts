import type { InvitationState, TextingReport } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Account } from '../../store/accounts';
import type { InvitationRecord, QueuedText } from '../../store/invitations';
import { WHOLE_LIST } from '../../store/slice';
import type { Tables, Transaction } from '../../store/store';
import { QUOTAS, spendUpTo, type Quota } from '../quotas';

type NewText = Pick<QueuedText, 'kind' | 'rollId' | 'invitationId' | 'phone'>;

export const textQuotas = ({ settings }: Context, sender: Pick<Account, 'phone'>): Quota[] =>
	QUOTAS.invitationsSent(sender.phone, settings.SMS_DAILY_LIMIT);

/** Stores texts that the sender has been charged for. The outbox sends them. */
export function queueTexts(
	tx: Transaction,
	sender: Account,
	texts: readonly NewText[],
): Promise<void> {
	return tx.texts.add(
		texts.map((text, turn) => ({
			...text,
			id: randomUUID(),
			senderId: sender.id,
			turn,
			takenAt: null,
		})),
	);
}

export async function queueInvitations(
	{ clock }: Context,
	tx: Transaction,
	sender: Account,
	entries: readonly InvitationRecord[],
): Promise<void> {
	await tx.invitations.update(
		entries.map(({ id }) => id),
		{ state: 'sent', sending: true, unconfirmed: false, sentAt: clock.now() },
	);
	await queueTexts(
		tx,
		sender,
		entries.flatMap(({ id, rollId, phone }) =>
			phone ? { kind: 'invitation', rollId, invitationId: id, phone } : [],
		),
	);
}

export async function entriesIn(
	tables: Tables,
	rollId: string,
	state?: InvitationState,
): Promise<(InvitationRecord & { phone: string })[]> {
	const entries = await tables.invitations.list({ rollId, state, words: [] }, WHOLE_LIST);
	return entries.flatMap(({ phone, ...entry }) => (phone ? { ...entry, phone } : []));
}

/** Texts a roll's entries in one state, as far as the day's texts go. */
export async function textAll(
	context: Context,
	tx: Transaction,
	sender: Account,
	rollId: string,
	state: 'listed' | 'failed',
): Promise<TextingReport> {
	const entries = await entriesIn(tx, rollId, state);
	const texting = await spendUpTo(context, tx, textQuotas(context, sender), entries.length);
	await queueInvitations(context, tx, sender, entries.slice(0, texting));
	return { texting, notTexted: entries.length - texting };
}
