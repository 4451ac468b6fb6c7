import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { emit, launch, sees, server, tap } from '../phone';
import { scriptedDevice } from '../scripted-device';

test('starts once it is allowed in Settings, and stops in the background', async () => {
	const device = await launch(await server.signIn(), scriptedDevice({ cameraAllowed: false }));
	await tap('Add a selfie', 'Open settings');
	expect(device.openSettings).toHaveBeenCalled();
	await emit(AppState, 'change', 'background');
	device.script.cameraAllowed = true;
	await emit(AppState, 'change', 'active');
	await waitFor(() => expect(device.seen.viewfinder?.active).toBe(true));
	expect(device.camera.requestAccess).toHaveBeenCalledTimes(1);

	await emit(AppState, 'change', 'background');
	expect(device.seen.viewfinder?.active).toBe(false);
	await emit(AppState, 'change', 'active');
});

test('a missing camera and a missing face have their own words, and a retake removes the photo', async () => {
	const device = await launch(
		await server.signIn(),
		scriptedDevice({ hasCamera: false, faceCount: 0 }),
	);
	await tap('Add a selfie');
	await sees('No front camera');
	device.script.hasCamera = true;
	await tap('Retry', 'Take photo');
	await sees(/could not find a face/);
	expect(screen.queryByText('Submit')).toBeNull();
	await tap('Retake');
	await sees('Take photo');
	expect(device.seen.photos[0].discard).toHaveBeenCalledTimes(1);
});

test('a refused camera tells the reused button that it is enabled', async () => {
	await launch(await server.signIn(), scriptedDevice({ cameraAllowed: false }));
	await tap('Add a selfie');
	const button = await screen.findByRole('button', { name: 'Open settings' });
	// Android ignores `undefined`, and would keep the state of "Take photo".
	expect(button.props.accessibilityState.disabled).toBe(false);
});

test('a camera that another app takes says so, and comes back by itself', async () => {
	const { seen } = await launch(await server.signIn());
	await tap('Add a selfie');
	const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
	act(() => seen.viewfinder.onInterrupted());
	await sees(/The camera is busy/);
	expect(shutter).toBeDisabled();
	act(() => seen.viewfinder.onReady());
	expect(screen.queryByText(/The camera is busy/)).toBeNull();
	expect(shutter).toBeEnabled();
});
