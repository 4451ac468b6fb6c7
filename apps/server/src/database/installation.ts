import type { EntityManager } from 'typeorm';
import type { Keys } from '../crypto/keys';
import { SettingsError } from '../settings';
import { insertNew } from './rows';
import { boolean, primary, table, text } from './table';

export const Installation = table<{ onlyRow: boolean; secretCheck: string }>(
	'installation',
	{ onlyRow: primary({ ...boolean, default: true }), secretCheck: text },
	{ checks: [{ name: 'installation_only_row_check', expression: 'only_row' }] },
);

/** A new database takes the secret that it is first opened with, and no other after that. */
export async function confirmSecret(db: EntityManager, keys: Keys): Promise<void> {
	const own = { secretCheck: keys.hash('secret-check') };
	await insertNew(db, Installation, [own]);
	if (!(await db.existsBy(Installation, own))) {
		throw new SettingsError('SERVER_SECRET is not the one that this database was set up with.');
	}
}
