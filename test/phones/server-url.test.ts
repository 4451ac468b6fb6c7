import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import { afterEach, expect, test, vi } from 'vitest';

const APP_FOLDER = path.resolve(import.meta.dirname, '../../apps/mobile');

/** What the entry file reads on a phone, after the app's own Babel configuration has run. */
function builtAddress(envName: string, setting: string | undefined): unknown {
	vi.stubEnv('QUORATE_SERVER_URL', setting);
	const options = { cwd: APP_FOLDER, filename: 'index.js', envName };
	return runInNewContext(transformSync('process.env.QUORATE_SERVER_URL', options)?.code ?? '');
}

afterEach(() => {
	vi.unstubAllEnvs();
});

test.each([
	['https://vote.example.org', 'https://vote.example.org'],
	['HTTPS://Vote.Example.org/', 'https://vote.example.org'],
	['https://example.org:8443/vote/', 'https://example.org:8443/vote'],
])('a release built for %s calls %s', (setting, address) => {
	expect(builtAddress('production', setting)).toBe(address);
});

test.each([
	[undefined, 'needs QUORATE_SERVER_URL'],
	['', 'needs QUORATE_SERVER_URL'],
	['http://vote.example.org', 'starts with https://'],
	['http://127.0.0.1:4000', 'starts with https://'],
	['vote.example.org', 'starts with https://'],
	['https://', 'starts with https://'],
	['https://user:secret@vote.example.org', 'no user name'],
	['https://vote.example.org/?app=1', 'query'],
])('a release refuses the address %j', (setting, reason) => {
	expect(() => builtAddress('production', setting)).toThrow(reason);
});

test.each(['development', 'test'])('a %s build calls the dev server by default', (envName) => {
	expect(builtAddress(envName, undefined)).toBe('http://127.0.0.1:4000');
});

test('a debug build takes plain HTTP, but not an address without a scheme', () => {
	expect(builtAddress('development', 'http://192.0.2.7:4000')).toBe('http://192.0.2.7:4000');
	expect(() => builtAddress('development', 'localhost:4000')).toThrow('http:// or https://');
});
