import { tf, TinyFaceDetector } from '@vladmandic/face-api';
import manifest from '@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json';
import weightsUrl from '@vladmandic/face-api/model/tiny_face_detector_model.bin?url';

// A selfie's face is large, so a small input finds it, and fast enough without a GPU.
const INPUT_SIZE = 160;

type Weights = Parameters<TinyFaceDetector['loadFromWeightMap']>[0];

/** The library's types leave out these parts of the TensorFlow.js that it exports. */
const tensorFlow = tf as unknown as {
	setBackend(name: 'cpu'): Promise<boolean>;
	io: { decodeWeights(bytes: ArrayBuffer, layout: readonly object[]): Weights };
};

export async function loadFaceCounter(): Promise<(picture: HTMLCanvasElement) => Promise<number>> {
	const [response] = await Promise.all([fetch(weightsUrl), tensorFlow.setBackend('cpu')]);
	if (!response.ok) throw new Error('The face model could not be fetched.');
	const layout = manifest.flatMap(({ weights }) => weights);
	const detector = new TinyFaceDetector();
	detector.loadFromWeightMap(tensorFlow.io.decodeWeights(await response.arrayBuffer(), layout));
	return async (picture) => (await detector.locateFaces(picture, { inputSize: INPUT_SIZE })).length;
}
