import { newPhone } from '../support/people';
import { chairing, newGroup } from '../support/rolls';
import { expect, test } from './fixtures';
import { newForm, organized } from './form-steps';
import { inspect } from './inspect';

test('a pasted list is published whole, through a cut line and a restart', async ({
	server,
	openPhone,
}) => {
	const { chair, phone } = await newForm({ server, openPhone });
	const numbers = Array.from({ length: 160 }, newPhone);
	const paste = (some) => phone.type('Names and numbers', [...some, 'Ben 0740'].join('\n'));
	await phone.tap('Yes / No / Abstain');
	await phone.choose('Only people on my list');
	await phone.tap('Publish');
	await phone.sees('Add at least one person');
	await paste(numbers);
	await inspect(phone, 'editor-list', '160 people');

	let batches = 0;
	await phone.page.route('**/list', (route) =>
		batches++ === 1 ? route.abort() : route.fallback(),
	);
	await phone.tap('Publish');
	await inspect(phone, 'publish-list', 'Anyone else waits', 'could not be read, and is left out');
	await phone.tap('Publish now');
	await phone.sees('Not saved');
	await phone.restart();
	await phone.tab('Organizing');
	await phone.tap(/^Draft/, 'Publish');
	await phone.sees('Its list was not saved whole');
	await phone.doesNotSee('Publish now');
	await phone.tap('Not yet', 'Edit');
	await phone.sees('Paste it again');

	await phone.tap('Back');
	await phone.sees('Only you can see this draft');
	await phone.tap('Back', /Not saved/);
	await paste(numbers.slice(1));
	await phone.loseReply('**/open');
	await phone.tap('Publish');
	await phone.tapFast(phone.button('Publish now'), phone.button('Publish now'));
	await phone.sees('159 more are on the list');
	const [election, ...others] = await organized(chair);
	expect([election.listedOnly, others]).toEqual([true, []]);
	expect(await chairing(chair, election).totals()).toMatchObject({ listed: 0, sent: 159 });
});

test('a share of the eligible comes and goes with the group', async ({ server, openPhone }) => {
	const group = await newGroup(server, {}, 2);
	const phone = await openPhone(group.chair);
	await phone.tap('Create election', 'Yes / No / Abstain', /Change the majority/);
	await phone.type('Title', 'Adopt the budget');
	await phone.doesNotSee(/^A percentage/);
	await phone.choose('Garden club');
	await phone.doesNotSee('Require selfie review');
	await phone.choose('More than half');
	await phone.choose('Anyone with the code');
	await phone.doesNotSee('Quorum: more than half');
	await phone.choose('Garden club');
	await inspect(phone, 'editor-group', 'Members of Garden club can vote');
	await phone.tap('Publish', 'Publish now');
	await phone.sees('0 of 2 voted', 'No quorum yet: 2 more');

	await test.step('a reminder whose reply was lost goes out once', async () => {
		await phone.loseReply('**/reminders');
		await phone.tap('Remind those who have not voted', 'Send reminder');
		await phone.sees('Not confirmed');
		await phone.tap('Send reminder');
		await inspect(phone, 'remind-too-soon', /A reminder was sent .*\d:\d\d/);
		const texts = () => server.sms.textsTo(group.members[0].phone);
		await expect.poll(() => texts().filter((text) => text.includes('budget')).length).toBe(1);
	});
});

test('a draft names the number that it could not list, and an edit adds to its list', async ({
	server,
	openPhone,
}) => {
	const { chair, phone } = await newForm({ server, openPhone });
	await phone.tap('Yes / No / Abstain');
	await phone.choose('Only people on my list');
	await phone.type('Names and numbers', `Ada ${newPhone()}\nJean +33 6 12 34 56 78`);
	server.settings.SMS_COUNTRIES = ['GB'];
	await phone.tap('Save draft');
	await inspect(phone, 'editor-refused', '1 person could not be listed', 'Jean: ');
	await phone.tap('Save draft');
	await phone.sees('1 person on the list');

	await phone.tap('Edit');
	await phone.sees('already has 1 person');
	await phone.type('Names and numbers', `Ben ${newPhone()}`);
	await phone.loseReply('**/list');
	await phone.tap('Save draft');
	await phone.sees('Not saved');
	await phone.tap('Save draft');
	await phone.tap('2 people on the list');
	await phone.sees('Ben', 'You can text the list when you publish');
	await phone.tap('Back', 'Publish');
	await phone.tick(/^Text the invitation/);
	await phone.tap('Publish now');
	await phone.sees('2 more are on the list');
	const [election] = await organized(chair);
	expect(await chairing(chair, election).totals()).toMatchObject({ listed: 2, sent: 0 });
});
