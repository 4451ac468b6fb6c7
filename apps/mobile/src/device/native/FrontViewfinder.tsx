import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { Photo, ViewfinderProps } from '../camera';
import { takeSelfie } from './take-selfie';

export function FrontViewfinder({
	ref,
	active,
	onReady,
	onInterrupted,
	onUnavailable,
}: ViewfinderProps): ReactElement {
	const output = usePhotoOutput({
		targetResolution: CommonResolutions.FHD_4_3,
		containerFormat: 'jpeg',
	});
	useImperativeHandle(ref, () => ({ capture: (): Promise<Photo> => takeSelfie(output) }), [output]);

	return (
		<Camera
			style={StyleSheet.absoluteFill}
			device="front"
			outputs={[output]}
			isActive={active}
			// The photo is upright as the screen showed it, however the phone is tilted.
			orientationSource="interface"
			// Android's default surface cannot be clipped to rounded corners.
			implementationMode="compatible"
			onStarted={onReady}
			onInterruptionStarted={(reason) => {
				if (reason !== 'video-device-not-available-in-background') onInterrupted();
			}}
			onInterruptionEnded={onReady}
			onError={onUnavailable}
		/>
	);
}
