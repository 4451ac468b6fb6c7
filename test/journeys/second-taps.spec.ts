import { HOUR, SECOND } from '@quorate/core';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

test('a second tap presses nothing that came under the finger, and quick deliberate taps all count', async ({
	server,
	openPhone,
}) => {
	const { chair, voters } = await server.meeting(1, { type: 'ranked', title: 'Elect a chair' });
	await voters[0].join(await chair.publish(server.electionInput({ type: 'multiple' })));
	const phone = await openPhone(voters[0]);
	const shown = (name) => () => expect(phone.button(name)).toBeVisible();

	await test.step('a ranked candidate ranks no second one', async () => {
		await phone.tap('Vote now: Elect a chair', 'Rank A');
		await phone.tapFast(phone.button('Rank C'), shown('Remove C'));
		await expect(phone.page.getByRole('button', { name: /^Remove/ })).toHaveCount(2);
		await phone.tap('Back');
	});

	await test.step('two neighbours are both ticked, and a keyboard never waits', async () => {
		await phone.tap('Vote now: Adopt the budget');
		await phone.tapFast(phone.control('checkbox', 'A'), phone.control('checkbox', 'B'));
		await phone.sees('2 of 2 selected');
		for (const name of ['Review vote', 'Go back', 'Back']) await phone.button(name).press('Enter');
	});

	await test.step('a stepper counts each tap, and an X removes one option', async () => {
		await phone.tap('Create election');
		await phone.choose(/^Multiple choice/);
		await phone.type('Option 1', 'Ash\nBeech\nCedar\nElm\nFir');
		await phone.tapFast(phone.button('Remove Option 1'), () =>
			expect(phone.field('Option 1')).toHaveValue('Beech'),
		);
		await phone.tapFast(phone.button(/pick: more$/), phone.button(/pick: more$/));
		await phone.sees('4 of 4');
	});

	await test.step('nor does an X press the Undo that appears over it', async () => {
		const middle = ({ y, height }) => y + height / 2;
		await phone.tap('Remove Option 4');
		await phone.sees(/Fir/);
		const undoAt = middle(await phone.button('Undo').boundingBox());
		await phone.tap('Undo');
		const remove = phone.button('Remove Option 4');
		await phone.page.mouse.wheel(0, middle(await remove.boundingBox()) - undoAt);
		await expect.poll(async () => middle(await remove.boundingBox())).toBeCloseTo(undoAt, -1);
		await phone.tapFast(remove, shown('Undo'));
		await phone.tap('Undo');
		await expect(phone.field('Option 4')).toHaveValue('Fir');
	});

	await test.step('opening the calendar picks no day', async () => {
		await phone.choose('Pick a closing time');
		const day = phone.button(/^Closing (day|date)/);
		await day.evaluate((button) => button.scrollIntoView({ block: 'center' }));
		await phone.tapFast(day, shown('Cancel'));
		await phone.tap('Cancel');
	});
});

test('a double tap on Take photo leaves the selfie to be looked at', async ({
	server,
	openPhone,
}) => {
	const phone = await openPhone(await server.member());
	await phone.tab('Profile');
	await phone.tap('Retake selfie');
	await phone.tapFast(phone.button('Take photo'), () => phone.sees('Submit'));
	await phone.tapFast(phone.button('Retake'), () =>
		expect(phone.button('Take photo')).toBeEnabled(),
	);
	await phone.tap('Take photo');
	await phone.sees('Submit');
});

const tops = (controls) => Promise.all(controls.map(async (one) => (await one.boundingBox()).y));

/** Opens a phone whose next poll can be brought forward. */
async function openPolling(openPhone, person) {
	const phone = await openPhone(person, { clock: Date.now() });
	return { phone, poll: () => phone.page.clock.fastForward(10 * SECOND) };
}

test('with large text, no review card moves when one is decided here or on a second phone', async ({
	server,
	openPhone,
}) => {
	const { chair, participantIds } = await server.meeting(['Ada', 'Ben', 'Cleo'], {
		requireReview: true,
	});
	const { phone, poll } = await openPolling(openPhone, chair);
	await phone.page.setViewportSize({ width: 320, height: 1200 });
	await phone.page.evaluate(() => document.body.classList.add('large-text'));
	await phone.tab('Organizing');
	await phone.tap(/^Review:/);
	const last = [phone.button('Reject Cleo')];
	const before = await tops(last);

	await phone.tap('Reject Ada');
	await expect(phone.button('Admit Ada')).toBeHidden();
	expect(await tops(last)).toEqual(before);
	await chair.ok(`POST /participants/${participantIds[1]}/admit`);
	await poll();
	await phone.sees('Already decided');
	expect(await tops(last)).toEqual(before);
});

test('a poll moves no card on Home and no candidate', async ({ server, openPhone }) => {
	const { chair, voters, election } = await server.meeting(['Ada', 'Zoe'], { type: 'open' });
	async function another(title) {
		const input = server.electionInput({ title, closesAt: server.fromNow(2 * HOUR) });
		return voters[0].join(await chair.publish(input));
	}
	const first = await another('First motion');
	const { phone, poll } = await openPolling(openPhone, voters[0]);
	const card = [phone.button('Vote now: Adopt the budget')];
	const cardBefore = await tops(card);
	await chair.ok(`POST /elections/${first.id}/close`);
	await another('Second motion');
	await phone.page.clock.fastForward('10:00');
	await phone.sees('See results', 'Second motion');
	expect(await tops(card)).toEqual(cardBefore);
	await inspect(phone, 'home-held', 'Show latest');
	await phone.tap('Show latest');
	await phone.doesNotSee('First motion');

	await phone.tap('Vote now: Adopt the budget');
	const zoe = [phone.control('checkbox', 'Zoe')];
	const zoeBefore = await tops(zoe);
	await (await server.member('Ben')).join(election);
	await poll();
	await phone.sees('Ben');
	expect(await tops(zoe)).toEqual(zoeBefore);
});
