import type { EntityManager, EntitySchema } from 'typeorm';
import { insertNew } from '../rows';
import { Rolls } from './entities';

/** Inserts an election or a group, unless its id is any roll's. */
export async function insertRoll<Row extends { id: string }>(
	db: EntityManager,
	entity: EntitySchema<Row>,
	row: Row,
): Promise<boolean> {
	const isNew = (await insertNew(db, Rolls, [{ id: row.id }])) > 0;
	if (isNew) await insertNew(db, entity, [row], '');
	return isNew;
}

/** A `Headcount`, with the voters of one roll and those still outside another, which may be the same. */
export const headcountOf = (voters: string, entrants: string): string => `(
	SELECT json_build_object(
		'admitted', coalesce(sum(admitted) FILTER (WHERE roll_id = ${voters}), 0),
		'voted', coalesce(sum(voted), 0),
		'waiting', coalesce(sum(waiting) FILTER (WHERE roll_id = ${entrants}), 0),
		'notJoined', coalesce(sum(not_joined) FILTER (WHERE roll_id = ${entrants}), 0)
	) FROM headcounts WHERE roll_id IN (${voters}, ${entrants}))`;
