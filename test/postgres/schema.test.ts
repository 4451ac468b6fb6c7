import { expect, test } from 'vitest';
import * as entities from '../../apps/server/src/database/entities';
import { schemaDiff } from '../../dev/schema/schema-diff';
import { serverForFile } from '../api/suite';

const server = await serverForFile();

test('after migrating, the entities ask for no change', async () => {
	expect((await schemaDiff()).up).toEqual([]);
});

test('every table has an entity', async () => {
	const tables = await server.sql(
		`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
	);
	expect(
		Object.values(entities)
			.map(({ options }) => options.name)
			.sort(),
	).toEqual(tables.map(({ tablename }) => tablename).sort());
});
