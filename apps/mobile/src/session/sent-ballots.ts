import * as v from 'valibot';
import { findElection } from './query-cache';
import type { SignedIn } from './session';
import { readStored } from './stored';

// Stored apart from the cache, whose writes lag: an id must be safe before its ballot leaves.
const KEY_PREFIX = 'sent-ballots:';
const IdsSchema = v.array(v.string());

/** The ids of an election's ballots that left this phone and were not refused, oldest first. */
export const sentBallotsKey = (electionId: string): string[] => [KEY_PREFIX + electionId];

export async function keepSentBallots(
	{ queryClient, storage }: SignedIn,
	electionId: string,
	ids: readonly string[],
): Promise<void> {
	const key = KEY_PREFIX + electionId;
	queryClient.setQueryData([key], ids);
	const write =
		ids.length > 0 ? storage.setItem(key, JSON.stringify(ids)) : storage.removeItem(key);
	// A full disk must not stop a vote.
	await write.catch(() => undefined);
}

/** Call it once the cache is restored. It drops the ids that a stored receipt has made needless. */
export async function restoreSentBallots({ queryClient, storage }: SignedIn): Promise<void> {
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
	for (const key of keys) {
		const ids = readStored(IdsSchema, await storage.getItem(key)) ?? [];
		const receipt = findElection(queryClient, key.slice(KEY_PREFIX.length))?.me?.receipt;
		if (receipt?.clientBallotId === ids[ids.length - 1]) void storage.removeItem(key);
		else queryClient.setQueryData([key], ids);
	}
}
