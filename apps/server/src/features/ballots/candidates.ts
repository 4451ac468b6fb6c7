import { FORMER_MEMBER, type Candidate, type Page } from '@quorate/core';
import type { Context } from '../../context';
import { isInsider, visibleElection } from '../../domain/access';
import { Refusal } from '../../domain/refusal';
import { toPage } from '../../http/paging';
import type { Account } from '../../store/accounts';
import type { Slice } from '../../store/slice';

export async function listCandidates(
	{ store }: Context,
	account: Account,
	electionId: string,
	words: readonly string[],
	slice: Slice<string>,
): Promise<Page<Candidate>> {
	const election = await visibleElection(store, account, electionId);
	if (!isInsider(election)) throw new Refusal('not_admitted');
	// In the other types, who joined is for the organizer alone.
	if (election.type !== 'open') throw new Refusal('not_found');
	return toPage(
		await store.participants.candidates(electionId, account.id, words, slice),
		(row) => [row.searchName, row.id],
		(row) => ({ userId: row.userId, displayName: row.displayName ?? FORMER_MEMBER }),
	);
}
