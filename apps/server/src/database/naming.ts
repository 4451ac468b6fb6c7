import { DefaultNamingStrategy, type Table } from 'typeorm';

export const columnName = (property: string): string =>
	property.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Names keys and indexes as PostgreSQL does, so that written and generated migrations agree. */
export class PostgresNaming extends DefaultNamingStrategy {
	override columnName(property: string): string {
		return columnName(property);
	}

	override primaryKeyName(table: Table | string): string {
		return this.named(table, [], 'pkey');
	}

	override uniqueConstraintName(table: Table | string, columns: string[]): string {
		return this.named(table, columns, 'key');
	}

	override foreignKeyName(table: Table | string, columns: string[]): string {
		return this.named(table, columns, 'fkey');
	}

	override indexName(table: Table | string, columns: string[]): string {
		return this.named(table, columns, 'idx');
	}

	private named(table: Table | string, columns: string[], suffix: string): string {
		return [this.getTableName(table), ...columns, suffix].join('_');
	}
}
