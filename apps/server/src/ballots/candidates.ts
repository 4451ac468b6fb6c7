import { FORMER_MEMBER, searchKey, type Candidate, type Checked, type Page } from '@quorate/core';
import type { Context } from '../context';
import { isInsider, visibleElection } from '../http/election-access';
import { toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import type { Account } from '../store/records';
import type { Slice } from '../store/store';

export async function listCandidates(
	{ store }: Context,
	account: Account,
	electionId: string,
	search: string,
	slice: Slice<string>,
): Promise<Page<Candidate>> {
	const election = await visibleElection(store, account, electionId);
	if (!isInsider(account, election)) throw new Refusal('not_admitted');
	// In the other types, who joined is for the organizer alone.
	if (election.type !== 'open') throw new Refusal('not_found');
	return toPage(
		await store.participants.search(electionId, account.id, searchKey(search), slice),
		(row) => [row.searchName, row.id],
		(row) => ({ userId: row.userId, displayName: row.displayName ?? FORMER_MEMBER }),
	);
}

/** An open ballot's content: the voter, then their picks, as participant ids, which outlive accounts. */
export async function trustLink(
	{ store }: Context,
	electionId: string,
	voterId: string,
	pickedIds: readonly string[],
): Promise<Checked<string[]>> {
	const rows = await store.participants.findByUsers(electionId, [voterId, ...pickedIds]);
	const standing = rows.filter((row) => row.state === 'admitted' && row.displayName !== null);
	const participantIds = new Map(standing.map((row) => [row.userId, row.id]));

	const picks: string[] = [];
	for (const [index, userId] of pickedIds.entries()) {
		const pick = participantIds.get(userId);
		if (!pick) {
			return { ok: false, problems: { [`choices.${index}.targetUserId`]: 'choiceUnknown' } };
		}
		picks.push(pick);
	}
	const voter = participantIds.get(voterId);
	if (!voter) return { ok: false, problems: { choices: 'invalid' } };
	return { ok: true, value: [voter, ...picks.sort()] };
}
