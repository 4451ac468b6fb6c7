import type { EntityManager, EntitySchema, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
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

/**
 * Inserts any number of like rows in one statement, and answers how many went in. By default it
 * skips those that a unique index refuses.
 */
export async function insertNew<Row>(
	manager: EntityManager,
	entity: EntitySchema<Row>,
	rows: readonly Partial<Row>[],
	onConflict: string = 'ON CONFLICT DO NOTHING',
): Promise<number> {
	const [first] = rows;
	if (!first) return 0;
	const { tableName, columns } = manager.dataSource.getMetadata(entity);
	const given = columns.filter(({ propertyName }) => propertyName in first);
	const names = given.map(({ databaseName }) => databaseName).join();
	const shape = given.map(({ propertyName, type }) => `"${propertyName}" ${String(type)}`).join();
	const { count } = await onlyRow<{ count: number }>(
		manager,
		`WITH added AS (
			INSERT INTO ${tableName} (${names}) SELECT * FROM json_to_recordset($1) AS (${shape})
			${onConflict} RETURNING 1
		) SELECT count(*)::integer FROM added`,
		[JSON.stringify(rows)],
	);
	return count;
}

/** The LIKE pattern for text that holds a word. */
export const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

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
