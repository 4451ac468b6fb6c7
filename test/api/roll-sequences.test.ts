import { HOUR } from '@quorate/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WHOLE_LIST } from '../../apps/server/src/store/slice';
import { times } from '../support/people';
import { chairing, deleteAndReturn, newElection } from '../support/rolls';
import { serverForFile } from './suite';

const server = await serverForFile();
const { store } = server;
const PEOPLE = 6;
const STEPS = 160;
// Until then the roll is one election's own.
const GROUP_AT_STEP = 60;

const rowsIn = (table, { id }) => store[table].list({ rollId: id, words: [] }, WHOLE_LIST);
const countOf = (rows, counts) => rows.filter(counts).length;
const isAdmitted = ({ state }) => state === 'admitted';
const holdsPlace = (row) => isAdmitted(row) || row.keepsPlace;
const livingVoters = (rows) =>
	rows
		.filter((row) => isAdmitted(row) && row.displayName)
		.map(({ userId }) => userId)
		.sort();

/** Any of these may be refused. `turn` picks among the votes. */
const ACTIONS = {
	list: ({ roll }, person) =>
		roll.chair.call(`POST ${roll.path}/list`, { people: [{ phone: person.phone }], text: true }),
	unlist: async ({ roll }, person) =>
		roll.chair.call(`DELETE /invitations/${(await roll.entryOf(person))?.id}`),
	join: ({ roll }, person) => person.call('POST /join', { code: roll.inviteCode }),
	admit: (scene, person) => review(scene, person, 'admit'),
	reject: (scene, person) => review(scene, person, 'reject'),
	match: async (scene, person) =>
		review(scene, person, 'admit', {
			invitationId: (await scene.roll.entries('?state=sent'))[0]?.id,
		}),
	leave: ({ roll }, person) => person.call(`POST /groups/${roll.id}/leave`),
	async comeBack({ people }, person) {
		people[people.indexOf(person)] = await deleteAndReturn(server, person);
	},
	async vote({ votes, ballots }, person) {
		for (const vote of [...votes]) {
			const { status } = await person.vote(vote, ['Yes']);
			expect(status).toBeLessThan(500);
			if (status === 201) ballots.push(`${vote.id} ${person.phone}`);
		}
	},
	async publish({ roll, votes }, _, turn) {
		if (roll === votes[0] || votes.length > 3) return;
		const input = server.electionInput({
			groupId: roll.id,
			opensAt: server.fromNow((turn % 3) * HOUR),
		});
		votes.push(chairing(roll.chair, await roll.chair.publish(input)));
	},
	async moveOn({ roll, votes }, _, turn) {
		if (votes.length < 3) return;
		const { read, path } = votes[turn % votes.length];
		const action = (await read()).status === 'open' ? 'close' : 'schedule';
		return roll.chair.call(`POST ${path}/${action}`, { opensAt: server.fromNow(0) });
	},
};

async function review({ roll }, person, decision, body?) {
	const [row] = await store.participants.findByUsers([roll.id], [person.id]);
	return roll.chair.call(`POST /participants/${row?.id}/${decision}`, body);
}

async function expectRecountToAgree({ roll, votes, people, ballots, turnouts }) {
	const members = await rowsIn('participants', roll);
	function isDecided({ phone }) {
		const { id } = people.find((person) => person.phone === phone);
		const hash = server.keys.hash('return', roll.id, phone);
		return members.some((row) =>
			row.userId === id
				? row.state !== 'awaiting_review'
				: row.returnHash === hash && row.state === 'rejected',
		);
	}
	const served = await roll.read();
	expect({ ...served, ...served.turnout }).toMatchObject({
		admitted: countOf(members, holdsPlace),
		awaitingReview: countOf(members, ({ state }) => state === 'awaiting_review'),
		notJoined: countOf(await rowsIn('invitations', roll), (entry) => !isDecided(entry)),
	});

	expect(new Set(ballots).size).toBe(ballots.length);
	for (const vote of votes) {
		const [{ status, turnout }, rows] = await Promise.all([
			vote.read(),
			rowsIn('participants', vote),
		]);
		const voted = countOf(ballots, (ballot) => ballot.startsWith(vote.id));
		expect(turnout).toMatchObject({ admitted: countOf(rows, holdsPlace), voted });
		expect(countOf(rows, ({ hasVoted }) => hasVoted)).toBe(voted);
		if (status === 'scheduled') expect(livingVoters(rows)).toEqual(livingVoters(members));
		if (status === 'open') {
			expect(livingVoters(rows)).toEqual(expect.arrayContaining(livingVoters(members)));
		}

		const earlier = turnouts.get(`${vote.id} ${status}`) ?? turnout;
		if (status === 'closed') expect(turnout).toEqual(earlier);
		for (const figure of status === 'open' ? ['admitted', 'eligible'] : []) {
			expect(turnout[figure]).toBeGreaterThanOrEqual(earlier[figure]);
		}
		turnouts.set(`${vote.id} ${status}`, turnout);
	}
}

test.each([
	{ seed: 1, atOnce: 2, admission: { listedOnly: true } },
	{ seed: 2, atOnce: 1, admission: { requireReview: true } },
	{ seed: 3, atOnce: 5, admission: { listedOnly: false } },
	{ seed: 4, atOnce: 5, admission: { listedOnly: true } },
])(
	'headcounts equal a recount of the rows through random actions, $atOnce at a time (seed $seed)',
	async ({ seed, atOnce, admission }) => {
		const first = await newElection(server, admission);
		const people = await times(PEOPLE, () => server.member());
		const scene = { roll: first, votes: [first], people, ballots: [], turnouts: new Map() };
		const step = fc.record({
			action: fc.constantFrom(...Object.keys(ACTIONS), 'join', 'join', 'list', 'admit'),
			who: fc.nat(PEOPLE - 1),
			turn: fc.nat(11),
		});
		const round = fc.uniqueArray(step, {
			selector: ({ who }) => who,
			minLength: atOnce,
			maxLength: atOnce,
		});

		for (const [index, steps] of fc
			.sample(fc.noBias(round), { seed, numRuns: STEPS / atOnce })
			.entries()) {
			if (index * atOnce === GROUP_AT_STEP) {
				const request = { name: 'Garden club', fromElectionId: first.id, ...admission };
				scene.roll = chairing(first.chair, await first.chair.ok('POST /groups', request));
			}
			const answers = await Promise.all(
				steps.map(({ action, who, turn }) => ACTIONS[action](scene, people[who], turn)),
			);
			expect(answers.filter((answer) => answer?.status >= 500)).toEqual([]);
			await expect(
				expectRecountToAgree(scene),
				`round ${index}: ${JSON.stringify(steps)}`,
			).resolves.toBeUndefined();
		}
		expect(scene.ballots.length).toBeGreaterThan(2);
	},
);
