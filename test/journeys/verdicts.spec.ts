import { SECOND } from '@quorate/core';
import { newPhone, options } from '../support/people';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

// One of these damages a stored ballot.
test.use({ store: 'postgres' });

const rows = (phone) => phone.page.getByRole('listitem');

async function cast({ election, voters }, ballots) {
	for (const [index, picks] of ballots.entries()) await voters[index].vote(election, picks);
}

test('a motion short of two-thirds is not carried, and goes into the minutes', async ({
	server,
	openPhone,
}) => {
	const rules = { needed: 'two_thirds', quorum: { majority: true } };
	const meeting = await server.meeting(6, { isMotion: true, rules });
	await meeting.chair.ok(`POST ${meeting.path}/invitations`, {
		channel: 'sms',
		phones: [newPhone(), newPhone()],
	});
	const ballots = [['Yes'], ['No'], ['Yes'], ['Abstain'], ['No'], ['Yes']];
	await cast(meeting, ballots.slice(0, 3));

	const phone = await openPhone(meeting.chair);
	await phone.tab('Organizing');
	await phone.sees('3 of 6 voted. 2 more are on the list.');
	await phone.openElection();
	await phone.sees('Carried by two-thirds of the votes. Quorum: 5 of 8.');
	await phone.tap('Close early');
	await inspect(phone, 'close-no-quorum', 'No quorum yet: 2 more ballots needed');
	await cast(meeting, ballots);
	await phone.returnToApp();
	await expect(phone.page.getByRole('dialog')).toContainText('Quorum of 5 reached');
	await phone.tap('Close voting');

	await inspect(phone, 'results-not-carried', 'Not carried', '3 of 5, 4 needed');
	await expect(rows(phone)).toHaveText(['Yes3 votes60%4 needed', 'No2 votes40%']);
	await phone.sees('6 of 6 voted. 2 more are on the list.');
	expect(await phone.shared('Share report')).toMatch(/Result: Not carried: 3 of 5, 4 needed.$/);
	expect(await phone.shared(/^Share names/)).toMatch(/Admitted: 6\n.*\n(\nVoter \d){6}$/);
});

test('only those whom the verdict names are marked', async ({ server, openPhone }) => {
	const seats = await server.meeting(12, {
		title: 'Elect three',
		type: 'multiple',
		options: options(
			'Ada',
			'Ben',
			'Cleo',
			'Dan',
			'Eve',
			'Finlay Montgomery-Featherstonehaugh of the Lakes',
		),
		maxSelections: 3,
		rules: { seats: 3 },
	});
	const { chair, voters } = seats;
	await cast(seats, [
		['Ada', 'Ben', 'Cleo'],
		['Ada', 'Ben', 'Dan'],
	]);
	await chair.ok(`POST ${seats.path}/close`);
	const election = await chair.publish(
		server.electionInput({
			title: 'Choose a captain',
			type: 'open',
			rules: { quorum: { ballots: 4 } },
		}),
	);
	for (const voter of voters) await voter.join(election);
	await cast({ election, voters }, [[voters[1]], [voters[0]], [voters[1]]]);
	await chair.ok(`POST /elections/${election.id}/close`);

	const phone = await openPhone(voters[0]);
	await phone.tab('Finished');
	await phone.tap('See results: Elect three');
	await inspect(phone, 'results-seats', 'Ada and Ben elected; Cleo and Dan tie for the last seat');
	await expect(rows(phone)).toHaveText([
		/Elected/,
		/Elected/,
		/Tied/,
		/Tied/,
		'5.Eve0 votes0%',
		/Lakes0 votes/,
	]);
	await expect(phone.button(/^Share/)).toHaveAccessibleName('Share report');
	await phone.doesNotSee('Share names');

	await phone.tap('Back', 'See results: Choose a captain');
	await inspect(phone, 'results-no-quorum', 'No quorum', '3 voted, 4 needed');
	await phone.sees('2 more people are level', 'Trust scores are rounded');
	await expect(phone.page.getByRole('row').nth(1)).toHaveText('1Voter 235%');
});

test('a live count gives one figure, keeps up, and is not taken for the result', async ({
	server,
	openPhone,
}) => {
	const meeting = await server.meeting(2, { isMotion: true, resultVisibility: 'live' });
	const { chair, path } = meeting;
	const phone = await openPhone(chair);
	await phone.tab('Organizing');
	await phone.openElection();
	server.clock.freezeAt(server.clock.now().getTime());
	await chair.ok(`GET ${path}/results`);
	await cast(meeting, [['Yes'], ['Yes']]);
	server.clock.advance(9.9 * SECOND);
	await phone.tap('Results');
	await phone.sees('Results so far', '0 of 2 voted');
	server.clock.resume();
	await phone.sees('2 of 2 voted', '2 votes');

	await phone.page.route('**/results', (route) => route.abort());
	await server.sql(
		'UPDATE sealed_ballots SET sealed = $1 WHERE id = (SELECT id FROM sealed_ballots LIMIT 1)',
		[Buffer.alloc(64)],
	);
	await chair.ok(`POST ${path}/close`);
	await phone.returnToApp();
	await inspect(phone, 'results-outdated', 'This is not the final count');
	await phone.doesNotSee(/Results so far|Share report/);
	await phone.page.unroute('**/results');
	await phone.returnToApp();
	await inspect(phone, 'results-unreadable', '1 for, 0 against', '1 ballot could not be read');
	await phone.sees('2 of 2 voted');
	await phone.doesNotSee(/winner/i);
});
