import { hasSelfie, UNNAMED_MEMBER } from '@quorate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import type { Photo } from '../../device/camera';
import { useFlash } from '../../hooks/useFlash';
import type { ScreenProps } from '../../routes';
import { DARK_LOOK, LookContext } from '../../theme/useLook';
import { SelfieCapture } from './SelfieCapture';
import { SelfiePreview } from './SelfiePreview';

export function SelfieScreen({ navigation }: ScreenProps<'Selfie'>): ReactNode {
	const { t } = useTranslation();
	const flash = useFlash();
	const { displayName, identityStatus } = useMe();
	// A retake leaves the name alone.
	const [asksName] = useState(!hasSelfie(identityStatus));
	const [name, setName] = useState(displayName === UNNAMED_MEMBER ? '' : displayName);
	const [photo, setPhoto] = useState<Photo | null>(null);
	useEffect(() => () => void photo?.discard(), [photo]);

	const isSigningIn = !navigation.canGoBack();
	const step = isSigningIn ? 'selfie' : undefined;
	const leave = (): void => (isSigningIn ? navigation.replace('Tabs') : navigation.goBack());

	function retake(typedName: string): void {
		setName(typedName);
		setPhoto(null);
	}

	function onSaved(): void {
		if (!isSigningIn) flash(t('selfie.saved'));
		leave();
	}

	if (photo) {
		return (
			<SelfiePreview
				step={step}
				photo={photo}
				asksName={asksName}
				initialName={name}
				onRetake={retake}
				onSaved={onSaved}
				onCancel={isSigningIn ? undefined : leave}
			/>
		);
	}
	return (
		<LookContext value={DARK_LOOK}>
			<SelfieCapture step={step} onPhoto={setPhoto} onSkip={leave} />
		</LookContext>
	);
}
