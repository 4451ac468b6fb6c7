import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, FailureCallout } from '../../components/ui/Callout';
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
