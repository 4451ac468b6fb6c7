import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '../../components/layout/ActionBar';
import { EmptyState } from '../../components/layout/EmptyState';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { StepHeading } from '../../components/layout/StepHeading';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import type { Photo, Shutter } from '../../device/camera';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { useCameraAccess } from './useCameraAccess';

type CameraState = 'starting' | 'ready' | 'interrupted' | 'unavailable';

interface Props {
	readonly step?: 'selfie';
	readonly onPhoto: (photo: Photo) => void;
	readonly onSkip: () => void;
}

export function SelfieCapture({ step, onPhoto, onSkip }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { device } = useServices();
	const { access, ask } = useCameraAccess();
	const isForeground = useIsForeground();
	const isFocused = useIsFocused();
	const shutter = useRef<Shutter>(null);
	const [camera, setCamera] = useState<CameraState>('starting');
	const capture = useMutation({
		mutationFn: async () => shutter.current?.capture(),
		onSuccess: (photo) => photo && onPhoto(photo),
	});

	let body: ReactNode;
	let action: ReactNode;
	if (access === 'denied') {
		body = (
			<EmptyState
				icon="camera"
				tone="warning"
				title={t('selfie.deniedTitle')}
				text={t(device.openSettings ? 'selfie.denied' : 'selfie.deniedInBrowser')}
			/>
		);
		action = (
			<Button
				grow
				kind="filled"
				label={t(device.openSettings ? 'selfie.openSettings' : 'common.retry')}
				onPress={() => (device.openSettings ? void device.openSettings() : ask())}
			/>
		);
	} else if (camera === 'unavailable') {
		body = (
			<EmptyState
				icon="video-slash"
				tone="warning"
				title={t('selfie.unavailableTitle')}
				text={t('selfie.unavailable')}
			/>
		);
		action = (
			<Button grow kind="filled" label={t('common.retry')} onPress={() => setCamera('starting')} />
		);
	} else {
		body = (
			<View style={tw`grow items-center justify-center gap-4`}>
				<View
					style={tw`aspect-square w-full max-w-80 overflow-hidden rounded-2xl border-2 border-ink bg-card`}
				>
					{access === 'granted' && (
						<device.camera.Viewfinder
							ref={shutter}
							active={isForeground && isFocused}
							onReady={() => setCamera('ready')}
							onInterrupted={() => setCamera('interrupted')}
							onUnavailable={() => setCamera('unavailable')}
						/>
					)}
					{/* Over the viewfinder, which must stay mounted to get the camera back. */}
					{camera === 'interrupted' && (
						<View style={tw`absolute inset-0 justify-center bg-card p-4`}>
							<Callout tone="error" icon="video-slash" text={t('selfie.interrupted')} />
						</View>
					)}
				</View>
				<AppText centered>{t('selfie.privacy')}</AppText>
			</View>
		);
		action = (
			<Button
				grow
				kind="filled"
				icon="camera"
				label={t('selfie.take')}
				disabled={camera !== 'ready'}
				busy={capture.isPending}
				onPress={capture.mutate}
			/>
		);
	}

	return (
		<Screen top="none">
			<ScreenBody>
				<StepHeading step={step} title={t('selfie.title')} />
				{body}
			</ScreenBody>
			<ActionBar
				above={capture.isError && <Callout tone="error" text={t('selfie.captureFailed')} />}
			>
				<Button grow label={t(step ? 'selfie.notNow' : 'common.cancel')} onPress={onSkip} />
				{action}
			</ActionBar>
		</Screen>
	);
}
