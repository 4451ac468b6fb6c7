import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { seal, unseal } from '../../apps/server/src/domain/ballot-box/seal';
import { serverForFile, statusOf } from '../api/suite';
import { newPhone, times } from '../support/people';
import { findLeaks, readDatabase } from './outsider';

const server = await serverForFile();
afterEach(() => vi.restoreAllMocks());

const VOTERS = 48;
const [chair, ...voters] = await times(VOTERS + 4, (index) => server.member(`Voter ${index}`));
const group = await chair.ok('POST /groups', { name: 'Garden club', listedOnly: false });
await Promise.all(voters.map((voter) => voter.join(group)));
const BALLOTS = {
	single: [[0], [1], [2]],
	multiple: [[0], [1, 2], [2]],
	ranked: [[0], [2, 1], [1, 0, 2]],
	open: [[0], [1, 2], [2]],
};

/** One after another, so that each ballot has its own transaction: the outsider's best case. */
async function holdVote(type, groupId?) {
	const election = await chair.publish(server.electionInput({ type, groupId }));
	const meeting = { chair, path: `/elections/${election.id}` };
	const enter = (voter) => (groupId ? voter.ok(`GET ${meeting.path}`) : voter.join(election));
	const participantIds = await Promise.all(
		voters.map(async (voter) => (await enter(voter)).me.participantId),
	);
	const onBallot = [0, 1, 2].map((i) =>
		type === 'open'
			? { pick: voters[i], id: participantIds[i] }
			: { pick: election.options[i].label, id: election.options[i].id },
	);
	const votes = [];
	for (const ballot of fc.sample(fc.noBias(fc.constantFrom(...BALLOTS[type])), {
		seed: 7,
		numRuns: VOTERS,
	})) {
		const voter = votes.length + 3;
		expect(
			await statusOf(
				voters[voter].vote(
					election,
					ballot.map((i) => onBallot[i].pick),
				),
			),
		).toBe(201);
		votes.push({ participantId: participantIds[voter], ids: ballot.map((i) => onBallot[i].id) });
	}

	async function inspect() {
		const whole = Object.entries(await readDatabase(server.sql));
		const database = Object.fromEntries(
			whole.map(([table, rows]) => [
				table,
				rows.filter((row) => (row.election_id ?? election.id) === election.id),
			]),
		);
		return { ...database, leaks: findLeaks(database, votes) };
	}
	return { meeting, inspect };
}

test.each([
	...Object.keys(BALLOTS).map((type) => [type, 'on its own', undefined]),
	...['single', 'open'].map((type) => [type, 'in a group', group.id]),
])(
	'a copy of the database links no voter to a ballot, open or closed: %s, %s',
	async (type, _, groupId) => {
		const { meeting, inspect } = await holdVote(type, groupId);
		const whileOpen = await inspect();
		expect(whileOpen.leaks).toEqual([]);
		expect(whileOpen.sealed_ballots).toHaveLength(VOTERS);
		expect(new Set(whileOpen.sealed_ballots.map(({ sealed }) => sealed.length)).size).toBe(1);
		expect(whileOpen.results).toEqual([]);

		await server.closeAndCount(meeting);
		const closed = await inspect();
		expect(closed.leaks).toEqual([]);
		expect(closed.sealed_ballots).toEqual([]);
		// Three kinds of ballot make three piles only if no pile names its voter.
		const piles = closed.ballot_piles.map(({ choices }) => choices.join());
		expect(piles).toHaveLength(type === 'open' ? 0 : 3);
		expect(piles).toEqual(piles.toSorted());
	},
);

test.each([
	['in the clear', 'single', (_key, ids) => Buffer.from(ids.join(' ')), 'value'],
	['in the clear', 'open', (_key, ids) => Buffer.from(ids.join(' ')), 'text'],
	['sealed but not padded', 'ranked', (key, ids) => seal(key, ids, 0), 'length'],
])('the same outsider does trace ballots stored %s (%s)', async (_, type, storeAs, reading) => {
	const { cast } = server.store.ballots;
	vi.spyOn(server.store.ballots, 'cast').mockImplementation((ballot) => {
		const key = server.keys.ballotBox(ballot.electionId);
		return cast({ ...ballot, sealed: storeAs(key, unseal(key, ballot.sealed)) });
	});
	const { leaks } = await (await holdVote(type)).inspect();
	expect(leaks).toContain(`${reading} of sealed_ballots.sealed, by xmin`);
});

test('the log holds no choice, code, token or phone number, also when requests fail', async () => {
	const {
		chair,
		voters: [voter],
		election,
		path,
	} = await server.meeting(1);
	await server.visitor.ok('POST /auth/phone', { phone: voter.phone });
	await voter.vote(election, ['Yes', 'No']);
	server.sms.failsFor = () => true;
	await chair.ok(`POST ${path}/invitations`, { channel: 'sms', phones: [newPhone()] });

	await server.sql('ALTER TABLE headcounts RENAME TO broken');
	const failed = [
		await voter.vote(election, ['Yes']),
		await chair.call(`GET /join/${election.inviteCode}`),
	];
	await server.sql('ALTER TABLE broken RENAME TO headcounts');
	expect(failed.map(({ status }) => status)).toEqual([500, 500]);
	const { receiptCode } = (await voter.vote(election, ['Yes'])).body;

	const log = server.logLines.join('').replace(/"(time|pid)":\d+/g, '');
	expect(log).toMatch(/A text message failed.*\/ballots.*\/join/s);
	const { accessToken, refreshToken } = voter.signIn;
	for (const secret of [
		election.options[0].id,
		election.inviteCode,
		receiptCode,
		server.sms.latestCode(voter.phone),
		accessToken,
		refreshToken,
		voter.id,
		'447400',
	]) {
		expect(log).not.toContain(secret);
	}
});
