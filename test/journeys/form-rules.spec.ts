import { DAY, MINUTE } from '@quorate/core';
import { expect, test } from './fixtures';
import { expectRows, newForm, openDraft, organized } from './form-steps';

const motionBox = (phone) => phone.control('checkbox', / a motion/);
const markOf = (phone, row) => phone.control('checkbox', `Option ${row} is the abstention`);

test('a typed motion takes a share and a quorum, which Duplicate carries', async ({
	server,
	openPhone,
}) => {
	const { chair, phone } = await newForm({ server, openPhone });
	await phone.field('Option 1').click();
	await phone.page.keyboard.type('for\nAgainst!\nBlanket ban');
	await expect(markOf(phone, 3)).not.toBeChecked();
	await expect(motionBox(phone)).toHaveCount(0);
	await phone.type('Option 3', '3. ABSTENTION');
	await expect(motionBox(phone)).toBeChecked();

	await phone.tap(/^Carried by a majority/);
	await phone.type('Option 3', 'No opinion');
	for (const chip of ['Two-thirds', 'All ballots', 'A number']) await phone.choose(chip);
	await phone.doesNotSee(/Everyone eligible|A percentage/);
	await phone.tap(/^Carried by two-thirds/, 'Publish');
	await expect(phone.text('Enter a whole number')).toBeInViewport();
	await phone.type('Ballots needed', '30');
	await phone.tap('Publish');
	await expect(phone.page.getByRole('dialog')).toContainText(/two-thirds.*Quorum: 30/);
	await phone.tap('Publish now', 'Duplicate', 'Save draft', 'Duplicate');
	await phone.tick(/^This is a motion/);
	await phone.tick('Option 3 is the abstention');
	await phone.tap('Save draft', 'Duplicate');
	await expect(markOf(phone, 3)).not.toBeChecked();
	await phone.choose(/^Multiple/);
	await phone.tap('How many win: more', 'How many win: more', 'Publish');
	await phone.sees('Each voter may pick up to 3.');
	await phone.tap('Not yet', 'Save draft', 'Duplicate');
	await phone.choose(/^Ranked/);
	await phone.tap('Save draft');
	await phone.sees('Only you can see this draft');

	const rules = { needed: 'two_thirds', of: 'ballots', seats: 1, quorum: { ballots: 30 } };
	const motion = {
		isMotion: true,
		rules,
		options: [{}, {}, { label: 'No opinion', isAbstain: true }],
	};
	const byAge = (await organized(chair)).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
	expect(byAge).toMatchObject([
		motion,
		motion,
		{ isMotion: false, rules, options: [{}, {}, { isAbstain: false }] },
		{ type: 'multiple', maxSelections: 3, rules: { ...rules, seats: 3 } },
		{ type: 'ranked', rules: { ...rules, needed: 'most', of: 'votes' } },
	]);
});

test('a draft keeps its share of the eligible, and Yes and No that are no motion', async ({
	server,
	openPhone,
}) => {
	const rules = { needed: 'majority', of: 'eligible', seats: 1, quorum: { percent: 25 } };
	const { chair, phone } = await openDraft(
		{ server, openPhone },
		{ rules, closesAt: server.fromNow(DAY + 7 * MINUTE) },
	);
	await phone.tap('Edit', /Quorum: 25/);
	await expect(motionBox(phone)).not.toBeChecked();
	await expect(phone.control('radio', 'Everyone eligible')).toBeChecked();
	await phone.tap('Save draft', 'Duplicate');
	expect(await organized(chair)).toMatchObject([{ isMotion: false, rules }]);
	await expect(phone.page.getByRole('radio', { name: '1 day' })).toBeChecked();
});

test('options are read from a paste, removed one at a time, and refused only for a reason', async ({
	server,
	openPhone,
}) => {
	const { phone } = await newForm({ server, openPhone });
	await phone.type('Option 1', '1. Tea\u20282. Coffee\u20283. Juice');
	await phone.tapFast(phone.button('Remove Option 1'), () => phone.sees('Removed “Tea”'));
	await expectRows(phone, ['Coffee', 'Juice']);
	await phone.tap('Undo');
	await expectRows(phone, ['Tea', 'Coffee', 'Juice']);

	const cells = Array.from({ length: 19 }, (_, index) => `Cake ${index}`);
	await phone.type('Option 1', '');
	await phone.type('Option 3', cells.join('\t'));
	await expectRows(phone, ['', 'Coffee', ...cells]);
	await phone.doesNotSee('At most 20 options');

	await phone.type('Description (optional)', 'Whereas it is so. '.repeat(120));
	await phone.tap('Save draft');
	await expect(phone.text('At most 2000 characters')).toBeInViewport();
});
