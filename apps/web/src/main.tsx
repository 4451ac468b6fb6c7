import { App } from '@quorate/mobile/src/App';
import { createRoot } from 'react-dom/client';
import { browserDevice } from './device/browser-device';
import { lastingStorage } from './device/storage';

const storage = lastingStorage();
if (storage) {
	createRoot(document.getElementById('app')!).render(
		<App device={browserDevice(storage)} serverUrl={document.baseURI} />,
	);
} else {
	document.getElementById('loading')!.textContent =
		'Quorate cannot keep you signed in, because this browser blocks cookies and site data. Allow them for this site, then reload.';
}
