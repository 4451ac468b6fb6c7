import { EntitySchema, type EntitySchemaColumnOptions as Column } from 'typeorm';

export const uuid: Column = { type: 'uuid' };
export const text: Column = { type: 'text' };
export const integer: Column = { type: 'integer' };
export const boolean: Column = { type: 'boolean' };
export const time: Column = { type: 'timestamptz' };
export const json: Column = { type: 'jsonb' };
export const primary = (column: Column): Column => ({ ...column, primary: true });
export const nullable = (column: Column): Column => ({ ...column, nullable: true });

const columnName = (property: string): string => property.replace(/[A-Z]/g, '_$&').toLowerCase();

export function table<Row>(name: string, properties: Record<keyof Row, Column>): EntitySchema<Row> {
	const columns = Object.entries<Column>(properties).map(([property, column]) => [
		property,
		{ ...column, name: columnName(property) },
	]);
	return new EntitySchema<Row>({ name, columns: Object.fromEntries(columns) as typeof properties });
}

/** A select list that gives raw SQL's rows the shape of the entity. */
export function selectList<Row>(entity: EntitySchema<Row>, alias: string): string {
	return Object.keys(entity.options.columns)
		.map((property) => `${alias}.${columnName(property)} AS "${property}"`)
		.join(', ');
}
