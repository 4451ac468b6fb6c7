import type { Photo } from '@quorate/mobile/src/device/camera';
import { centredSquare, SELFIE_JPEG, type Size } from '@quorate/mobile/src/device/square-crop';
import type { FaceCheck } from './face-check';

function jpegOf(canvas: HTMLCanvasElement): Promise<Blob> {
	return new Promise((resolve, reject) =>
		canvas.toBlob(
			(jpeg) => (jpeg ? resolve(jpeg) : reject(new Error('The camera gave no picture.'))),
			'image/jpeg',
			SELFIE_JPEG.quality / 100,
		),
	);
}

export async function photoOf(
	picture: CanvasImageSource,
	size: Size,
	faces: FaceCheck,
): Promise<Photo> {
	const { scaled, left, top, side } = centredSquare(size, SELFIE_JPEG.maxSide);
	const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
	canvas.getContext('2d')?.drawImage(picture, -left, -top, scaled.width, scaled.height);
	const formPart = await jpegOf(canvas);
	const faceCount = await faces.count(canvas);
	const previewUri = URL.createObjectURL(formPart);
	return { formPart, previewUri, faceCount, discard: async () => URL.revokeObjectURL(previewUri) };
}
