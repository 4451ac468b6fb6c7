import { toIso, type User } from '@quorate/core';
import type { Context } from '../../context';
import { asAccount } from '../../domain/account';
import { selfieUrl } from '../../domain/selfie-url';
import type { Account } from '../../store/accounts';

export function presentUser(account: Account): User {
	const { id, phone, displayName, identityStatus, createdAt } = account;
	return {
		id,
		phone,
		displayName,
		selfieUrl: selfieUrl(account),
		identityStatus,
		createdAt: toIso(createdAt),
	};
}

export function rename(context: Context, account: Account, displayName: string): Promise<User> {
	return asAccount(context, account, async (tx, current) => {
		await tx.users.update(account.id, { displayName });
		return presentUser({ ...current, displayName });
	});
}
