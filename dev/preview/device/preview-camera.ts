import type { SelfieCamera } from '../../../apps/mobile/src/device/camera';
import { liveCamera, openFrontCamera } from '../../../apps/web/src/device/live-camera';
import { portraitSvg } from '../../samples/portrait';
import { isOn } from './switches';

async function filmPortrait(): Promise<MediaStream> {
	const svg = portraitSvg(Math.floor(Math.random() * 1000), !isOn('No face'));
	const drawing = Object.assign(new Image(), {
		src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
	});
	await drawing.decode();
	const { width, height } = drawing;
	const canvas = Object.assign(document.createElement('canvas'), { width, height });
	const pen = canvas.getContext('2d');
	const film = canvas.captureStream();
	// A canvas gives a frame only when it is drawn on.
	const frames = setInterval(
		() => (film.active ? pen?.drawImage(drawing, 0, 0) : clearInterval(frames)),
		100,
	);
	return film;
}

const isAllowed = async (): Promise<boolean> => !isOn('Camera denied');

/** The webcam if there is one, or else a drawn portrait. The switches decide access and faces. */
export const previewCamera: SelfieCamera = {
	...liveCamera(() => openFrontCamera().catch(filmPortrait), {
		prepare: () => {},
		count: async () => (isOn('No face') ? 0 : 1),
	}),
	hasAccess: isAllowed,
	requestAccess: isAllowed,
};
