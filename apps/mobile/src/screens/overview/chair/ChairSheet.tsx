import type { Election, ElectionStatus } from '@quorate/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { Callout } from '../../../components/ui/Callout';
import { useStanding } from '../../../hooks/useStanding';
import { useWhen } from '../../../hooks/useWhen';
import { leavesDoubt } from '../../../session/failure';

export interface ChairSheetProps {
	readonly election: Election;
	readonly onDismiss: () => void;
}

interface Props extends ChairSheetProps, Omit<ComponentProps<typeof ConfirmSheet>, 'failure'> {
	/** The last state in which the action is possible. */
	readonly until: Extract<ElectionStatus, 'scheduled' | 'open'>;
	/** Whether the election shows what was asked for. */
	readonly isDone: boolean;
	readonly onDone?: () => void;
}

/** Confirms one of the chair's actions, and ends once the election shows it or is past it. */
export function ChairSheet({ election, until, isDone, onDone, ...sheet }: Props): ReactNode {
	const { t } = useTranslation();
	const { status } = useStanding(election);
	const { request, confirmLabel, onDismiss } = sheet;
	useWhen(isDone, () => {
		onDismiss();
		onDone?.();
	});

	if (!isDone && status !== 'draft' && status !== 'scheduled' && status !== until) {
		return (
			<ConfirmSheet
				title={t('chair.tooLateTitle')}
				confirmLabel={confirmLabel}
				dismissLabel={t('common.done')}
				onDismiss={onDismiss}
			>
				<Callout
					tone="error"
					title={t(`chair.tooLate.${election.withdrawal ? 'withdrawn' : status}`)}
				/>
			</ConfirmSheet>
		);
	}
	const unconfirmed = leavesDoubt(request?.error) && (
		<Callout tone="error" title={t('chair.unconfirmedTitle')} text={t('chair.unconfirmed')} />
	);
	return <ConfirmSheet {...sheet} failure={unconfirmed} />;
}
