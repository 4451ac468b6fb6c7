import { DAY } from '@quorate/core';
import { itemsAt, newGroup } from '../support/rolls';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

async function openGroup(phone, name = 'Garden club') {
	await phone.tab('Groups');
	await phone.tap(new RegExp(`^${name}`));
	return phone;
}

/** How many taps and clicks the page received while `act` ran. */
async function tapsFor({ page }, act) {
	await page.evaluate(() => {
		window.taps = 0;
		window.countTap ??= () => window.taps++;
		addEventListener('click', window.countTap, true);
	});
	await act();
	return page.evaluate(() => window.taps);
}

async function voteInNext(phone, title, choice) {
	await phone.tap(`Next vote is open: ${title}`);
	await phone.choose(choice);
	await phone.cast();
}

test('a secretary runs a meeting in which members join once and a guest is kept out', async ({
	server,
	openPhone,
}) => {
	const [sam, mia, gus] = await Promise.all(
		['Sam', 'Mia', 'Gus'].map((name) => server.member(name)),
	);
	const secretary = await openPhone(sam);
	await secretary.tab('Groups');
	await inspect(secretary, 'groups-empty', 'No groups yet');
	await secretary.tap('Create group');
	await secretary.sees('Who gets in');
	await secretary.tap('Create group');
	await inspect(secretary, 'group-new', 'At least 3 characters');
	await secretary.type('Group name', 'Garden club');
	await secretary.loseReply('**/api/groups');
	await secretary.tap('Create group');
	await secretary.type('Names and numbers', `Mia Roth\t${mia.phone}\nAl Away\t07400 111222`);
	await secretary.tap('Add and text');
	await secretary.sees('2 people added');
	await secretary.tap('Back');
	const [group, ...others] = await itemsAt(sam, '/groups');
	expect({ ...group, others }).toMatchObject({ listedOnly: true, admitted: 1, others: [] });

	const member = await openPhone(mia);
	await inspect(member, 'home-invitation', 'Invitation to a group');
	await member.tap('View invitation: Garden club', 'Accept');
	await member.sees('No vote is open');
	const guest = await openPhone(gus, { link: `i/${group.inviteCode}` });
	await guest.tap('Accept');
	await inspect(guest, 'group-waiting', 'An organizer has to admit you');

	await secretary.tap('Code');
	await expect(secretary.control('img', 'QR code of the invite link')).toBeVisible();
	await secretary.tap('Back');

	const chairTaps = await tapsFor(secretary, async () => {
		await secretary.tap('New vote');
		await expect(secretary.field('Title')).toBeFocused();
		await secretary.page.keyboard.type('Adopt the budget');
		await secretary.tap('Yes / No / Abstain', 'Publish', 'Publish now');
	});
	expect(chairTaps).toBe(4);
	await member.tap('Vote now: Adopt the budget');
	await member.choose('Yes');
	await member.cast();

	const [budget] = await itemsAt(sam, `/groups/${group.id}/elections`);
	const shed = await sam.ok(
		'POST /elections',
		server.electionInput({ title: 'Buy a shed', isMotion: true, groupId: group.id }),
	);
	await sam.ok(`POST /elections/${budget.id}/close`);
	await member.sees('Voting closed. See results');
	await secretary.tap('See results', 'Group: Garden club', 'New vote');
	await secretary.type('Title', 'Plant a hedge');
	await secretary.tap('Yes / No / Abstain', 'Save draft');
	await inspect(secretary, 'group-organizer', '1 waiting for review', 'Agenda');
	await secretary.loseReply('**/open');
	await secretary.tap('Publish: Buy a shed', 'Publish now');
	await expect(secretary.button(/Buy a shed.*0 of 2 voted/)).toBeVisible();
	await inspect(member, 'receipt-next', 'Next vote is open');
	expect(await tapsFor(member, () => voteInNext(member, 'Buy a shed', 'No'))).toBe(4);

	await expect(secretary.button('Vote now: Buy a shed')).toBeVisible();
	await sam.ok(`POST /elections/${shed.id}/withdraw`, { reason: 'No price was named.' });
	await expect(secretary.button('See results: Buy a shed')).toBeVisible();
	await member.tap('Done', 'Group: Garden club', /^Adopt the budget Carried/);
	await secretary.tap('Publish: Plant a hedge', 'Publish now');
	await inspect(member, 'results-next', 'Next vote is open');
	expect(await tapsFor(member, () => voteInNext(member, 'Plant a hedge', 'Yes'))).toBe(4);
	await member.goOffline();
	await member.restart();
	expect(await itemsAt(gus, '/elections?tab=to_vote')).toEqual([]);

	expect(await secretary.shared(/^Share the day’s reports/)).toMatch(
		/Garden club\nAdopt the budget.*Carried: 1 for.*Buy a shed.*No price was named\.$/s,
	);

	await openGroup(member);
	await inspect(member, 'group-member', 'Offline', 'You voted', 'Carried: 1 for, 0 against');

	await secretary.tap('Review', 'Admit Gus');
	await expect.poll(() => itemsAt(gus, '/elections?tab=to_vote')).toHaveLength(1);
	await guest.returnToApp();
	await guest.sees('Plant a hedge', 'Not voted');
	await guest.openElection();
	await guest.sees('1 for, 0 against');
});

