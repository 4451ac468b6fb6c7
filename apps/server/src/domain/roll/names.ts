import { nameClaim, numberedName, searchKey } from '@quorate/core';
import type { ElectionRecord } from '../../store/elections';
import type { ParticipantName } from '../../store/participants';
import type { Transaction } from '../../store/store';

export async function uniqueName(
	tx: Transaction,
	{ id: electionId, type }: ElectionRecord,
	name: string,
): Promise<ParticipantName> {
	const { key, number } = nameClaim(name);
	await tx.lock('name', `${electionId}:${key}`);
	const { highest, taken } = await tx.participants.nameNumbers(electionId, key, number);
	const nameNumber = taken ? highest + 1 : number;
	const displayName = numberedName(name, nameNumber);
	// Only candidates are searched, so other elections stay out of those indexes.
	const searchName = type === 'open' ? searchKey(displayName) : null;
	return { displayName, searchName, nameKey: key, nameNumber };
}
