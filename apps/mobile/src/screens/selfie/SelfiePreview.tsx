import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useChangeProfile } from '../../api/account';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { StepHeading } from '../../components/layout/StepHeading';
import { Button } from '../../components/ui/Button';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { NameField, useNameForm } from '../../components/ui/NameField';
import type { Photo } from '../../device/camera';
import { useLook } from '../../theme/useLook';

interface Props {
	readonly step?: 'selfie';
	readonly photo: Photo;
	readonly initialName: string;
	readonly onRetake: (typedName: string) => void;
	readonly onSaved: () => void;
}

export function SelfiePreview({ step, photo, initialName, onRetake, onSaved }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const upload = useChangeProfile();
	const form = useNameForm(initialName, (displayName) =>
		upload.mutate({ displayName, photo }, { onSuccess: onSaved }),
	);
	const hasFace = photo.faceCount > 0;

	return (
		<Screen top="none">
			<ScreenBody>
				<StepHeading step={step} title={t(hasFace ? 'selfie.previewTitle' : 'selfie.title')} />
				<Image
					accessible
					aria-label={t('selfie.yours')}
					source={{ uri: photo.previewUri }}
					style={tw`mb-2 h-56 w-56 self-center rounded-2xl`}
				/>
				{hasFace ? <NameField form={form} /> : <Callout tone="error" text={t('selfie.noFace')} />}
			</ScreenBody>
			<ActionBar above={<FailureCallout title={t('selfie.uploadFailed')} error={upload.error} />}>
				<Button
					grow
					kind={hasFace ? 'outline' : 'filled'}
					label={t('selfie.retake')}
					disabled={upload.isPending}
					onPress={() => onRetake(form.values.displayName)}
				/>
				{hasFace && (
					<Button
						grow
						kind="filled"
						label={t('selfie.submit')}
						busy={upload.isPending}
						onPress={form.handleSubmit}
					/>
				)}
			</ActionBar>
		</Screen>
	);
}
