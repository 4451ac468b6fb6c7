import { VisionCamera } from 'react-native-vision-camera';
import type { SelfieCamera } from '../camera';
import { FrontViewfinder } from './FrontViewfinder';

export const selfieCamera: SelfieCamera = {
	hasAccess: (): Promise<boolean> =>
		Promise.resolve(VisionCamera.cameraPermissionStatus === 'authorized'),
	requestAccess: (): Promise<boolean> => VisionCamera.requestCameraPermission(),
	Viewfinder: FrontViewfinder,
};
