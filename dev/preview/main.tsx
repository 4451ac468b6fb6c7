import './phone.css';
import './panel/panel.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../apps/mobile/src/App';
import { API_PATH, previewDevice } from './device/preview-device';
import { applySwitches } from './device/switches';
import { Panel } from './panel/Panel';

const isInFrame = window.parent !== window;
const isWide = window.matchMedia('(min-width: 800px)').matches;

applySwitches();
if (isInFrame) {
	// A screen that takes the whole window takes the frame with it.
	const root = document.documentElement;
	const mirror = new MutationObserver(
		() => (parent.document.documentElement.className = root.className),
	);
	mirror.observe(root, { attributeFilter: ['class'] });
}

// A frame gives the app a phone-sized window of its own, which sheets and pickers measure.
createRoot(document.body.appendChild(document.createElement('div'))).render(
	<div className="stage">
		<main className="phone">
			{isWide && !isInFrame ? (
				<iframe title="Quorate" src={location.href} />
			) : (
				<App device={previewDevice} serverUrl={API_PATH} />
			)}
		</main>
		{!isInFrame && <Panel startsOpen={isWide} />}
	</div>,
);
if (isWide && !isInFrame) history.replaceState(null, '', '/');
