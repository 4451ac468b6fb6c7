import { once } from 'node:events';
import { get } from 'node:http';
import { afterEach, expect, test, vi } from 'vitest';
import { times } from '../support/people';
import { serverForFile, statusOf } from './suite';

const server = await serverForFile();
afterEach(() => vi.restoreAllMocks());

/** Keeps every request at its look-up of the session, until `release`. */
function stallSessions() {
	const { findAccount } = server.store.sessions;
	let release;
	const released = new Promise((resolve) => (release = resolve));
	const { mock } = vi
		.spyOn(server.store.sessions, 'findAccount')
		.mockImplementation((id) => released.then(() => findAccount(id)));
	return { release, holds: (count) => expect.poll(() => mock.calls.length).toBe(count) };
}

test('with a backlog, a poll is turned away at once and a ballot is taken', async () => {
	const { voters, election, path } = await server.meeting(1);
	const stall = stallSessions();
	const backlog = times(768, () => statusOf(voters[0].call(`GET ${path}`)));
	await stall.holds(768);

	const { status, headers, body } = await voters[0].call(`GET ${path}`);
	expect([status, headers['retry-after'], body.error.code]).toEqual([503, '5', 'busy']);
	expect(await statusOf(voters[0].vote(election, ['Yes']))).toBe(201);
	stall.release();
	expect(new Set(await backlog)).toEqual(new Set([200]));
	expect(await statusOf(voters[0].call(`GET ${path}`))).toBe(200);
});

test('a poll whose phone has given up is not worked on', async () => {
	const { chair, path } = await server.meeting();
	const stall = stallSessions();
	const view = vi.spyOn(server.store.elections, 'view');
	const abandoned = get(server.url + path, { headers: chair.headers });
	await stall.holds(1);
	await once(abandoned.destroy(), 'error');
	await server.visitor.ok('GET /health');

	stall.release();
	await chair.ok('GET /me');
	expect(view).not.toHaveBeenCalled();
});
