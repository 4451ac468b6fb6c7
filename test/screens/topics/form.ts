import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { itemsAt } from '../../support/rolls';
import {
	field,
	goBack,
	holdReply,
	killAndLaunch,
	openForm,
	sees,
	server,
	tap,
	type,
} from '../phone';

test("in the form, the keyboard's Next adds a row, and a 12-hour clock picks the afternoon", async () => {
	await openForm(await server.member());
	fireEvent(await screen.findByLabelText('Option 2'), 'submitEditing');
	expect(await screen.findByLabelText('Option 3')).toBeOnTheScreen();

	fireEvent.press(screen.getByRole('radio', { name: 'Pick a closing time' }));
	await tap(/^Closing time/);
	for (const name of ['12', ':30', 'PM']) fireEvent.press(screen.getByRole('radio', { name }));
	await tap('Save');
	await sees(/closes .*, 12:30\sPM/);
});

test('a keystroke among 20 options renders only its own field', async () => {
	await openForm(await server.member());
	await type('Option 1', Array.from({ length: 20 }, (_, index) => `Name ${index}`).join('\n'));
	await screen.findByLabelText('Option 20');
	const fields = () => screen.getAllByLabelText(/^(Title|Option \d+)$/).map(({ props }) => props);

	const before = fields();
	await type('Option 7', 'Name 6a');
	await screen.findByDisplayValue('Name 6a');
	const rendered = fields().filter((props) => !before.includes(props));
	expect(rendered.map(({ value }) => value)).toEqual(['Name 6a']);
});

test('several pasted lines become one title, and an option each', async () => {
	await openForm(await server.member());
	await type('Title', 'Where shall\r\nwe meet?');
	await type('Option 1', '1. Annecy\r\n2. Bled\r\n\r\n3. Como\r\n');
	const values = screen.getAllByLabelText(/^(Title|Option \d+)$/).map(({ props }) => props.value);
	expect(values).toEqual(['Where shall we meet?', 'Annecy', 'Bled', 'Como']);
});

test('Back during a save waits for the answer', async () => {
	await openForm(await server.member());
	const reply = await holdReply('/elections', () => tap('Yes / No / Abstain', 'Save draft'));
	await goBack();
	expect(screen.getByLabelText('Title')).toBeOnTheScreen();
	reply();
	await sees(/Only you can see this draft/);
	await goBack();
	await sees('Organizing');
});

test('a killed app keeps what was typed, and makes one draft of a save that was under way', async () => {
	const chair = await server.member();
	const device = await killAndLaunch(await openForm(chair));
	await tap('Create election');
	expect(await field('Title')).toHaveDisplayValue('Adopt the budget');

	await holdReply('/elections', () => tap('Yes / No / Abstain', 'Save draft'));
	await killAndLaunch(device);
	await tap('Create election');
	await sees(/Only you can see this draft/);
	expect(await itemsAt(chair, '/elections?tab=organizing')).toHaveLength(1);
});
