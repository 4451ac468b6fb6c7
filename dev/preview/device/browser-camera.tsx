import {
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useRef,
	useState,
	type ReactNode,
} from 'react';
import type { Photo, SelfieCamera, ViewfinderProps } from '../../../apps/mobile/src/device/camera';
import { portraitSvg } from '../../samples/portrait';
import { isOn } from './switches';

const SIDE = 480;
const FILL = { width: '100%', height: '100%', objectFit: 'cover' } as const;

async function photoOf(source: CanvasImageSource, width: number, height: number): Promise<Photo> {
	const canvas = new OffscreenCanvas(SIDE, SIDE);
	const crop = Math.min(width, height);
	canvas
		.getContext('2d')
		?.drawImage(source, (width - crop) / 2, (height - crop) / 2, crop, crop, 0, 0, SIDE, SIDE);
	const formPart = await canvas.convertToBlob({ type: 'image/jpeg' });
	const previewUri = URL.createObjectURL(formPart);
	return {
		formPart,
		previewUri,
		faceCount: isOn('No face') ? 0 : 1,
		discard: () => Promise.resolve(URL.revokeObjectURL(previewUri)),
	};
}

/** The webcam if there is one, or else a drawn portrait. */
function Viewfinder({ ref, active, onReady }: ViewfinderProps): ReactNode {
	const video = useRef<HTMLVideoElement>(null);
	const drawing = useRef<HTMLImageElement>(null);
	const [hasWebcam, setHasWebcam] = useState(false);
	const [seed] = useState(() => Math.floor(Math.random() * 1000));
	const reportReady = useEffectEvent(onReady);

	useEffect(() => {
		if (!active) return;
		const webcam = navigator.mediaDevices
			.getUserMedia({ video: { facingMode: 'user' } })
			.catch(() => null);
		void webcam.then((stream) => video.current && (video.current.srcObject = stream));
		reportReady();
		return () => void webcam.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
	}, [active]);

	useImperativeHandle(ref, () => ({
		capture() {
			if (hasWebcam && video.current) {
				return photoOf(video.current, video.current.videoWidth, video.current.videoHeight);
			}
			return drawing.current
				? photoOf(drawing.current, SIDE, SIDE)
				: Promise.reject(new Error('The camera is closed.'));
		},
	}));

	return (
		<>
			<video
				ref={video}
				hidden={!hasWebcam}
				autoPlay
				muted
				playsInline
				style={FILL}
				onPlaying={() => setHasWebcam(true)}
			/>
			<img
				ref={drawing}
				hidden={hasWebcam}
				alt=""
				style={FILL}
				src={`data:image/svg+xml,${encodeURIComponent(portraitSvg(seed, !isOn('No face')))}`}
			/>
		</>
	);
}

const isAllowed = (): Promise<boolean> => Promise.resolve(!isOn('Camera denied'));

export const browserCamera: SelfieCamera = {
	hasAccess: isAllowed,
	requestAccess: isAllowed,
	Viewfinder,
};
