import type {
	EntityManager,
	EntitySchema,
	ObjectLiteral,
	QueryDeepPartialEntity,
	SelectQueryBuilder,
} from 'typeorm';
import type { Slice } from '../store/slice';

export async function firstRow<Row>(
	manager: EntityManager,
	sql: string,
	parameters: unknown[],
): Promise<Row | null> {
	return (await manager.query<Row[]>(sql, parameters))[0] ?? null;
}

/** For a statement that always gives exactly one row. */
export async function onlyRow<Row>(
	manager: EntityManager,
	sql: string,
	parameters: unknown[],
): Promise<Row> {
	return (await manager.query<[Row]>(sql, parameters))[0];
}

/** Skips rows that a unique index refuses, and answers how many went in. */
export async function insertNew<Row extends ObjectLiteral>(
	manager: EntityManager,
	entity: EntitySchema<Row>,
	rows: QueryDeepPartialEntity<Row>[],
): Promise<number> {
	if (rows.length === 0) return 0;
	const insert = manager.createQueryBuilder().insert().into(entity).values(rows);
	const result = await insert.orIgnore().updateEntity(false).returning('1').execute();
	return (result.raw as unknown[]).length;
}

/** A page of a query whose alias is `r`, latest `timeProperty` first. */
export function newestFirst<Row extends ObjectLiteral>(
	query: SelectQueryBuilder<Row>,
	timeProperty: keyof Row & string,
	{ after, limit }: Slice,
): Promise<Row[]> {
	if (after) {
		query.andWhere(`(r.${timeProperty}, r.id) < (:time, :id)`, {
			time: new Date(after[0]),
			id: after[1],
		});
	}
	return query
		.orderBy({ [`r.${timeProperty}`]: 'DESC', 'r.id': 'DESC' })
		.limit(limit)
		.getMany();
}

/** Sorts before every id, for a first page. */
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
