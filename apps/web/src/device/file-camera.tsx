import { Icon } from '@quorate/mobile/src/components/ui/Icon';
import type { SelfieCamera, ViewfinderProps } from '@quorate/mobile/src/device/camera';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { FaceCheck } from './face-check';
import { photoOf } from './photo';

const CENTRED = { margin: 'auto' };

function pickFile(input: HTMLInputElement): Promise<File | undefined> {
	return new Promise((resolve) => {
		input.value = '';
		input.onchange = input.oncancel = () => resolve(input.files?.[0]);
		input.click();
	});
}

/** For browsers that give a page no camera: the phone's own camera app takes the photo. */
export function fileCamera(faces: FaceCheck): SelfieCamera {
	function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
		const input = useRef<HTMLInputElement>(null);
		useEffect(() => onReady(), [onReady]);

		useImperativeHandle(ref, () => ({
			async capture() {
				const file = input.current && (await pickFile(input.current));
				if (!file) return null;
				const picture = await createImageBitmap(file);
				return photoOf(picture, picture, faces).finally(() => picture.close());
			},
		}));

		return (
			<div style={CENTRED}>
				<Icon name="user" size={120} />
				<input ref={input} hidden type="file" accept="image/*" capture="user" />
			</div>
		);
	}

	const needsNoPermission = async (): Promise<boolean> => true;
	return {
		hasAccess: needsNoPermission,
		requestAccess: needsNoPermission,
		prepare: faces.prepare,
		Viewfinder,
	};
}
