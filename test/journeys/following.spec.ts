import { HOUR, MINUTE } from '@quorate/core';
import { newGroup } from '../support/rolls';
import { expect, test } from './fixtures';

async function memberOfClub(server) {
	const [chair, member] = [await server.member('Chair'), await server.member()];
	const group = await chair.ok('POST /groups', { name: 'Choir', listedOnly: false });
	await member.join(group);
	await member.ok('POST /alerts/read');
	const publish = (fields) =>
		chair.publish(server.electionInput({ groupId: group.id, isMotion: true, ...fields }));
	return { chair, member, publish };
}

/** Moves the phone's clock on, by two minutes at most, until the text shows. */
const seesInTime = (phone, text) =>
	expect(async () => {
		await phone.page.clock.fastForward(11_000);
		await expect(phone.text(text)).toBeVisible({ timeout: 1500 });
	}).toPass({ timeout: 20_000 });

test('a phone follows the chair without asking again', async ({ server, openPhone }) => {
	const { chair, member, publish } = await memberOfClub(server);
	const phone = await openPhone(member, { clock: Date.now() });
	await phone.sees('Nothing to vote on');
	// From here on, whatever the phone asks about an election goes unanswered.
	await phone.page.route(
		/\/api\/elections/,
		(route) => route.request().method() !== 'GET' && route.fallback(),
	);

	const { id } = await publish({
		opensAt: server.fromNow(30 * MINUTE),
		closesAt: server.fromNow(HOUR),
	});
	await phone.openElection();
	await phone.sees('Opens in');
	await chair.ok(`POST /elections/${id}/schedule`, { opensAt: server.fromNow(0) });
	await phone.sees(/Closes in 5\d minutes/);

	await test.step('any answer also brings word of an invitation from elsewhere', async () => {
		await phone.tap('Back');
		await phone.tab('Alerts');
		await phone.sees('Voting opened');
		await phone.tab('Home');
		await (await newGroup(server)).list([member]);
		await chair.ok(`POST /elections/${id}/schedule`, { closesAt: server.fromNow(2.5 * HOUR) });
		await seesInTime(phone, 'Garden club');
		await phone.openElection();
	});
	await phone.sees('Closes in 2 hours');
	await phone.tap('Vote now');
	await phone.choose('Yes');
	await phone.cast();
	await phone.tap('Done', 'See results');
	await phone.sees('Results are hidden');
	await chair.ok(`POST /elections/${id}/close`);
	await phone.sees('Carried');
	await phone.sees(/1 for, 0 against/);
});

test('behind a proxy that holds no request, a phone polls and is not offline', async ({
	server,
	openPhone,
}) => {
	const { member, publish } = await memberOfClub(server);
	const phone = await openPhone(member, { clock: Date.now() });
	await phone.sees('Nothing to vote on');
	await phone.page.route('**/changes', (route) => route.fulfill({ status: 504 }));
	const refused = phone.page.waitForResponse('**/changes');
	await phone.restart();
	await refused;

	await publish();
	await seesInTime(phone, 'Adopt the budget');
	await phone.doesNotSee('Offline');
});
