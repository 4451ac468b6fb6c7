import { SECOND } from '@quorate/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import * as v from 'valibot';
import type { Services } from './services';
import { readStored } from './stored';

const PROBE_MS = 4 * SECOND;
const OFFSET_KEY = 'clock-offset';

/** Tells React Query when the app is in front and when the server answers, so that it refetches. */
export function watchConnection(services: Services): () => void {
	const { device, connection } = services;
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
	const stopKeeping = keepClockOffset(services);
	const timer = setInterval(probe, PROBE_MS);

	return () => {
		stopReporting();
		stopWatching();
		stopKeeping();
		appState.remove();
		clearInterval(timer);
	};
}

/** Keeps the server's clock across restarts, for a phone that starts offline with a wrong one. */
function keepClockOffset({ device, connection: { clockOffsetMs }, session }: Services): () => void {
	const ignore = (): void => undefined;
	device.storage
		.getItem(OFFSET_KEY)
		.then((json) => clockOffsetMs.set(clockOffsetMs.get() ?? readStored(v.number(), json)), ignore);

	function save(): void {
		const offset = clockOffsetMs.get();
		if (offset !== null && session.current.get()) {
			device.storage.setItem(OFFSET_KEY, String(offset)).catch(ignore);
		}
	}
	// A new sign-in starts from empty storage.
	const stops = [clockOffsetMs.subscribe(save), session.current.subscribe(save)];
	return () => stops.forEach((stop) => stop());
}
