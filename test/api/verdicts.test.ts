import { expect, test } from 'vitest';
import { options } from '../support/people';
import { expectInvalid, serverForFile } from './suite';

const server = await serverForFile();
const chair = await server.member('Chair');
const create = (fields) => chair.call('POST /elections', server.electionInput(fields));

async function hold(fields, ballots, absent = 0) {
	const meeting = await server.meeting(ballots.length + absent, fields);
	await Promise.all(
		ballots.map((picks, index) => meeting.voters[index].vote(meeting.election, picks.split(' '))),
	);
	const { verdict, winnerIds } = await server.closeAndCount(meeting);
	const labels = (ids) =>
		ids.map((id) => meeting.election.options.find((option) => option.id === id).label);
	return { ...verdict, winners: labels(winnerIds), tied: labels(verdict.tiedIds) };
}

test('a motion is carried only by the share that it needs', async () => {
	const bylaw = { isMotion: true, rules: { needed: 'two_thirds' } };
	expect(await hold(bylaw, ['Yes', 'Yes', 'Yes', 'No', 'No'])).toMatchObject({
		outcome: 'not_carried',
		base: 5,
		needed: 4,
		winners: [],
	});
	expect(await hold(bylaw, ['Yes', 'Yes', 'No', 'Abstain'])).toMatchObject({
		outcome: 'carried',
		base: 3,
		needed: 2,
		winners: ['Yes'],
	});
});

test('multiple choice fills its seats, and names a tie for the last', async () => {
	expect(await hold({ type: 'multiple', rules: { seats: 2 } }, ['A B', 'A C'])).toMatchObject({
		outcome: 'tie',
		winners: ['A', 'B', 'C'],
		tied: ['B', 'C'],
	});
});

test('ranked choice needs its quorum, and is never a tie', async () => {
	const ranked = { type: 'ranked', rules: { quorum: { majority: true } } };
	expect(await hold(ranked, ['A', 'B'], 2)).toMatchObject({
		outcome: 'no_quorum',
		quorum: 3,
		eligible: 4,
		winners: [],
	});
	expect(await hold(ranked, ['A', 'B'], 1)).toMatchObject({ outcome: 'won', winners: ['B'] });
});

test('a tie in open voting names users, and without a quorum nobody wins', async () => {
	for (const [quorum, outcome] of [
		[null, 'tie'],
		[{ ballots: 3 }, 'no_quorum'],
	]) {
		const meeting = await server.meeting(2, { type: 'open', rules: { quorum } });
		const [p, q] = meeting.voters;
		await Promise.all([p.vote(meeting.election, [q]), q.vote(meeting.election, [p])]);
		const { verdict, winnerIds } = await server.closeAndCount(meeting);
		expect(verdict).toMatchObject({ outcome, tiedIds: winnerIds });
		expect(winnerIds.toSorted()).toEqual(quorum ? [] : [p.id, q.id].sort());
	}
});

test('a live result has no verdict', async () => {
	const { voters, election, path } = await server.meeting(1, { resultVisibility: 'live' });
	await voters[0].vote(election, ['Yes']);
	expect(await voters[0].ok(`GET ${path}/results`)).toMatchObject({
		ballotCount: 1,
		verdict: null,
	});
});

test.each([
	[{ type: 'ranked', isMotion: true }, 'isMotion'],
	[{ isMotion: true, options: options('A', 'B', 'C') }, 'isMotion'],
	[{ isMotion: true, options: options('Yes', 'Abstain') }, 'isMotion'],
	[{ type: 'ranked', rules: { needed: 'majority' } }, 'rules.needed'],
	[{ type: 'open', rules: { of: 'eligible' } }, 'rules.of'],
	[{ rules: { seats: 2 } }, 'rules.seats'],
	[{ type: 'multiple', rules: { seats: 4 } }, 'rules.seats'],
	[{ rules: { quorum: { percent: 101 } } }, 'rules.quorum.percent'],
	[{ rules: { quorum: { ballots: 3, percent: 5 } } }, 'rules.quorum'],
])('%j is refused at %s', (fields, path) => expectInvalid(create(fields), path));

test('a new type, or a motion turned off, resets every rule but the quorum', async () => {
	const quorum = { ballots: 30 };
	for (const change of [{ isMotion: false }, { type: 'ranked', options: options('A', 'B') }]) {
		const { body: draft } = await create({ isMotion: true, rules: { of: 'ballots', quorum } });
		const path = `PATCH /elections/${draft.id}`;
		expect((await chair.ok(path, { title: 'Renamed' })).rules).toEqual({
			needed: 'majority',
			of: 'ballots',
			seats: 1,
			quorum,
		});
		expect(await chair.ok(path, change)).toMatchObject({
			isMotion: false,
			rules: { needed: 'most', of: 'votes', seats: 1, quorum },
		});
	}
});
