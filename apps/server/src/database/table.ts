import {
	EntitySchema,
	type EntitySchemaColumnOptions as Column,
	type EntitySchemaOptions,
} from 'typeorm';
import { columnName } from './naming';

export const uuid: Column = { type: 'uuid' };
export const text: Column = { type: 'text' };
/** Sorted byte by byte, whatever the database's language. */
export const sortKey: Column = { type: 'text', collation: 'C' };
export const integer: Column = { type: 'integer' };
export const boolean: Column = { type: 'boolean' };
export const time: Column = { type: 'timestamptz' };
export const json: Column = { type: 'jsonb' };
export const primary = (column: Column): Column => ({ ...column, primary: true });
export const nullable = (column: Column): Column => ({ ...column, nullable: true });
export const unique = (column: Column): Column => ({ ...column, unique: true });
export const randomUuid: Column = { ...uuid, generated: 'uuid' };

/** A foreign key to another table's id. */
export function idIn(target: string, onDelete?: 'CASCADE'): Column {
	return { ...uuid, foreignKey: { target, onDelete } };
}

export function table<Row>(
	name: string,
	columns: Record<keyof Row, Column>,
	constraints?: Pick<EntitySchemaOptions<Row>, 'indices' | 'uniques' | 'checks'>,
): EntitySchema<Row> {
	return new EntitySchema<Row>({ name, columns, ...constraints });
}

/** A select list that gives raw SQL's rows the shape of the entity. */
export function selectList<Row>(entity: EntitySchema<Row>, alias: string): string {
	return Object.keys(entity.options.columns)
		.map((property) => `${alias}.${columnName(property)} AS "${property}"`)
		.join(', ');
}
