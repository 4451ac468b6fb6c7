import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { createImageFaceDetector } from 'react-native-vision-camera-face-detector';
import type { Photo } from '../camera';
import { centredSquare, SELFIE_JPEG } from '../square-crop';
import { newSelfiePath, removeFromCache } from './selfie-files';

// One for the app's life, since the library never closes a detector.
const faceDetector = createImageFaceDetector({ performanceMode: 'accurate' });

async function captureImage(output: CameraPhotoOutput): Promise<Image> {
	const capture = await output.capturePhoto({ flashMode: 'off' }, {});
	try {
		return await capture.toImageAsync();
	} finally {
		// Hands the buffer back to the camera, which has only a few.
		capture.dispose();
	}
}

async function cropToSquare(image: Image): Promise<Image> {
	const { scaled, left, top, side } = centredSquare(image, SELFIE_JPEG.maxSide);
	// iOS crops without regard to orientation. Resizing, even to the same size, redraws upright.
	const upright = await image.resizeAsync(scaled.width, scaled.height);
	return upright.cropAsync(left, top, left + side, top + side);
}

export async function takeSelfie(output: CameraPhotoOutput): Promise<Photo> {
	const square = await cropToSquare(await captureImage(output));
	const path = newSelfiePath();
	const uri = `file://${path}`;
	try {
		await square.saveToFileAsync(path, 'jpg', SELFIE_JPEG.quality);
		return {
			previewUri: uri,
			formPart: { uri, name: 'selfie.jpg', type: 'image/jpeg' },
			faceCount: faceDetector.detectFaces(uri).length,
			discard: (): Promise<void> => removeFromCache(path),
		};
	} catch (error) {
		await removeFromCache(path);
		throw error;
	}
}
