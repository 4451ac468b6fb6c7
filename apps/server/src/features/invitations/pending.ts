import { LIMITS, type Page, type PendingInvitation } from '@quorate/core';
import type { Context } from '../../context';
import { Refusal } from '../../domain/refusal';
import { openInvitations } from '../../domain/roll/list';
import { idsOfRoll } from '../../domain/roll/roll';
import type { Account } from '../../store/accounts';

/** The newest of those that the account has neither accepted nor dismissed. */
export async function pendingInvitations(
	{ store, clock }: Context,
	{ phone }: Account,
): Promise<Page<PendingInvitation>> {
	const items = (await openInvitations(store, phone, clock.now()))
		.filter(({ entry }) => !entry.isDismissed)
		.sort((a, b) => b.entry.listedAt.getTime() - a.entry.listedAt.getTime())
		.slice(0, LIMITS.pageSize)
		.map(({ entry, roll }) => ({
			id: entry.id,
			...idsOfRoll(roll),
			title: roll.title,
			inviteCode: roll.inviteCode,
		}));
	return { items, nextCursor: null };
}

export async function dismissInvitation(
	{ store }: Context,
	account: Account,
	id: string,
): Promise<void> {
	const entry = await store.invitations.find({ id });
	if (entry?.phone !== account.phone) throw new Refusal('not_found');
	await store.invitations.update([id], { isDismissed: true });
	await store.alerts.markAllRead([account.id], entry.rollId);
}
