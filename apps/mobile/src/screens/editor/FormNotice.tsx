import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { ConflictNotice } from './ConflictNotice';
import type { ElectionFormState } from './useElectionForm';
import type { Sending } from './useSending';

/** What is known of a save or a publish that has not succeeded. */
export function SendingNotice({ sending }: { readonly sending: Sending }): ReactNode {
	const { t } = useTranslation();
	const { error, progress } = sending;
	const title = progress ? t(`editor.progress.${progress}`) : undefined;
	if (error) return <FailureCallout title={title} error={error} />;
	return (
		title !== undefined && <Callout tone="warning" title={title} text={t('editor.safeToRepeat')} />
	);
}

/** It scrolls with the form, since in the footer large text would leave the form no room. */
export function FormNotice({ form }: { readonly form: ElectionFormState }): ReactNode {
	const { t } = useTranslation();
	const { sending, isConfirming, wasRestored } = form;
	if (sending.conflict) return <ConflictNotice saved={sending.conflict} form={form} />;
	if (!isConfirming && (sending.error || sending.progress)) {
		return <SendingNotice sending={sending} />;
	}
	return wasRestored && <Callout icon="clock-rotate-left" text={t('editor.restored')} />;
}
