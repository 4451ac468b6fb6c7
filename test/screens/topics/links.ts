import { test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { newGroup } from '../../support/rolls';
import { emit, launch, sees, server, tap, type } from '../phone';

test('links open the Join preview from a cold start, and again while the app runs', async () => {
	const first = await server.meeting(0, { title: 'First motion' });
	const second = await server.meeting(0, { title: 'Second motion' });
	Linking.getInitialURL.mockResolvedValueOnce(`quorate://i/${first.election.inviteCode}`);
	await launch(await server.member());
	await sees('First motion');
	await emit(Linking, 'url', { url: `${server.url}/i/${second.election.inviteCode}` });
	await sees('Second motion');
	await tap('Back');
	await sees('Nothing to vote on');
});

test('links open when the system hands them over only after the app has started', async () => {
	const { election } = await server.meeting();
	let handOver;
	Linking.getInitialURL.mockReturnValueOnce(new Promise((resolve) => (handOver = resolve)));
	await launch(await server.member());
	await sees('Nothing to vote on');
	await act(async () => handOver(`quorate://i/${election.inviteCode}`));
	await sees('Accept');
});

test('links wait for a sign-in that is under way', async () => {
	const { election } = await server.meeting();
	const { phone } = await server.member();
	await launch();
	await type('Phone number', phone);
	await tap('Send code');
	await sees('Enter your code');
	await emit(Linking, 'url', { url: `quorate://i/${election.inviteCode}` });
	await type('6-digit code', server.sms.latestCode(phone));
	await sees('Accept');
});

test('an invitation to a group is announced as one on opening the app', async () => {
	const group = await newGroup(server);
	const invitee = await server.member();
	await group.list([invitee], true);
	await launch(invitee);
	await sees('New alert: You are invited to a group');
});
