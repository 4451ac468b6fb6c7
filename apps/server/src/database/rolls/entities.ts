import type { Headcount } from '../../store/participants';
import { idIn, integer, primary, table, uuid } from '../table';

/** The id of every election and group, for the rows that can belong to either. */
export const Rolls = table<{ id: string }>('rolls', { id: primary(uuid) });

/** A roll's figures are the sum of a few rows, so that voters do not queue on one. */
export const Headcounts = table<Headcount & { rollId: string; shard: number }>('headcounts', {
	rollId: primary(idIn('rolls', 'CASCADE')),
	shard: primary(integer),
	admitted: integer,
	waiting: integer,
	voted: integer,
	notJoined: integer,
});
