import { SECOND } from '@quorate/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Services } from './services';

const PROBE_MS = 4 * SECOND;

/** Tells React Query when the app is in front and when the server answers, so that it refetches. */
export function watchConnection({ device, connection }: Services): () => void {
	let isProbing = false;
	function probe(): void {
		if (isProbing || connection.reachable.get() || !focusManager.isFocused()) return;
		isProbing = true;
		const done = (): boolean => (isProbing = false);
		connection.send({ url: '/health', timeout: PROBE_MS }).then(done, done);
	}

	const report = (): void => onlineManager.setOnline(connection.reachable.get());
	report();
	const stopReporting = connection.reachable.subscribe(report);
	const stopWatching = device.network.watch((connected) =>
		connected ? probe() : connection.reachable.set(false),
	);
	const appState = AppState.addEventListener('change', (state) =>
		focusManager.setFocused(state === 'active'),
	);
	const timer = setInterval(probe, PROBE_MS);

	return () => {
		stopReporting();
		stopWatching();
		appState.remove();
		clearInterval(timer);
	};
}
