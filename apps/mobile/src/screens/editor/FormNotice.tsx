import { formatPhone } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleRefused } from '../../api/elections/draft-list';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { Progress } from '../../components/ui/Progress';
import { ConflictNotice } from './ConflictNotice';
import type { ElectionFormState } from './useElectionForm';
import type { Sending } from './useSending';

const MOST_NAMED = 5;

export function ListProgress({ sending }: { readonly sending: Sending }): ReactNode {
	const { t } = useTranslation();
	const percent = sending.listPercent;
	return percent !== null && <Progress label={t('editor.voters.saving')} percent={percent} />;
}

function RefusedNotice({ people }: Pick<PeopleRefused, 'people'>): ReactNode {
	const { t } = useTranslation();
	const lines = people
		.slice(0, MOST_NAMED)
		.map(({ name, phone, reason }) => `${name ?? formatPhone(phone)}: ${reason}`);
	return (
		<Callout
			tone="error"
			title={t('editor.voters.refused', { count: people.length })}
			text={[...lines, t('editor.voters.goOnWithout')].join('\n')}
		/>
	);
}

/** What is known of a save or a publish that has not succeeded. */
export function SendingNotice({ sending }: { readonly sending: Sending }): ReactNode {
	const { t } = useTranslation();
	const { error, progress } = sending;
	const title = progress ? t(`editor.progress.${progress}`) : undefined;
	if (sending.isPending) return <ListProgress sending={sending} />;
	if (error instanceof PeopleRefused) return <RefusedNotice people={error.people} />;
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
