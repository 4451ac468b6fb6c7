import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useRename, useUploadSelfie } from '../../api/account';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { StepHeading } from '../../components/layout/StepHeading';
import { Button } from '../../components/ui/Button';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { NameField, useNameForm } from '../../components/ui/NameField';
import type { Photo } from '../../device/camera';
import { failedWith } from '../../session/failure';
import { useLook } from '../../theme/useLook';

interface Props {
	readonly step?: 'selfie';
	readonly photo: Photo;
	readonly asksName: boolean;
	readonly initialName: string;
	readonly onRetake: (typedName: string) => void;
	readonly onSaved: () => void;
	readonly onCancel?: () => void;
}

export function SelfiePreview({
	step,
	photo,
	asksName,
	initialName,
	onRetake,
	onSaved,
	onCancel,
}: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const rename = useRename();
	const upload = useUploadSelfie();
	const isSaving = rename.isPending || upload.isPending;
	const sendPhoto = (): void => upload.mutate(photo, { onSuccess: onSaved });
	const form = useNameForm(initialName, (displayName) => {
		if (isSaving) return;
		upload.reset();
		// The name goes first, so that nobody who can join an election is still called "Member".
		rename.mutate(displayName, { onSuccess: sendPhoto });
	});
	const failureTitle = t(
		failedWith(upload.error, 'unreachable') ? 'selfie.uploadUnconfirmed' : 'selfie.uploadFailed',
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
				{!hasFace && <Callout tone="error" text={t('selfie.noFace')} />}
				{hasFace && asksName && <NameField form={form} />}
				{onCancel && (
					<Button kind="plain" label={t('common.cancel')} disabled={isSaving} onPress={onCancel} />
				)}
			</ScreenBody>
			<ActionBar
				above={<FailureCallout title={failureTitle} error={rename.error ?? upload.error} />}
			>
				<Button
					grow
					kind={hasFace ? 'outline' : 'filled'}
					label={t('selfie.retake')}
					disabled={isSaving}
					onPress={() => onRetake(form.values.displayName)}
				/>
				{hasFace && (
					<Button
						grow
						kind="filled"
						label={t('selfie.submit')}
						busy={isSaving}
						onPress={asksName ? form.handleSubmit : sendPhoto}
					/>
				)}
			</ActionBar>
		</Screen>
	);
}
