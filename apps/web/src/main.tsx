import { App } from '@quorate/mobile/src/App';
import { createRoot } from 'react-dom/client';
import { browserDevice } from './device/browser-device';
import { faceCheck } from './device/face-check';
import { fileCamera } from './device/file-camera';
import { liveCamera, openFrontCamera } from './device/live-camera';
import { lastingStorage } from './device/storage';

const camera =
	'mediaDevices' in navigator ? liveCamera(openFrontCamera, faceCheck) : fileCamera(faceCheck);
const storage = lastingStorage();
if (storage) {
	createRoot(document.getElementById('app')!).render(
		<App device={browserDevice(storage, camera)} serverUrl={document.baseURI} />,
	);
} else {
	document.getElementById('loading')!.textContent =
		'Quorate cannot keep you signed in, because this browser blocks cookies and site data. Allow them for this site, then reload.';
}
