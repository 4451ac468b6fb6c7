import { whileHeld } from '@quorate/mobile/src/device/held';

export const keepAwake = whileHeld(() => {
	let lock: Promise<WakeLockSentinel | null> | undefined;
	function request(): void {
		if (!('wakeLock' in navigator) || document.visibilityState !== 'visible') return;
		// Refused on a low battery, where the screen sleeps as it would have.
		lock = navigator.wakeLock.request('screen').catch(() => null);
	}
	request();
	// The browser takes the lock back whenever the tab is hidden.
	document.addEventListener('visibilitychange', request);
	return () => {
		document.removeEventListener('visibilitychange', request);
		void lock?.then((held) => held?.release());
	};
});

export const fillWindow = whileHeld(() => {
	const { classList } = document.documentElement;
	classList.add('whole-window');
	return () => classList.remove('whole-window');
});
