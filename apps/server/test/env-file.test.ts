import fc from 'fast-check';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { loadEnvFile } from '../src/env-file';

const folder = mkdtempSync(join(tmpdir(), 'quorate-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(text: string, env: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
	const path = join(folder, '.env');
	writeFileSync(path, text);
	loadEnvFile(path, env);
	return env;
}

const SETTINGS = {
	SMS_DAILY_LIMIT: '200',
	SMTP_URL: '',
	SERVER_SECRET: 'a+b/c$d==',
	SMS_GATEWAY_URL: 'http://127.0.0.1/send?to={to}&text={text}',
};

test('no way of laying out the file loses or changes a setting', () => {
	const space = fc.constantFrom('', ' ', '\t ');
	const filler = fc.array(fc.constantFrom('', '   ', '\t', '# PORT=1', "  # it's a note"));
	const lines = Object.entries(SETTINGS).map(([name, value]) =>
		fc
			.tuple(filler, space, fc.constantFrom('', '"', "'"), fc.constantFrom('', ' ', ' # why'))
			.map(([above, gap, quote, end]) => [
				...above,
				`${gap}${name}${gap}=${gap}${quote}${value}${quote}${end}`,
			]),
	);
	fc.assert(
		fc.property(
			fc.constantFrom('', '\ufeff'),
			fc.tuple(...lines),
			fc.constantFrom('\n', '\r\n'),
			(mark, rows, lineEnd) => {
				expect(read(mark + rows.flat().join(lineEnd))).toEqual(SETTINGS);
			},
		),
		{ seed: 2027 },
	);
});

test('the environment comes before the file', () => {
	expect(read('PORT=1\nHOST=::', { PORT: '2' })).toEqual({ PORT: '2', HOST: '::' });
});
