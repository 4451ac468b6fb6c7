import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { devDatabaseUrl } from '../../dev/server/local-database';
import { version } from '../../package.json';
import { startTestServer } from '../support/test-server';
import { setScene } from './scene';

const server = await startTestServer('postgres');
const { people, elections, ...secrets } = await setScene(server);
const takenAt = server.clock.now();
server.clock.freezeAt(takenAt);

const [{ name }] = await server.sql('SELECT current_database() AS name');
const url = Object.assign(new URL(devDatabaseUrl()), { pathname: name }).href;
const flags = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
const dump = execFileSync('pg_dump', [...flags, url], { encoding: 'utf8' });
// A server that starts on the dump does this first.
await server.scheduler.runDue();

const answers = [];
async function read(who, path) {
	const { status, body } = await people[who].call(`GET ${path}`);
	answers.push({ who, path, status, body: Buffer.isBuffer(body) ? body.toString('base64') : body });
	return body;
}
for (const who of Object.keys(people)) await read(who, '/me');
for (const who of ['ana', 'ben', 'soren']) await read(who, '/alerts');
for (const tab of ['to_vote', 'finished']) await read('john', `/elections?tab=${tab}`);
await read('chair', '/elections?tab=organizing');
await read('chair', (await people.john.ok('GET /me')).selfieUrl);
for (const who of ['dan', 'john']) await read(who, `/elections/${elections.review.id}`);
await read('soren', `/join/${elections.single.inviteCode}`);
for (const { id, type } of Object.values(elections)) {
	for (const part of ['', '/results', '/participants', '/invitations']) {
		await read('chair', `/elections/${id}${part}`);
	}
	await read('ana', `/elections/${id}`);
	if (type === 'open') await read('ana', `/elections/${id}/candidates`);
}

await server.stop();

const pluck = (things, field) =>
	Object.fromEntries(Object.entries(things).map(([key, thing]) => [key, thing[field]]));
const scene = {
	takenAt,
	...secrets,
	signIns: pluck(people, 'signIn'),
	electionIds: pluck(elections, 'id'),
};
const folder = `test/upgrade/${version}`;
mkdirSync(folder, { recursive: true });
// Without psql's own commands, any client can run it.
writeFileSync(`${folder}/dump.sql`, dump.replace(/^(--.*|\\.*)?\n/gm, ''));
writeFileSync(`${folder}/scene.json`, `${JSON.stringify(scene, null, '\t')}\n`);
writeFileSync(
	`${folder}/answers.json`,
	`[\n${answers.map((answer) => JSON.stringify(answer)).join(',\n')}\n]\n`,
);
