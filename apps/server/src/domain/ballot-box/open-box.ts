import type { BallotPile } from '@quorate/core';
import type { Context } from '../../context';
import type { ElectionRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { unseal } from './seal';

export interface OpenedBox {
	readonly ballotCount: number;
	/** Sorted, so that their order says nothing of when a ballot was cast. */
	readonly piles: BallotPile[];
	/** In place of piles in open voting: each voter followed by their picks. Never stored. */
	readonly trustLinks: string[][];
	/** Sealed ballots that no longer open. */
	readonly damaged: Buffer[];
}

export async function openBox(
	{ keys }: Context,
	tx: Transaction,
	election: ElectionRecord,
): Promise<OpenedBox> {
	const key = keys.ballotBox(election.id);
	const counts = new Map<string, number>();
	const trustLinks: string[][] = [];
	const damaged: Buffer[] = [];
	let ballotCount = 0;

	function take(ids: string[]): void {
		ballotCount += 1;
		if (election.type === 'open') return void trustLinks.push(ids);
		const choices = ids.join();
		counts.set(choices, (counts.get(choices) ?? 0) + 1);
	}
	await tx.ballots.forEachSealed(election.id, (sealed) => {
		try {
			take(unseal(key, sealed));
		} catch {
			damaged.push(sealed);
		}
	});

	const piles = [...counts.keys()]
		.sort()
		.map((choices) => ({ choices: choices.split(','), count: counts.get(choices) ?? 0 }));
	return { ballotCount, piles, trustLinks, damaged };
}
