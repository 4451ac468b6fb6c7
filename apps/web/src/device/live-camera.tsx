import type { SelfieCamera, ViewfinderProps } from '@quorate/mobile/src/device/camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { FaceCheck } from './face-check';
import { photoOf } from './photo';

const MIRROR = {
	position: 'absolute',
	width: '100%',
	height: '100%',
	objectFit: 'cover',
	transform: 'scaleX(-1)',
} as const;

export function openFrontCamera(): Promise<MediaStream> {
	return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', height: 720 } });
}

const close = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

async function hasAccess(): Promise<boolean> {
	try {
		return (await navigator.permissions.query({ name: 'camera' })).state === 'granted';
	} catch {
		// Some browsers will not say.
		return false;
	}
}

/** A camera whose picture shows in the page. */
export function liveCamera(open: () => Promise<MediaStream>, faces: FaceCheck): SelfieCamera {
	function Viewfinder({ ref, active, onReady, onUnavailable }: ViewfinderProps): ReactNode {
		const video = useRef<HTMLVideoElement>(null);
		const reportUnavailable = useEffectEvent(onUnavailable);

		useEffect(() => {
			if (!active) return;
			let isWanted = true;
			const fail = (): void => void (isWanted && reportUnavailable());
			const opening = open();
			opening.then((stream) => {
				if (isWanted && video.current) video.current.srcObject = stream;
				for (const track of stream.getTracks()) track.onended = fail;
			}, fail);
			return () => {
				isWanted = false;
				opening.then(close, () => {});
			};
		}, [active]);

		useImperativeHandle(ref, () => ({
			async capture() {
				if (!video.current) return null;
				const { videoWidth: width, videoHeight: height } = video.current;
				return photoOf(video.current, { width, height }, faces);
			},
		}));

		return (
			<video
				ref={video}
				aria-hidden
				autoPlay
				muted
				playsInline
				style={MIRROR}
				onPlaying={onReady}
			/>
		);
	}

	// A browser asks only when the camera is opened.
	async function requestAccess(): Promise<boolean> {
		try {
			close(await open());
			return true;
		} catch (error) {
			// The viewfinder reports a camera that is missing or busy.
			return !(error instanceof DOMException && error.name === 'NotAllowedError');
		}
	}

	return { hasAccess, requestAccess, prepare: faces.prepare, Viewfinder };
}