test('a group whose making is cut off is finished once, and can be changed and closed', async ({
	server,
	openPhone,
}) => {
	const chair = await server.member();
	const phone = await openPhone(chair);
	await phone.tab('Groups');
	await phone.sees('No groups yet');
	await phone.tap('Create group');
	await phone.type('Group name', 'Garden club');
	await phone.page.route('**/api/groups', (route) => route.fetch().then(() => route.abort()));
	await phone.tap('Create group');
	await phone.sees('Not confirmed');
	await phone.page.unrouteAll({ behavior: 'wait' });
	await phone.restart();
	const stored = () => itemsAt(chair, '/groups');
	await expect.poll(stored).toMatchObject([{ me: { state: 'admitted' } }]);
	const [{ id, inviteCode }] = await stored();

	await openGroup(phone);
	await inspect(phone, 'group-empty', 'Nobody else is here yet');
	await phone.tap('Settings', 'Rename group');
	await phone.type('Group name', ' Orchard club ');
	await phone.loseReply(`**/groups/${id}`);
	await phone.tap('Save');
	await inspect(phone, 'group-settings', 'Orchard club');
	await phone.tick(/^Require selfie review/);
	await phone.loseReply('**/new-code');
	await phone.tap('Replace the code', 'Replace code');
	await phone.sees('The new code is');
	const [changed] = await stored();
	expect(changed).toMatchObject({ name: 'Orchard club', requireReview: true, listedOnly: true });
	expect(changed.inviteCode).not.toBe(inviteCode);

	await phone.tap('Leave group');
	await phone.sees('A group needs an organizer');
	const vote = await chair.publish(server.electionInput({ groupId: id }));
	await phone.tap('Cancel', 'Close group');
	await phone.sees('for good?');
	await phone.tap('Close group');
	await inspect(phone, 'group-close', 'Close or cancel the group’s votes first');
	await chair.ok(`POST /elections/${vote.id}/close`);
	await phone.tap('Close group');
	await inspect(phone, 'group-closed', 'This group is closed', 'Adopt the budget');
	await phone.doesNotSee('New vote');
	await phone.tap('Back', 'Create group');
	await expect(phone.field('Group name')).toHaveValue('');
});

test('a member dismisses an invitation, leaves one group and is removed from another', async ({
	server,
	openPhone,
}) => {
	const garden = await newGroup(server, {}, 1);
	const [mia] = garden.members;
	const choir = await newGroup(server, { name: 'Choir', listedOnly: false });
	await mia.join(choir);
	await (await newGroup(server, { name: 'Chess circle' })).list([mia]);
	await garden.publish({ opensAt: server.fromNow(DAY), closesAt: server.fromNow(2 * DAY) });

	const phone = await openPhone(mia);
	await phone.sees('Garden club');
	await phone.loseReply('**/dismiss');
	await phone.tap('Dismiss: Chess circle');
	await inspect(phone, 'home-group', 'Dismissed');
	expect(await itemsAt(mia, '/invitations')).toEqual([]);

	await phone.tab('Groups');
	await inspect(phone, 'groups', 'Choir');
	await phone.tap(/^Garden club/);
	await phone.sees('Coming up');
	await phone.tap('Invite');
	await phone.sees('Share link');
	await phone.tap('Back', 'Leave');
	await phone.loseReply('**/leave');
	await phone.tap('Leave group');
	await phone.sees('You have left Garden club');
	await expect(phone.button(/^Garden club/)).toHaveCount(0);

	await phone.tap(/^Choir/);
	await phone.sees('No vote is open');
	await choir.reject(mia);
	await phone.sees('An organizer has removed you');
	await phone.tap('Back');
	await phone.sees('No groups yet');
	await phone.tab('Home');
	await phone.sees('Nothing to vote on');
});
