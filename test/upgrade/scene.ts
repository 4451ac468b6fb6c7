import { HOUR, MINUTE } from '@quorate/core';
import { newPhone } from '../support/people';

const NAMES = {
	chair: 'Chair',
	ana: 'Ana',
	secondAna: 'Ana',
	oneil: "O'Neil",
	curlyOneil: 'O’Neil',
	lukasz: 'Łukasz',
	soren: 'Søren',
	john: 'John Smith',
	zoe: 'Zoë',
	ben: 'Ben',
	cleo: 'Cleo',
	dan: 'Dan',
	leaver: 'Lee Verne',
};

/** Fills a server, through its routes, with one of everything that it can store. */
export async function setScene(server) {
	const { clock, scheduler, sms, visitor, fromNow } = server;
	const people = {};
	for (const [key, name] of Object.entries(NAMES)) people[key] = await server.member(name);
	const { ana, secondAna, oneil, lukasz, soren, john, leaver } = people;
	const everyone = Object.fromEntries(Object.keys(people).map((key) => [key, null]));
	const elections = {};

	/** `ballots` has each participant's picks, or null for one who only joins. */
	async function hold(key, fields, ballots = {}, ending?) {
		elections[key] = await people.chair.publish(server.electionInput({ title: key, ...fields }));
		for (const who of Object.keys(ballots)) await people[who].join(elections[key]);
		for (const [who, picks] of Object.entries(ballots)) if (picks) await cast(who, key, picks);
		if (ending) await asChair(key, ending);
	}
	// The voter's id serves as the ballot's, so that a test can send the same ballot again.
	async function cast(who, key, picks) {
		const { status } = await people[who].vote(elections[key], picks, people[who].id);
		if (status !== 201) throw new Error(`${who}'s ballot in ${key} was answered ${status}.`);
	}
	const asChair = (key, action, body?) =>
		people.chair.ok(`POST /elections/${elections[key].id}/${action}`, body);
	async function wait(ms) {
		clock.advance(ms);
		await scheduler.runDue();
		for (const key of Object.keys(people)) people[key] = await server.renewed(people[key]);
	}

	for (const title of ['draft', 'publishedLate']) {
		elections[title] = await people.chair.ok('POST /elections', server.electionInput({ title }));
	}
	await hold(
		'timed',
		{ opensAt: fromNow(HOUR), closesAt: fromNow(2 * HOUR) },
		{ ana: null, ben: null },
	);
	await wait(90 * MINUTE);
	await cast('ben', 'timed', ['No']);
	await wait(90 * MINUTE);
	elections.publishedLate = await asChair('publishedLate', 'open');

	await hold('won', {}, { ana: ['Yes'], ben: ['Yes'], leaver: ['No'], dan: null }, 'close');
	await hold('tied', {}, { ana: ['Yes'], ben: ['No'] }, 'close');
	await hold('abstentionLed', {}, { ana: ['Abstain'], ben: ['Abstain'], dan: ['No'] }, 'close');
	await hold('noVotes', {}, { ana: null }, 'close');
	await hold('multipleWon', { type: 'multiple' }, { ana: ['A', 'B'], ben: ['B'] }, 'close');
	const rankings = { ana: ['A'], ben: ['A', 'C'], cleo: ['B'], dan: ['B', 'A'], zoe: ['C', 'B'] };
	await hold('rankedWon', { type: 'ranked' }, rankings, 'close');
	const picks = { ana: [lukasz, leaver], ben: [lukasz], dan: [lukasz, soren], zoe: [john, ana] };
	await hold('trustWon', { type: 'open' }, { ...everyone, ...picks }, 'close');
	await hold('trustTied', { type: 'open' }, { ana: [oneil], oneil: [ana], ben: null }, 'close');
	await hold('trustNoVotes', { type: 'open' }, { ana: null, ben: null }, 'close');
	const later = { opensAt: fromNow(HOUR) };
	await hold('cancelled', later, { ana: null }, 'cancel');
	await hold('scheduled', { ...later, description: 'Two lines.\nCafé ☕' }, { ana: null });

	await hold(
		'single',
		{ resultVisibility: 'live' },
		{ ana: ['Yes'], ben: ['No'], leaver: ['Yes'], john: null },
	);
	await hold('multiple', { type: 'multiple' }, { ana: ['A', 'C'], ben: ['C'], john: null });
	await hold('ranked', { type: 'ranked' }, { ...rankings, dan: null, john: null });
	await hold(
		'trust',
		{ type: 'open', resultVisibility: 'live' },
		{ ...everyone, ana: [secondAna, lukasz], ben: [secondAna], dan: [leaver, secondAna] },
	);
	await hold('review', { requireReview: true });
	for (const [who, verdict] of [['ana', 'admit'], ['dan', 'reject'], ['john']]) {
		const { me } = await people[who].join(elections.review);
		if (verdict) await people.chair.ok(`POST /participants/${me.participantId}/${verdict}`);
	}
	await cast('ana', 'review', ['No']);

	const [stranger, unreachable, signingIn] = [newPhone(), newPhone(), newPhone()];
	sms.failsFor = (phone) => phone === unreachable;
	const phones = [stranger, unreachable, soren.phone, lukasz.phone];
	await asChair('single', 'invitations', { channel: 'sms', phones: [...phones, leaver.phone] });
	await people.lukasz.join(elections.single);
	for (const key of ['single', 'multiple']) await asChair(key, 'invitations', { channel: 'link' });
	await people.zoe.join(elections.multiple);
	await people.leaver.ok('DELETE /me');
	await scheduler.runDue();
	await hold('uncounted', {}, { cleo: ['No'], zoe: ['No'], dan: ['Abstain'] }, 'close');
	for (const { id } of [elections.single, elections.trust]) {
		await people.chair.ok(`GET /elections/${id}/results`);
	}

	const [alert] = (await people.ana.ok('GET /alerts')).items;
	await people.ana.ok(`POST /alerts/${alert.id}/read`);
	while ((await people.cleo.call('GET /join/AAAAAAAA')).status === 404);
	const { refreshToken: lostRefreshToken } = await visitor.ok(
		'POST /auth/refresh',
		people.ben.signIn,
	);
	await visitor.ok('POST /auth/phone', { phone: signingIn });
	const pendingCode = { phone: signingIn, code: sms.latestCode(signingIn) };
	return { people, elections, pendingCode, lostRefreshToken };
}
