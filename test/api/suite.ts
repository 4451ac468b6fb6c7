import { afterAll, afterEach, expect, inject } from 'vitest';
import { startTestServer } from '../support/test-server';

/** This file's server, on the store that the Vitest project names. */
export async function serverForFile(settings = {}) {
	const server = await startTestServer(inject('store'), settings);
	afterEach(() => {
		server.clock.resume();
		server.sms.failsFor = () => false;
	});
	afterAll(() => server.stop());
	return server;
}

export const statusOf = async (answer) => (await answer).status;

export const statusesOf = (answers) => answers.map(({ status }) => status).sort();

export const repeat = (value, count) => Array(count).fill(value);

/** Expects a 400 that names exactly these fields, and returns their messages. */
export async function expectInvalid(answer, ...fields) {
	const { status, body } = await answer;
	expect({ status, fields: Object.keys(body.error?.fields ?? {}).sort() }).toEqual({
		status: 400,
		fields: fields.sort(),
	});
	return body.error.fields;
}

export async function allPages(person, path) {
	const pages = [];
	let cursor = '';
	do {
		const page = await person.ok(`GET ${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
		pages.push(page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return pages;
}
