import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { newPhone } from '../../support/people';
import { field, isAndroid, launch, openOverview, sees, server, tap, type } from '../phone';

const layOut = (element, height) =>
	fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

function keyboard(change, screenY) {
	for (const tense of isAndroid ? ['Did'] : ['Will', 'Did']) {
		act(() =>
			DeviceEventEmitter.emit(`keyboard${tense}${change}`, { endCoordinates: { screenY } }),
		);
	}
}

test('a footer clears a keyboard that was up before its screen opened', async () => {
	await launch();
	await type('Phone number', newPhone());
	keyboard('Show', 500);
	await tap('Send code');
	let frame = await screen.findByRole('button', { name: 'Continue' });
	while (!frame.props.onLayout) frame = frame.parent;
	layOut(frame, 800);
	expect(frame).toHaveStyle({ paddingBottom: 300 });

	// As where the system makes room itself.
	layOut(frame, 500);
	expect(frame).toHaveStyle({ paddingBottom: 0 });
	layOut(frame, 800);
	keyboard('Hide', 800);
	expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test('a pasted list is read, and its field scrolls only once it has stopped growing', async () => {
	await openOverview((await server.meeting()).chair);
	await tap('Invite people', 'Send by text message');
	const input = await field('Names and numbers');
	// iOS lifts only a field that does not scroll above the keyboard.
	expect(input).toHaveProp('scrollEnabled', false);

	const rows = Array.from('ABCDEFGHIJKL', (initial) => `${initial} Lima\t${newPhone()}`);
	await type('Names and numbers', rows.join('\r\n'));
	const { height, maxHeight } = StyleSheet.flatten(input.props.style);
	layOut(input, height ?? maxHeight);
	expect(input).toHaveProp('scrollEnabled', true);
	await tap('Add only');
	await sees('12 people added');
});
