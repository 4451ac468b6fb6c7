import { DEFAULT_RULES, toIso } from '@quorate/core';
import { STORAGE_PREFIX } from '../../dev/preview/device/stored-keys';
import { expect, test } from './fixtures';
import { expectRows, organized } from './form-steps';
// What the first release wrote to the phone's storage, by key.
import forms from './released-forms.json' with { type: 'json' };

const idOf = (kind) =>
	Object.keys(forms)
		.find((key) => key.includes(kind))
		.split(':')[2];

test('every form that the first release kept opens whole', async ({ server, openPhone }) => {
	const { id, opensAt, closesAt } = JSON.parse(forms['form:new']);
	server.clock.advance(Date.parse('2027-01-08T22:30Z') - Date.now());
	const { chair } = await server.meeting(0, { id: idOf('invite'), title: 'Pick two dates' });
	await chair.ok('POST /elections', server.electionInput({ id: idOf('edit') }));
	const phone = await openPhone(chair);
	await phone.page.evaluate(
		([prefix, entries]) =>
			entries.forEach(([key, json]) => sessionStorage.setItem(prefix + key, json)),
		[`${STORAGE_PREFIX}${chair.id}:`, Object.entries({ ...forms, 'form:edit:damaged': '{"id":' })],
	);
	async function backFromDraft() {
		await phone.sees('Only you can see this draft');
		await phone.tap('Back');
	}

	await phone.tab('Organizing');
	await phone.openElection('Elect a treasurer');
	await expectRows(phone, ['Zoë', 'Ben', '']);
	await phone.tap('Save draft');
	await backFromDraft();
	await phone.openElection('Pick three dates');
	await phone.tap('Save draft');
	await backFromDraft();
	await phone.openElection('Changes to a draft');
	// It did not record which save of the draft it began from.
	await phone.tap('Save draft', 'Replace the saved draft');
	await backFromDraft();
	await phone.openElection('Pick two dates');
	await phone.tap('Invite people');
	await phone.tab('Add people');
	await expect(phone.page.getByRole('textbox')).toHaveValue('07400 111201\n07400 1112');

	const byTitle = (await organized(chair)).sort((a, b) => a.title.localeCompare(b.title));
	expect(byTitle).toMatchObject([
		{
			id: idOf('edit'),
			description: 'As amended\nby the board',
			isMotion: true,
			options: [{}, {}, { isAbstain: true }],
		},
		{
			id,
			type: 'ranked',
			opensAt: toIso(opensAt),
			closesAt: toIso(closesAt),
			resultVisibility: 'live',
			requireReview: true,
		},
		{ title: 'Pick three dates', maxSelections: 3, rules: DEFAULT_RULES },
		{ title: 'Pick two dates' },
	]);
});
