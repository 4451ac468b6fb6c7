import { randomUUID } from 'node:crypto';
import { presentUser } from '../../apps/server/src/features/accounts/profile';
import { startSession } from '../../apps/server/src/features/accounts/sessions';
import { Person } from '../../dev/samples/api-client';
import { newPhone, thumbnail } from './people';

/** Stores what signing up leaves. Its four requests would be most of the work of most tests. */
export async function enrol(context, url, displayName) {
	const account = {
		id: randomUUID(),
		phone: newPhone(),
		displayName,
		identityStatus: 'pending_selfie_ok',
		selfieId: randomUUID(),
		createdAt: context.clock.now(),
	};
	const selfie = { id: account.selfieId, userId: account.id, jpeg: await thumbnail };
	const tokens = await context.store.transaction(async (tx) => {
		await tx.users.insert(account);
		await tx.selfies.save(selfie);
		return startSession(context, tx, account.id);
	});
	return new Person(url, { ...tokens, user: presentUser(account) });
}
