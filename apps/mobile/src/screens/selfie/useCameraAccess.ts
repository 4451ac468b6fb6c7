import { useCallback, useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../session/services';

export type CameraAccess = 'asking' | 'granted' | 'denied';

/** Asks once, and after a refusal looks again whenever the user comes back from Settings. */
export function useCameraAccess(): { readonly access: CameraAccess; readonly ask: () => void } {
	const { camera } = useServices().device;
	const isForeground = useIsForeground();
	const [access, setAccess] = useState<CameraAccess>('asking');

	const ask = useCallback(() => {
		camera.requestAccess().then(
			(granted) => setAccess(granted ? 'granted' : 'denied'),
			() => setAccess('denied'),
		);
	}, [camera]);
	useEffect(ask, [ask]);

	useEffect(() => {
		if (access !== 'denied' || !isForeground) return;
		void camera.hasAccess().then((granted) => granted && setAccess('granted'));
	}, [camera, access, isForeground]);

	return { access, ask };
}
