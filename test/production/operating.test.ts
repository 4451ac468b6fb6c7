import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { statusOf } from '../api/suite';
import { newPhone, times } from '../support/people';
import { deployment, finalResult } from './deployment';

test('the server refuses to start, naming the setting', async () => {
	const { start, databaseUrl } = await deployment();
	const { url } = await start();
	const wrong = {
		SMS_GATEWAY_URL: '',
		SERVER_SECRET: 'long enough, but not the one this database knows',
		DATABASE_URL: databaseUrl.replace('quorate_scratch', 'quorate_absent'),
		PORT: new URL(url).port,
	};
	await Promise.all(
		Object.entries(wrong).map(([name, value]) =>
			expect(start({ [name]: value })).rejects.toThrow(
				new RegExp(`^Exit code 1: Quorate cannot start.\n.*${name}`),
			),
		),
	);
});

test('SIGTERM drops an unused connection, finishes the request in flight, then exits cleanly', async () => {
	const { start, sms } = await deployment();
	const server = await start();
	const unused = once(connect(new URL(server.url).port, '127.0.0.1').resume(), 'close');
	let deliver;
	sms.send = () => new Promise((resolve) => (deliver = resolve));
	const inFlight = server.visitor.call('POST /auth/phone', { phone: newPhone() });
	await expect.poll(() => deliver).toBeDefined();

	const exitCode = server.stop();
	await expect.poll(server.output).toContain('Stopping');
	await unused;
	deliver();
	expect([await statusOf(inFlight), await exitCode]).toEqual([204, 0]);
});

test('when texts fail, two processes mail the operator once, by SMTP', async () => {
	const mails = [];
	const smtp = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		async onData(stream, { envelope }, done) {
			mails.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
			done();
		},
	});
	await once(smtp.listen(0, '127.0.0.1'), 'listening');
	onTestFinished(() => smtp.close());

	const { start, sms } = await deployment();
	const servers = await times(2, () =>
		start({
			SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
			MAIL_FROM: 'quorate@example.org',
			OPERATOR_EMAIL: 'operator@example.org',
		}),
	);
	sms.failsFor = () => true;
	const fail = (i) =>
		statusOf(servers[i % 2].visitor.call('POST /auth/phone', { phone: newPhone() }));
	expect(await times(4, fail)).toEqual([502, 502, 502, 502]);
	await expect.poll(() => mails).not.toEqual([]);
	await Promise.all(servers.map((server) => server.stop()));
	expect(mails).toEqual([
		{ to: 'operator@example.org', message: expect.stringContaining('The gateway answered 500') },
	]);
});

test('an election is finished from a dump taken while it was open', async () => {
	const [original, restored] = await times(2, () => deployment());
	const {
		chair,
		voters: [early, late],
		election,
		path,
	} = await (await original.start()).meeting(2);
	await early.vote(election, ['Yes']);

	const dump = execFileSync('pg_dump', ['--format=custom', original.databaseUrl]);
	execFileSync('pg_restore', ['--no-owner', '--dbname', restored.databaseUrl], { input: dump });

	const { as } = await restored.start();
	expect(await statusOf(as(early).vote(election, ['No']))).toBe(409);
	expect(await statusOf(as(late).vote(election, ['No']))).toBe(201);
	await as(chair).ok(`POST ${path}/close`);
	expect((await finalResult(as(chair), path)).tallies.options.map(({ count }) => count)).toEqual([
		1, 1, 0,
	]);
});
