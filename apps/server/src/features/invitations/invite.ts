import { SECOND, toIso, type Invitation, type ListReport } from '@quorate/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { asRollOrganizer } from '../../domain/access';
import { Outbox } from '../../domain/outbox/outbox';
import { queueInvitations, textQuotas } from '../../domain/outbox/queue';
import { spend } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import { eraseEntry } from '../../domain/roll/list';
import type { LockedRoll } from '../../domain/roll/lock';
import { idsOfRoll, requireUnfinished, type Roll } from '../../domain/roll/roll';
import type { Account } from '../../store/accounts';
import type { InvitationRecord } from '../../store/invitations';
import type { Tables, Transaction } from '../../store/store';
import { listPeople, newEntry, requireTextable } from './list-people';

const WAIT_MS = 5 * SECOND;
const LOOK_EVERY_MS = 200;

export function requirePublished(roll: Roll): void {
	if (roll.phase === 'draft') throw new Refusal('wrong_state');
	requireUnfinished(roll);
}

export function presentInvitation(roll: Roll, entry: InvitationRecord): Invitation {
	const { id, phone, name, channel, state, sentAt, sending, unconfirmed } = entry;
	return {
		id,
		...idsOfRoll(roll),
		phone,
		name,
		channel,
		state,
		sentAt: toIso(sentAt),
		sending,
		unconfirmed,
	};
}

/** These phones' invitations once their texts are out, or as they stand after some seconds. */
async function onceSent(
	{ store }: Context,
	outbox: Outbox,
	roll: Roll,
	phones: readonly string[],
): Promise<Invitation[]> {
	const deadline = performance.now() + WAIT_MS;
	outbox.wake();
	await Promise.race([outbox.idle(), sleep(LOOK_EVERY_MS)]);
	for (;;) {
		const entries = await store.invitations.findByPhones(phones, roll.id);
		if (performance.now() > deadline || !entries.some(({ sending }) => sending)) {
			return phones
				.flatMap((phone) => entries.filter((entry) => entry.phone === phone))
				.map((entry) => presentInvitation(roll, entry));
		}
		await sleep(LOOK_EVERY_MS);
	}
}

export function inviteByLink(
	context: Context,
	organizer: Account,
	rollId: string,
): Promise<Invitation> {
	return asRollOrganizer(context, organizer, rollId, async (tx, roll) => {
		requirePublished(roll);
		const link = (await tx.invitations.find({ rollId, channel: 'link' })) ?? {
			...newEntry(roll),
			channel: 'link',
			state: 'sent',
		};
		await tx.invitations.insert([link]);
		return presentInvitation(roll, link);
	});
}

export async function inviteByText(
	context: Context,
	outbox: Outbox,
	organizer: Account,
	rollId: string,
	phones: readonly string[],
): Promise<ListReport & { items: Invitation[] }> {
	const people = phones.map((phone) => ({ phone }));
	await requireTextable(context, people, (index) => `phones.${index}`);
	const [report, roll] = await asRollOrganizer(context, organizer, rollId, async (tx, locked) => {
		requirePublished(locked);
		return [await listPeople(context, tx, locked, organizer, people, 'all'), locked] as const;
	});
	return { ...report, items: await onceSent(context, outbox, roll, [...new Set(phones)]) };
}

/** Runs an organizer's change to one entry, which is read under its roll's lock. */
async function withEntry<T>(
	context: Context,
	organizer: Account,
	id: string,
	work: (tx: Transaction, roll: LockedRoll, entry: InvitationRecord) => Promise<T>,
): Promise<T> {
	async function read(tables: Tables): Promise<InvitationRecord> {
		const entry = await tables.invitations.find({ id });
		if (!entry) throw new Refusal('not_found');
		return entry;
	}
	const { rollId } = await read(context.store);
	return asRollOrganizer(context, organizer, rollId, async (tx, roll) =>
		work(tx, roll, await read(tx)),
	);
}

export async function retryInvitation(
	context: Context,
	outbox: Outbox,
	organizer: Account,
	id: string,
	evenIfUnconfirmed: boolean,
): Promise<Invitation> {
	const [roll, phone] = await withEntry(context, organizer, id, async (tx, locked, entry) => {
		const mayRetry = entry.state === 'failed' || (entry.unconfirmed && evenIfUnconfirmed);
		if (!mayRetry || !entry.phone) throw new Refusal('wrong_state');
		requirePublished(locked);
		await spend(context, tx, textQuotas(context, organizer));
		await queueInvitations(context, tx, organizer, [entry]);
		return [locked, entry.phone] as const;
	});
	const [invitation] = await onceSent(context, outbox, roll, [phone]);
	if (!invitation) throw new Refusal('not_found');
	return invitation;
}

export function removeInvitation(context: Context, organizer: Account, id: string): Promise<void> {
	return withEntry(context, organizer, id, (tx, roll, entry) => {
		if (entry.state === 'accepted') throw new Refusal('already_joined');
		return eraseEntry(tx, roll, entry);
	});
}
