import { SECOND } from '@quorate/core';
import type { Context } from '../../context';
import { sendText } from '../../messaging/send-text';
import type { UserRecord } from '../../store/accounts';
import type { QueuedText } from '../../store/invitations';
import { spend } from '../quotas';
import { Workers } from '../workers';
import { textQuotas } from './queue';
import { wordingOf } from './wording';
// Few, so that a slow gateway has room for sign-in codes.
const MAX_WORKERS = 3;
// Longer than sending can take, so a text taken this long ago was lost with its process.
const LOST_AFTER_MS = 50 * SECOND;

const ENTRY_STATES = {
	sent: 'sent',
	unconfirmed: 'sent',
	refused: 'failed',
	needless: 'listed',
} as const;
type Delivery = keyof typeof ENTRY_STATES;

/** Sends the queued invitations and reminders, each at most once. */
export class Outbox extends Workers {
	constructor(context: Context) {
		super(context, MAX_WORKERS);
	}

	protected async runNext(): Promise<boolean> {
		const { store, clock } = this.context;
		const now = clock.now();
		const text = await store.texts.take(now, new Date(now.getTime() - LOST_AFTER_MS));
		if (!text) return false;
		this.wake();
		const [sender] = await store.users.findAll([text.senderId]);
		if (!sender) throw new Error(`User ${text.senderId} is missing.`);
		await this.record(text, sender, text.takenAt ? 'unconfirmed' : await this.send(text, sender));
		return true;
	}

	private async send(text: QueuedText, sender: UserRecord): Promise<Delivery> {
		const words = await wordingOf(this.context, text, sender);
		return words ? sendText(this.context, text.phone, words, 'queued') : 'needless';
	}

	private async record(
		{ id, kind, invitationId }: QueuedText,
		{ phone }: UserRecord,
		delivery: Delivery,
	): Promise<void> {
		const { context } = this;
		// A reminder leaves no trace, not even in the day's count, of who got one.
		const ids = kind === 'invitation' && invitationId ? [invitationId] : [];
		const state = ENTRY_STATES[delivery];
		await context.store.transaction(async (tx) => {
			// Before the entry, which is the order in which inviting locks the two.
			if (ids.length > 0 && state !== 'sent' && phone) {
				await spend(context, tx, textQuotas(context, { phone }), -1);
			}
			await tx.invitations.update(ids, { sending: false });
			await tx.invitations.update(ids, { state, unconfirmed: delivery === 'unconfirmed' }, 'sent');
			await tx.texts.remove({ id });
		});
	}
}
