import type { ParticipantState } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../ui/Callout';

interface Props {
	readonly state: Exclude<ParticipantState, 'admitted'>;
	readonly text: string;
}

/** Tells someone who has joined that they are not admitted, or not yet. */
export function OwnAdmission({ state, text }: Props): ReactNode {
	const { t } = useTranslation();
	return state === 'rejected' ? (
		<Callout tone="error" icon="ban" title={t('summary.notAdmitted')} text={text} />
	) : (
		<Callout tone="warning" icon="hourglass-half" title={t('summary.awaitingReview')} text={text} />
	);
}
