import type { EntityManager } from 'typeorm';
import type { Cast } from '../../store/ballots';
import { batchedByKey } from '../../store/batched';
import { onlyRow } from '../rows';

async function castTogether(
	db: EntityManager,
	electionId: string,
	casts: readonly Cast[],
): Promise<boolean[]> {
	// Batches that share voters lock their rows in the same order, and so cannot deadlock.
	const ordered = casts.toSorted(
		(a, b) => Number(a.userId > b.userId) - Number(a.userId < b.userId),
	);
	const rows = ordered.map((cast) => ({ ...cast, sealed: cast.sealed.toString('base64') }));
	const { taken } = await onlyRow<{ taken: boolean[] }>(
		db,
		'SELECT cast_ballots($1, $2) AS taken',
		[electionId, JSON.stringify(rows)],
	);
	const takenCasts = new Set(ordered.filter((_, index) => taken[index]));
	return casts.map((cast) => takenCasts.has(cast));
}

/**
 * Sends the ballots that arrive for an election in one turn of the event loop as one statement.
 * Each is answered only after that statement has committed.
 */
export function castQueue(db: EntityManager): (cast: Cast) => Promise<boolean> {
	const enqueue = batchedByKey<Cast, boolean>((electionId, casts) =>
		castTogether(db, electionId, casts),
	);
	return (cast) => enqueue(cast.electionId, cast);
}
