import { hasSelfie } from '@quorate/core';
import type { Context } from '../context';
import type { Claims } from '../crypto/access-token';
import type { Account } from '../store/accounts';
import type { Transaction } from '../store/store';
import { Refusal } from './refusal';

export async function accountOf({ store }: Context, { sessionId }: Claims): Promise<Account> {
	const account = await store.sessions.findAccount(sessionId);
	if (!account) throw new Refusal('signed_out');
	return account;
}

export function requireSelfie(account: Account): void {
	if (!hasSelfie(account.identityStatus)) throw new Refusal('selfie_required');
}

/** Runs one person's changes in turn, so that none can land after their account's deletion. */
export function asAccount<T>(
	{ store }: Context,
	{ id, phone }: Account,
	work: (tx: Transaction, current: Account) => Promise<T>,
): Promise<T> {
	return store.transaction(async (tx) => {
		await tx.lock('phone', phone);
		const [current] = await tx.users.findByPhones([phone]);
		if (current?.id !== id) throw new Refusal('signed_out');
		return work(tx, current);
	});
}
