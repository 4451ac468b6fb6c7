import { expect, test } from './fixtures';

test('a second tap presses nothing that came under the finger, and quick deliberate taps all count', async ({
	server,
	openPhone,
}) => {
	const { chair, voters } = await server.meeting(1, { type: 'ranked', title: 'Elect a chair' });
	await voters[0].join(await chair.publish(server.electionInput({ type: 'multiple' })));
	const phone = await openPhone(voters[0]);
	const shown = (name) => () => expect(phone.button(name)).toBeVisible();

	await test.step('a ranked candidate ranks no second one', async () => {
		await phone.tap('Vote now: Elect a chair');
		await phone.tapFast(phone.button('Rank C'), shown('Remove C'));
		await expect(phone.page.getByRole('button', { name: /^Remove/ })).toHaveCount(1);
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
		await phone.tapFast(phone.button(/: more$/), phone.button(/: more$/));
		await phone.sees('4 of 4');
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
