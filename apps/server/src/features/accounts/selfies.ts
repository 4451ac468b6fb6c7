import type { User } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { organizedIds } from '../../domain/access';
import { asAccount } from '../../domain/account';
import { Refusal } from '../../domain/refusal';
import { findRolls } from '../../domain/roll/roll';
import { showsSelfie } from '../../domain/selfie-url';
import type { Account } from '../../store/accounts';
import { presentUser } from './profile';

export function saveSelfie(context: Context, account: Account, jpeg: Buffer): Promise<User> {
	const changes = { selfieId: randomUUID(), identityStatus: 'pending_selfie_ok' } as const;
	return asAccount(context, account, async (tx, current) => {
		await tx.selfies.save({ userId: account.id, id: changes.selfieId, jpeg });
		await tx.users.update(account.id, changes);
		return presentUser({ ...current, ...changes });
	});
}

async function reviews(
	{ store, clock }: Context,
	reviewer: Account,
	userId: string,
): Promise<boolean> {
	const rows = await store.participants.findByUsers(await organizedIds(store, reviewer.id), [
		userId,
	]);
	const rolls = await findRolls(
		store,
		rows.map(({ rollId }) => rollId),
		clock.now(),
	);
	return rolls.some((roll) => rows.some((row) => showsSelfie(roll, row)));
}

export async function viewSelfie(context: Context, viewer: Account, id: string): Promise<Buffer> {
	const selfie = await context.store.selfies.find(id);
	if (selfie && (selfie.userId === viewer.id || (await reviews(context, viewer, selfie.userId)))) {
		return selfie.jpeg;
	}
	throw new Refusal('not_found');
}
