import { UNNAMED_MEMBER, type SignIn } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { Refusal } from '../../domain/refusal';
import { openInvitations } from '../../domain/roll/list';
import type { Account } from '../../store/accounts';
import type { Transaction } from '../../store/store';
import { presentUser } from './profile';
import { startSession } from './sessions';
import { redeemCode, type CodeAttempt } from './sign-in-codes';

async function createAccount(tx: Transaction, phone: string, now: Date): Promise<Account> {
	const account: Account = {
		id: randomUUID(),
		phone,
		displayName: UNNAMED_MEMBER,
		identityStatus: 'phone_ok',
		selfieId: null,
		createdAt: now,
	};
	await tx.users.insert(account);

	const invited = await openInvitations(tx, phone, now);
	await tx.alerts.add(
		invited.map(({ roll }) => ({
			userId: account.id,
			rollId: roll.id,
			kind: 'invite',
			createdAt: now,
		})),
	);
	return account;
}

export async function signIn(context: Context, attempt: CodeAttempt): Promise<SignIn> {
	const outcome = await context.store.transaction(async (tx) => {
		await tx.lock('phone', attempt.phone);
		const refusal = await redeemCode(context, tx, attempt);
		if (refusal) return refusal;
		const [known] = await tx.users.findByPhones([attempt.phone]);
		const account = known ?? (await createAccount(tx, attempt.phone, context.clock.now()));
		return { ...(await startSession(context, tx, account.id)), user: presentUser(account) };
	});
	if (outcome instanceof Refusal) throw outcome;
	return outcome;
}
