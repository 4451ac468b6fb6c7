import { expect, test } from '@jest/globals';
import { DAY } from '@quorate/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Modal, ScrollView } from 'react-native';
import { LIGHT } from '../../../apps/mobile/src/theme/palette';
import { newPhone } from '../../support/people';
import { chairing, newGroup } from '../../support/rolls';
import {
	choose,
	goBack,
	launch,
	openForm,
	openOverview,
	openTab,
	sees,
	server,
	sheets,
	tap,
	type,
} from '../phone';
import { scriptedDevice } from '../scripted-device';

/** Each button opens a sheet, and Back closes that sheet and no other. */
async function openAndClose(...buttons) {
	for (const button of buttons) {
		const before = sheets().length;
		await tap(button);
		await waitFor(() => expect([button, sheets().length]).toEqual([button, before + 1]));
		// iOS shows a second sheet only if it lies inside the first.
		expect(screen.UNSAFE_root.findAllByType(Modal, { deep: false }).length).toBe(1);
		await goBack();
		expect([button, sheets().length]).toEqual([button, before]);
	}
}

test("the account's sheets open and close", async () => {
	await launch(await server.member());
	await openTab('Profile');
	await openAndClose('Change name', 'Delete account', 'Sign out');
	await tap('Sign out', 'Sign out');
	await sees('Welcome to Quorate');
	await openAndClose(/^Country/);
});

test("the form's sheets open and close", async () => {
	await openForm(await server.member());
	await tap('Yes / No / Abstain');
	await choose('Pick a closing time');
	await openAndClose(/^Closing time/, 'Discard', 'Publish');

	await tap(/^Closing day/);
	// The calendar draws its days only once it has a size.
	const layout = { x: 0, y: 0, width: 390, height: 432 };
	for (const view of sheets()[0].findAll(({ type, props }) => type === 'View' && props.onLayout)) {
		fireEvent(view, 'layout', { nativeEvent: { layout } });
	}
	await sees('28');
	expect(screen.getAllByText('28')[0]).toHaveStyle({ fontSize: 16 });
	expect(screen.getAllByText(/^\w+ \d{4}$/)[0]).toHaveStyle({ color: LIGHT.ink });
	// Jest's ScrollView does not complain of a list inside it, as the real one does.
	const scrolls = ({ type }) => type === ScrollView || type === FlatList;
	expect(sheets()[0].findAll(scrolls)[0].type).toBe(FlatList);
	await goBack();
	await tap('Save draft');
	await sees(/Only you can see this draft/);
	await openAndClose('Publish');
});

test("the chair's sheets open and close", async () => {
	const times = { opensAt: server.fromNow(DAY), closesAt: server.fromNow(2 * DAY) };
	await openOverview((await server.meeting(1, times)).chair);
	await openAndClose('Cancel election', 'Open now', 'Next vote, same people');
	await tap('Change times');
	await openAndClose(/^Opening day/, /^Opening time/);
	await goBack();
	await tap('Open now', 'Open voting');
	await waitFor(() => expect(sheets().length).toBe(0));
	await openAndClose('Add time', /^Remind/, 'Withdraw and redo', 'Close early');
});

test("a list's sheets open and close", async () => {
	const { chair, election } = await server.meeting(['Ben'], { requireReview: true });
	await chairing(chair, election).list([{ name: 'Ada', phone: newPhone() }]);
	await openOverview(chair, scriptedDevice({ contacts: [{ name: 'Cy', numbers: [newPhone()] }] }));
	await tap('Review');
	await openAndClose(/^Listed under another number/);
	await goBack();
	await tap('Invite people');
	await openTab('List');
	await openAndClose('Remove Ada', 'Text 1 person');
	await openTab('Add people');
	await type(
		'Names and numbers',
		['Bo 07400 12', ...Array.from({ length: 8 }, newPhone)].join('\n'),
	);
	await openAndClose('Fix line 1', 'Show all 8', 'Choose from contacts');
});

test("a group's sheets open and close", async () => {
	await launch((await newGroup(server, {}, 1)).chair);
	await openTab('Groups');
	await tap(/^Garden club/, 'Settings');
	await openAndClose('Rename group', 'Replace the code', 'Leave group', 'Close group');
	await goBack();
	await tap('Members');
	await openTab('Admitted');
	await tap('Manage Member 1');
	await openAndClose('Make organizer', 'Remove');
});
