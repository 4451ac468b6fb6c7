import { FORMER_MEMBER, statusAt } from '@quorate/core';
import type { Context } from '../../context';
import { asAccount } from '../../domain/account';
import { lockElection, recordStatus } from '../../domain/lifecycle/status';
import type { Account } from '../../store/accounts';
import type { Transaction } from '../../store/store';

async function windUpElections(
	{ clock }: Context,
	tx: Transaction,
	organizerId: string,
): Promise<void> {
	for (const { id } of await tx.elections.unfinishedOf(organizerId)) {
		const election = await lockElection(tx, id);
		const now = clock.now();
		const status = statusAt(election, now);
		if (status === 'draft') await tx.elections.remove(id);
		if (status === 'scheduled') await recordStatus(tx, election, 'cancelled', now);
		if (status === 'open') await recordStatus(tx, election, 'closed', now);
	}
}

/** The rows stay, without a name, so that no count or turnout changes. */
async function leaveElections({ keys }: Context, tx: Transaction, account: Account): Promise<void> {
	for (const { id, electionId } of await tx.participants.allOfUser(account.id)) {
		await tx.participants.update(id, {
			displayName: null,
			searchName: null,
			nameKey: null,
			nameNumber: null,
			returnHash: keys.hash('return', electionId, account.phone),
		});
	}
	await tx.participants.clearReturnHashes();
}

export function deleteAccount(context: Context, account: Account): Promise<void> {
	const { id, phone } = account;
	return asAccount(context, account, async (tx) => {
		await windUpElections(context, tx, id);
		await leaveElections(context, tx, account);
		await tx.invitations.update({ phone }, { phone: null });
		await tx.alerts.removeOf(id);
		await tx.selfies.removeOf(id);
		await tx.sessions.remove({ userId: id });
		await tx.signInCodes.remove({ phoneHash: context.keys.hash('phone', phone) });
		await tx.users.update(id, {
			phone: null,
			displayName: FORMER_MEMBER,
			identityStatus: 'unverified',
			selfieId: null,
		});
	});
}
