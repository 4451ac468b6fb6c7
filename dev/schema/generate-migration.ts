import { appendFile, readdir, writeFile } from 'node:fs/promises';
import { schemaDiff } from './schema-diff';

const FOLDER = 'apps/server/src/database/migrations';

const [name = ''] = process.argv.slice(2);
if (!/^[a-z]+(-[a-z]+)*$/.test(name)) {
	console.error('Name the migration, as in: npm run migration:generate add-proxy-votes');
	process.exit(1);
}

const { up, down } = await schemaDiff();
if (up.length === 0) {
	console.error('The migrations already match the entities.');
	process.exit(1);
}

// Migrations run in order of this number, whatever this computer's clock says.
const earlier = (await readdir(FOLDER)).map((file) => Number.parseInt(file) || 0);
const stamp = Math.max(Date.now(), ...earlier) + 1;
const className = name.replace(/(?:^|-)(.)/g, (_, initial: string) => initial.toUpperCase());
const run = (statements: readonly string[]): string =>
	statements.map((sql) => `await runner.query(\`${sql}\`);`).join('\n\t\t');

const path = `${FOLDER}/${stamp}-${name}.ts`;
await writeFile(
	path,
	`import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ${className} implements MigrationInterface {
	readonly name = '${className}${stamp}';

	async up(runner: QueryRunner): Promise<void> {
		${run(up)}
	}

	async down(runner: QueryRunner): Promise<void> {
		${run(down)}
	}
}
`,
);
await appendFile(`${FOLDER}/index.ts`, `export * from './${stamp}-${name}';\n`);
console.log(
	`Wrote ${path}. Check that it keeps what is stored: a renamed column comes out as a drop.`,
);
