import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { gatewaySender } from '../src/messaging/sms-gateway';

async function gateway(status, body, successPattern?, query = '&text={text}&hex={textHex}') {
	const queries = [];
	const server = createServer((req, res) => {
		queries.push(Object.fromEntries(new URL(req.url, 'http://127.0.0.1').searchParams));
		if (status === 'cut') res.destroy();
		else res.writeHead(status, { location: '/login' }).end(body);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	onTestFinished(() => void server.close());
	const template = `http://127.0.0.1:${server.address().port}/?password=secret&to={to}${query}`;
	return {
		queries,
		server,
		send: (text = 'hello') => gatewaySender(template, successPattern).send('+447400123456', text),
	};
}

test('a text reaches the gateway exactly as written', async () => {
	const { queries, send } = await gateway(202, '');
	await send('A&to=1 #50% {textHex} $&');
	await send('é😀');
	expect(queries).toMatchObject([
		{ to: '+447400123456', text: 'A&to=1 #50% {textHex} $&' },
		{ text: 'é😀', hex: '00e9d83dde00' },
	]);
});

test('UCS-2 is asked for only when a text needs it', async () => {
	const query = '{gsm:&content={text}}{ucs2:&coding=8&hex-content={textHex}}';
	const { queries, send } = await gateway(200, '', undefined, query);
	const inGsm = 'Søren à Köln: €5 [£4] @ {ucs2:x}\n¿ok_?';
	for (const text of [inGsm, 'Ł', 'ç', '`']) await send(text);
	const always = { password: 'secret', to: '+447400123456' };
	expect(queries).toEqual([
		{ ...always, content: inGsm },
		...['0141', '00e7', '0060'].map((hex) => ({ ...always, coding: '8', 'hex-content': hex })),
	]);
});

test.each([
	[500, '', undefined, /answered 500/],
	[302, '', undefined, /answered 302/],
	[200, 'ERR no credit', /^OK/, /SMS_SUCCESS_PATTERN/],
])('an answer of %i %j is a failure', async (status, body, pattern, message) => {
	await expect((await gateway(status, body, pattern)).send()).rejects.toThrow(message);
});

test.each([
	[400, 'refused'],
	[429, 'busy'],
	[503, 'busy'],
	[504, 'unconfirmed'],
	['cut', 'unconfirmed'],
])('after an answer of %s the text is %s', async (status, fault) => {
	await expect((await gateway(status, '')).send()).rejects.toMatchObject({ fault });
});

test('an unreachable gateway fails without quoting its address', async () => {
	const { server, send } = await gateway(200, '');
	await once(server.close(), 'close');
	await expect(send()).rejects.toMatchObject({
		fault: 'refused',
		message: 'The gateway could not be reached (ECONNREFUSED).',
	});
});
